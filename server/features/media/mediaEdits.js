import {setTimeout as delay} from 'node:timers/promises';
import {assertFolderExists} from '../folders/folders.js';
import {ApiError, createNotFoundError, createValidationError} from '../../platform/http/apiError.js';
import {listPlaylistsUsingMedia} from '../playlists/mediaUsage.js';
import {prepareWebPageChanges} from '../webPages/webPageEdits.js';
import {enqueueConversion} from './conversion/conversionState.js';
import {applyOperationOnce} from './mediaOperations.js';
import {deleteMediaRows, findMediaRows, readMediaRow, updateMediaRow, updateMediaRows} from './mediaRows.js';

const WEB_PAGE_FIELDS = ['url', 'hideOverlays'];
const ROTATION_WAIT_MS = 5_000;
const ROTATION_POLL_INTERVAL_MS = 20;

/** Applies `mediaChangesSchema` fields, and resolves to the row. */
export function updateMedia(context, scope, changes) {
    return context.database.runAccountTransaction(scope.accountId, async (transaction) => {
        const row = await readMediaRow(transaction, scope);
        const webPageFields = WEB_PAGE_FIELDS.filter((field) => changes[field]);

        if (row.type !== 'webpage' && webPageFields.length > 0) {
            throw createValidationError(webPageFields.map((field) => ({field, message: `applies only to type webpage, got ${row.type}`})));
        }

        await assertFolderExists(transaction, scope.accountId, changes.folderId);

        return updateMediaRow(transaction, context, row, {
            name: changes.name,
            folder_id: changes.folderId,
            ...(row.status === 'ready' && row.type !== 'webpage' && {failure_code: changes.failureCode}),
            ...(await prepareWebPageChanges(transaction, context, row, changes)),
        });
    });
}

/** Moves every item or none, and resolves to their rows. */
export function moveMediaItems(context, accountId, {mediaIds, folderId}) {
    return context.database.runAccountTransaction(accountId, async (transaction) => {
        const rows = await findMediaRows(transaction, {accountId, ids: mediaIds});
        const foundIds = new Set(rows.map(({id}) => id));
        const missingId = mediaIds.find((id) => !foundIds.has(id));

        if (missingId) {
            throw createNotFoundError('mediaIds', missingId);
        }

        await assertFolderExists(transaction, accountId, folderId);

        return updateMediaRows(transaction, context, rows, {folder_id: folderId});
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

async function deleteUnlessInUse(transaction, context, rows, {force, confirmedPlaylistIds}) {
    const confirmedIds = new Set(confirmedPlaylistIds);
    const playlists = force
        ? []
        : await listPlaylistsUsingMedia(transaction, {accountId: rows[0].account_id, mediaIds: rows.map(({id}) => id)});

    if (playlists.some(({id}) => !confirmedIds.has(id))) {
        const parameter = confirmedPlaylistIds ? 'listing them in confirmedPlaylistIds' : 'force=true';

        throw new ApiError('media_in_use', `The media is in details.playlists; ${parameter} removes it from them`, {playlists});
    }

    await deleteMediaRows(transaction, context, rows);
}

export function deleteMedia(context, scope, {force} = {}) {
    return context.database.runAccountTransaction(scope.accountId, async (transaction) =>
        deleteUnlessInUse(transaction, context, [await readMediaRow(transaction, scope)], {force}),
    );
}

/** Deletes every item or none. Skips an id that the account does not have, so that a repeated request succeeds. */
export function deleteMediaItems(context, accountId, {mediaIds, confirmedPlaylistIds}) {
    return context.database.runAccountTransaction(accountId, async (transaction) => {
        const rows = await findMediaRows(transaction, {accountId, ids: mediaIds});

        if (rows.length > 0) {
            await deleteUnlessInUse(transaction, context, rows, {confirmedPlaylistIds});
        }
    });
}
