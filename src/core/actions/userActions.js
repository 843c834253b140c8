import {shareStateWithRetries} from 'core/actions/retryAttempts';
import {deduplicateCalls} from 'core/primitives/tasks';

export function createUserActions({api, resources}, pushService) {
    async function changePassword(state, {currentPassword, newPassword}) {
        state.attemptCount += 1;

        try {
            await api.changePassword({currentPassword, newPassword});
        } catch (error) {
            if (error.code !== 'password_incorrect' || state.attemptCount === 1) {
                throw error;
            }

            // This succeeds only if an attempt without a response has already changed the password.
            await api.changePassword({currentPassword: newPassword, newPassword});
        }
    }

    return {
        updateUser: (changes) => resources.me.saveChanges(changes, () => api.updateUser(changes)),
        changePassword: deduplicateCalls(shareStateWithRetries(() => ({attemptCount: 0}), changePassword)),
        changeEmail: (change) => resources.me.saveChanges({}, () => api.changeEmail(change)),
        cancelEmailChange: () => resources.me.saveChanges({pendingEmail: null}, api.cancelEmailChange),
        resendEmailConfirmation: () => api.resendEmailConfirmation(),
        // A session that no longer exists is signed out too.
        revokeUserSession: (id) =>
            api.revokeUserSession(id).catch((error) => (error.code === 'not_found' ? undefined : Promise.reject(error))),
        updateNotificationPrefs: (changes) => resources.notificationPrefs.saveChanges(changes, (prefs) => pushService.setPrefs(prefs)),
    };
}
