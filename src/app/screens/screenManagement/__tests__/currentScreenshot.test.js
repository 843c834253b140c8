import {buildUser} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {advanceTime, LOBBY, renderAtPath} from './screenFixtures';

const countRequests = ({server}) => server.listRequests('POST /screens/:id/screenshot').length;

test('Screen detail requests a screenshot when it opens, after an applied change and on a return to the foreground', async () => {
    const app = await renderAtPath(`screens/${LOBBY.id}`);

    await app.updateLobby({screenshotAt: new Date().toISOString()});
    expect(countRequests(app)).toBe(1);

    await app.updateLobby({configVersion: 9, appliedConfigVersion: 9});
    expect(countRequests(app)).toBe(2);

    await runAndFlush(() => app.device.setForeground(false));
    await runAndFlush(() => app.device.setForeground(true));
    await advanceTime(1_000);
    expect(countRequests(app)).toBe(3);
});

test.each([
    ['of a disconnected screen', {lobbyFields: {isConnected: false}}],
    ['for a viewer', {data: {users: [buildUser({role: 'viewer'})]}}],
])('Screen detail requests no screenshot %s', async (description, options) => {
    expect(countRequests(await renderAtPath(`screens/${LOBBY.id}`, options))).toBe(0);
});
