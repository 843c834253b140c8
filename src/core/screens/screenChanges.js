import {mapScreenSettings, SCREEN_SETTINGS} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';

const BULK_SETTING_FIELDS = [...Object.keys(SCREEN_SETTINGS), 'playlistId'];

/** Returns every setting of `screen`, which excludes its name and its content. */
export function pickSettings(screen) {
    return mapScreenSettings((_setting, name) => screen[name]);
}

/** Returns the entries of `edits` that differ from `savedValues`. */
export function pickChangedFields(savedValues, edits) {
    return Object.fromEntries(Object.entries(edits).filter(([field, value]) => !isEqual(savedValues[field], value)));
}

/** Returns the settings on which all of `screens` agree. */
export function getCommonSettings(screens) {
    const commonFields = BULK_SETTING_FIELDS.filter(
        (field) => screens.length > 0 && screens.every((screen) => isEqual(screen[field], screens[0][field])),
    );

    return Object.fromEntries(commonFields.map((field) => [field, screens[0][field]]));
}

/** Returns a Map from the id of each additional playlist of `screens` to the number of them that have it. */
export function countAdditionalPlaylists(screens) {
    const countById = new Map();

    for (const playlistId of screens.flatMap(({additionalPlaylistIds}) => additionalPlaylistIds)) {
        countById.set(playlistId, (countById.get(playlistId) ?? 0) + 1);
    }

    return countById;
}
