import {isDeepStrictEqual} from 'node:util';
import {listGroupPlaylistIds} from '@vitrina/contract';
import {formatMembershipSql, raiseConfigVersions} from '../screens/screenConfigs.js';

/** Returns the ids of the groups that gained or lost the playlist of a Change. */
function listReassignedGroupIds({before, after}) {
    const [previousIds, nextIds] = [before, after].map((values) => values?.groupIds ?? []);

    return [...previousIds.filter((id) => !nextIds.includes(id)), ...nextIds.filter((id) => !previousIds.includes(id))];
}

/** Derives `groupPlaylistIds` again for each screen whose groups, or whose groups' playlists, `command` has changed. */
export async function updateGroupPlaylists(command) {
    const {transaction} = command;
    const screenIds = command.listChanges('screens').flatMap(({ids, after}) => (after?.groupIds ? ids : []));
    const groupIds = command.listChanges('playlists').flatMap(listReassignedGroupIds);

    if (screenIds.length === 0 && groupIds.length === 0) {
        return;
    }

    const batches = await transaction.queryRows(
        `SELECT json_agg(id) AS ids, group_ids AS "groupIds", group_playlist_ids AS "storedIds" FROM screens
         WHERE id = ANY($1) OR ${formatMembershipSql('$2')} GROUP BY group_ids, group_playlist_ids`,
        [screenIds, groupIds],
    );
    const assignments = await transaction.queryRows(
        'SELECT playlist_id AS "playlistId", group_id AS "groupId" FROM playlist_groups WHERE group_id = ANY($1) ORDER BY assignment_number DESC',
        [[...new Set(batches.flatMap((batch) => batch.groupIds))]],
    );
    const updates = batches
        .map((batch) => ({...batch, playlistIds: listGroupPlaylistIds(batch.groupIds, assignments)}))
        .filter(({playlistIds, storedIds}) => !isDeepStrictEqual(playlistIds, storedIds));

    if (updates.length > 0) {
        const updatedIds = updates.flatMap(({ids}) => ids);

        await transaction.query(
            `UPDATE screens SET group_playlist_ids = ARRAY(SELECT jsonb_array_elements_text($2::jsonb -> ($3::jsonb ->> id::text)::integer)::uuid)
             WHERE id = ANY($1)`,
            [
                updatedIds,
                JSON.stringify(updates.map(({playlistIds}) => playlistIds)),
                Object.fromEntries(updates.flatMap(({ids}, index) => ids.map((id) => [id, index]))),
            ],
        );
        await raiseConfigVersions(command, {condition: 'id = ANY($4)', values: [updatedIds]});
    }
}
