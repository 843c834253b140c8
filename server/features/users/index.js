import {MS_PER_HOUR} from '@vitrina/contract';
import {publishInvalidation} from '../../platform/database/changeBus.js';
import {removeDeletedGroups} from './groupLimits.js';
import {registerInvitationPages} from './invitationPages.js';
import {registerInvitationRoutes} from './invitationRoutes.js';
import {deleteExpiredInvitations} from './invitations.js';
import {applyScopeChanges, storeRecordCreators} from './scopeChanges.js';
import {registerUserRoutes} from './userRoutes.js';

/** Tells the owners' apps to fetch the lists that only they may read. */
async function publishOwnerInvalidations({transaction, accountId, listChanges}) {
    const isRenamed = listChanges('me').some(({after}) => after?.displayName || after?.email);

    if (isRenamed || listChanges('users').length + listChanges('invitations').length > 0) {
        for (const {id: userId} of await transaction.queryRows('SELECT id FROM users WHERE account_id = $1 AND is_owner', [accountId])) {
            await publishInvalidation(transaction, {accountId, userId, resource: 'users'});
            await publishInvalidation(transaction, {accountId, userId, resource: 'invitations'});
        }
    }
}

export const usersFeature = {
    async register(app, context) {
        const {clock, database, scheduler} = context;

        scheduler.addTask('deleteExpiredInvitations', MS_PER_HOUR, () => deleteExpiredInvitations(database, clock.now()));
        registerUserRoutes(app, context);
        registerInvitationRoutes(app, context);
        await app.register(registerInvitationPages, {context});
    },
    async reactToChanges(command) {
        await removeDeletedGroups(command);
        await storeRecordCreators(command);
        await applyScopeChanges(command);
        await publishOwnerInvalidations(command);
    },
};
