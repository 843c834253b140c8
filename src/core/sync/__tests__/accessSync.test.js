import {buildAlert, buildGroup, buildMedia, buildPlayRecord, buildScreen} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

const groups = [buildGroup({name: 'Cluj'}), buildGroup({name: 'Arad'})];
const screens = groups.map(({id, name}) => buildScreen({name, groupIds: [id]}));
const alerts = screens.map(({id, name}) => buildAlert({screenId: id, screenName: name}));
const plays = screens.map((screen) => buildPlayRecord({screen, media: buildMedia(), date: '2025-01-01'}));

test("a narrowed user's phone drops the hidden records and the stored reports, also when no list can be fetched", async () => {
    const {server, device, getStore} = await launchServices({data: {groups, screens, alerts, plays}});
    const listIds = (name) => getStore().collections[name].recordSet.getIds();
    const report = getStore().getReport({from: '2025-01-01', to: '2025-01-01'});
    const readStoredText = async () => {
        await getStore().flushCache();

        return [...device.state.storedEntries].join();
    };
    const stopWatching = report.watchReport();

    await advanceTime();
    stopWatching();
    expect(JSON.stringify(report.loader.state.getValue().data)).toContain('Arad');
    expect(await readStoredText()).toContain('Arad');

    for (const name of ['screens', 'groups', 'alerts', 'dashboard']) {
        server.holdRequest(`GET /${name}`);
    }

    server.updateUserAccess(server.users[0].id, {isOwner: false, groupIds: [groups[0].id]});
    await advanceTime();
    expect(['groups', 'screens', 'alerts'].map(listIds)).toEqual([[groups[0].id], [screens[0].id], [alerts[0].id]]);
    expect(report.loader.state.getValue().data).toBeNull();
    expect(await readStoredText()).not.toContain('Arad');
});
