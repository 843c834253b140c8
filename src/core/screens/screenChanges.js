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

/** @returns {Array<{screenIds: string[], changes: object}>} One bulk update per distinct result of `getChanges(screen)`. */
export function groupScreenUpdates(screens, getChanges) {
    const updateByKey = new Map();

    for (const screen of screens) {
        const changes = getChanges(screen);
        const key = JSON.stringify(changes);

        if (!updateByKey.has(key)) {
            updateByKey.set(key, {screenIds: [], changes});
        }

        updateByKey.get(key).screenIds.push(screen.id);
    }

    return [...updateByKey.values()];
}

/** Returns the bulk updates that reverse `changes`. `screens` are as they were before them. */
export function createUndoUpdates(screens, changes) {
    return groupScreenUpdates(screens, (screen) =>
        Object.fromEntries(listAffectedFields(screen, changes).map((field) => [field, screen[field]])),
    );
}
