import {screen} from '@testing-library/react-native';
import {pressControl, pressControls} from 'app/__tests__/interactions';
import {createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp} from '../../../../../dev/testing/renderApp';

test("Sign-in and sign-up open the default privacy page in the app's language, and hide a missing support address", async () => {
    const {device} = await renderApp({isSignedIn: false, preferences: {language: 'ro'}});

    await pressControls('sign-in-privacy', 'sign-up-link', 'sign-in-privacy');

    expect(device.systemLinks.openUrl.mock.calls.flat()).toEqual(Array(2).fill('https://vitrina.test/privacy?lang=ro'));
    expect(screen.queryByTestId('sign-in-support')).toBeNull();
});

test("Settings opens the administrator's addresses unchanged", async () => {
    const server = createInMemoryServer();
    const urls = {privacyUrl: 'https://example.com/policy', supportUrl: 'mailto:help@example.com'};

    Object.assign(server.serverInfo, urls);

    const {device} = await renderApp({server, path: 'settings'});

    await pressControls('settings-privacy', 'settings-support');

    expect(device.systemLinks.openUrl.mock.calls.flat()).toEqual(Object.values(urls));
});

test('a licence opens offline', async () => {
    await renderApp({path: 'settings', isConnected: false});
    await pressControl('settings-licenses');
    await pressControl('license-Manrope');

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
