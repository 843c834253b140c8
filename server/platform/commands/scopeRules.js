import {isDeepStrictEqual} from 'node:util';
import {getPairingDenialReason, getRecordDenialReason, isLimitedToGroups, isOverrideActive} from '@vitrina/contract';
import {readRecordAccess} from '../database/recordAccess.js';
import {listScreenIdsInScope} from '../database/scopedQuery.js';
import {assertActionAllowed, assertNotDenied} from './actors.js';

// A change of only this field leaves a record as it plays on every other screen.
const PLACEMENT_FIELD_BY_RESOURCE = {playlists: 'groupIds', media: 'folderId', folders: 'parentId'};

const listChangedFields = ({before, after}) => Object.keys(after).filter((field) => !isDeepStrictEqual(before[field], after[field]));

/** Throws `forbidden` when `actor` is limited to groups and may not perform `action` on one of the playlists, media or folders `ids`. */
export async function assertRecordsWritable(executor, actor, {action, ids}) {
    if (isLimitedToGroups(actor) && ids.length > 0) {
        for (const record of (await readRecordAccess(executor, actor, ids)).values()) {
            assertNotDenied(getRecordDenialReason({...actor, id: actor.userId}, action, record));
        }
    }
}

async function assertScreenChangesInScope({transaction, actor, now, listChanges}) {
    const updatedIds = [];

    for (const {ids, before, after} of listChanges('screens')) {
        if (before === null) {
            assertNotDenied(getPairingDenialReason(actor, after.groupIds));
        } else if (after?.groupIds) {
            assertActionAllowed(actor, 'screens.updateGroups');
        } else if (
            Object.keys(after ?? {}).some((field) => after[field] || field !== 'contentOverride' || isOverrideActive(before[field], now))
        ) {
            // Removing an expired override changes nothing that a screen shows.
            updatedIds.push(...ids);
        }
    }

    if (updatedIds.length > 0) {
        const visibleIds = new Set(await listScreenIdsInScope(transaction, actor));

        assertNotDenied(updatedIds.every((id) => visibleIds.has(id)) ? null : 'affects_other_screens');
    }
}

function isEdit(resource, change) {
    const fields = listChangedFields(change);

    // A media item's queued conversion, such as a second rotation, changes none of its fields.
    return fields.length === 0 ? resource === 'media' : fields.some((field) => field !== PLACEMENT_FIELD_BY_RESOURCE[resource]);
}

/**
 * Throws `forbidden` when the changes that `command` has recorded exceed its actor's groups. It must run before the reactions, which remove
 * a deleted record from the screens.
 */
export async function assertChangesInScope(command) {
    const {transaction, actor, action} = command;

    if (!isLimitedToGroups(actor)) {
        return;
    }

    for (const resource of Object.keys(PLACEMENT_FIELD_BY_RESOURCE)) {
        const changes = command.listChanges(resource).filter(({before}) => before);
        const deletedIds = changes.flatMap(({ids, after}) => (after ? [] : ids));
        const editedIds = changes.flatMap((change) =>
            change.after && action !== 'media.move' && isEdit(resource, change) ? change.ids : [],
        );

        await assertRecordsWritable(transaction, actor, {action: `${resource}.delete`, ids: deletedIds});
        await assertRecordsWritable(transaction, actor, {action: `${resource}.update`, ids: editedIds});
    }

    await assertScreenChangesInScope(command);
}
