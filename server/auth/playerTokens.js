import {hashToken} from './tokens.js';

/** Resolves to `{screenId, accountId}`, or undefined when `playerToken` is not that of a paired player. */
export function findPairedPlayer(executor, playerToken) {
    return executor.queryRow({
        name: 'findPairedPlayer',
        text: 'SELECT screen_id AS "screenId", account_id AS "accountId" FROM players WHERE token_hash = $1',
        values: [hashToken(playerToken)],
    });
}
