import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';

// A context costs each list row less than its own useTranslation, which clones the i18n instance on mount.
const FormattersContext = createContext(null);

export function createFormatters(i18n) {
    const t = i18n.getFixedT(i18n.language);

    return {...createNumberFormatters(i18n.language, t), ...createDateFormatters(i18n.language, t)};
}

export function FormattersProvider({children}) {
    const {i18n} = useTranslation();
    const formatters = useMemo(() => createFormatters(i18n), [i18n]);

    return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns the number and date formatters of the current language. Their identities change only with the language. */
export function useFormatters() {
    return useContext(FormattersContext);
}
