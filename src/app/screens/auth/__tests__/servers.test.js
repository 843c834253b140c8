import {screen} from '@testing-library/react-native';
import {enterText, pressControl, pressControls, signIn} from 'app/__tests__/interactions';
import {runBackgroundPoll} from 'app/composition/services';
import {buildScreen, buildUser, createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const OTHER_URL = 'https://signs.example.com';
// The same ids exist on both servers, as after a restore from a backup.
const user = buildUser();
const photo = {uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image', sizeBytes: 1_000};

async function renderWithTwoServers(options) {
    const otherServer = createInMemoryServer({users: [user]});
    const data = {users: [user], screens: [buildScreen()]};

    return {otherServer, ...(await renderApp({data, sensorType: null, otherServers: {[OTHER_URL]: otherServer}, ...options}))};
}

async function submitAddress(address) {
    await pressControl('sign-in-server');
    await enterText('server-address', address);
    await pressControl('server-submit');
}

const listAuthorizations = (server) => server.listRequests().flatMap(({headers}) => headers.Authorization ?? []);

test('another server gets the sign-in, the next launch and the background poll, in the chosen language', async () => {
    const {server, otherServer, device, relaunchApp} = await renderWithTwoServers({isSignedIn: false, preferences: {language: 'ro'}});

    await submitAddress(' Signs.Example.com/player ');
    expect(screen.getByText('Conectează-te la signs.example.com')).toBeOnTheScreen();

    const requestCount = server.listRequests().length;

    await signIn(user);
    await relaunchApp(() => runBackgroundPoll(device.createAdapters()));

    expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
    expect(otherServer.listRequests('GET /push/devices/:id/notifications')).toHaveLength(1);
    expect(server.listRequests()).toHaveLength(requestCount);
    expect(device.state.secureValue).toBeNull();
});

test('a refused address is explained and kept, and the server stays', async () => {
    const {otherServer, device} = await renderWithTwoServers({isSignedIn: false});

    otherServer.failRequest('GET /server-info');
    await submitAddress('signs.example.com');

    expect(screen.getByText(/can't be reached/)).toBeOnTheScreen();
    expect(screen.getByTestId('server-address')).toHaveDisplayValue('signs.example.com');
    expect(device.state.storedEntries.has('serverUrl')).toBe(false);
});

test('going back cancels a pending verification', async () => {
    const {otherServer, device} = await renderWithTwoServers({isSignedIn: false});
    const releaseResponse = otherServer.holdResponse('GET /server-info');

    await submitAddress('signs.example.com');
    await pressControl('server-back');
    await runAndFlush(releaseResponse);

    expect(device.state.storedEntries.has('serverUrl')).toBe(false);
});

test('a locked session ends, and its unrevoked tokens and installation id never reach the other server', async () => {
    const {server, otherServer, device, relaunchApp} = await renderWithTwoServers();
    const installationId = device.state.storedEntries.get('installationId');

    await relaunchApp(() => {
        device.state.secureValue.session.biometricEnabled = true;
        device.biometrics.authenticateUser.mockResolvedValue(false);
    });
    server.failRequest('POST /auth/logout', {count: Infinity});
    await submitAddress(OTHER_URL);
    await signIn(user);

    expect(device.state.secureValue).toMatchObject({session: null, pendingRevocations: [expect.anything()]});
    expect(device.pushService.unregisterDevice).toHaveBeenCalled();
    expect(otherServer.listRequests('POST /auth/logout')).toEqual([]);
    expect(listAuthorizations(otherServer).filter((header) => listAuthorizations(server).includes(header))).toEqual([]);
    expect(otherServer.listRequests('PUT /push/devices/:id')).toHaveLength(1);
    expect(JSON.stringify(otherServer.listRequests())).not.toContain(installationId);
});

test('a queued upload and an interrupted capture wait for their own server, with their files', async () => {
    const {otherServer, device, services, relaunchApp} = await renderWithTwoServers({isConnected: false});

    await runAndFlush(() => services.uploadQueue.enqueueFiles([photo], {userId: user.id}));
    await runAndFlush(services.session.signOut);
    await runAndFlush(() => device.setConnected(true));
    await submitAddress(OTHER_URL);
    await signIn(user);
    device.state.pendingCapture = {file: {...photo, uri: 'file:///capture.jpg'}, context: {userId: user.id, name: 'Capture'}};

    const otherApp = await relaunchApp();

    expect(otherApp.services.uploadQueue.userUploads.getValue()).toEqual([]);
    expect(device.fileUploader.uploadFile).not.toHaveBeenCalled();
    expect(device.state.files.size).toBe(1);

    await runAndFlush(otherApp.services.session.signOut);
    await pressControls('sign-in-server', 'server-default');
    await signIn(user);

    expect(device.fileUploader.uploadFile.mock.calls.map(([{url}]) => url)).toEqual(Array(2).fill('https://vitrina.test/media'));
    expect(otherServer.listRequests('POST /auth/login')).toHaveLength(1);
});
