import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError} from '../../platform/http/apiError.js';

/** Throws `not_found` for the first of `ids` that is not a row of `table` in the actor's scope. `field` is the parameter that holds them. */
export async function assertRecordsExist({transaction, actor}, {table, field, ids}) {
    if (ids.length > 0) {
        const [missingRecord] = await queryInScope(transaction, actor, {
            text: (formatScopeSql) =>
                `SELECT unnest($2::uuid[]) AS id EXCEPT SELECT id FROM ${table} WHERE ${formatScopeSql(table)} AND id = ANY($2) LIMIT 1`,
            values: [ids],
        });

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
