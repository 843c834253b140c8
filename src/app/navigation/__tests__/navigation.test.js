import {screen} from '@testing-library/react-native';
import {MS_PER_MINUTE} from '@vitrina/contract';
import {enterText, pressControl, returnFromBackground, setWindowWidth, signIn} from 'app/__tests__/interactions';
import {buildUser} from '../../../../dev/inMemoryServer';
import {renderApp, runAndFlush, setLaunchPath} from '../../../../dev/testing/renderApp';

jest.mock('../routes', () => require('./testRoutes'));
jest.mock('../SignedInEffects', () => require('./testRoutes'));

async function renderDirtyEditor(options) {
    const app = await renderApp(options);

    await pressControl('open-a');
    await enterText('draft', 'Unsaved');

    return app;
}

describe.each([390, 1024])('at width %i', (width) => {
    beforeEach(() => setWindowWidth(width));

    test('going back with unsaved changes asks first', async () => {
        await renderDirtyEditor();
        await pressControl('page-back');
        await pressControl('dialog-cancel');
        expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();

        await pressControl('page-back');
        await pressControl('dialog-confirm');
        expect(screen.getByTestId('open-a')).toBeOnTheScreen();
        expect(screen.queryByTestId('editor-a')).toBeNull();
    });

    test('leaving after a save does not ask', async () => {
        await renderDirtyEditor();
        await pressControl('save');

        expect(screen.queryByTestId('dialog')).toBeNull();
        expect(screen.queryByTestId('editor-a')).toBeNull();
    });
});

test('a detail pane keeps its draft when the layout changes, and asks before another row replaces it', async () => {
    setWindowWidth(1024);
    await renderDirtyEditor();
    await runAndFlush(() => setWindowWidth(600));
    expect(screen.queryByTestId('open-b')).toBeNull();

    await runAndFlush(() => setWindowWidth(1024));
    expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();

    await pressControl('open-b');
    await pressControl('dialog-confirm');
    expect(screen.getByTestId('editor-b')).toBeOnTheScreen();
    expect(screen.getByTestId('draft')).toHaveDisplayValue('');
});

describe('on a phone', () => {
    beforeEach(() => setWindowWidth(390));

    test('a tapped notification asks about unsaved changes, and has the Dashboard beneath its route', async () => {
        const {device} = await renderDirtyEditor();

        await runAndFlush(() => device.emitPushEvent({notification: {id: 'notified'}, isOpened: true}));
        await pressControl('dialog-confirm');
        expect(screen.getByTestId('editor-notified')).toBeOnTheScreen();

        await pressControl('page-back');
        expect(screen.getByTestId('open-a')).toBeOnTheScreen();
    });

    test.each([{}, {biometricEnabled: true}, {isSignedIn: false}])(
        'a notification that launches the app with %j opens its route',
        async (options) => {
            const {server, services} = await renderApp({...options, launchNotification: {id: 'notified'}});

            if (options.isSignedIn === false) {
                await signIn(server.users[0]);
                await pressControl('dialog-confirm');
                expect(services.session.state.getValue().biometricEnabled).toBe(true);
            }

            expect(screen.getByTestId('editor-notified')).toBeOnTheScreen();

            await pressControl('page-back');
            expect(screen.getByTestId('open-a')).toBeOnTheScreen();
        },
    );

    test('a deep link has the Dashboard beneath it, also through the lock', async () => {
        setLaunchPath('editor/linked');
        await renderApp({biometricEnabled: true});
        expect(screen.getByTestId('editor-linked')).toBeOnTheScreen();

        await pressControl('page-back');
        expect(screen.getByTestId('open-a')).toBeOnTheScreen();
    });

    test('the lock hides the draft and an open dialog, and keeps both', async () => {
        const {device} = await renderDirtyEditor({biometricEnabled: true});
        let resolvePrompt;

        await pressControl('page-back');
        device.biometrics.authenticateUser.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
        await returnFromBackground(device, 6 * MS_PER_MINUTE);
        expect(screen.getByTestId('lock')).toBeOnTheScreen();
        expect(screen.queryByTestId('dialog')).toBeNull();

        await runAndFlush(() => resolvePrompt(true));
        await pressControl('dialog-cancel');
        expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
    });

    describe('after a failed scan at the lock', () => {
        const users = [buildUser(), buildUser({email: 'second@example.com'})];

        beforeEach(async () => {
            const {device} = await renderDirtyEditor({data: {users}, biometricEnabled: true});

            await pressControl('page-back');
            device.biometrics.authenticateUser.mockResolvedValueOnce(false);
            await returnFromBackground(device, 6 * MS_PER_MINUTE);
        });

        test("Sign-in hides the draft and the dialog, and the same user's password returns to both", async () => {
            expect([screen.queryByTestId('draft'), screen.queryByTestId('dialog')]).toEqual([null, null]);

            await signIn(users[0]);
            expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

            await pressControl('dialog-cancel');
            expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
        });

        test("another user's sign-in unmounts both at once", async () => {
            await signIn(users[1]);
            expect(screen.queryByTestId('draft', {includeHiddenElements: true})).toBeNull();
            expect(screen.queryByText('Discard your changes?', {includeHiddenElements: true})).toBeNull();

            await pressControl('dialog-cancel');
            expect(screen.getByTestId('open-a')).toBeOnTheScreen();
        });
    });

    test('signing out closes overlays and is not held up by unsaved changes', async () => {
        const {services} = await renderDirtyEditor();

        await pressControl('page-back');
        await runAndFlush(services.session.signOut);

        expect(screen.getByTestId('sign-in')).toBeOnTheScreen();
        expect(screen.queryByTestId('draft', {includeHiddenElements: true})).toBeNull();
    });

    test('a render error offers a way back', async () => {
        const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

        await renderApp();
        await pressControl('open-broken');
        await pressControl('error-boundary-recover');
        consoleError.mockRestore();

        expect(screen.getByTestId('open-a')).toBeOnTheScreen();
    });
});
