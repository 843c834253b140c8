import {useLayoutEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createI18n} from './createI18n';
import {memoizeTranslations} from './memoizeTranslations';
import {createFormatters, FormattersContext} from './useFormatters';
import {TranslationContext} from './useTranslation';

export function LocaleProvider({locale, children}) {
    const [i18nInstance] = useState(() => createI18n(locale));
    const {t, i18n} = useTranslation(undefined, {i18n: i18nInstance});
    const translation = useMemo(() => ({t: memoizeTranslations(t), locale: i18n.language}), [t, i18n.language]);
    const formatters = useMemo(() => createFormatters(translation), [translation]);

    useLayoutEffect(() => {
        // An unchanged language would still emit languageChanged, which renders every text again.
        if (i18nInstance.language !== locale) {
            i18nInstance.changeLanguage(locale);
        }
    }, [i18nInstance, locale]);

    return (
        <TranslationContext value={translation}>
            <FormattersContext value={formatters}>{children}</FormattersContext>
        </TranslationContext>
    );
}
