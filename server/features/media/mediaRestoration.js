import {getMediaType} from '@vitrina/contract';
import {enqueueUploadConversion, hasPendingOriginal, IDLE_COLUMNS} from './conversion/conversionState.js';
import {formatMediaItem} from './mediaItems.js';
import {findMediaRow, insertMediaRow, updateMediaRow} from './mediaRows.js';
import {deletePendingOriginal, insertPendingOriginal, listOriginalKeys} from './renditions.js';
import {TYPE_MODULES} from './types/index.js';

const UNRENDERED_PAGE_COLUMNS = {display_mode: null, linked_type: null, page_keys: null, duration_sec: null, size_bytes: 0};

/** Removes and resolves to the row of `retained_media` that matches `condition`, unless it has expired. */
function takeRetainedMedia({transaction, accountId, now}, condition, value) {
    return transaction.queryRow(
        `DELETE FROM retained_media WHERE account_id = $1 AND expires_at > $2 AND ${condition}
         RETURNING original_key AS key, size_bytes AS "sizeBytes", media_row AS "formerRow"`,
        [accountId, now, value],
    );
}

/** Queues the conversion of a retained original, as its item last showed it. Resolves to the columns to store. */
async function enqueueRestoration(command, retained, {isReady}) {
    const columns = await enqueueUploadConversion(command, retained, {isReady});
    const {original_rotation: rotation, edits, focal_point: focalPoint} = retained.formerRow;

    return {...columns, pending_rotation: rotation, pending_restoration: {focalPoint, edits}};
}

async function prepareRecreation(command, formerRow) {
    const {sign, ...item} = formatMediaItem(formerRow, command.context.files);
    const hasLostPhoto =
        sign?.photoMediaId && (await findMediaRow(command.transaction, command.actor, sign.photoMediaId))?.type !== 'image';

    return TYPE_MODULES[item.type].prepareCreation(
        {...command, id: item.id},
        {...item, sign: hasLostPhoto ? {...sign, photoMediaId: null} : sign},
    );
}

/** Creates the deleted item `id` again, at the top level if its folder is gone. Resolves to false when it is no longer retained. */
export async function restoreDeletedMedia(command, id) {
    const retained = await takeRetainedMedia(command, 'is_deleted AND media_id = $3', id);

    if (!retained) {
        return false;
    }

    const {formerRow} = retained;
    const {isFile} = getMediaType(formerRow);
    const folder = await command.transaction.queryRow('SELECT id FROM folders WHERE id = $1', [formerRow.folder_id]);
    const row = await insertMediaRow(command, {
        ...formerRow,
        ...IDLE_COLUMNS,
        revision: formerRow.revision + 1,
        folder_id: folder?.id,
        keys_by_kind: null,
        ...(formerRow.page_url && UNRENDERED_PAGE_COLUMNS),
        edits: null,
        unedited: null,
        pending_file_revision: formerRow.file_revision,
        ...(await (isFile ? enqueueRestoration(command, retained, {isReady: false}) : prepareRecreation(command, formerRow))),
    });

    if (isFile) {
        await insertPendingOriginal(command, row, retained);
    }

    return true;
}

/** Makes `fileKey` the original of the item `row` again. Resolves to false when that file is no longer retained. */
export async function restoreReplacedFile(command, row, fileKey) {
    const [currentKey] = await listOriginalKeys(command.transaction, row.id);

    if (currentKey === fileKey && hasPendingOriginal(row)) {
        await deletePendingOriginal(command, row);
        await updateMediaRow(command, row, IDLE_COLUMNS);

        return true;
    }

    const retained = await takeRetainedMedia(command, 'original_key = $3', fileKey);

    if (retained) {
        await deletePendingOriginal(command, row);
        await insertPendingOriginal(command, row, retained);
        await updateMediaRow(command, row, {
            ...(await enqueueRestoration(command, retained, {isReady: row.status === 'ready'})),
            pending_file_revision: row.revision + 1,
        });
    }

    return Boolean(retained);
}
