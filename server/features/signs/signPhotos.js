import {createNotFoundError} from '../../platform/http/apiError.js';
import {enqueueSignRender, findMediaRow, getFocalPoint, listSignsUsingPhotos, updateMediaRow} from '../media/index.js';

const PICTURE_FIELDS = ['url', 'focalPoint'];

/** Calls `operation` with the SignPhoto of `sign`, or with undefined when it has none that is ready. */
export async function runWithSignPhoto({database, mediaStore}, scope, sign, operation) {
    const row = sign.photoMediaId && (await findMediaRow(database, scope, sign.photoMediaId));

    if (sign.photoMediaId && !row) {
        throw createNotFoundError('sign.photoMediaId', sign.photoMediaId);
    }

    if (row?.type !== 'image' || row.status !== 'ready') {
        return operation();
    }

    return mediaStore.withLocalFile(row.keys_by_kind.primary, (path) => operation({path, focalPoint: getFocalPoint(row)}));
}

/** Renders a sign again when its photo changes. A sign whose photo is deleted, or replaced by a video, goes on without one. */
export async function updateSignsUsingPhotos(command) {
    const changes = command
        .listChanges('media')
        .filter(({before, after}) => before?.type === 'image' && (!after || PICTURE_FIELDS.some((field) => field in after)));

    if (changes.length === 0) {
        return;
    }

    const removedIds = new Set(changes.filter(({after}) => after?.type !== 'image').flatMap(({ids}) => ids));

    for (const row of await listSignsUsingPhotos(
        command.transaction,
        changes.flatMap(({ids}) => ids),
    )) {
        const sign = removedIds.has(row.sign.photoMediaId) ? {...row.sign, photoMediaId: null} : row.sign;

        await updateMediaRow(command, row, {sign, ...(await enqueueSignRender(command, row))});
    }
}
