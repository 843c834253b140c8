import {LIMITS} from '@vitrina/contract';
import {adjustStorageUsed} from '../accounts/storage.js';
import {publishMessages, publishRecordChanges} from '../database/changeBus.js';
import {createLimitError, createNotFoundError} from '../http/apiError.js';
import {propagateMediaChange, removeMediaUsage} from '../playlists/mediaUsage.js';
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

export async function assertBelowMediaLimit(executor, accountId) {
    const {count} = await executor.queryRow('SELECT count(*) FROM media WHERE account_id = $1', [accountId]);

    if (count >= LIMITS.mediaPerAccount) {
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

/** Derives every consequence of a write from the row before and after it. One of the two is undefined for an insert or a delete. */
async function applyWriteEffects(transaction, {clock, files}, {previousRow, row}) {
    const {id: mediaId, account_id: accountId} = row ?? previousRow;
    const now = clock.now();
    const deltaBytes = countQuotaBytes(row) - countQuotaBytes(previousRow);
    const serializePlayback = (state) => state.status === 'ready' && JSON.stringify(formatMediaSource(state, files));
    const hasPlaybackChanged = previousRow && row && serializePlayback(previousRow) !== serializePlayback(row);

    if (deltaBytes !== 0) {
        await adjustStorageUsed(transaction, {accountId, deltaBytes, now});
    }

    if (hasPlaybackChanged) {
        await propagateMediaChange(transaction, {accountId, mediaId, now, previousDurationSec: previousRow.duration_sec});
    }

    if (previousRow?.conversion_id && previousRow.conversion_id !== row?.conversion_id) {
        await publishMessages(transaction, 'conversionEnded', [{conversionId: previousRow.conversion_id}]);
    }

    await files.retainFiles(transaction, subtractFileKeys(row, previousRow));
    await files.releaseFiles(transaction, subtractFileKeys(previousRow, row), {delayMs: hasPlaybackChanged ? SUPERSEDED_FILE_DELAY_MS : 0});
    await publishRecordChanges(transaction, {accountId, collection: 'media', ids: [mediaId]});
}

// The three writes below need an account transaction. They keep the quota, the files, playlists, screens and apps in step with the row.
// `columns` maps column names to values; a new file key in it must be reserved and synced.

export async function insertMediaRow(transaction, context, columns) {
    await assertBelowMediaLimit(transaction, columns.account_id);

    const names = Object.keys(columns);
    const row = await transaction.queryRow(
        `INSERT INTO media (uploaded_at, ${names}) VALUES ($1, ${names.map((_, index) => `$${index + 2}`)}) RETURNING *`,
        [context.clock.now(), ...Object.values(columns)],
    );

    await applyWriteEffects(transaction, context, {row});

    return row;
}

/** Ignores a column whose value is undefined. */
export async function updateMediaRow(transaction, context, previousRow, columns) {
    const entries = Object.entries(columns).filter(([, value]) => value !== undefined);
    const assignments = ['revision = revision + 1', ...entries.map(([name], index) => `${name} = $${index + 2}`)];
    const row = await transaction.queryRow(`UPDATE media SET ${assignments} WHERE id = $1 RETURNING *`, [
        previousRow.id,
        ...entries.map(([, value]) => value),
    ]);

    await applyWriteEffects(transaction, context, {previousRow, row});

    return row;
}

export async function deleteMediaRow(transaction, context, previousRow) {
    await removeMediaUsage(transaction, {accountId: previousRow.account_id, mediaId: previousRow.id, now: context.clock.now()});
    await transaction.query('DELETE FROM media WHERE id = $1', [previousRow.id]);
    await applyWriteEffects(transaction, context, {previousRow});
}
