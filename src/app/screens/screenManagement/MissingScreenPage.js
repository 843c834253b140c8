import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from 'app/components';

/** Stands in for a page whose screen has not loaded yet, or was unpaired. Also takes Page's props. */
export function MissingScreenPage({onClose, ...pageProps}) {
    const {t} = useTranslation();

    return (
        <Page title={t('screens.missing.pageTitle')} skeleton="detail" testID="screen-missing" {...pageProps}>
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
