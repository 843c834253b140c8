import isEqual from 'fast-deep-equal/es6';

const BULK_SETTING_FIELDS = ['rotation', 'resizeMode', 'soundEnabled', 'timeZone', 'operatingHours', 'playlistId', 'additionalPlaylistIds'];

/** Returns the entries of `edits` that differ from `savedValues`. */
export function pickChangedFields(savedValues, edits) {
    return Object.fromEntries(Object.entries(edits).filter(([field, value]) => !isEqual(savedValues[field], value)));
}

/** Returns the settings on which all of `screens` agree. */
export function getCommonSettings(screens) {
    const commonFields = BULK_SETTING_FIELDS.filter((field) => screens.every((screen) => isEqual(screen[field], screens[0][field])));

    return Object.fromEntries(commonFields.map((field) => [field, screens[0]?.[field]]));
}

/** Setting `playlistId` also ends the override and takes that playlist out of the additional ones. */
function listAffectedFields(screen, changes) {
    const fields = new Set(Object.keys(changes));

    if (fields.has('playlistId') && screen.contentOverride) {
        fields.add('contentOverride');
    }

    if (screen.additionalPlaylistIds.includes(changes.playlistId)) {
        fields.add('additionalPlaylistIds');
    }

    return [...fields];
}

/**
 * @param {object[]} screens As they are before `changes`.
 * @returns {Array<{screenIds: string[], changes: object}>} The updates that reverse `changes`, one per distinct set of previous values.
 */
export function createUndoUpdates(screens, changes) {
    const updatesByValues = new Map();

    for (const screen of screens) {
        const previousValues = Object.fromEntries(listAffectedFields(screen, changes).map((field) => [field, screen[field]]));
        const key = JSON.stringify(previousValues);

        if (!updatesByValues.has(key)) {
            updatesByValues.set(key, {screenIds: [], changes: previousValues});
        }

        updatesByValues.get(key).screenIds.push(screen.id);
    }

    return [...updatesByValues.values()];
}
