import {findUserByEmail} from '../features/auth/credentials.js';

export async function requireUser(database, email) {
    const user = await findUserByEmail(database, email);

    if (!user) {
        throw new Error(`No user has email ${email}`);
    }

    return user;
}

/** An account whose last user was removed has no email, so it is named by its id. */
export async function requireAccountId(database, {'account-email': email, 'account-id': accountId}) {
    if (Boolean(email) === Boolean(accountId)) {
        throw new Error('Exactly one of --account-email and --account-id is required');
    }

    if (accountId && !(await database.queryRow('SELECT FROM accounts WHERE id = $1', [accountId]))) {
        throw new Error(`No account has id ${accountId}`);
    }

    return accountId ?? (await requireUser(database, email)).accountId;
}
