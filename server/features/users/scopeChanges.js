import {getRecordDenialReason, isActionAllowed, isLimitedToGroups, listOverrideMediaIds} from '@vitrina/contract';
import {publishCollectionChanges} from '../../platform/commands/changes.js';
import {publishIds} from '../../platform/database/changeBus.js';
import {readRecordAccess} from '../../platform/database/recordAccess.js';
import {expireUploads, listUnfinishedUploads} from '../media/index.js';

const CREATED_RESOURCES = ['playlists', 'media', 'folders'];

export async function storeRecordCreators({transaction, actor, changes}) {
    const ids = changes.flatMap((change) => (change.before === null && CREATED_RESOURCES.includes(change.resource) ? change.ids : []));

    if (actor.userId && ids.length > 0) {
        await transaction.query('INSERT INTO record_creators (record_id, user_id) SELECT unnest($1::uuid[]), $2 ON CONFLICT DO NOTHING', [
            ids,
            actor.userId,
        ]);
    }
}

/** Returns the values that `command` replaced or stored in `resource`. */
const listValues = (command, resource) => command.listChanges(resource).flatMap(({before, after}) => [before ?? {}, after ?? {}]);

/** Returns the ids of the playlists and media that `command` added to, or removed from, a screen, a group, a playlist or a sign. */
function listReassignedContentIds(command) {
    const ids = [
        ...listValues(command, 'screens').flatMap(({playlistId, additionalPlaylistIds = [], contentOverride}) => [
            playlistId,
            ...additionalPlaylistIds,
            contentOverride?.playlistId,
            ...listOverrideMediaIds(contentOverride),
        ]),
        ...command.listChanges('playlists').flatMap((change) => (change.after?.groupIds ? change.ids : [])),
        ...listValues(command, 'playlists').flatMap(({items = []}) => items.map(({mediaId}) => mediaId)),
        ...listValues(command, 'media').map(({sign}) => sign?.photoMediaId),
    ];

    return [...new Set(ids.filter(Boolean))];
}

/** Sends the records whose `isUsedOnOtherScreens` may have changed to the users who are limited to groups. */
async function publishUsageChanges({transaction, accountId}, contentIds, regroupedIds) {
    const idsByCollection = await transaction.queryRow(
        `WITH selected AS (
             SELECT id FROM playlists WHERE id = ANY($1) UNION SELECT playlist_id FROM playlist_groups WHERE group_id = ANY($2)
         ), shown AS (
             SELECT id, sign FROM media WHERE id = ANY($1 || ARRAY(SELECT media_id FROM playlist_items JOIN selected ON selected.id = playlist_id))
         )
         SELECT ARRAY(SELECT id FROM selected) AS playlists,
                ARRAY(SELECT id FROM shown UNION SELECT (sign ->> 'photoMediaId')::uuid FROM shown WHERE sign ->> 'photoMediaId' IS NOT NULL) AS media`,
        [contentIds, regroupedIds],
    );

    for (const [collection, ids] of Object.entries(idsByCollection)) {
        await publishCollectionChanges(transaction, {accountId, collection, ids, isForLimitedUsers: true});
    }
}

async function isUploadAllowed(transaction, user, {mediaId}) {
    if (!user || !mediaId || !isLimitedToGroups(user)) {
        return Boolean(user) && isActionAllowed(user, 'media.upload');
    }

    return !getRecordDenialReason(user, 'media.replaceFile', (await readRecordAccess(transaction, user, [mediaId])).get(mediaId));
}

async function expireDeniedUploads(command) {
    const uploads = await listUnfinishedUploads(command);
    const users = await command.transaction.queryRows('SELECT id, role, group_ids AS "groupIds" FROM users WHERE id = ANY($1)', [
        uploads.map(({userId}) => userId),
    ]);
    const deniedIds = [];

    for (const upload of uploads) {
        const user = users.find(({id}) => id === upload.userId);

        if (!(await isUploadAllowed(command.transaction, user, upload))) {
            deniedIds.push(upload.id);
        }
    }

    await expireUploads(command, deniedIds);
}

/** Returns the ids of the groups that gained or lost a screen. */
function listRegroupedIds(command) {
    return command.listChanges('screens').flatMap(({before, after}) => {
        const [previousIds, nextIds] = [before, after].map((values) => values?.groupIds ?? []);

        return [...previousIds, ...nextIds].filter((id) => previousIds.includes(id) !== nextIds.includes(id));
    });
}

/** Applies a changed access, membership or assignment to the open sockets and the unfinished uploads, on every process. */
export async function applyScopeChanges(command) {
    const {transaction, accountId} = command;
    const changedUserIds = command.listChanges('users').flatMap(({ids, before}) => (before ? ids : []));
    const regroupedIds = [...new Set(listRegroupedIds(command))];
    const contentIds = listReassignedContentIds(command);

    if (changedUserIds.length + regroupedIds.length + contentIds.length === 0) {
        return;
    }

    const {affectedUserIds, hasLimitedUser} = await transaction.queryRow({
        name: 'readAffectedUsers',
        text: `SELECT ARRAY(SELECT id FROM users WHERE account_id = $1 AND (id = ANY($2) OR group_ids && $3)) AS "affectedUserIds",
                      EXISTS (SELECT FROM users WHERE account_id = $1 AND group_ids IS NOT NULL) AS "hasLimitedUser"`,
        values: [accountId, changedUserIds, regroupedIds],
    });

    await publishIds(transaction, 'accessChanged', {accountId, ids: affectedUserIds});

    if (hasLimitedUser) {
        await publishUsageChanges(command, contentIds, regroupedIds);
    }

    if (hasLimitedUser || changedUserIds.length > 0) {
        await expireDeniedUploads(command);
    }
}
