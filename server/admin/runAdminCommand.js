import {REACTIONS} from '../features/index.js';
import {SYSTEM_CLOCK} from '../platform/clock.js';
import {runCommand} from '../platform/commands/runCommand.js';
import {createLocalEvents} from '../platform/events/localEvents.js';

/** Runs a command outside a server process, so `operation` cannot use the server's files. `userId` is the user on whose behalf it runs. */
export function runAdminCommand({database, clock = SYSTEM_CLOCK}, {accountId, userId, action}, operation) {
    const context = {database, clock, localEvents: createLocalEvents(), reactions: REACTIONS};

    return runCommand(context, {actor: {type: 'admin', accountId, userId}, action}, operation);
}
