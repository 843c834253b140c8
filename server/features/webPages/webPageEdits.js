import {assertFolderExists} from '../folders/folders.js';
import {createValidationError} from '../../platform/http/apiError.js';
import {createRecordId} from '../../platform/http/idempotency.js';
import {findMediaRow, insertMediaRow, readMediaRow, updateMediaRow} from '../media/mediaRows.js';
import {enqueueRender} from './renderQueue.js';

/** Creates an item from a request whose body matches `webPageRequestSchema`, and resolves to its row. */
export function createWebPage(context, request) {
    const {accountId} = request.session;
    const {url, name, folderId, hideOverlays} = request.body;
    const id = createRecordId(request);

    return context.database.runAccountTransaction(accountId, async (transaction) => {
        const existingRow = await findMediaRow(transaction, {accountId, id});

        if (existingRow) {
            return existingRow;
        }

        await assertFolderExists(transaction, accountId, folderId);

        return insertMediaRow(transaction, context, {
            id,
            account_id: accountId,
            folder_id: folderId,
            name,
            type: 'webpage',
            page_url: url,
            hide_overlays: hideOverlays,
            ...(await enqueueRender(transaction, context, {accountId, id, isReady: false})),
        });
    });
}

function enqueueRowRender(transaction, context, row) {
    return enqueueRender(transaction, context, {accountId: row.account_id, id: row.id, isReady: row.status === 'ready'});
}

/** Queues a render when `url` or `hideOverlays` differs from `row`, and resolves to the columns that the transaction must store. */
export async function prepareWebPageChanges(transaction, context, row, {url = row.page_url, hideOverlays = row.hide_overlays}) {
    if (url === row.page_url && hideOverlays === row.hide_overlays) {
        return {};
    }

    return {
        page_url: url,
        hide_overlays: hideOverlays,
        // Screens keep the last picture until the render shows whether the page can be framed.
        display_mode: row.display_mode && 'snapshot',
        ...(await enqueueRowRender(transaction, context, row)),
    };
}

/** Queues a render, and resolves to the row. */
export function retryWebPage(context, scope) {
    return context.database.runAccountTransaction(scope.accountId, async (transaction) => {
        const row = await readMediaRow(transaction, scope);

        if (row.type !== 'webpage') {
            throw createValidationError([{field: 'id', message: `must refer to a webpage, got type ${row.type}`}]);
        }

        return updateMediaRow(transaction, context, row, await enqueueRowRender(transaction, context, row));
    });
}
