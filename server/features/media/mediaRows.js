import {isFailedFile, LIMITS} from '@vitrina/contract';
import {adjustStorageUsed} from '../accounts/storage.js';
import {publishMessages, publishRecordChanges} from '../../platform/database/changeBus.js';
import {createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {propagateMediaChange, removeFailedFileFromOverrides, removeMediaUsage} from '../playlists/mediaUsage.js';
import {formatMediaSource} from './mediaSource.js';

const FILE_COLUMNS = [
    'original_key',
    'pending_original_key',
    'rendition_key',
    'thumbnail_key',
    'landscape_snapshot_key',
    'portrait_snapshot_key',
];
// Players and apps keep loading a superseded URL until they receive the new one.
const SUPERSEDED_FILE_DELAY_MS = 10_000;

export function findMediaRows(executor, {accountId, ids}) {
    return executor.queryRows('SELECT * FROM media WHERE account_id = $1 AND id = ANY($2)', [accountId, ids]);
}

export function findMediaRow(executor, {accountId, id}) {
    return executor.queryRow('SELECT * FROM media WHERE account_id = $1 AND id = $2', [accountId, id]);
}

/** Throws `not_found` unless the account has the item. */
export async function readMediaRow(executor, scope) {
    const row = await findMediaRow(executor, scope);

    if (!row) {
        throw createNotFoundError('id', scope.id);
    }

    return row;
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

/** Returns the file keys that `row` has and `otherRow` lacks. */
function subtractFileKeys(row, otherRow) {
    return FILE_COLUMNS.map((column) => row?.[column]).filter((key) => key && !FILE_COLUMNS.some((column) => otherRow?.[column] === key));
}

/** Derives every consequence of `writes`, each a `{previousRow, row}` of one account. An insert or a delete has only one of the two. */
async function applyWriteEffects(transaction, {clock, files}, writes) {
    const rows = writes.map(({previousRow, row}) => row ?? previousRow);
    const accountId = rows[0].account_id;
    const now = clock.now();
    const deltaBytes = writes.reduce((sum, {previousRow, row}) => sum + countQuotaBytes(row) - countQuotaBytes(previousRow), 0);
    const serializePlayback = (state) => state.status === 'ready' && JSON.stringify(formatMediaSource(state, files));
    const playbackWrites = writes.filter(
        ({previousRow, row}) => previousRow && row && serializePlayback(previousRow) !== serializePlayback(row),
    );
    const failureWrites = writes.filter(({previousRow, row}) => previousRow && row && isFailedFile(row) && !isFailedFile(previousRow));
    const endedConversions = writes
        .filter(({previousRow, row}) => previousRow?.conversion_id && previousRow.conversion_id !== row?.conversion_id)
        .map(({previousRow}) => ({conversionId: previousRow.conversion_id}));
    const addedKeys = writes.flatMap(({previousRow, row}) => subtractFileKeys(row, previousRow));
    const removedKeys = writes.flatMap(({previousRow, row}) => subtractFileKeys(previousRow, row));

    if (deltaBytes !== 0) {
        await adjustStorageUsed(transaction, {accountId, deltaBytes, now});
    }

    for (const {previousRow} of playbackWrites) {
        const previousMedia = {type: previousRow.type, durationSec: previousRow.duration_sec};

        await propagateMediaChange(transaction, {accountId, mediaId: previousRow.id, now, previousMedia});
    }

    for (const {row} of failureWrites) {
        await removeFailedFileFromOverrides(transaction, {accountId, mediaId: row.id, now});
    }

    await publishMessages(transaction, 'conversionEnded', endedConversions);
    await files.retainFiles(transaction, addedKeys);
    await files.releaseFiles(transaction, removedKeys, {delayMs: playbackWrites.length > 0 ? SUPERSEDED_FILE_DELAY_MS : 0});
    await publishRecordChanges(transaction, {accountId, collection: 'media', ids: rows.map(({id}) => id)});
}

// The writes below need an account transaction. They keep the quota, the files, playlists, screens and apps in step with the row.
// `columns` maps column names to values; a new file key in it must be reserved and synced.

export async function insertMediaRow(transaction, context, columns) {
    await assertBelowMediaLimit(transaction, columns.account_id);

    const names = Object.keys(columns);
    const row = await transaction.queryRow(
        `INSERT INTO media (uploaded_at, ${names}) VALUES ($1, ${names.map((_, index) => `$${index + 2}`)}) RETURNING *`,
        [context.clock.now(), ...Object.values(columns)],
    );

    await applyWriteEffects(transaction, context, [{row}]);

    return row;
}

/** Ignores a column whose value is undefined. */
export async function updateMediaRows(transaction, context, previousRows, columns) {
    const previousRowById = new Map(previousRows.map((row) => [row.id, row]));
    const entries = Object.entries(columns).filter(([, value]) => value !== undefined);
    const assignments = ['revision = revision + 1', ...entries.map(([name], index) => `${name} = $${index + 2}`)];
    const rows = await transaction.queryRows(`UPDATE media SET ${assignments} WHERE id = ANY($1) RETURNING *`, [
        [...previousRowById.keys()],
        ...entries.map(([, value]) => value),
    ]);
    const writes = rows.map((row) => ({previousRow: previousRowById.get(row.id), row}));

    await applyWriteEffects(transaction, context, writes);

    return rows;
}

export async function updateMediaRow(transaction, context, previousRow, columns) {
    const [row] = await updateMediaRows(transaction, context, [previousRow], columns);

    return row;
}

export async function deleteMediaRows(transaction, context, previousRows) {
    const mediaIds = previousRows.map(({id}) => id);
    const writes = previousRows.map((previousRow) => ({previousRow}));

    await removeMediaUsage(transaction, {accountId: previousRows[0].account_id, mediaIds, now: context.clock.now()});
    await transaction.query('DELETE FROM media WHERE id = ANY($1)', [mediaIds]);
    await applyWriteEffects(transaction, context, writes);
}
