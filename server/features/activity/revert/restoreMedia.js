import {hasValues, NO_EDITS} from '@vitrina/contract';
import {updateFolder} from '../../folders/folders.js';
import {editMedia, rotateMedia} from '../../media/editing/editCommands.js';
import {getRequestedEdits} from '../../media/editing/editState.js';
import {moveMediaItems, updateMedia} from '../../media/mediaCommands.js';
import {formatMediaItem} from '../../media/mediaItems.js';
import {restoreDeletedMedia, restoreReplacedFile} from '../../media/mediaRestoration.js';
import {findMediaRows} from '../../media/mediaRows.js';
import {listOriginalKeys} from '../../media/renditions.js';

const FULL_TURN_DEGREES = 360;

/** @type {import('./revertEntry.js').Restorer} */
export async function restoreFolders(command, {ids: [id], before}) {
    await updateFolder(command, id, before);

    return [id];
}

async function recreateItems(command, ids) {
    const restoredIds = [];

    for (const id of ids) {
        if (await restoreDeletedMedia(command, id)) {
            restoredIds.push(id);
        }
    }

    // An app ignores the event of a record that it has seen deleted, until it fetches the list again.
    command.recordChange({resource: 'media'});

    return restoredIds;
}

/** Resolves to true when it has restored the item `row`. */
async function restoreItem(command, row, {before, after}) {
    if (after.fileKey) {
        const newestKey = (await listOriginalKeys(command.transaction, row.id)).at(-1);

        return newestKey === after.fileKey && restoreReplacedFile(command, row, before.fileKey);
    }

    if ('rotation' in after) {
        await rotateMedia(command, row.id, before.rotation - after.rotation + FULL_TURN_DEGREES);
    } else if (after.edits) {
        await editMedia(command, row.id, before.edits);
    } else {
        await updateMedia(command, row.id, before);
    }

    return true;
}

/** @type {import('./revertEntry.js').Restorer} */
export async function restoreMedia(command, {ids, before, after}) {
    if (!after) {
        return recreateItems(command, ids);
    }

    function readValues(row) {
        const {rotation, edits} = getRequestedEdits(row);

        return {...formatMediaItem(row, command.context.files), rotation, edits: edits ?? NO_EDITS, fileKey: after.fileKey};
    }

    const rows = (await findMediaRows(command.transaction, command.actor, ids)).filter((row) => hasValues(readValues(row), after));
    const restoredIds = [];

    if (Object.keys(after).join() === 'folderId') {
        return (await moveMediaItems(command, {mediaIds: rows.map(({id}) => id), ...before})).map(({id}) => id);
    }

    for (const row of rows) {
        if (await restoreItem(command, row, {before, after})) {
            restoredIds.push(row.id);
        }
    }

    return restoredIds;
}
