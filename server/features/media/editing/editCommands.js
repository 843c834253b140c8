import {isDeepStrictEqual} from 'node:util';
import {getMediaType, listEditIssues, mergeEdits, NO_EDITS, rotateCrop} from '@vitrina/contract';
import {ApiError, createValidationError} from '../../../platform/http/apiError.js';
import {enqueueConversion, hasPendingOriginal} from '../conversion/conversionState.js';
import {formatMediaItem} from '../mediaItems.js';
import {readCommandMediaRow, updateMediaRow} from '../mediaRows.js';
import {describeUneditedFile, getRequestedEdits} from './editState.js';

function assertReady(row) {
    if (row.status !== 'ready' || hasPendingOriginal(row)) {
        throw new ApiError('media_not_ready', `Media ${row.id} must be ready, with no replacement in progress`);
    }
}

async function enqueueEdits(command, row, {rotation, edits}) {
    const {rotation: previousRotation, edits: previousEdits} = getRequestedEdits(row);
    const before = {rotation: previousRotation, edits: previousEdits ?? NO_EDITS};

    command.recordChange({resource: 'mediaFiles', ids: [row.id], before, after: {rotation, edits}});

    return updateMediaRow(command, row, {
        ...(await enqueueConversion(command, {type: row.type, rotation, edits})),
        edit_revision: row.revision + 1,
    });
}

/** Adds `degrees` to the item's rotation, including one that is still being rendered. A crop keeps its pixels. */
export async function rotateMedia(command, id, degrees) {
    const row = await readCommandMediaRow(command, id);
    const {rotation, edits} = getRequestedEdits(row);

    if (!getMediaType(row).isRotatable) {
        throw createValidationError([{field: 'id', message: `must refer to an image, got a ${row.type}`}]);
    }

    assertReady(row);
    await enqueueEdits(command, row, {
        rotation: (rotation + degrees) % 360,
        edits: {...NO_EDITS, ...edits, crop: rotateCrop(edits?.crop, degrees)},
    });
}

/** Applies `mediaEditChangesSchema`, and resolves to the row. A request that changes nothing succeeds, so it can be repeated. */
export async function editMedia(command, id, {baseRevision, ...changes}) {
    const row = await readCommandMediaRow(command, id);

    assertReady(row);

    const {rotation, edits: previousEdits} = getRequestedEdits(row);
    const edits = mergeEdits(previousEdits, changes, describeUneditedFile(row).durationSec);
    const issues = listEditIssues(formatMediaItem(row, command.context.files), changes);

    if (issues.length === 0 && isDeepStrictEqual(edits, previousEdits ?? NO_EDITS)) {
        return row;
    }

    if (row.edit_revision > baseRevision) {
        throw new ApiError('edit_conflict', `The file changed at revision ${row.edit_revision}, got baseRevision ${baseRevision}`);
    }

    if (issues.length > 0) {
        throw createValidationError(issues);
    }

    return enqueueEdits(command, row, {rotation, edits});
}
