import {
    activityQuerySchema,
    applyScreenChanges,
    getRevertDenialReason,
    hasChangedFields,
    hasValues,
    isActionRevertible,
    listChangedFields,
    listConfigPlaylistIds,
    LISTED_TARGET_COUNT,
    listReferencedIds,
    planScreenRestoration,
    REVERT_ACTION,
    selectUntouchedChanges,
    summarizeChange,
} from '@vitrina/contract';
import {getCurrentInstant} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';
import {transformScreens} from './screens.js';

// As on the real server, a record is restored before those that refer to it, and deleted after them.
const RESTORATION_ORDER = ['folders', 'media', 'playlists', 'screens'];
const getRestorationRank = ({resource, before}) => (before ? RESTORATION_ORDER.indexOf(resource) : RESTORATION_ORDER.length);

const describeAuthor = (user) => ({userId: user.id, userName: user.displayName});

export function createActivityRoutes({database, activityLog: {entries, formerRecordById}}) {
    const findRecord = (resource, id) => database.listRecords(resource).find((record) => record.id === id);
    const findLiveRecord = (id) => [...RESTORATION_ORDER, 'groups'].map((resource) => findRecord(resource, id)).find(Boolean);
    const findName = (id) => (findLiveRecord(id) ?? formerRecordById.get(id))?.name;

    function serializeEntry({id, createdAt, user, action, revertingUser, ...entry}) {
        const changes = entry.changes.filter(hasChangedFields).map((change) => ({
            resource: change.resource,
            targetCount: change.ids.length,
            targetIds: change.ids.slice(0, LISTED_TARGET_COUNT),
            ...summarizeChange(change),
        }));
        const countTargets = (resource) =>
            changes.reduce((sum, change) => sum + (!resource || change.resource === resource ? change.targetCount : 0), 0);
        const mentionedIds = changes.flatMap(({targetIds, before, after}) => [targetIds, ...[before, after].map(listReferencedIds)].flat());

        return {
            id,
            createdAt,
            ...describeAuthor(user),
            action,
            targetCount: countTargets(),
            targetCounts: Object.fromEntries(changes.map(({resource}) => [resource, countTargets(resource)])),
            isRevertible: isActionRevertible(action) && !revertingUser,
            changes,
            names: Object.fromEntries(mentionedIds.filter(findName).map((recordId) => [recordId, findName(recordId)])),
            revertedBy: revertingUser ? describeAuthor(revertingUser) : null,
        };
    }

    /** Returns false for a record that it skips. */
    function restoreRecord(id, {resource, before, after}) {
        const record = findRecord(resource, id);

        if (!after) {
            const formerRecord = formerRecordById.get(id);

            database.insertRecord(resource, {...formerRecord, revision: formerRecord.revision + 1});
            database.publishEvent({type: 'invalidated', resource});
        } else if (!record) {
            return false;
        } else if (!before) {
            if (!hasValues(record, after) || database.listRecords('screens').some((screen) => listConfigPlaylistIds(screen).includes(id))) {
                return false;
            }

            database.deleteRecord(resource, id);
        } else if (resource === 'media' && 'rotation' in after) {
            database.updateRecord(resource, id, {updatePending: true});
        } else if (!hasValues(record, after) || !listReferencedIds(before).every(findLiveRecord)) {
            return false;
        } else if (resource === 'screens') {
            transformScreens(database, (screen) =>
                screen.id === id ? applyScreenChanges(screen, planScreenRestoration(screen, before, Date.now())) : screen,
            );
        } else {
            database.updateRecord(resource, id, {
                ...before,
                ...(before.edits === null && {edits: undefined}),
                ...(resource === 'playlists' && {updatedAt: getCurrentInstant()}),
            });
        }

        return true;
    }

    function revertEntry(entry, user) {
        const changes = entry.changes
            .filter(hasChangedFields)
            .sort((first, second) => getRestorationRank(first) - getRestorationRank(second));
        const laterChanges = entries
            .slice(0, entries.indexOf(entry))
            .filter(({action}) => action !== REVERT_ACTION)
            .flatMap((later) =>
                later.changes.map((change) => ({
                    ids: change.ids.filter((id) => !later.restoredIds.includes(id)),
                    fields: listChangedFields(change),
                })),
            );
        const restoredIds = selectUntouchedChanges(changes, laterChanges).flatMap((change) =>
            change.ids.filter((id) => !entry.restoredIds.includes(id) && restoreRecord(id, change)),
        );
        const skippedIds = changes.flatMap(({ids}) => ids).filter((id) => !restoredIds.includes(id));

        entry.restoredIds.push(...restoredIds);
        entry.revertingUser = restoredIds.length > 0 ? user : entry.revertingUser;

        return {
            revertedCount: restoredIds.length,
            skippedCount: skippedIds.length,
            skippedNames: skippedIds.slice(0, LISTED_TARGET_COUNT).flatMap((id) => findName(id) ?? []),
        };
    }

    return {
        'GET /activity': ({query}) => {
            const {screenId, userId, limit, cursor} = parseInput(activityQuerySchema, query);
            const matches = entries.filter(
                ({user, changes}) => (!userId || user.id === userId) && (!screenId || changes.some(({ids}) => ids.includes(screenId))),
            );
            const remaining = matches.slice(matches.findIndex(({id}) => id === cursor) + 1);

            return {items: remaining.slice(0, limit).map(serializeEntry), nextCursor: remaining[limit] ? remaining[limit - 1].id : null};
        },

        'GET /activity/users': () => ({
            items: [...new Set(entries.map(({user}) => user))].map(({id, displayName}) => ({id, name: displayName})),
        }),

        'POST /activity/:id/revert': ({id, user, headers, query}) => {
            const entry = entries.find((other) => other.id === id);
            const key = headers['idempotency-key'] ?? Symbol();

            if (!entry || !isActionRevertible(entry.action)) {
                throw new HttpError(entry ? 'not_revertible' : 'not_found');
            }

            const reason = getRevertDenialReason(user, {...entry, userId: entry.user.id});

            if (reason) {
                throw new HttpError('forbidden', {reason});
            }

            if (entry.lastRevert?.key !== key) {
                entry.lastRevert = {key, result: revertEntry(entry, user)};
            }

            const {skippedNames, ...counts} = entry.lastRevert.result;

            return {...counts, ...(String(query.names) === 'true' && {skippedNames})};
        },
    };
}
