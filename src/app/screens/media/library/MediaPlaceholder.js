import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'app/components';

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
