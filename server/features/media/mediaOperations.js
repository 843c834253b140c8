import {readMediaRow, updateMediaRow} from './mediaRows.js';

export async function isOperationApplied(executor, {id, operationId}) {
    return Boolean(await executor.queryRow('SELECT FROM media_operations WHERE media_id = $1 AND id = $2', [id, operationId]));
}

/**
 * Updates an item with the columns that `prepareColumns(transaction, row)` resolves to, once for each `operationId`. Resolves to its row.
 *
 * @param {{accountId: string, id: string, operationId: string}} operation
 */
export function applyOperationOnce(context, operation, prepareColumns) {
    return context.database.runAccountTransaction(operation.accountId, async (transaction) => {
        const row = await readMediaRow(transaction, operation);

        if (await isOperationApplied(transaction, operation)) {
            return row;
        }

        await transaction.query('INSERT INTO media_operations (media_id, id) VALUES ($1, $2)', [row.id, operation.operationId]);

        return updateMediaRow(transaction, context, row, await prepareColumns(transaction, row));
    });
}
