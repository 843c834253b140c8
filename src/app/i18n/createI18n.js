// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {LOCALES} from '@vitrina/contract';
import {createInstance} from 'i18next';
import {TRANSLATIONS} from './translations';

function collectAreas(locale) {
    return Object.fromEntries(Object.entries(TRANSLATIONS).map(([area, translations]) => [area, translations[locale]]));
}

export function createI18n(locale) {
    const i18n = createInstance();

    i18n.init({
        lng: locale,
        fallbackLng: 'en',
        resources: Object.fromEntries(LOCALES.map((resourceLocale) => [resourceLocale, {translation: collectAreas(resourceLocale)}])),
        initAsync: false,
        interpolation: {escapeValue: false},
    });

    return i18n;
}
