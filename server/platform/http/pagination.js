import {idSchema, textSchema} from '@vitrina/contract';
import {NIL as NIL_ID} from 'uuid';
import {z} from 'zod';
import {createValidationError} from './apiError.js';

const nameKeySchema = z.tuple([textSchema, idSchema]);

/** Returns the sort key in `cursor`, or undefined for the first page. */
export function decodeCursor(cursor, sortKeySchema) {
    try {
        return cursor ? sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) : undefined;
    } catch {
        throw createValidationError([{field: 'cursor', message: 'must be a nextCursor value of this list'}]);
    }
}

/**
 * Returns a page's LIMIT clause. The subquery hides the count from the planner, which then always reads the index in order. Otherwise it
 * sorts the whole list for each page whenever its statistics underestimate the account.
 */
export function formatLimitSql(placeholder) {
    return `LIMIT (SELECT ${placeholder}::integer)`;
}

/** Builds a page from up to `limit + 1` records; the extra one only signals that another page exists. */
export function createPage(records, limit, getSortKey) {
    const items = records.slice(0, limit);

    return {items, nextCursor: records.length > limit ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url') : null};
}

/** Pages a list ordered by `(name, id)`. `readRecords` selects up to `rowCount` records where `(name, id) > (afterName, afterId)`. */
export async function readPageByName({limit, cursor}, readRecords, nameField = 'name') {
    const [afterName, afterId] = decodeCursor(cursor, nameKeySchema) ?? ['', NIL_ID];

    return createPage(await readRecords({afterName, afterId, rowCount: limit + 1}), limit, (record) => [record[nameField], record.id]);
}
