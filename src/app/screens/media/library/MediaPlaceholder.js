import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {EmptyState} from 'app/components';
import {useTranslation} from 'app/i18n';

/** Fills the detail pane of a wide layout while no item is open. */
export function MediaPlaceholder() {
    const {t} = useTranslation();

    return (
        <EmptyState
            icon={faImage}
            tone="neutral"
            title={t('media.placeholder.title')}
            message={t('media.placeholder.message')}
            testID="media-placeholder"
        />
    );
}
