import {fireEvent, screen} from '@testing-library/react-native';
import {enterText, pressControl, pressControls, signIn} from 'app/__tests__/interactions';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

describe('Sign-in', () => {
    test('valid credentials lead to the Dashboard and the biometric offer, and the next launch unlocks without a password', async () => {
        const {server, device, relaunchApp} = await renderApp({isSignedIn: false});

        await signIn({...server.users[0], email: ' Operator@Example.com '});
        expect(screen.getByText('Enable biometric unlock?')).toBeOnTheScreen();

        await pressControl('dialog-confirm');
        expect(screen.getByTestId('dashboard')).toBeOnTheScreen();

        await relaunchApp();
        expect(device.biometrics.authenticateUser.mock.calls).toEqual([[{promptMessage: 'Unlock Vitrina', cancelLabel: 'Use password'}]]);
        expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
    });

    test('a declined offer does not return and sets no lock', async () => {
        const {server, device, relaunchApp} = await renderApp({isSignedIn: false});

        await signIn(server.users[0]);
        await pressControl('dialog-cancel');
        await relaunchApp();

        expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
        expect(device.biometrics.authenticateUser).not.toHaveBeenCalled();
    });

    test('Enter submits, and a device without a sensor gets no offer', async () => {
        const {server} = await renderApp({isSignedIn: false, sensorType: null});

        await enterText('sign-in-email', server.users[0].email);
        await enterText('sign-in-password', server.users[0].password);
        await runAndFlush(() => fireEvent(screen.getByTestId('sign-in-password'), 'submitEditing'));

        expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
    });

    test('invalid fields show inline errors and send no request', async () => {
        const {server} = await renderApp({isSignedIn: false});

        await signIn({email: 'operator', password: ''});

        expect(screen.getByTestId('sign-in-email-error')).toHaveTextContent('Enter an email address, like name@example.com.');
        expect(screen.getByTestId('sign-in-password-error')).toHaveTextContent('Enter your password.');
        expect(server.listRequests('POST /auth/login')).toEqual([]);
    });

    test("a wrong password shows an error in the device's language and keeps the text", async () => {
        const {server} = await renderApp({isSignedIn: false, languageTag: 'hu-HU'});

        await signIn({...server.users[0], password: 'wrong'});
        expect(screen.getByTestId('sign-in-error')).toHaveTextContent('Hibás e-mail-cím vagy jelszó.');
        expect(screen.getByDisplayValue('wrong')).toHaveProp('secureTextEntry', true);

        await pressControl('sign-in-password-toggle');
        expect(screen.getByDisplayValue('wrong')).toHaveProp('secureTextEntry', false);
    });

    test('offline, the button is disabled beside the banner', async () => {
        await renderApp({isSignedIn: false, isConnected: false});

        expect(screen.getByTestId('connection-banner')).toHaveTextContent("You're offline.");
        expect(screen.getByTestId('sign-in-submit')).toBeDisabled();
    });

    test('the email is filled in after an expired session, and not after a sign-out', async () => {
        const {server, relaunchApp} = await renderApp({isSignedIn: false, sensorType: null});

        await signIn(server.users[0]);
        await relaunchApp(server.revokeSessions);
        expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue(server.users[0].email);

        await signIn(server.users[0]);
        await pressControls('open-settings', 'sign-out', 'dialog-confirm');
        expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue('');
    });

    test('without mail, a user who forgot the password is told whom to ask', async () => {
        await renderApp({isSignedIn: false});
        await pressControl('sign-in-forgot');

        expect(screen.getByTestId('sign-in-reset-hint')).toHaveTextContent(/Ask your account's owner for a reset link/);
    });

    test('a refused refresh returns to Sign-in with a note', async () => {
        const {server, relaunchApp} = await renderApp();

        await relaunchApp(server.revokeSessions);

        expect(screen.getByTestId('sign-in-expired')).toHaveTextContent('Your session has ended. Sign in again.');
    });
});

describe('Biometric lock', () => {
    async function launchLockedApp() {
        const {device, relaunchApp} = await renderApp({biometricEnabled: true});
        let resolvePrompt;

        await relaunchApp(() => {
            device.biometrics.authenticateUser.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
        });

        return resolvePrompt;
    }

    test('mounts no data at launch, and a failed prompt falls back to Sign-in', async () => {
        const resolvePrompt = await launchLockedApp();

        expect(screen.getByTestId('lock')).toBeOnTheScreen();
        expect(screen.queryByTestId('dashboard', {includeHiddenElements: true})).toBeNull();

        await runAndFlush(() => resolvePrompt(false));
        expect(screen.getByTestId('sign-in')).toBeOnTheScreen();
    });

    test('offline, Sign-in offers another scan, and keeps its text when that fails too', async () => {
        const {device, relaunchApp} = await renderApp({biometricEnabled: true});

        await relaunchApp(() => {
            device.setConnected(false);
            device.biometrics.authenticateUser.mockResolvedValueOnce(false).mockResolvedValueOnce(false);
        });
        await enterText('sign-in-password', 'typed');
        await pressControl('sign-in-unlock');
        expect(screen.getByTestId('sign-in-password')).toHaveDisplayValue('typed');

        await pressControl('sign-in-unlock');
        expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
    });

    test('without a sensor, Sign-in names the cause and Settings can turn the lock off', async () => {
        const {server, device, relaunchApp} = await renderApp({biometricEnabled: true, sensorType: null});
        const app = await relaunchApp(() => {
            device.biometrics.authenticateUser.mockResolvedValue(false);
        });

        expect(screen.getByTestId('sign-in-sensor-unavailable')).toBeOnTheScreen();

        await signIn(server.users[0]);
        await pressControls('open-settings', 'settings-lock-off');
        await app.relaunchApp();
        expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
    });

    test('"Use password" opens Sign-in', async () => {
        await launchLockedApp();
        await pressControl('lock-use-password');

        expect(screen.getByTestId('sign-in')).toBeOnTheScreen();
    });
});
