import {createNotFoundError} from '../../platform/http/apiError.js';

/** Throws `not_found` for the first of `ids` that is not a row of `table` in the account. `field` names the parameter that holds them. */
export async function assertRecordsExist(executor, {accountId, table, field, ids}) {
    if (ids.length > 0) {
        const missingRecord = await executor.queryRow(
            `SELECT unnest($2::uuid[]) AS id EXCEPT SELECT id FROM ${table} WHERE account_id = $1 AND id = ANY($2) LIMIT 1`,
            [accountId, ids],
        );

        if (missingRecord) {
            throw createNotFoundError(field, missingRecord.id);
        }
    }
}

/** Throws `not_found` for the first of `screenIds` that is in none of the ScreenBatches. */
export function assertScreensFound(screenIds, batches) {
    const foundIds = new Set(batches.flatMap(({ids}) => ids));
    const missingId = screenIds.find((id) => !foundIds.has(id));

    if (missingId) {
        throw createNotFoundError('screenId', missingId);
    }
}
