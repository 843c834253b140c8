import {createLoader} from 'core/sync/loader';

const RESOURCE_NAMES = ['users', 'invitations'];

export async function listAllUsers(api, cursor) {
    const {items, nextCursor} = await api.listUsers(cursor);

    return nextCursor ? [...items, ...(await listAllUsers(api, nextCursor))] : items;
}

/** The account's users and open invitations. Only an owner may read them, so they are fetched only while watched, and never cached. */
export function createPeopleSource(api) {
    const loader = createLoader(fetchPeople, {data: null});
    const source = {loader};
    let watcherCount = 0;

    async function fetchPeople() {
        const [users, {items: invitations}] = await Promise.all([listAllUsers(api), api.listInvitations()]);

        return {data: {users, invitations}};
    }

    return {
        loader,
        listWatchedSources: () => (watcherCount > 0 ? [source] : []),
        findWatchedSource: (name) => (watcherCount > 0 && RESOURCE_NAMES.includes(name) ? source : undefined),

        /** Keeps the lists current until the returned function is called. */
        watchPeople() {
            watcherCount += 1;
            loader.invalidateData();

            return () => {
                watcherCount -= 1;
            };
        },
    };
}
