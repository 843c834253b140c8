import {randomUUID} from 'node:crypto';
import {runAdminCommand} from '../admin/runAdminCommand.js';
import {addAccountUser, createAccount} from '../features/accounts/accounts.js';
import {createSignedInClient} from './apiClient.js';

function createCredentials() {
    return {email: `${randomUUID().slice(0, 13)}@example.com`, password: randomUUID()};
}

/** Both functions resolve to a signed-in client that also has `accountId`. */
export function createAccountFactory(database, baseUrl) {
    return {
        /** Creates a new account. */
        async createOperator({credentials = createCredentials(), displayName = 'Ana Pop', quotaBytes, locale} = {}) {
            const {accountId} = await createAccount(database, {...credentials, displayName, quotaBytes, locale});

            return Object.assign(await createSignedInClient(baseUrl, credentials), {accountId});
        },

        /** Adds a user to the account of another client. */
        async addUser({accountId}, role, groupIds = null) {
            const credentials = createCredentials();

            await runAdminCommand({database}, {accountId, action: 'users.create'}, (command) =>
                addAccountUser(command, {...credentials, displayName: 'Kovács Béla', role, groupIds}),
            );

            return Object.assign(await createSignedInClient(baseUrl, credentials), {accountId});
        },
    };
}
