import {publishIds, publishMessages} from '../../platform/database/changeBus.js';
import {listReconfiguredScreenIds} from '../screens/screenConfigs.js';

// Above this count a notification names the account instead.
const MAX_NOTIFIED_ID_COUNT = 500;

/**
 * Makes every process look up the players that `command` has reconfigured, paired or unpaired. This process does so before the command
 * resolves, so that a later write or player command cannot overtake the config.
 */
export async function publishConfigChanges(command) {
    const {accountId, context, transaction} = command;
    // The socket of a player that has just been paired is indexed only by its token hash.
    const tokenHashes = command.listChanges('players').flatMap(({after}) => after?.tokenHash.toString('hex') ?? []);
    const ids = [...listReconfiguredScreenIds(command), ...tokenHashes];

    if (ids.length === 0) {
        return;
    }

    transaction.afterCommit(() => context.localEvents.emitEvent('playersChanged', {ids}));
    await (ids.length > MAX_NOTIFIED_ID_COUNT
        ? publishMessages(transaction, 'playersChanged', [{accountId}])
        : publishIds(transaction, 'playersChanged', {ids}));
}
