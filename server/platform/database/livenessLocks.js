// Longer than the persistent connection's reconnect delay, so that a dropped connection is not classified as a dead process.
const GRACE_PERIOD_MS = 3_000;

/**
 * Detects dead owners by session advisory locks, which PostgreSQL releases when their process dies. An owner's lock is shared,
 * so that after a reconnection it never waits for its own previous session, whose end PostgreSQL may not have noticed yet.
 */
export function createLivenessLocks({connection, database}) {
    const heldOwnerIds = new Set();
    const lockOwnerIds = (ownerIds) =>
        connection.executeStatement('SELECT pg_advisory_lock_shared(hashtextextended(id, 0)) FROM unnest($1::text[]) AS id', [ownerIds]);

    connection.addInitializer(() => lockOwnerIds([...heldOwnerIds]));

    return {
        acquireLock(ownerId) {
            heldOwnerIds.add(ownerId);
            lockOwnerIds([ownerId]);
        },

        releaseLock(ownerId) {
            heldOwnerIds.delete(ownerId);
            connection.executeStatement('SELECT pg_advisory_unlock_shared(hashtextextended($1, 0))', [ownerId]);
        },

        /**
         * @param {string} ownerQuery SQL that selects a column `owner_id`.
         * @returns {() => Promise<string[]>} To be called periodically. Lists the owners whose lock has been free for GRACE_PERIOD_MS.
         */
        createDeadOwnerDetector(ownerQuery) {
            let unlockedSinceByOwnerId = new Map();

            return async () => {
                const previousObservations = unlockedSinceByOwnerId;

                // A failed query discards the observations: during a database outage no live process can hold its lock either.
                unlockedSinceByOwnerId = new Map();

                const rows = await database.queryRows(
                    `WITH owners AS MATERIALIZED (SELECT DISTINCT owner_id FROM (${ownerQuery}) AS candidates WHERE owner_id <> ALL($1))
                     SELECT owner_id FROM owners WHERE pg_try_advisory_xact_lock(hashtextextended(owner_id, 0))`,
                    [[...heldOwnerIds]],
                );
                const nowMs = performance.now();

                rows.forEach((row) => unlockedSinceByOwnerId.set(row.owner_id, previousObservations.get(row.owner_id) ?? nowMs));

                return [...unlockedSinceByOwnerId].filter(([, sinceMs]) => nowMs - sinceMs >= GRACE_PERIOD_MS).map(([ownerId]) => ownerId);
            };
        },
    };
}
