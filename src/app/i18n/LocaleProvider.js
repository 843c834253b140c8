import {useLayoutEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from './createI18n';
import {FormattersProvider} from './useFormatters';

export function LocaleProvider({locale, children}) {
    const [i18n] = useState(() => createI18n(locale));

    useLayoutEffect(() => {
        i18n.changeLanguage(locale);
    }, [i18n, locale]);

    return (
        <I18nextProvider i18n={i18n}>
            <FormattersProvider>{children}</FormattersProvider>
        </I18nextProvider>
    );
}
