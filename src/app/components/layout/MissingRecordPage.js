import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useTranslation} from 'app/i18n';
import {useConnection} from 'app/store';
import {EmptyState} from '../feedback/EmptyState';
import {Page} from './Page';

/** Replaces a page whose record has not loaded yet, or was deleted. Also takes EmptyState's props. Its button is `<testID>-close`. */
export function MissingRecordPage({pageTitle, skeleton = 'detail', loadState, onBack, onClose, testID, ...emptyStateProps}) {
    const {t} = useTranslation();
    const {status} = useConnection();
    // A record that is absent from the cache may have been created since it was written.
    const hasData = loadState.hasData && !loadState.isFromCache;
    // An offline launch sends no request for a cached collection, so `loadState` has no error.
    const error = loadState.isFromCache && status === 'offline' ? {code: 'network_unavailable'} : loadState.error;

    return (
        <Page title={pageTitle} skeleton={skeleton} loadState={{...loadState, hasData, error}} onBack={onBack} testID={testID}>
            <EmptyState
                icon={faTrashCan}
                tone="neutral"
                {...emptyStateProps}
                action={{label: t('common.close'), variant: 'subtle', onPress: onClose, testID: `${testID}-close`}}
            />
        </Page>
    );
}
