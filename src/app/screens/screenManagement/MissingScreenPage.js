import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {MissingRecordPage} from 'app/components';
import {useTranslation} from 'app/i18n';

/** Replaces a page whose screen has not loaded yet, or was unpaired. */
export function MissingScreenPage(pageProps) {
    const {t} = useTranslation();

    return (
        <MissingRecordPage
            {...pageProps}
            pageTitle={t('screens.missing.pageTitle')}
            icon={faLinkSlash}
            title={t('screens.missing.title')}
            message={t('screens.missing.message')}
            testID="screen-missing"
        />
    );
}
