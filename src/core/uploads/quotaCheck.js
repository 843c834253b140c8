import {computeFreeBytes, LIMITS} from '@vitrina/contract';
import {createFailure, hasReservation} from 'core/uploads/upload';

export const isOversized = ({sizeBytes}) => sizeBytes > LIMITS.fileBytes;

/** A replacement needs only its growth in size. */
function sumRequiredBytes(uploads) {
    return uploads.reduce((sum, {sizeBytes, replacedSizeBytes}) => sum + Math.max(0, sizeBytes - (replacedSizeBytes ?? 0)), 0);
}

/** Returns the storage of `user` that is left once `uploads` have arrived. */
export function computeAvailableBytes(user, uploads) {
    return Math.max(0, computeFreeBytes(user) - sumRequiredBytes(uploads.filter((upload) => !hasReservation(upload))));
}

/**
 * Queues or refuses each of `candidates`, in order, and returns the `[id, changes]` pairs.
 *
 * @param {object[]} candidates
 * @param {object} context
 * @param {User} context.user
 * @param {object[]} context.uncountedUploads Queued uploads that `user.storageUsedBytes` does not include.
 * @param {object[]} context.ambiguousUploads Those that it may include. A candidate whose result depends on that is left out.
 */
export function checkQuota(candidates, {user, uncountedUploads, ambiguousUploads}) {
    const ambiguousBytes = sumRequiredBytes(ambiguousUploads);
    const entries = [];
    let freeBytes = computeAvailableBytes(user, uncountedUploads);

    for (const upload of candidates) {
        const requiredBytes = sumRequiredBytes([upload]);

        if (requiredBytes > freeBytes) {
            entries.push([upload.id, createFailure({code: 'quota_exceeded', details: {freeBytes}})]);
        } else if (requiredBytes <= Math.max(0, freeBytes - ambiguousBytes)) {
            entries.push([upload.id, {status: 'queued'}]);
            freeBytes -= requiredBytes;
        }
    }

    return entries;
}
