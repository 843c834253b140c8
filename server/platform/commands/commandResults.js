/** Resolves to those of `targetIds` to which the command has not been applied yet. */
export async function listPendingTargetIds(executor, {id, isIdempotent, targetIds = [id]}) {
    if (!isIdempotent) {
        return targetIds;
    }

    const rows = await executor.queryRows('SELECT record_id FROM command_results WHERE record_id = ANY($2) AND command_id = $1', [
        id,
        targetIds,
    ]);
    const appliedIds = new Set(rows.map((row) => row.record_id));

    return targetIds.filter((targetId) => !appliedIds.has(targetId));
}

export async function storeCommandResult({transaction, accountId, id, action, targetIds}, {isIdempotent, keepsLatestKeyOnly}) {
    if (keepsLatestKeyOnly) {
        await transaction.query('DELETE FROM command_results WHERE record_id = ANY($1) AND action = $2', [targetIds, action]);
    }

    if (isIdempotent) {
        await transaction.query(
            'INSERT INTO command_results (record_id, command_id, account_id, action) SELECT unnest($1::uuid[]), $2, $3, $4',
            [targetIds, id, accountId, action],
        );
    }
}

/** A result lasts as long as its record, so a request that is repeated after the deletion creates the record again. */
export async function deleteObsoleteResults({transaction, changes}) {
    const deletedIds = changes.filter(({after}) => after === null).flatMap(({ids}) => ids);

    if (deletedIds.length > 0) {
        await transaction.query('DELETE FROM command_results WHERE record_id = ANY($1)', [deletedIds]);
    }
}
