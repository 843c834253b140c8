import {LIMITS} from '@vitrina/contract';
import {publishMessages} from '../../platform/database/changeBus.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {changeStorageUsed} from '../accounts/storage.js';
import {recordMediaChanges} from './mediaChanges.js';
import {deleteMediaRenditions} from './renditions.js';
import {retainMedia} from './retainedMedia.js';

export function findMediaRows(executor, scope, ids) {
    return queryInScope(executor, scope, {
        text: (formatScopeSql) => `SELECT * FROM media WHERE ${formatScopeSql('media')} AND id = ANY($2)`,
        values: [ids],
    });
}

export async function findMediaRow(executor, scope, id) {
    return (await findMediaRows(executor, scope, [id]))[0];
}

/** Throws `not_found` unless the item is in `scope`. */
export async function readMediaRow(executor, scope, id) {
    const row = await findMediaRow(executor, scope, id);

    if (!row) {
        throw createNotFoundError('id', id);
    }

    return row;
}

/** Like readMediaRow, in a command. By default it reads the item that the command creates. */
export function readCommandMediaRow(command, id = command.id) {
    return readMediaRow(command.transaction, command.actor, id);
}

export function listSignsUsingPhotos(executor, photoIds) {
    return executor.queryRows(`SELECT * FROM media WHERE sign IS NOT NULL AND sign ->> 'photoMediaId' = ANY($1) ORDER BY name, id`, [
        photoIds,
    ]);
}

export async function readMediaCount(executor, accountId) {
    return (await executor.queryRow('SELECT media_count FROM accounts WHERE id = $1', [accountId])).media_count;
}

export async function assertBelowMediaLimit(executor, accountId) {
    if ((await readMediaCount(executor, accountId)) >= LIMITS.mediaPerAccount) {
        throw createLimitError('mediaPerAccount');
    }
}

/** During a replacement the larger file counts, so that neither outcome can exceed the quota. */
export function countQuotaBytes(row) {
    return row ? Math.max(row.size_bytes, row.pending_size_bytes) : 0;
}

/** `writes` are `{previousRow, row}` pairs. An insert or a delete has only one of the two. */
async function applyWriteEffects(command, writes) {
    const deltaBytes = writes.reduce((sum, {previousRow, row}) => sum + countQuotaBytes(row) - countQuotaBytes(previousRow), 0);
    const endedConversions = writes
        .filter(({previousRow, row}) => previousRow?.conversion_id && previousRow.conversion_id !== row?.conversion_id)
        .map(({previousRow}) => ({conversionId: previousRow.conversion_id}));

    if (deltaBytes !== 0) {
        await changeStorageUsed(command, deltaBytes);
    }

    await publishMessages(command.transaction, 'conversionEnded', endedConversions);
    recordMediaChanges(command, writes);
}

// The writes below update the storage used and record their changes. `columns` maps column names to values.

/** Inserts the item with the id of `command`. */
export async function insertMediaRow(command, columns) {
    const {transaction, id, accountId, now} = command;
    const entries = Object.entries({id, account_id: accountId, uploaded_at: now, ...columns});

    await assertBelowMediaLimit(transaction, accountId);

    const row = await transaction.queryRow(
        `INSERT INTO media (${entries.map(([name]) => name)}) VALUES (${entries.map((_, index) => `$${index + 1}`)}) RETURNING *`,
        entries.map(([, value]) => value),
    );

    await applyWriteEffects(command, [{row}]);

    return row;
}

/** Ignores a column whose value is undefined. */
export async function updateMediaRows(command, previousRows, columns) {
    const previousRowById = new Map(previousRows.map((row) => [row.id, row]));
    const entries = Object.entries(columns).filter(([, value]) => value !== undefined);
    const assignments = ['revision = revision + 1', ...entries.map(([name], index) => `${name} = $${index + 2}`)];
    const rows = await command.transaction.queryRows(`UPDATE media SET ${assignments} WHERE id = ANY($1) RETURNING *`, [
        [...previousRowById.keys()],
        ...entries.map(([, value]) => value),
    ]);
    const writes = rows.map((row) => ({previousRow: previousRowById.get(row.id), row}));

    await applyWriteEffects(command, writes);

    return rows;
}

export async function updateMediaRow(command, previousRow, columns) {
    const [row] = await updateMediaRows(command, [previousRow], columns);

    return row;
}

export async function deleteMediaRows(command, previousRows) {
    const mediaIds = previousRows.map(({id}) => id);
    const writes = previousRows.map((previousRow) => ({previousRow}));

    await retainMedia(command, mediaIds, {isDeleted: true});
    await deleteMediaRenditions(command, mediaIds);
    await command.transaction.query('DELETE FROM media WHERE id = ANY($1)', [mediaIds]);
    await applyWriteEffects(command, writes);
}
