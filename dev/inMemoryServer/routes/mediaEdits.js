import {
    computeViewportSize,
    getMediaType,
    getUneditedFile,
    hasEdits,
    listEditIssues,
    mediaEditChangesSchema,
    mediaRotationSchema,
    mergeEdits,
    NO_EDITS,
    rotateCrop,
} from '@vitrina/contract';
import isEqual from 'fast-deep-equal';
import {HttpError, parseInput} from '../httpError.js';

/** An edit stays pending until a test updates the record. */
export function createMediaEditRoutes(database) {
    const editRevisionById = new Map();

    function storeEdits(id, edits, unedited) {
        const media = database.updateRecord('media', id, {edits: hasEdits(edits) ? edits : undefined, unedited, updatePending: true});

        editRevisionById.set(id, media.revision);

        return media;
    }

    return {
        'POST /media/:id/rotate': ({id, body, recordChange}) => {
            const {degrees} = parseInput(mediaRotationSchema, body);
            const media = database.getRecord('media', id);
            const file = getUneditedFile(media);

            if (!getMediaType(media).isRotatable) {
                throw new HttpError('validation_failed');
            }

            recordChange({resource: 'media', ids: [id], before: {rotation: 0}, after: {rotation: degrees}});

            return storeEdits(
                id,
                {...media.edits, crop: rotateCrop(media.edits?.crop, degrees)},
                {...file, ...computeViewportSize(file, degrees), rotation: (file.rotation + degrees) % 360},
            );
        },
        'PATCH /media/:id/edits': ({id, body}) => {
            const {baseRevision, ...changes} = parseInput(mediaEditChangesSchema, body);
            const media = database.getRecord('media', id);
            const file = getUneditedFile(media);
            const edits = mergeEdits(media.edits, changes, file.durationSec);

            if (media.status !== 'ready') {
                throw new HttpError('media_not_ready');
            }

            if (listEditIssues(media, changes).length > 0) {
                throw new HttpError('validation_failed');
            }

            if (isEqual(edits, media.edits ?? NO_EDITS)) {
                return media;
            }

            if (editRevisionById.get(id) > baseRevision) {
                throw new HttpError('edit_conflict');
            }

            return storeEdits(id, edits, file);
        },
        'POST /media/:id/frame-strip': ({id}) => {
            const media = database.getRecord('media', id);

            return getMediaType(media).fileEdits.includes('trim') && !media.frameStripUrl
                ? database.updateRecord('media', id, {frameStripUrl: 'https://vitrina.test/files/frames.jpg'})
                : media;
        },
    };
}
