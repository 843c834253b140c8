import {COLLECTION_SCHEMAS, listScreenPlaylistIds, userSchema} from '@vitrina/contract';
import {buildUser} from './factories.js';
import {HttpError} from './httpError.js';

/** The records of one account. Each change is passed to `publishEvent` as an `/events` message. */
export function createDatabase({users = [buildUser()], plays = [], ...collections}, publishEvent) {
    const tables = Object.fromEntries(
        Object.keys(COLLECTION_SCHEMAS).map((name) => [name, new Map(collections[name]?.map((record) => [record.id, record]))]),
    );
    const unfinishedUploadByKey = new Map();

    function listPlaylistScreens(playlistId) {
        return [...tables.screens.values()].filter((screen) => listScreenPlaylistIds(screen).includes(playlistId));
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
        users: users.map((user) => ({...user})),
        plays: [...plays],
        /** Each has `offset`, which a test may change, and `reservedBytes`. */
        unfinishedUploadByKey,
        getRecord,
        listRecords,
        listPlaylistScreens,
        insertRecord,
        updateRecord(name, id, changes) {
            const record = getRecord(name, id);

            return insertRecord(name, {...record, ...changes, revision: record.revision + 1});
        },
        deleteRecord(name, id) {
            tables[name].delete(getRecord(name, id).id);
            publishEvent({type: 'deleted', collection: name, ids: [id]});
        },
        serializeUser(user) {
            const mediaBytes = listRecords('media').reduce((sum, media) => sum + (media.status === 'failed' ? 0 : media.sizeBytes), 0);
            const reservedBytes = [...unfinishedUploadByKey.values()].reduce((sum, upload) => sum + upload.reservedBytes, 0);
            const fields = Object.fromEntries(Object.keys(userSchema.shape).map((field) => [field, user[field]]));

            return {...fields, storageUsedBytes: user.storageUsedBytes + mediaBytes + reservedBytes};
        },
    };
}
