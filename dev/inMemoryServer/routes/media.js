import {
    computeFreeBytes,
    folderChangesSchema,
    folderRequestSchema,
    LIMITS,
    mediaChangesSchema,
    mediaRotationSchema,
    webPageRequestSchema,
} from '@vitrina/contract';
import {buildFolder, buildMedia} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';
import {configureScreen} from './screens.js';

export function createMediaRoutes({database}) {
    function checkFileSize({user, file}, replacedBytes = 0) {
        const freeBytes = computeFreeBytes(database.serializeUser(user));

        if (file.sizeBytes > LIMITS.fileBytes) {
            throw new HttpError('file_too_large');
        }

        if (file.sizeBytes - replacedBytes > freeBytes) {
            throw new HttpError('quota_exceeded', {freeBytes});
        }
    }

    // The item stays `processing` until a test updates it.
    function uploadFile({user, body, file}) {
        const folderId = database.listRecords('folders').find(({id}) => id === body?.folderId)?.id ?? null;
        const fields = {type: file.type, sizeBytes: file.sizeBytes, name: body?.name ?? file.name, folderId};

        checkFileSize({user, file});

        return buildMedia({...fields, status: 'processing', url: null, thumbnailUrl: null});
    }

    const isInFolder = (id, ancestorId) =>
        Boolean(id) && (id === ancestorId || isInFolder(database.getRecord('folders', id).parentId, ancestorId));

    return {
        'POST /folders': ({body}) => database.insertRecord('folders', buildFolder(parseInput(folderRequestSchema, body))),
        'PATCH /folders/:id': ({id, body}) => {
            const changes = parseInput(folderChangesSchema, body);

            if (isInFolder(changes.parentId, id)) {
                throw new HttpError('folder_cycle');
            }

            return database.updateRecord('folders', id, changes);
        },
        'DELETE /folders/:id': ({id}) => {
            const records = [...database.listRecords('folders'), ...database.listRecords('media')];

            if (records.some(({parentId, folderId}) => (parentId ?? folderId) === id)) {
                throw new HttpError('folder_not_empty');
            }

            database.deleteRecord('folders', id);
        },
        'POST /media': (request) =>
            database.insertRecord('media', request.file ? uploadFile(request) : buildMedia(parseInput(webPageRequestSchema, request.body))),
        'PUT /media/:id/file': (request) => {
            checkFileSize(request, database.getRecord('media', request.id).sizeBytes);

            return database.updateRecord('media', request.id, {sizeBytes: request.file.sizeBytes, updatePending: true});
        },
        'PATCH /media/:id': ({id, body}) => database.updateRecord('media', id, parseInput(mediaChangesSchema, body)),
        'POST /media/:id/rotate': ({id, body}) => {
            parseInput(mediaRotationSchema, body);

            return database.updateRecord('media', id, {updatePending: true});
        },
        'POST /media/:id/retry': ({id}) => database.updateRecord('media', id, {status: 'processing', failureCode: null}),
        'DELETE /media/:id': ({id, query}) => {
            const playlists = database.listRecords('playlists').filter(({items}) => items.some(({mediaId}) => mediaId === id));
            const screens = database.listRecords('screens').filter(({contentOverride}) => contentOverride?.mediaId === id);

            if (playlists.length > 0 && query.force !== 'true') {
                throw new HttpError('media_in_use', {playlists: playlists.map((playlist) => ({id: playlist.id, name: playlist.name}))});
            }

            for (const playlist of playlists) {
                const items = playlist.items.filter(({mediaId}) => mediaId !== id).map((item, position) => ({...item, position}));

                database.updateRecord('playlists', playlist.id, {items});
            }

            screens.forEach((screen) => configureScreen(database, screen.id, {contentOverride: null}));
            database.deleteRecord('media', id);
        },
    };
}
