import {screen} from '@testing-library/react-native';
import {UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import {enterText, pressControl} from 'app/__tests__/interactions';
import {buildScreen, buildUser} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

async function submitPassword(password) {
    await enterText('deletion-password', password);
    await pressControl('deletion-submit');
}

async function renderWithQueuedUpload() {
    const user = buildUser();
    const {server, device, services} = await renderApp({
        path: 'settings',
        data: {users: [user], screens: [buildScreen({name: 'Terrace'})]},
    });
    const {keyValueStore} = services.adapters;
    const readStorage = async () => JSON.stringify(await keyValueStore.readValues(await keyValueStore.listKeys()));

    server.holdRequest('POST /uploads');
    server.holdRequest('POST /media');
    await runAndFlush(async () => {
        await services.uploadQueue.enqueueFiles([{uri: 'file:///photo.jpg', name: 'Poster', type: 'image', sizeBytes: 4_000_000}], {
            userId: user.id,
        });
        await services.serverData.currentStore.getValue().flushCache();
    });
    expect(await readStorage()).toMatch(/Terrace/);
    expect(await readStorage()).toMatch(/Poster/);

    async function expectAccountErased() {
        expect(screen.getByTestId('sign-in-deleted')).toHaveTextContent('The account is deleted');
        expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue('');
        expect([server.users.length, device.state.files.size]).toEqual([0, 0]);
        expect(await readStorage()).not.toMatch(new RegExp(`Terrace|Poster|${user.id}|${user.email}`));
    }

    return {user, server, device, services, expectAccountErased};
}

test("deleting the account asks for the password, and erases the phone's cache and upload queue", async () => {
    const {user, expectAccountErased} = await renderWithQueuedUpload();

    await pressControl('settings-delete-account');
    expect(screen.getByTestId('deletion-sheet')).toHaveTextContent(/Every TV is unpaired/);
    await submitPassword('wrong');
    expect(screen.getByTestId('deletion-password-error')).toHaveTextContent("That isn't your current password.");
    await submitPassword(user.password);

    await expectAccountErased();
});

test('a deletion made elsewhere erases them too', async () => {
    const {user, server, services, expectAccountErased} = await renderWithQueuedUpload();

    await runAndFlush(async () => {
        await services.api.deleteAccount({password: user.password});
        server.closeSockets(UNAUTHORIZED_CLOSE_CODE);
    });

    await expectAccountErased();
});

test('a revoked session keeps the upload queue, until the account is deleted elsewhere', async () => {
    const {user, server, device} = await renderWithQueuedUpload();
    const returnToForeground = () => runAndFlush(() => [false, true].forEach((isForeground) => device.setForeground(isForeground)));

    await runAndFlush(server.revokeSessions);

    expect(screen.getByTestId('sign-in-expired')).toBeOnTheScreen();
    await returnToForeground();
    expect(device.state.files.size).toBe(1);

    const headers = {authorization: `Bearer ${server.createSession().accessToken}`};

    await server.sendRequest({method: 'POST', path: '/account/delete', headers, body: {password: user.password}});
    await returnToForeground();
    expect(device.state.files.size).toBe(0);
});

test('a viewer can delete only their user', async () => {
    const [viewer, owner] = [buildUser({role: 'viewer', isOwner: false}), buildUser({email: 'owner@example.com'})];
    const {server} = await renderApp({path: 'settings', data: {users: [viewer, owner]}});

    expect(screen.queryByTestId('settings-delete-account')).toBeNull();
    await pressControl('settings-delete-user');
    await submitPassword(viewer.password);

    expect(screen.getByTestId('sign-in-deleted')).toHaveTextContent('Your user is deleted');
    expect(server.users.map(({id}) => id)).toEqual([owner.id]);
});

test('the last owner is told before the password, and can go on to delete the account', async () => {
    await renderApp({path: 'settings'});
    await pressControl('settings-delete-user');
    expect(screen.getByTestId('dialog')).toHaveTextContent(/Nobody else uses this account/);

    await pressControl('dialog-confirm');
    expect(screen.getByTestId('deletion-submit')).toHaveTextContent('Delete everything');
});
