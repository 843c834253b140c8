import {emailSchema, idSchema} from '@vitrina/contract';
import {z} from 'zod';
import {readAccountCounts} from '../features/deletion/deleteAccount.js';
import {ACCOUNT_DELETION, USER_DELETION} from '../features/deletion/deletions.js';
import {requireAccountId, requireUser} from './lookups.js';
import {runAdminCommand} from './runAdminCommand.js';

const confirmSchema = z.literal('yes', 'must be "yes"').optional();

function assertConfirmed({confirm}, subject) {
    if (!confirm) {
        throw new Error(`Nothing was deleted. Repeat with --confirm yes to delete ${subject}.`);
    }
}

/** Without `--confirm yes`, each only says what it would delete. */
export const DELETION_COMMANDS = {
    'delete-user': {
        options: {email: emailSchema, confirm: confirmSchema},
        async executeCommand({database, options}) {
            const {id: userId, accountId} = await requireUser(database, options.email);
            const subject = `the user ${options.email}, its sessions and its name in the activity log`;

            assertConfirmed(options, subject);
            await runAdminCommand({database}, {accountId, userId, action: USER_DELETION.action}, USER_DELETION.operation);

            return `Deleted ${subject}`;
        },
    },
    'delete-account': {
        options: {'account-email': emailSchema.optional(), 'account-id': idSchema.optional(), confirm: confirmSchema},
        async executeCommand({database, options}) {
            const accountId = await requireAccountId(database, options);
            const {userCount, screenCount, mediaCount} = await readAccountCounts(database, accountId);
            const subject = `account ${accountId} (users: ${userCount}, screens: ${screenCount}, media items: ${mediaCount}) with its playlists and reports`;

            assertConfirmed(options, subject);
            await runAdminCommand({database}, {accountId, action: ACCOUNT_DELETION.action}, ACCOUNT_DELETION.operation);

            return `Deleted ${subject}. A running server now unpairs its players and deletes its files.`;
        },
    },
};
