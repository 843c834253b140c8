import {screen} from '@testing-library/react-native';
import {enterText, pressControl, pressControls} from 'app/__tests__/interactions';
import {PALETTES} from 'app/theme/tokens';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

async function openSettings(options) {
    const app = await renderApp(options);

    await pressControl('open-settings');

    return app;
}

test('shows the account and the version, and saves a new name', async () => {
    const {server} = await openSettings();

    expect(screen.getByText('Vitrina 1.0.0 (1)')).toBeOnTheScreen();
    await pressControl('settings-account');
    await enterText('dialog-input', ' Ana Marin ');
    await pressControl('dialog-confirm');

    expect(screen.getByTestId('settings-account')).toHaveTextContent('Ana Marinoperator@example.comOwner');
    expect(server.users[0].displayName).toBe('Ana Marin');
});

test('a password change shows each error beside its field', async () => {
    const {server} = await openSettings();

    async function submitPasswords(currentPassword, newPassword) {
        await enterText('password-current', currentPassword);
        await enterText('password-new', newPassword);
        await pressControl('password-submit');
    }

    await pressControl('settings-password');
    await submitPasswords('wrong', 'short');
    expect(screen.getByTestId('password-new-error')).toHaveTextContent('Use at least 8 characters.');
    await submitPasswords('wrong', 'a-longer-password');
    expect(screen.getByTestId('password-current-error')).toHaveTextContent("That isn't your current password.");
    await submitPasswords(server.users[0].password, 'a-longer-password');

    expect(screen.getByTestId('toast')).toHaveTextContent('Password changed');
    expect(server.users[0].password).toBe('a-longer-password');
});

test("the language changes at once, and can follow the device's again", async () => {
    await openSettings({languageTag: 'ro-RO'});

    for (const [language, expectedTitle] of [
        ['hu', 'Beállítások'],
        ['en', 'Settings'],
        [null, 'Setări'],
    ]) {
        await pressControl('settings-language');
        await pressControl(`option-${language}`);
        expect(screen.getByTestId('page-title')).toHaveTextContent(expectedTitle);
    }
});

test('the appearance applies to the app and to native dialogs, also after a relaunch', async () => {
    const {device, relaunchApp} = await openSettings();

    await pressControl('settings-appearance-dark');
    expect(screen.getByTestId('settings')).toHaveStyle({backgroundColor: PALETTES.dark.background});

    await relaunchApp(() => device.systemAppearance.setAppearance.mockClear());
    expect(device.systemAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('the biometric switch locks the next launch', async () => {
    const {device, relaunchApp} = await openSettings();

    await pressControl('settings-biometrics');
    await relaunchApp();

    expect(device.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
});

test('the biometric switch is hidden without a sensor', async () => {
    await openSettings({sensorType: null});

    expect(screen.queryByTestId('settings-biometrics')).toBeNull();
});

test('a notification preference is saved, and rolls back when that fails', async () => {
    const {server} = await openSettings();

    await pressControl('settings-notify-playerUpdate');
    server.failRequest('PUT /me/notification-prefs', {code: 'internal_error'});
    await pressControl('settings-notify-offline');

    expect(screen.getByTestId('toast')).toHaveTextContent(/^The server ran into a problem/);
    expect(screen.getByTestId('settings-notify-offline')).toBeChecked();
    expect(server.users[0].notificationPrefs).toEqual({offline: true, playerUpdate: false, storageLow: true});
});

test('"Notifications are off" opens the system settings after a refusal', async () => {
    const {device} = await openSettings({pushPermission: 'denied'});

    expect(screen.getByTestId('settings-notifications-off')).toHaveTextContent(/^Notifications are off/);
    await pressControl('settings-notifications-off');
    expect(device.systemLinks.openAppSettings).toHaveBeenCalledTimes(1);
});

test('"Notifications are off" asks for the permission when the system has not yet asked', async () => {
    await openSettings({pushPermission: 'undetermined'});
    await pressControl('settings-notifications-off');

    expect(screen.queryByTestId('settings-notifications-off')).toBeNull();
});

test('sign-out says that a file is still queued', async () => {
    const {server, device} = await renderApp();
    const file = {uri: 'file:///photo.jpg', name: 'Photo', type: 'image', sizeBytes: 1_000};
    const releaseRequest = server.holdRequest('POST /media');

    device.mediaPicker.takePhoto.mockResolvedValueOnce({status: 'picked', files: [file]});
    await pressControls('dashboard-upload', 'action-photo');
    expect(screen.getByTestId('upload-queue')).toHaveTextContent(/^Photo/);

    await pressControls('open-settings', 'sign-out');
    expect(screen.getByTestId('sign-out-uploads')).toHaveTextContent(/^1 file hasn't finished uploading\./);
    await runAndFlush(releaseRequest);
});

test('sign-out works offline with no cached data', async () => {
    await openSettings({isConnected: false});
    await pressControl('sign-out');
    await pressControl('dialog-confirm');

    expect(screen.getByTestId('sign-in')).toBeOnTheScreen();
});
