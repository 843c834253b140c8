import {listAllUsers} from 'core/sync/peopleSource';

/** Resolves to false when the record no longer existed. */
const settleDeletion = (pendingDeletion) =>
    pendingDeletion.then(
        () => true,
        (error) => (error.code === 'not_found' ? false : Promise.reject(error)),
    );

export function createPeopleActions({api, people, resources, userId}) {
    /** Also fetches after a failure, since a write without a response may have been applied. */
    const refreshAfter = (pendingWrite) => pendingWrite.finally(people.loader.refreshData);

    return {
        createInvitation: (request, idempotencyKey) => refreshAfter(api.createInvitation(request, idempotencyKey)),
        /** Resolves to false when the invitation had already been accepted or cancelled. */
        cancelInvitation: (id) => refreshAfter(settleDeletion(api.deleteInvitation(id))),
        updateUserAccess: (id, changes) =>
            refreshAfter(api.updateUserAccess(id, changes).finally(() => id === userId && resources.me.loader.refreshData())),
        removeUser: (id) => refreshAfter(settleDeletion(api.deleteUser(id))),
        listUsers: () => listAllUsers(api),
        createResetLink: (id) => api.createResetLink(id),
    };
}
