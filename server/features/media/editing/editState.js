import path from 'node:path';
import {clampValue, computeRotationDelta, computeViewportSize, convertPicturePoint, hasEdits} from '@vitrina/contract';

/** The columns that formatEditFields reads, beside those of a MediaItem. */
export const EDIT_COLUMNS = 'edits, pending_edits, unedited, original_rotation, pending_rotation';

/** Returns the item's `rotation` and MediaEdits, including those that are still being rendered. */
export function getRequestedEdits(row) {
    return row.pending_edits
        ? {rotation: row.pending_rotation, edits: row.pending_edits}
        : {rotation: row.original_rotation, edits: row.edits};
}

export function getUneditedKey({keys_by_kind: keys}) {
    return keys?.unedited ?? keys?.primary;
}

/** Returns the size and the duration of the file at getUneditedKey, and the item's rotation when that was rendered. */
export function describeUneditedFile(row) {
    return row.unedited ?? {width: row.width, height: row.height, durationSec: row.duration_sec, rotation: row.original_rotation};
}

function formatUneditedFile(row, files) {
    const file = describeUneditedFile(row);
    const rotation = computeRotationDelta(file.rotation, getRequestedEdits(row).rotation);

    return {url: files.getFileUrl(getUneditedKey(row)), rotation, ...computeViewportSize(file, rotation), durationSec: file.durationSec};
}

/** Returns the MediaItem fields `edits`, `unedited` and `frameStripUrl`. */
export function formatEditFields(row, files) {
    const {edits} = getRequestedEdits(row);

    return {
        edits: hasEdits(edits) ? edits : undefined,
        unedited: edits ? formatUneditedFile(row, files) : undefined,
        frameStripUrl: files.getFileUrl(row.keys_by_kind?.frame_strip) ?? undefined,
    };
}

/** `focal_point` is outside the picture while a crop excludes it, so that it returns with a larger crop. */
export function getFocalPoint({focal_point: point}) {
    return point && {x: clampValue(point.x, 0, 1), y: clampValue(point.y, 0, 1)};
}

/** For the first edit of `row`, resolves to an `unedited` copy of its `primary`. Its key is new, since an edit can hide something. */
export async function createUneditedRenditions({mediaStore}, row, fileWriter) {
    if (!hasEdits(row.pending_edits) || row.keys_by_kind.unedited) {
        return [];
    }

    const {primary: key} = row.keys_by_kind;

    return [{...(await fileWriter.writeStream('public', path.extname(key).slice(1), mediaStore.readStream(key))), kind: 'unedited'}];
}

/** Moves the files that an edit does not change to the next version. */
async function retainUneditedFiles({transaction}, row) {
    await transaction.query(
        `UPDATE renditions SET version = version + 1
         WHERE media_id = $1 AND version = $2 AND (kind IN ('original', 'frame_strip') OR (kind = 'unedited' AND $3))`,
        [row.id, row.version, hasEdits(row.pending_edits)],
    );
}

/** Resolves to the columns that make the pending rotation and edits of `row` current. It must precede storeNextVersion. */
export async function applyPendingEdits(command, row) {
    const edits = hasEdits(row.pending_edits) ? row.pending_edits : null;
    const previousPicture = {rotation: row.original_rotation, crop: row.edits?.crop};

    if (row.pending_edits) {
        await retainUneditedFiles(command, row);
    }

    return {
        edits,
        unedited: edits && describeUneditedFile(row),
        original_rotation: row.pending_rotation,
        focal_point:
            row.focal_point && convertPicturePoint(row.focal_point, previousPicture, {rotation: row.pending_rotation, crop: edits?.crop}),
    };
}
