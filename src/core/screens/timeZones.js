/** "Buenos Aires" for "America/Argentina/Buenos_Aires" */
export function getTimeZoneCity(timeZone) {
    return timeZone.split('/').pop().replace(/_/g, ' ');
}

function createOption(timeZone, zone) {
    return {
        value: timeZone,
        label: getTimeZoneCity(timeZone),
        description: zone?.countryName,
        searchText: [timeZone, zone?.countryName, zone?.alternativeName, zone?.mainCities, zone?.group.map(getTimeZoneCity)]
            .flat()
            .join(' '),
    };
}

/** Returns a picker option for every time zone: `pinnedTimeZones`, which may be aliases, and then the others by city. */
export function listTimeZoneOptions(pinnedTimeZones) {
    // Required here so that the database is evaluated at first use and not at launch.
    const {rawTimeZones} = require('@vvo/tzdb');
    const findZone = (timeZone) =>
        rawTimeZones.find(({name}) => name === timeZone) ?? rawTimeZones.find(({group}) => group.includes(timeZone));
    const otherOptions = rawTimeZones
        .filter(({name}) => !pinnedTimeZones.includes(name))
        .map((zone) => createOption(zone.name, zone))
        .sort((first, second) => (first.label < second.label ? -1 : 1));

    return [...new Set(pinnedTimeZones)].map((timeZone) => createOption(timeZone, findZone(timeZone))).concat(otherOptions);
}
