import {isTransientError} from 'core/api/ApiError';

const BATCH_SIZE = 6;

const isFatalError = (error) => isTransientError(error) || error.code === 'forbidden' || error.code === 'unauthorized';

/**
 * Calls `writeItem(id)` for each of `ids`, a few at a time. It stops after an error that the remaining ones would get too.
 *
 * @param {(progress: {doneCount: number, totalCount: number}) => void} onProgress
 * @returns {Promise<{succeededIds: string[], failures: {id: string, error: ApiError}[]}>}
 */
export async function runBulkWrite(ids, writeItem, onProgress) {
    const succeededIds = [];
    const failures = [];
    let isAborted = false;

    async function attemptWrite(id) {
        try {
            await writeItem(id);
            succeededIds.push(id);
        } catch (error) {
            failures.push({id, error});
            isAborted ||= isFatalError(error);
        }
    }

    for (let doneCount = 0; doneCount < ids.length && !isAborted; doneCount += BATCH_SIZE) {
        onProgress({doneCount, totalCount: ids.length});
        await Promise.all(ids.slice(doneCount, doneCount + BATCH_SIZE).map(attemptWrite));
    }

    return {succeededIds, failures};
}
