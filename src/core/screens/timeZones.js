import {createNameSortKey, LOCALES} from '@vitrina/contract';
import {CITY_NAMES, SEARCH_ALIASES, UTC_ZONE} from 'core/screens/timeZoneNames';

/** "Buenos Aires" for "America/Argentina/Buenos_Aires", and "Bécs" for "Europe/Vienna" with the locale "hu" */
export function getTimeZoneCity(timeZone, locale) {
    return CITY_NAMES[timeZone]?.[locale] ?? timeZone.split('/').pop().replace(/_/g, ' ');
}

/** Returns each zone with `countryNames` by locale. The modules are evaluated at first use and not at launch. */
function loadZones() {
    const {rawTimeZones} = require('@vvo/tzdb');
    const {getName, registerLocale} = require('i18n-iso-countries');

    registerLocale(require('i18n-iso-countries/langs/ro.json'));
    registerLocale(require('i18n-iso-countries/langs/hu.json'));

    return rawTimeZones
        .map((zone) => ({
            ...zone,
            countryNames: {en: zone.countryName, ro: getName(zone.countryCode, 'ro'), hu: getName(zone.countryCode, 'hu')},
        }))
        .concat(UTC_ZONE);
}

/** Returns the names of a zone in every locale, since an operator may type a name in another language than the app's. */
function listSearchTerms({name, alternativeName, countryNames, mainCities, group}) {
    return [
        alternativeName,
        ...LOCALES.flatMap((locale) => [getTimeZoneCity(name, locale), countryNames[locale]]),
        ...mainCities,
        ...group.map((alias) => getTimeZoneCity(alias, 'en')),
        ...(SEARCH_ALIASES[name] ?? []),
    ];
}

function createOption(timeZone, zone, locale) {
    return {
        value: timeZone,
        label: getTimeZoneCity(timeZone, locale),
        description: zone?.countryNames[locale],
        searchText: [timeZone, ...(zone ? listSearchTerms(zone) : [])].join(' '),
    };
}

/** Returns a picker option for every time zone: `pinnedTimeZones`, which may be aliases, and then the others by city. */
export function listTimeZoneOptions(pinnedTimeZones, locale) {
    const zones = loadZones();
    const findZone = (timeZone) => zones.find(({name}) => name === timeZone) ?? zones.find(({group}) => group.includes(timeZone));
    const otherOptions = zones
        .filter(({name}) => !pinnedTimeZones.includes(name))
        .map((zone) => ({zone, sortKey: createNameSortKey(getTimeZoneCity(zone.name, locale))}))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({zone}) => createOption(zone.name, zone, locale));

    return [...new Set(pinnedTimeZones)].map((timeZone) => createOption(timeZone, findZone(timeZone), locale)).concat(otherOptions);
}
