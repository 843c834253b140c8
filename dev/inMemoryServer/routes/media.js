import {
    bulkMediaDeletionSchema,
    bulkMediaMoveSchema,
    computeFreeBytes,
    folderChangesSchema,
    folderRequestSchema,
    getMediaType,
    LIMITS,
    mediaChangesSchema,
    mediaRequestSchema,
    mediaRotationSchema,
    removeOverrideMedia,
    replacementQuerySchema,
} from '@vitrina/contract';
import {buildFolder, buildMedia} from '../factories.js';
import {HttpError, parseInput} from '../httpError.js';
import {transformScreens} from './screens.js';
import {prepareSignFields} from './signs.js';

export function createMediaRoutes({database}) {
    const mediaIdByUploadKey = new Map();
    const replacementKeys = new Set();
    const fileRevisionByMediaId = new Map();

    /** Throws `validation_failed` unless the property `capability` of the item's MediaType is true. */
    function getMediaWithCapability(id, capability) {
        const media = database.getRecord('media', id);

        if (!getMediaType(media)[capability]) {
            throw new HttpError('validation_failed');
        }

        return media;
    }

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
    function uploadFile({user, headers, body, file}) {
        const folderId = database.listRecords('folders').find(({id}) => id === body?.folderId)?.id ?? null;
        const fields = {type: file.type, sizeBytes: file.sizeBytes, name: body?.name ?? file.name, folderId};
        const media = buildMedia({...fields, status: 'processing', url: null, thumbnailUrl: null});

        checkFileSize({user, file});
        mediaIdByUploadKey.set(headers['idempotency-key'], media.id);

        return media;
    }

    function createMedia(request) {
        return buildMedia({...request, ...(request.sign && prepareSignFields(request))});
    }

    function updateMedia(id, {baseSign, ...changes}) {
        const signFields = changes.sign && prepareSignFields({...changes, baseSign}, database.getRecord('media', id));

        return database.updateRecord('media', id, {...changes, ...signFields});
    }

    function deleteMediaItems({mediaIds, confirmedPlaylistIds = [], confirmedSignIds = [], force}) {
        const isDeleted = (item) => mediaIds.includes(item.mediaId);
        const playlists = database.listRecords('playlists').filter(({items}) => items.some(isDeleted));
        const mediaItems = database.listRecords('media').filter(({id}) => mediaIds.includes(id));
        const signs = database.listRecords('media').filter(({id, sign}) => mediaIds.includes(sign?.photoMediaId) && !mediaIds.includes(id));
        const listNames = (records) => records.map(({id, name}) => ({id, name}));

        if (!force && [...playlists, ...signs].some(({id}) => ![...confirmedPlaylistIds, ...confirmedSignIds].includes(id))) {
            throw new HttpError('media_in_use', {playlists: listNames(playlists), ...(signs.length > 0 && {signs: listNames(signs)})});
        }

        signs.forEach(({id, sign}) => database.updateRecord('media', id, {sign: {...sign, photoMediaId: null}}));

        for (const playlist of playlists) {
            const items = playlist.items.filter((item) => !isDeleted(item)).map((item, position) => ({...item, position}));

            database.updateRecord('playlists', playlist.id, {items});
        }

        transformScreens(database, (screen) => removeOverrideMedia(screen, mediaIds));
        mediaItems.forEach(({id}) => database.deleteRecord('media', id));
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
            database.insertRecord('media', request.file ? uploadFile(request) : createMedia(parseInput(mediaRequestSchema, request.body))),
        'PUT /media/:id/file': (request) => {
            const media = getMediaWithCapability(request.id, 'isFile');
            const key = request.headers['idempotency-key'] ?? Symbol();
            const {baseRevision} = parseInput(replacementQuerySchema, request.query);

            if (replacementKeys.has(key)) {
                return media;
            }

            if (fileRevisionByMediaId.get(media.id) > baseRevision) {
                throw new HttpError('media_conflict', {revision: media.revision});
            }

            if (!request.file) {
                throw new HttpError('unsupported_media_type');
            }

            checkFileSize(request, media.sizeBytes);
            replacementKeys.add(key);
            fileRevisionByMediaId.set(media.id, media.revision + 1);

            return database.updateRecord('media', request.id, {sizeBytes: request.file.sizeBytes, updatePending: true});
        },
        'PATCH /media/:id': ({id, body}) => updateMedia(id, parseInput(mediaChangesSchema, body)),
        'POST /media/:id/rotate': ({id, body}) => {
            parseInput(mediaRotationSchema, body);
            getMediaWithCapability(id, 'isRotatable');

            return database.updateRecord('media', id, {updatePending: true});
        },
        'POST /media/:id/retry': ({id}) => database.updateRecord('media', id, {status: 'processing', failureCode: null}),
        'POST /media/move': ({body}) => {
            const {mediaIds, folderId} = parseInput(bulkMediaMoveSchema, body);
            const mediaItems = mediaIds.map((id) => database.getRecord('media', id));

            return {items: mediaItems.map(({id}) => database.updateRecord('media', id, {folderId})), nextCursor: null};
        },
        'POST /media/delete': ({body}) => deleteMediaItems(parseInput(bulkMediaDeletionSchema, body)),
        'DELETE /media/:id': ({id, query}) =>
            deleteMediaItems({
                mediaIds: [database.getRecord('media', id).id],
                force: String(query.force) === 'true',
            }),
        'DELETE /media/uploads/:id': ({id}) => deleteMediaItems({mediaIds: [database.getRecord('media', mediaIdByUploadKey.get(id)).id]}),
    };
}
