import {createContext, useContext} from 'react';
import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';

export const FormattersContext = createContext(null);

export function createFormatters({locale, t}) {
    return {...createNumberFormatters(locale, t), ...createDateFormatters(locale, t)};
}

/** Returns the number and date formatters of the current language. Their identities change only with the language. */
export function useFormatters() {
    return useContext(FormattersContext);
}
