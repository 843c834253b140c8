import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {EmptyState, Page} from 'app/components';
import {useTranslation} from 'app/i18n';

/** Stands in for a page whose screen has not loaded yet, or was unpaired. */
export function MissingScreenPage({loadState, onClose, onBack}) {
    const {t} = useTranslation();
    // A screen that is absent from the cache may have been paired since it was written.
    const hasData = loadState.hasData && !loadState.isFromCache;

    return (
        <Page
            title={t('screens.missing.pageTitle')}
            skeleton="detail"
            testID="screen-missing"
            loadState={{...loadState, hasData}}
            onBack={onBack}>
            <EmptyState
                icon={faLinkSlash}
                tone="neutral"
                title={t('screens.missing.title')}
                message={t('screens.missing.message')}
                action={{label: t('common.close'), variant: 'subtle', onPress: onClose, testID: 'screen-missing-close'}}
            />
        </Page>
    );
}
