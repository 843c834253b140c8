import {COLLECTION_SCHEMAS, listGroupPlaylistIds, listOwnPlaylistIds, userSchema} from '@vitrina/contract';
import {buildUser} from './factories.js';
import {HttpError} from './httpError.js';

/** The records of one account. Each change is passed to `publishEvent` as an `/events` message. */
export function createDatabase({users = [buildUser()], plays = [], outages = [], ...collections}, publishEvent) {
    const tables = Object.fromEntries(
        Object.keys(COLLECTION_SCHEMAS).map((name) => [name, new Map(collections[name]?.map((record) => [record.id, record]))]),
    );
    const storedUsers = users.map((user) => ({...user}));
    const unfinishedUploadByKey = new Map();
    const groupAssignments = [...tables.playlists.values()]
        .flatMap(({id, groupIds}) => groupIds.map((groupId) => ({playlistId: id, groupId})))
        .reverse();

    for (const screen of [...tables.screens.values()].filter(({groupIds}) => groupIds.length > 0)) {
        tables.screens.set(screen.id, {...screen, groupPlaylistIds: listGroupPlaylistIds(screen.groupIds, groupAssignments)});
    }

    function listPlaylistScreens(playlistId) {
        return [...tables.screens.values()].filter((screen) => listOwnPlaylistIds(screen).includes(playlistId));
    }

    function getRecord(name, id) {
        const record = tables[name].get(id);

        if (!record) {
            throw new HttpError('not_found');
        }

        return name === 'playlists' ? {...record, screenIds: listPlaylistScreens(id).map((screen) => screen.id)} : record;
    }

    const listRecords = (name) => [...tables[name].keys()].map((id) => getRecord(name, id));

    function insertRecord(name, record) {
        tables[name].set(record.id, record);
        publishEvent({type: 'changed', collection: name, records: [getRecord(name, record.id)]});

        return getRecord(name, record.id);
    }

    return {
        users: storedUsers,
        /** A play record can also have the `fileRevision` and `replacedAt` of its version. */
        plays: [...plays],
        /** Each has `screenId`, `type`, `startMs` and `endMs`. */
        outages: [...outages],
        /** Each has `offset`, which a test may change, and `reservedBytes`. */
        unfinishedUploadByKey,
        /** The latest first. Of the initial playlists, the last counts as the latest assigned. */
        groupAssignments,
        getRecord,
        listRecords,
        listPlaylistScreens,
        insertRecord,
        publishEvent,
        updateRecord(name, id, changes) {
            const record = getRecord(name, id);

            return insertRecord(name, {...record, ...changes, revision: record.revision + 1});
        },
        deleteRecord(name, id) {
            tables[name].delete(getRecord(name, id).id);
            publishEvent({type: 'deleted', collection: name, ids: [id]});
        },
        /** `access` has any of `role`, `isOwner` and `groupIds`. */
        updateUserAccess(id, access) {
            const user = storedUsers.find((other) => other.id === id);

            Object.assign(user, access, {revision: user.revision + 1});
            ['me', 'users'].forEach((resource) => publishEvent({type: 'invalidated', resource}));

            return user;
        },
        serializeUser(user) {
            const mediaBytes = listRecords('media').reduce((sum, media) => sum + (media.status === 'failed' ? 0 : media.sizeBytes), 0);
            const reservedBytes = [...unfinishedUploadByKey.values()].reduce((sum, upload) => sum + upload.reservedBytes, 0);
            const fields = Object.fromEntries(Object.keys(userSchema.shape).map((field) => [field, user[field]]));

            return {...fields, storageUsedBytes: user.storageUsedBytes + mediaBytes + reservedBytes};
        },
    };
}
