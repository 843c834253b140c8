import {useErrorToast} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useLanguage} from 'app/store';

/**
 * @param {?object} serverInfo Null until the server has responded once.
 * @returns {{name: 'privacy' | 'support', label: string, onPress: () => Promise}[]} Omits support when the server has no such address.
 */
export function useServerLinks(serverInfo) {
    const {t} = useTranslation();
    const {apiUrl, systemLinks} = useAdapters();
    const language = useLanguage();
    const showErrorToast = useErrorToast();
    const defaultPrivacyUrl = `${apiUrl}/privacy`;
    const privacyUrl = serverInfo?.privacyUrl ?? defaultPrivacyUrl;
    const urls = {
        privacy: privacyUrl === defaultPrivacyUrl ? `${privacyUrl}?lang=${language}` : privacyUrl,
        support: serverInfo?.supportUrl,
    };

    return Object.entries(urls)
        .filter(([, url]) => url)
        .map(([name, url]) => ({name, label: t(`about.links.${name}`), onPress: () => systemLinks.openUrl(url).catch(showErrorToast)}));
}
