import {useTranslation} from 'react-i18next';
import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';

const formattersByLocale = {};

export function createFormatters(i18n) {
    const t = i18n.getFixedT(i18n.language);

    return {...createNumberFormatters(i18n.language, t), ...createDateFormatters(i18n.language, t)};
}

/** Returns the number and date formatters of the current language. Their identities change only with the language. */
export function useFormatters() {
    const {i18n} = useTranslation();

    formattersByLocale[i18n.language] ??= createFormatters(i18n);

    return formattersByLocale[i18n.language];
}
