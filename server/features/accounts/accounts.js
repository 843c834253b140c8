import {hashPassword} from '../auth/passwords.js';
import {insertUser} from './users.js';

const DEFAULT_QUOTA_BYTES = 5_000_000_000;

/** Creates an account with its owner. Resolves to `{accountId, userId}`, which `onCreate` also gets, with the `transaction`. */
export async function createAccount(database, {email, displayName, password, locale, quotaBytes = DEFAULT_QUOTA_BYTES}, onCreate) {
    const passwordHash = await hashPassword(password);

    return database.runTransaction(async (transaction) => {
        const {id: accountId} = await transaction.queryRow('INSERT INTO accounts (storage_quota_bytes) VALUES ($1) RETURNING id', [
            quotaBytes,
        ]);
        const userId = await insertUser(transaction, {accountId, email, displayName, role: 'operator', passwordHash, locale});

        await onCreate?.({transaction, accountId, userId});

        return {accountId, userId};
    });
}

export async function addAccountUser(command, {password, ...user}) {
    const userId = await insertUser(command.transaction, {
        ...user,
        accountId: command.accountId,
        passwordHash: await hashPassword(password),
    });

    command.recordChange({resource: 'users', ids: [userId], before: null, after: user});
}
