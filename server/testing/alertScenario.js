import {runAdminCommand} from '../admin/runAdminCommand.js';
import {changeStorageUsed} from '../features/accounts/storage.js';
import {insertScreen} from './testRecords.js';

/** Fixes the test server's clock at `startTime`, and resolves to a new account with a 1,000-byte quota and functions that act on it. */
export async function createAlertScenario(server, {startTime = '2025-06-02T09:00:00Z', locale} = {}) {
    const {clock, database} = server;

    clock.setTime(startTime);
    // Waits for a periodic run that still uses the previous time.
    await server.context.scheduler.runTask('checkAlerts');

    const operator = await server.createOperator({quotaBytes: 1_000, locale});
    const {accountId} = operator;

    /** Advances the clock and runs the periodic check. Resolves to the account's alerts. */
    async function checkAlerts(elapsedMs = 0) {
        clock.advanceTime(elapsedMs);
        await server.context.scheduler.runTask('checkAlerts');

        if (Date.parse(operator.session.expiresAt) <= clock.now()) {
            await operator.signIn();
        }

        return operator.listAll('/alerts');
    }

    return {
        operator,
        checkAlerts,
        addScreen: (options) => insertScreen(database, operator, {lastSeenAt: clock.now(), ...options}),
        adjustStorage: (deltaBytes) =>
            runAdminCommand(server, {accountId, action: 'media.update'}, (command) => changeStorageUsed(command, deltaBytes)),
    };
}
