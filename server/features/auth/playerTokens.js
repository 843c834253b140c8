import {createBatchedOperation} from '../../platform/database/batchedOperation.js';

/** Returns `findPairedPlayer(tokenHash)`, which resolves to `{screenId, accountId}`, or to null unless the token is a paired player's. */
export function createPlayerFinder(database) {
    return createBatchedOperation(async (tokenHashes) => {
        const rows = await database.queryRows({
            name: 'findPairedPlayers',
            text: `SELECT (SELECT json_build_object('screenId', screen_id, 'accountId', account_id) FROM players WHERE token_hash = hash) AS player
                   FROM unnest($1::bytea[]) WITH ORDINALITY AS tokens (hash) ORDER BY ordinality`,
            values: [tokenHashes],
        });

        return rows.map(({player}) => player);
    });
}
