import {MS_PER_DAY} from '@vitrina/contract';
import {v5 as deriveUuid} from 'uuid';
import {createSystemActor} from '../../../../platform/commands/actors.js';
import {runCommand} from '../../../../platform/commands/runCommand.js';
import {publishMessages} from '../../../../platform/database/changeBus.js';
import {changeStorageUsed} from '../../../accounts/storage.js';
import {checkDestination, createUploadOptions, deriveUploadCommandId, isCommandApplied} from '../uploads.js';
import {deleteParts} from './uploadParts.js';

const CLEANUP_BATCH_SIZE = 1_000;

export const computeExpiry = (now) => new Date(now.getTime() + MS_PER_DAY);

/** Two users of an account who send the same Idempotency-Key get separate uploads. */
export const deriveUploadId = ({userId}, commandId) => deriveUuid(commandId, userId);

/** Resolves to undefined for an upload that has expired or belongs to another user. */
export function findUploadRow(executor, {userId}, id, now) {
    return executor.queryRow('SELECT * FROM uploads WHERE id = $1 AND user_id = $2 AND expires_at > $3', [id, userId, now]);
}

/** Resolves to the row, or to undefined when it does not exist. */
export function lockUploadRow({transaction}, id) {
    return transaction.queryRow('SELECT * FROM uploads WHERE id = $1 FOR UPDATE', [id]);
}

async function deleteLockedUpload(command, {id, reserved_bytes: reservedBytes}) {
    await deleteParts(command, id);
    await command.transaction.query('DELETE FROM uploads WHERE id = $1', [id]);

    if (reservedBytes > 0) {
        await changeStorageUsed(command, -reservedBytes);
    }
}

/** Releases the upload's files and storage; the item of a complete one stays. Resolves to true when an unfinished upload was deleted. */
export async function deleteUpload(command, id) {
    const row = await lockUploadRow(command, id);

    if (row) {
        await deleteLockedUpload(command, row);
    }

    return row?.media_id === null;
}

/** Like deleteUpload, for the upload that the command's user created with `idempotencyKey`. */
export async function deleteUploadByKey(command, idempotencyKey) {
    const deleteForDestination = (isReplacement) =>
        deleteUpload(command, deriveUploadId(command.actor, deriveUploadCommandId(command.actor, idempotencyKey, {isReplacement})));

    return (await deleteForDestination(false)) || deleteForDestination(true);
}

/**
 * Creates an upload and reserves its storage, unless it exists. Resolves to its row. The upload is complete at once when the command
 * `commandId` has stored a file before, as after a multipart request whose response was lost.
 *
 * @param {{commandId: string, sizeBytes: number, destination: import('../uploads.js').Destination}} upload
 */
export async function insertUploadRow(command, {commandId, sizeBytes, destination}) {
    const {transaction, actor, now} = command;
    const id = deriveUploadId(actor, commandId);
    const existingRow = await findUploadRow(transaction, actor, id, now);

    if (existingRow) {
        return existingRow;
    }

    const options = createUploadOptions(actor, commandId, destination);
    const mediaId = (await isCommandApplied(transaction, options)) ? options.targetIds[0] : null;
    const reservedBytes = mediaId ? 0 : Math.max(0, sizeBytes - (await checkDestination(transaction, actor, destination)));

    // An expired upload keeps its id until the periodic task has run.
    await deleteUpload(command, id);

    if (reservedBytes > 0) {
        await changeStorageUsed(command, reservedBytes);
    }

    return transaction.queryRow(
        `INSERT INTO uploads (id, account_id, user_id, command_id, metadata, size_bytes, received_bytes, reserved_bytes, media_id, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         RETURNING *`,
        [
            id,
            actor.accountId,
            actor.userId,
            commandId,
            destination,
            sizeBytes,
            mediaId ? sizeBytes : 0,
            reservedBytes,
            mediaId,
            computeExpiry(now),
        ],
    );
}

/** Resolves to the account's `{id, userId, mediaId}`. `userId` is null for a removed user, and `mediaId` unless it is a replacement. */
export function listUnfinishedUploads({transaction, accountId}) {
    return transaction.queryRows(
        `SELECT id, user_id AS "userId", metadata ->> 'mediaId' AS "mediaId" FROM uploads WHERE account_id = $1 AND media_id IS NULL`,
        [accountId],
    );
}

/** Ends the uploads `ids`. A server process then releases their files and storage, which the admin command cannot do. */
export async function expireUploads({transaction}, ids) {
    if (ids.length > 0) {
        await transaction.query("UPDATE uploads SET expires_at = 'epoch' WHERE id = ANY($1)", [ids]);
        await publishMessages(transaction, 'uploadsExpired', [{}]);
    }
}

/** Also deletes the uploads of deleted users. */
export async function deleteExpiredUploads(context) {
    const selectSql = 'SELECT * FROM uploads WHERE (expires_at <= $1 OR user_id IS NULL)';
    const now = context.clock.now();

    for (const {id, account_id: accountId} of await context.database.queryRows(`${selectSql} LIMIT ${CLEANUP_BATCH_SIZE}`, [now])) {
        await runCommand(context, {actor: createSystemActor(accountId), action: 'media.expireUpload'}, async (command) => {
            // A request can have created the upload again.
            const row = await command.transaction.queryRow(`${selectSql} AND id = $2 FOR UPDATE`, [now, id]);

            if (row) {
                await deleteLockedUpload(command, row);
            }
        });
    }
}
