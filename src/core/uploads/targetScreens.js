import {isOverrideActive, listOverrideMediaIds} from '@vitrina/contract';
import {isReplacement} from 'core/uploads/upload';

/**
 * Returns the `[id, changes]` pairs that add each screen whose override waits for a processing upload to its `targetScreenIds`. None is
 * removed, because the end of an override can arrive before the failure that caused it.
 */
export function collectTargetScreens(uploads, getScreens, instant) {
    const processingUploads = uploads.filter((upload) => upload.status === 'processing' && !isReplacement(upload));
    const screens =
        processingUploads.length > 0 ? getScreens().filter(({contentOverride}) => isOverrideActive(contentOverride, instant)) : [];

    return processingUploads.flatMap(({id, mediaId, targetScreenIds = []}) => {
        const waitingScreens = screens.filter(({contentOverride}) => listOverrideMediaIds(contentOverride).includes(mediaId));
        const screenIds = new Set([...targetScreenIds, ...waitingScreens.map((screen) => screen.id)]);

        return screenIds.size > targetScreenIds.length ? [[id, {targetScreenIds: [...screenIds]}]] : [];
    });
}
