import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {EmptyState, Page} from 'app/components';
import {useTranslation} from 'app/i18n';

/** Replaces a page whose record has not loaded yet, or was deleted. Also takes EmptyState's props. Its button is `<testID>-close`. */
export function MissingRecordPage({pageTitle, skeleton = 'detail', loadState, onBack, onClose, testID, ...emptyStateProps}) {
    const {t} = useTranslation();
    // A record that is absent from the cache may have been created since it was written.
    const hasData = loadState.hasData && !loadState.isFromCache;

    return (
        <Page title={pageTitle} skeleton={skeleton} loadState={{...loadState, hasData}} onBack={onBack} testID={testID}>
            <EmptyState
                icon={faTrashCan}
                tone="neutral"
                {...emptyStateProps}
                action={{label: t('common.close'), variant: 'subtle', onPress: onClose, testID: `${testID}-close`}}
            />
        </Page>
    );
}
