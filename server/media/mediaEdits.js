import {setTimeout as delay} from 'node:timers/promises';
import {readFolder} from '../folders/folders.js';
import {ApiError, createValidationError} from '../http/apiError.js';
import {listPlaylistsUsingMedia} from '../playlists/mediaUsage.js';
import {prepareWebPageChanges} from '../webPages/webPageEdits.js';
import {enqueueConversion} from './conversion/conversionState.js';
import {applyOperationOnce} from './mediaOperations.js';
import {deleteMediaRow, readMediaRow, updateMediaRow} from './mediaRows.js';

const WEB_PAGE_FIELDS = ['url', 'hideOverlays'];
const ROTATION_WAIT_MS = 5_000;
const ROTATION_POLL_INTERVAL_MS = 50;

/** Applies `mediaChangesSchema` fields, and resolves to the row. */
export function updateMedia(context, scope, changes) {
    return context.database.runAccountTransaction(scope.accountId, async (transaction) => {
        const row = await readMediaRow(transaction, scope);
        const webPageFields = WEB_PAGE_FIELDS.filter((field) => changes[field]);

        if (row.type !== 'webpage' && webPageFields.length > 0) {
            throw createValidationError(webPageFields.map((field) => ({field, message: `applies only to type webpage, got ${row.type}`})));
        }

        if (changes.folderId) {
            await readFolder(transaction, {accountId: scope.accountId, id: changes.folderId}, 'folderId');
        }

        return updateMediaRow(transaction, context, row, {
            name: changes.name,
            folder_id: changes.folderId,
            ...(await prepareWebPageChanges(transaction, context, row, changes)),
        });
    });
}

/** Adds `degrees` to the image's rotation, including one that is still being rendered. */
function enqueueRotation(context, operation, degrees) {
    return applyOperationOnce(context, operation, (transaction, row) => {
        if (row.type !== 'image') {
            throw createValidationError([{field: 'id', message: `must refer to an image, got a ${row.type}`}]);
        }

        if (row.status !== 'ready' || row.pending_original_key) {
            throw new ApiError('media_not_ready', `Media ${row.id} must be ready, with no replacement in progress`);
        }

        return enqueueConversion(transaction, {type: 'image', rotation: ((row.pending_rotation ?? row.original_rotation) + degrees) % 360});
    });
}

/** Resolves to the row of the rotated image or, when rendering takes longer than ROTATION_WAIT_MS, to the row with `update_pending`. */
export async function rotateMedia(context, operation, degrees) {
    const timeoutSignal = AbortSignal.timeout(ROTATION_WAIT_MS);
    let row = await enqueueRotation(context, operation, degrees);

    while (row.update_pending && !timeoutSignal.aborted) {
        await delay(ROTATION_POLL_INTERVAL_MS);
        row = await readMediaRow(context.database, operation);
    }

    return row;
}

export function deleteMedia(context, scope, {force}) {
    return context.database.runAccountTransaction(scope.accountId, async (transaction) => {
        const row = await readMediaRow(transaction, scope);
        const playlists = force ? [] : await listPlaylistsUsingMedia(transaction, {accountId: scope.accountId, mediaId: row.id});

        if (playlists.length > 0) {
            throw new ApiError('media_in_use', `Media ${row.id} is in details.playlists; force=true removes it from them`, {playlists});
        }

        await deleteMediaRow(transaction, context, row);
    });
}
