import path from 'node:path';
import {emailSchema, idSchema, nameSchema, newEmailSchema, roleSchema} from '@vitrina/contract';
import {z} from 'zod';
import {addAccountUser, createAccount} from '../features/accounts/accounts.js';
import {setStorageQuota} from '../features/accounts/storage.js';
import {deleteUser, replacePassword} from '../features/accounts/users.js';
import {hashPassword} from '../features/auth/passwords.js';
import {checkMediaFiles} from '../features/media/index.js';
import {updateUserAccess} from '../features/users/userAccess.js';
import {createBackup} from './backup.js';
import {copyMedia} from './copyMedia.js';
import {DELETION_COMMANDS} from './deletionCommands.js';
import {requireAccountId, requireUser} from './lookups.js';
import {restoreBackup} from './restore.js';
import {runAdminCommand} from './runAdminCommand.js';

const byteCountSchema = z.string().trim().regex(/^\d+$/, 'must be a whole number of bytes').transform(Number).pipe(z.int().min(1));
// npm runs a script in the package's root, and passes the caller's working directory as INIT_CWD.
const directorySchema = z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .transform((directory) => path.resolve(process.env.INIT_CWD ?? '', directory));

function describeMissingFiles(missingFileCount) {
    return missingFileCount > 0 ? `\nFiles missing from the backup: ${missingFileCount}. check-media lists the affected items.` : '';
}

/** Each `executeCommand` resolves to the text that the command prints. The database is migrated first, unless `skipsMigration` is set. */
export const COMMANDS = {
    'create-account': {
        options: {email: newEmailSchema, name: nameSchema, 'quota-bytes': byteCountSchema.optional()},
        async executeCommand({database, options, readPassword}) {
            await createAccount(database, {
                email: options.email,
                displayName: options.name,
                quotaBytes: options['quota-bytes'],
                password: await readPassword(),
            });

            return `Created an account with owner ${options.email}`;
        },
    },
    'add-user': {
        options: {
            'account-email': emailSchema.optional(),
            'account-id': idSchema.optional(),
            email: newEmailSchema,
            name: nameSchema,
            role: z.string().trim().toLowerCase().pipe(roleSchema),
        },
        async executeCommand({database, options, readPassword}) {
            const accountId = await requireAccountId(database, options);
            const user = {email: options.email, displayName: options.name, role: options.role, password: await readPassword()};

            await runAdminCommand({database}, {accountId, action: 'users.create'}, (command) => addAccountUser(command, user));

            return `Added ${options.role} ${options.email}`;
        },
    },
    'set-owner': {
        options: {email: emailSchema},
        async executeCommand({database, options: {email}}) {
            const {id, accountId} = await requireUser(database, email);

            await runAdminCommand({database}, {accountId, action: 'users.update'}, (command) =>
                updateUserAccess(command, id, {isOwner: true}),
            );

            return `${email} is an owner`;
        },
    },
    'reset-password': {
        options: {email: emailSchema},
        async executeCommand({database, options, readPassword}) {
            const user = await requireUser(database, options.email);
            const passwordHash = await hashPassword(await readPassword());

            await runAdminCommand({database}, {accountId: user.accountId, action: 'users.resetPassword'}, (command) =>
                replacePassword(command, {userId: user.id, passwordHash}),
            );

            return `Reset the password of ${options.email} and revoked its sessions`;
        },
    },
    'remove-user': {
        options: {email: emailSchema},
        async executeCommand({database, options}) {
            const user = await requireUser(database, options.email);
            const remainingCount = await runAdminCommand({database}, {accountId: user.accountId, action: 'users.delete'}, (command) =>
                deleteUser(command, user.id),
            );

            return remainingCount > 0
                ? `Removed ${options.email}`
                : `Removed ${options.email}, the account's last user. Its screens keep playing; add-user --account-id ${user.accountId} restores access.`;
        },
    },
    ...DELETION_COMMANDS,
    'set-quota': {
        options: {email: emailSchema, 'quota-bytes': byteCountSchema},
        async executeCommand({database, options: {email, 'quota-bytes': quotaBytes}}) {
            const {accountId} = await requireUser(database, email);

            await runAdminCommand({database}, {accountId, action: 'account.setQuota'}, (command) => setStorageQuota(command, quotaBytes));

            return `Set the quota of the account of ${email} to ${quotaBytes} bytes`;
        },
    },
    backup: {
        options: {directory: directorySchema},
        skipsMigration: true,
        async executeCommand({options: {directory}, ...context}) {
            const {fileCount, missingFileCount} = await createBackup(context, directory);

            process.exitCode = missingFileCount > 0 ? 1 : 0;

            return `Backed up the database and ${fileCount} files to ${directory}${describeMissingFiles(missingFileCount)}`;
        },
    },
    restore: {
        options: {directory: directorySchema},
        skipsMigration: true,
        async executeCommand({options: {directory}, ...context}) {
            const {createdAt, fileCount, missingFileCount} = await restoreBackup(context, directory);

            return (
                `Restored the database and ${fileCount} files as of ${createdAt}. Everyone is signed out. ` +
                `Repeat any later removal of a user, password change or unpairing.${describeMissingFiles(missingFileCount)}`
            );
        },
    },
    'copy-media': {
        options: {},
        async executeCommand(context) {
            const {copiedCount, presentCount, missingKeys} = await copyMedia(context, ({completedCount, fileCount}) =>
                console.error(`${completedCount} of ${fileCount} files`),
            );

            process.exitCode = missingKeys.length > 0 ? 1 : 0;

            return [
                ...missingKeys.map((key) => `${key} is in neither MEDIA_DIRECTORY (${context.config.mediaDirectory}) nor the bucket`),
                `Copied and verified ${copiedCount} files. Already in ${context.mediaStore.location}: ${presentCount}. Missing: ${missingKeys.length}.`,
            ].join('\n');
        },
    },
    'check-media': {
        options: {},
        async executeCommand({database, mediaStore}) {
            const {itemCount, incompleteItems} = await checkMediaFiles(database, mediaStore);
            const lines = incompleteItems.map(
                ({id, name, accountId, missingKeys}) =>
                    `${id} ${JSON.stringify(name)} of account ${accountId} lacks ${missingKeys.join(', ')}`,
            );

            process.exitCode = lines.length > 0 ? 1 : 0;

            return [...lines, `${lines.length} of ${itemCount} media items have missing files`].join('\n');
        },
    },
};
