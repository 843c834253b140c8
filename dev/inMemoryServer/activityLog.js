import {hasChangedFields, mediaChangesSchema, mergeChanges, SCREEN_SETTINGS} from '@vitrina/contract';
import {createId, getCurrentInstant} from './factories.js';

/** The fields of each collection that a request writes. */
const LOGGED_FIELDS = {
    folders: ['name', 'parentId'],
    groups: ['name'],
    media: [...Object.keys(mediaChangesSchema.shape).filter((field) => field !== 'failureCode'), 'edits'],
    playlists: ['name', 'schedule', 'items', 'groupIds'],
    screens: ['name', 'playlistId', 'additionalPlaylistIds', 'contentOverride', 'groupIds', ...Object.keys(SCREEN_SETTINGS)],
};

/** Derives the entries from the records before and after each write. `entries` has the newest first. */
export function createActivityLog(database) {
    const entries = [];
    /** The latest state of each record that a write has changed or deleted. */
    const formerRecordById = new Map();

    function readSnapshot() {
        return new Map(
            Object.keys(LOGGED_FIELDS).flatMap((resource) =>
                database.listRecords(resource).map((record) => [record.id, {resource, record}]),
            ),
        );
    }

    function listChanges(snapshot, nextSnapshot) {
        return [...new Map([...snapshot, ...nextSnapshot])].flatMap(([id, {resource}]) => {
            const [record, nextRecord] = [snapshot, nextSnapshot].map((records) => records.get(id)?.record);
            const pickFields = (source) =>
                source ? Object.fromEntries(LOGGED_FIELDS[resource].map((field) => [field, source[field]])) : null;

            if (record?.revision === nextRecord?.revision) {
                return [];
            }

            formerRecordById.set(id, nextRecord ?? record);

            return {resource, ids: [id], before: pickFields(record), after: pickFields(nextRecord)};
        });
    }

    /** Runs a request's `handleRequest(recordChange)`. A handler records only what its records do not show. */
    function runLoggedWrite({id = createId(), action, user}, handleRequest) {
        const snapshot = readSnapshot();
        const extraChanges = [];
        const body = handleRequest((change) => extraChanges.push(change));
        const changes = mergeChanges([...listChanges(snapshot, readSnapshot()), ...extraChanges]);

        if (changes.some(hasChangedFields)) {
            const index = entries.findIndex((entry) => entry.id === id);
            const earlierChanges = index < 0 ? [] : entries.splice(index, 1)[0].changes;

            entries.unshift({
                id,
                action,
                user,
                createdAt: getCurrentInstant(),
                changes: mergeChanges([...earlierChanges, ...changes]),
                restoredIds: [],
            });
        }

        return body;
    }

    return {entries, formerRecordById, runLoggedWrite};
}
