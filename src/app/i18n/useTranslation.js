import {createContext, useContext} from 'react';

export const TranslationContext = createContext(null);

/** Returns `{t, locale}`. It replaces react-i18next's hook, which subscribes to the i18n instance and clones it at each mount. */
export function useTranslation() {
    return useContext(TranslationContext);
}
