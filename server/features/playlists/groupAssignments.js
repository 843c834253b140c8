import {mergeHiddenGroupIds, unassignPlaylist} from '@vitrina/contract';
import {assertRecordsExist} from '../screens/references.js';
import {readScreenBatches, writeScreenBatches} from '../screens/screenBatches.js';
import {formatMembershipSql} from '../screens/screenConfigs.js';

/** SQL for the `groupIds` of a row of `playlists`. */
export const PLAYLIST_GROUP_IDS =
    'to_json(ARRAY(SELECT group_id FROM playlist_groups WHERE playlist_id = playlists.id ORDER BY assignment_number))';

/**
 * Makes `groupIds` the groups that have the playlist. The caller records the Change, from which the members' playlists are derived.
 *
 * @returns {Promise<{groupIds: string[], addedGroupIds: string[]}>} `groupIds` is in the stored order.
 */
export async function storePlaylistGroups(command, {playlistId, groupIds: requestedIds, storedGroupIds = []}) {
    const groupIds = mergeHiddenGroupIds(command.actor, storedGroupIds, requestedIds);
    const addedGroupIds = groupIds.filter((id) => !storedGroupIds.includes(id));
    const retainedGroupIds = storedGroupIds.filter((id) => groupIds.includes(id));

    await assertRecordsExist(command, {table: 'groups', field: 'groupIds', ids: addedGroupIds});

    if (addedGroupIds.length > 0 || retainedGroupIds.length < storedGroupIds.length) {
        await command.transaction.query(
            `WITH removed AS (DELETE FROM playlist_groups WHERE playlist_id = $1 AND group_id <> ALL($2))
             INSERT INTO playlist_groups (playlist_id, group_id) SELECT $1, unnest($3::uuid[])`,
            [playlistId, retainedGroupIds, addedGroupIds],
        );
    }

    return {groupIds: [...retainedGroupIds, ...addedGroupIds], addedGroupIds};
}

/** Takes `clearedPlaylistIds` from the own playlists of the members of `groupIds`. */
export async function clearMemberPlaylists(command, {groupIds, clearedPlaylistIds = []}) {
    if (groupIds.length > 0 && clearedPlaylistIds.length > 0) {
        const batches = await readScreenBatches(command, {condition: formatMembershipSql('$2'), values: [groupIds]});

        await writeScreenBatches(
            command,
            batches.map((batch) => ({...batch, nextScreen: clearedPlaylistIds.reduce(unassignPlaylist, batch.screen)})),
        );
    }
}

/** Records the loss of a group that is about to be deleted. Leaves `updatedAt` as it is, since no edit of a playlist conflicts with it. */
export async function removeGroupAssignments(command, groupId) {
    const playlists = await command.transaction.queryRows(
        `UPDATE playlists SET revision = revision + 1 WHERE id IN (SELECT playlist_id FROM playlist_groups WHERE group_id = $1)
         RETURNING id, ${PLAYLIST_GROUP_IDS} AS "groupIds"`,
        [groupId],
    );

    for (const {id, groupIds} of playlists) {
        const after = {groupIds: groupIds.filter((otherId) => otherId !== groupId)};

        command.recordChange({resource: 'playlists', ids: [id], before: {groupIds}, after});
    }
}
