// The rules of the activity log, which the server and the in-memory server share.

import isEqual from 'fast-deep-equal';
import {groupByKey} from './primitives.js';
import {MS_PER_DAY} from './timeUnits.js';

/** A write with this request header gives its entry that id. Consecutive writes with one id form one entry, which is reverted as a whole. */
export const ACTIVITY_ID_HEADER = 'Activity-Id';

export const ACTIVITY_RETENTION_MS = 366 * MS_PER_DAY;
export const FILE_RETENTION_DAYS = 7;
export const REVERT_ACTION = 'activity.revert';

/** How many targets of a change, and how many changes of an entry, the API lists. */
export const LISTED_TARGET_COUNT = 3;
export const LISTED_CHANGE_COUNT = 20;

const REVERTIBLE_ACTIONS = new Set([
    'folders.update',
    'media.delete',
    'media.edit',
    'media.move',
    'media.replaceFile',
    'media.rotate',
    'media.update',
    'playlists.create',
    'playlists.delete',
    'playlists.update',
    'screens.update',
]);

export const isActionRevertible = (action) => REVERTIBLE_ACTIONS.has(action);

/**
 * What an entry did equally to each of `ids`. A record is in at most one LoggedChange of an entry.
 *
 * @typedef {object} LoggedChange
 * @property {string} resource
 * @property {string[]} ids
 * @property {?object} before Only the fields that differ. Null for created records.
 * @property {?object} after Null for deleted records. Both are empty for a screen whose playlist or media was edited.
 */

const WRITTEN_FIELDS = {removedItems: ['items'], fileKey: ['fileKey', 'rotation', 'edits'], rotation: ['rotation', 'edits']};

/** Returns the fields that a change wrote, or null, meaning all fields, for a creation or a deletion. */
export function listChangedFields({before, after}) {
    return before && after ? Object.keys(after).flatMap((field) => WRITTEN_FIELDS[field] ?? field) : null;
}

/** False for a change that only relates its records to the entry. Those records are not the entry's targets. */
export const hasChangedFields = (change) => listChangedFields(change)?.length !== 0;

function omitEqualFields({before, after}) {
    if (!before || !after) {
        return {before, after};
    }

    const fields = Object.keys({...before, ...after}).filter((field) => !isEqual(before[field] ?? null, after[field] ?? null));
    const pickFields = (values) => Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));

    return {before: pickFields(before), after: pickFields(after)};
}

function chainChanges(first, second) {
    return {before: first.before && {...second.before, ...first.before}, after: second.after && {...first.after, ...second.after}};
}

/** Converts changes in the order of their writes to LoggedChanges: it chains those of one record, and joins records with equal values. */
export function mergeChanges(changes) {
    const chainById = new Map();
    const changeByJson = new Map();

    changes.forEach(({ids}, index) => ids.forEach((id) => chainById.set(id, `${chainById.get(id) ?? ''}${index} `)));

    for (const [chain, ids] of groupByKey(chainById.keys(), (id) => chainById.get(id))) {
        const steps = chain.match(/\d+/g).map((index) => changes[index]);
        const {before, after} = steps.reduce(chainChanges);
        // The round trip drops undefined values, as storing does.
        const values = {resource: steps[0].resource, ...omitEqualFields(JSON.parse(JSON.stringify({before, after})))};
        const json = JSON.stringify(values);

        changeByJson.set(json, {...values, ids: ids.concat(changeByJson.get(json)?.ids ?? [])});
    }

    return [...changeByJson.values()];
}

/**
 * Returns `changes` with only the ids whose changed fields no later change has touched.
 *
 * @param {LoggedChange[]} changes
 * @param {Array<{ids: string[], fields: ?string[]}>} laterChanges Without the records for which they have been reverted.
 */
export function selectUntouchedChanges(changes, laterChanges) {
    const laterFieldsById = new Map(changes.flatMap(({ids}) => ids.map((id) => [id, new Set()])));

    for (const {ids, fields} of laterChanges) {
        ids.forEach((id) => (fields ?? [null]).forEach((field) => laterFieldsById.get(id)?.add(field)));
    }

    return changes
        .map((change) => {
            const fields = listChangedFields(change);
            const isTouched = (laterFields) => (fields ? [null, ...fields].some((field) => laterFields.has(field)) : laterFields.size > 0);

            return {...change, ids: change.ids.filter((id) => !isTouched(laterFieldsById.get(id)))};
        })
        .filter(({ids}) => ids.length > 0);
}

/** True when `record` still has the `values` of a change. A job, which has no entry, may have written others. */
export function hasValues(record, values) {
    return Object.entries(values).every(([field, value]) => isEqual(record[field] ?? null, value));
}

function summarizeValues(values, otherValues) {
    const {items, removedItems, fileKey, revision: _revision, ...summary} = values;
    const otherItemIds = new Set(otherValues?.items?.map(({id}) => id));

    return {
        ...summary,
        ...(items && {itemCount: items.length, exclusiveItemCount: items.filter(({id}) => !otherItemIds.has(id)).length}),
        ...(removedItems && {removedItemCount: removedItems.length}),
        ...(fileKey !== undefined && {hasFile: fileKey !== null}),
    };
}

/** Returns the API's `before` and `after`. Items become counts; `exclusiveItemCount` counts those that the other side lacks. */
export function summarizeChange({before, after}) {
    return {before: before && summarizeValues(before, after), after: after && summarizeValues(after, before)};
}

/** Returns the ids of the records that the values of a change refer to. */
export function listReferencedIds(values) {
    return Object.entries(values ?? {}).flatMap(([field, value]) => {
        if (field === 'contentOverride') {
            return listReferencedIds(value);
        }

        return /Ids?$/.test(field) ? (value ?? []) : [];
    });
}
