import {insertScreen} from './testRecords.js';

/** Resolves to an account with two shops, each with a screen and a group, and a `manager` who is limited to `ownShop`. */
export async function createScopeScenario(server, role = 'operator') {
    const owner = await server.createOperator();

    async function createShop(name) {
        const screen = await insertScreen(server.database, owner, {name, lastSeenAt: server.clock.now()});

        return {...screen, path: `/screens/${screen.id}`, groupId: (await owner.post('/groups', {name, screenIds: [screen.id]})).id};
    }

    const [ownShop, otherShop] = [await createShop('Cluj'), await createShop('Arad')];
    const manager = await server.addUser(owner, role, [ownShop.groupId]);

    return {owner, manager, ownShop, otherShop, setAccess: (access) => owner.patch(`/users/${manager.session.userId}`, access)};
}
