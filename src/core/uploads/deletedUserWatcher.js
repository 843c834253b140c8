import {ignoreError} from 'core/primitives/tasks';

/**
 * Erases the uploads of users who were deleted while they had no session on this phone, now and on each return to the foreground. Returns a
 * function that stops it.
 */
export function startDeletedUserWatcher({uploadStore, session, api, appLifecycle}) {
    async function removeDeletedUsersUploads() {
        const [userIds] = await Promise.all([uploadStore.listUserIds(), session.restoreSession()]);

        for (const userId of userIds.filter((id) => id !== session.state.getValue().userId)) {
            if ((await api.getUserDeletion(userId)).isDeleted) {
                await uploadStore.removeUserUploads(userId);
            }
        }
    }

    removeDeletedUsersUploads().catch(ignoreError);

    return appLifecycle.subscribe((isForeground) => isForeground && removeDeletedUsersUploads().catch(ignoreError));
}
