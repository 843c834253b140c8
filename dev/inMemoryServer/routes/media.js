import {
    bulkMediaDeletionSchema,
    bulkMediaMoveSchema,
    folderChangesSchema,
    folderRequestSchema,
    getMediaType,
    mediaChangesSchema,
    mediaRequestSchema,
    removeOverrideMedia,
} from '@vitrina/contract';
import {buildFolder, buildMedia} from '../factories.js';
import {HttpError, HttpResponse, parseInput} from '../httpError.js';
import {createMediaEditRoutes} from './mediaEdits.js';
import {transformScreens} from './screens.js';
import {createUploadHandlers} from './uploads.js';
import {prepareSignFields} from './signs.js';

export function createMediaRoutes({database}) {
    const uploads = createUploadHandlers(database);

    /** Throws `validation_failed` unless the property `capability` of the item's MediaType is true. */
    function getMediaWithCapability(id, capability) {
        const media = database.getRecord('media', id);

        if (!getMediaType(media)[capability]) {
            throw new HttpError('validation_failed');
        }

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
            request.file
                ? uploads.acceptMultipart(request, {...request.body})
                : database.insertRecord('media', createMedia(parseInput(mediaRequestSchema, request.body))),
        'PUT /media/:id/file': (request) =>
            uploads.acceptMultipart(request, {...request.query, mediaId: getMediaWithCapability(request.id, 'isFile').id}),
        'POST /uploads': (request) => new HttpResponse({status: 201, body: uploads.createUpload(request)}),
        'PATCH /uploads/:id': (request) => new HttpResponse({status: 204, headers: uploads.appendChunk(request)}),
        'PATCH /media/:id': ({id, body}) => updateMedia(id, parseInput(mediaChangesSchema, body)),
        ...createMediaEditRoutes(database),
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
        'DELETE /media/uploads/:id': ({id: key}) => {
            if (!database.unfinishedUploadByKey.delete(key)) {
                deleteMediaItems({mediaIds: [database.getRecord('media', uploads.findCreatedMediaId(key)).id]});
            }
        },
    };
}
