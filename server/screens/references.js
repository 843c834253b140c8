import {createNotFoundError} from '../http/apiError.js';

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

/** Checks only those of `screenIds` that the UPDATE that returned `screenConfigs` has not already found. */
export function assertScreensExist(executor, {accountId, screenIds, screenConfigs}) {
    const updatedIds = new Set(screenConfigs.map(({id}) => id));

    return assertRecordsExist(executor, {
        accountId,
        table: 'screens',
        field: 'screenId',
        ids: screenIds.filter((id) => !updatedIds.has(id)),
    });
}
