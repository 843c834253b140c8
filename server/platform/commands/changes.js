import {isDeepStrictEqual} from 'node:util';
import {COLLECTION_SCHEMAS} from '@vitrina/contract';
import {publishInvalidation, publishRecordChanges} from '../database/changeBus.js';
import {MAX_RECORDS_PER_EVENT} from '../events/accountChannel.js';

const APP_RESOURCES = new Set([...Object.keys(COLLECTION_SCHEMAS), 'me', 'notificationPrefs']);

/**
 * What a command did to one record, or equally to many, so that a write to 10,000 screens takes a few objects.
 *
 * @typedef {object} Change
 * @property {string} resource A collection, such as "screens", or a single resource, such as "me".
 * @property {string[]} [ids] Absent when the resource changed as a whole.
 * @property {?object} [before] The previous values, under the API's field names. Null for created records. Absent, like `after`,
 *     for derived data such as alerts.
 * @property {?object} [after] The new values of the same fields. Null for deleted records.
 * @property {boolean} [affectsPlayers] True when the records' part of a player's config has changed.
 * @property {string} [userId] Limits a change without `ids` to this user's apps.
 */

/** Returns the `before` and `after` of a Change: those fields of `nextValues` that differ from `values`. */
export function diffValues(values, nextValues) {
    const fields = Object.keys(nextValues).filter((field) => !isDeepStrictEqual(values[field], nextValues[field]));
    const pickFields = (source) => Object.fromEntries(fields.map((field) => [field, source[field]]));

    return {before: pickFields(values), after: pickFields(nextValues)};
}

/** Announces the records `ids`, or their whole collection when they are too many for one event. */
export function publishCollectionChanges(transaction, {collection, ids, ...audience}) {
    return ids.length > MAX_RECORDS_PER_EVENT
        ? publishInvalidation(transaction, {...audience, resource: collection})
        : publishRecordChanges(transaction, {...audience, collection, ids});
}

/** Announces `changes` to the account's apps at the commit. Changes of a resource that the API does not have are not announced. */
export async function publishChanges(transaction, accountId, changes) {
    const appChanges = changes.filter(({resource}) => APP_RESOURCES.has(resource));

    for (const resource of new Set(appChanges.map((change) => change.resource))) {
        const resourceChanges = appChanges.filter((change) => change.resource === resource);
        const ids = [...new Set(resourceChanges.flatMap((change) => change.ids ?? []))];
        const invalidatedUserIds = new Set(resourceChanges.filter((change) => !change.ids).map(({userId}) => userId));

        await publishCollectionChanges(transaction, {accountId, collection: resource, ids});

        for (const userId of invalidatedUserIds) {
            await publishInvalidation(transaction, {accountId, userId, resource});
        }
    }
}
