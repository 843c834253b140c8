import {isOverrideActive, mapScreenSettings, SCREEN_SETTINGS} from '@vitrina/contract';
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

/**
 * One screen's part of a write that the server accepted.
 *
 * @typedef {{changes: object, before: Screen, after: Screen}} ScreenWrite
 */

/** Returns the fields to which a ScreenWrite gave another value. */
export function listWrittenFields({changes: {addPlaylistIds, removePlaylistIds, addGroupIds, removeGroupIds, ...changes}, before, after}) {
    const fields = [
        ...Object.keys(changes),
        'playlistId' in changes && 'contentOverride',
        (addPlaylistIds || removePlaylistIds) && 'additionalPlaylistIds',
        (addGroupIds || removeGroupIds) && 'groupIds',
    ];

    return fields.filter((field) => field && !isEqual(before[field], after[field]));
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

function subtractIds(ids, excludedIds) {
    return ids.filter((id) => !excludedIds.includes(id));
}

/** Only a whole list restores an order, and it is sent only while nobody else has changed the list. */
function revertPlaylistIds(beforeIds, afterIds, currentIds) {
    const [addPlaylistIds, removePlaylistIds] = [subtractIds(beforeIds, afterIds), subtractIds(afterIds, beforeIds)];

    if (isEqual(currentIds, afterIds) && !isEqual(subtractIds(afterIds, removePlaylistIds), beforeIds)) {
        return {additionalPlaylistIds: beforeIds};
    }

    return {...(addPlaylistIds.length > 0 && {addPlaylistIds}), ...(removePlaylistIds.length > 0 && {removePlaylistIds})};
}

function createUndoChanges(write, current, nowMs) {
    const {before, after} = write;
    const changes = {};

    for (const field of listWrittenFields(write)) {
        if (field === 'additionalPlaylistIds') {
            Object.assign(changes, revertPlaylistIds(before[field], after[field], current[field]));
        } else if (isEqual(current[field], after[field])) {
            changes[field] = field === 'contentOverride' && !isOverrideActive(before[field], nowMs) ? null : before[field];
        }
    }

    // Setting playlistId would end an override that was started after the write.
    return 'playlistId' in changes && current.contentOverride ? {contentOverride: current.contentOverride, ...changes} : changes;
}

/**
 * Returns the bulk `updates` that revert `writes`. A field that has changed again since keeps its value, and `skippedCount` is the number
 * of screens with such a field.
 *
 * @param {ScreenWrite[]} writes
 * @param {(screenId: string) => (Screen | undefined)} getScreen Returns the current record, or undefined for an unpaired screen.
 */
export function planUndo(writes, getScreen, nowMs) {
    const undos = writes
        .filter(({after}) => getScreen(after.id))
        .map((write) => {
            const current = getScreen(write.after.id);
            const changes = createUndoChanges(write, current, nowMs);
            const isSkipped = (field) =>
                field !== 'additionalPlaylistIds' && !(field in changes) && !isEqual(current[field], write.before[field]);

            return {id: current.id, changes, hasSkippedField: listWrittenFields(write).some(isSkipped)};
        });

    return {
        updates: groupScreenUpdates(undos, ({changes}) => changes).filter(({changes}) => Object.keys(changes).length > 0),
        skippedCount: undos.filter(({hasSkippedField}) => hasSkippedField).length,
    };
}
