import {setTimeout as delay} from 'node:timers/promises';
import {getMediaType, MEDIA_TYPE_NAMES} from '@vitrina/contract';
import {assertRecordsWritable} from '../../platform/commands/scopeRules.js';
import {ApiError, createNotFoundError, createValidationError} from '../../platform/http/apiError.js';
import {assertFolderExists} from '../folders/index.js';
import {
    deleteMediaRows,
    findMediaRows,
    insertMediaRow,
    listSignsUsingPhotos,
    readCommandMediaRow,
    readMediaRow,
    updateMediaRow,
    updateMediaRows,
} from './mediaRows.js';
import {TYPE_MODULES} from './types/index.js';

const UPDATE_TIMEOUT_MS = 5_000;
const UPDATE_POLL_INTERVAL_MS = 20;

/** Creates an item of a type without `isFile` from the JSON body of `POST /media`. */
export async function createMedia(command, request) {
    const {type, name, folderId} = request;

    await assertFolderExists(command.transaction, command.actor, folderId);
    await insertMediaRow(command, {type, name, folder_id: folderId, ...(await TYPE_MODULES[type].prepareCreation(command, request))});
}

function assertFieldsEditable(row, changes) {
    const issues = MEDIA_TYPE_NAMES.flatMap((type) =>
        getMediaType({type})
            .editableFields.filter((field) => changes[field] && !getMediaType(row).editableFields.includes(field))
            .map((field) => ({field, message: `applies only to type ${type}, got ${row.type}`})),
    );

    if (issues.length > 0) {
        throw createValidationError(issues);
    }
}

/** Applies `mediaChangesSchema` fields, and resolves to the row. */
export async function updateMedia(command, id, changes) {
    const row = await readCommandMediaRow(command, id);

    assertFieldsEditable(row, changes);
    await assertFolderExists(command.transaction, command.actor, changes.folderId);

    return updateMediaRow(command, row, {
        name: changes.name,
        folder_id: changes.folderId,
        crop_allowed: changes.cropAllowed,
        focal_point: changes.focalPoint,
        ...(row.status === 'ready' && getMediaType(row).isFile && {failure_code: changes.failureCode}),
        ...(await TYPE_MODULES[row.type].prepareChanges?.(command, row, changes)),
    });
}

/** Moves every item or none, and resolves to their rows. */
export async function moveMediaItems(command, {mediaIds, folderId}) {
    const rows = await findMediaRows(command.transaction, command.actor, mediaIds);
    const foundIds = new Set(rows.map(({id}) => id));
    const missingId = mediaIds.find((id) => !foundIds.has(id));

    if (missingId) {
        throw createNotFoundError('mediaIds', missingId);
    }

    await assertFolderExists(command.transaction, command.actor, folderId);

    return updateMediaRows(command, rows, {folder_id: folderId});
}

/** Resolves to the row of the item once its conversion has ended, or as it is after UPDATE_TIMEOUT_MS. */
export async function waitForPendingUpdate(database, scope, initialRow) {
    const timeoutSignal = AbortSignal.timeout(UPDATE_TIMEOUT_MS);
    let row = initialRow;

    while (row.conversion_id && !timeoutSignal.aborted) {
        await delay(UPDATE_POLL_INTERVAL_MS);
        row = await readMediaRow(database, scope, row.id);
    }

    return row;
}

function listPlaylistsUsingMedia(executor, rows) {
    return executor.queryRows(
        'SELECT id, name FROM playlists WHERE id IN (SELECT playlist_id FROM playlist_items WHERE media_id = ANY($1)) ORDER BY name, id',
        [rows.map(({id}) => id)],
    );
}

async function deleteUnlessInUse(command, rows, {force, confirmedIds}) {
    const deletedIds = new Set(rows.map(({id}) => id));

    // Precedes media_in_use, which asks the user to confirm.
    await assertRecordsWritable(command.transaction, command.actor, {action: 'media.delete', ids: [...deletedIds]});

    const playlists = force ? [] : await listPlaylistsUsingMedia(command.transaction, rows);
    const signRows = force ? [] : await listSignsUsingPhotos(command.transaction, [...deletedIds]);
    const signs = signRows.filter(({id}) => !deletedIds.has(id)).map(({id, name}) => ({id, name}));

    if ([...playlists, ...signs].some(({id}) => !confirmedIds?.has(id))) {
        const parameter = confirmedIds ? 'listing them in confirmedPlaylistIds and confirmedSignIds' : 'force=true';
        const message = `The media is in details.playlists or details.signs; ${parameter} removes it from them`;

        throw new ApiError('media_in_use', message, {playlists, ...(signs.length > 0 && {signs})});
    }

    await deleteMediaRows(command, rows);
}

export async function deleteMedia(command, id, {force} = {}) {
    await deleteUnlessInUse(command, [await readCommandMediaRow(command, id)], {force});
}

/** Deletes every item or none. Skips an id that the account does not have, so that a repeated request succeeds. */
export async function deleteMediaItems(command, {mediaIds, confirmedPlaylistIds, confirmedSignIds}) {
    const rows = await findMediaRows(command.transaction, command.actor, mediaIds);

    if (rows.length > 0) {
        await deleteUnlessInUse(command, rows, {confirmedIds: new Set([...confirmedPlaylistIds, ...confirmedSignIds])});
    }
}
