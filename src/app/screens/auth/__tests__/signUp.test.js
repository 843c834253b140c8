import {screen} from '@testing-library/react-native';
import {enterText, pressControl, pressControls} from 'app/__tests__/interactions';
import {createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp} from '../../../../../dev/testing/renderApp';

async function fillSignUp({email = ' Ioana@Cafe.example '} = {}) {
    await pressControl('sign-up-link');
    await enterText('sign-up-name', 'Ioana');
    await enterText('sign-up-email', email);
    await enterText('sign-up-password', 'a long password');
}

test("ends signed in, in the app's language, also after a lost response", async () => {
    const {server} = await renderApp({isSignedIn: false, sensorType: null, preferences: {language: 'hu'}});

    server.dropResponse('POST /auth/signup');
    await fillSignUp();
    await pressControl('sign-up-submit');
    expect(screen.getByTestId('sign-up-error')).toBeOnTheScreen();

    await pressControl('sign-up-submit');
    expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
    expect(server.users.filter(({email}) => email === 'ioana@cafe.example')).toMatchObject([{displayName: 'Ioana', locale: 'hu'}]);
});

test('a taken address is named, and carries over to Sign-in after a question', async () => {
    const {server} = await renderApp({isSignedIn: false});

    await fillSignUp(server.users[0]);
    await pressControl('sign-up-submit');
    expect(screen.getByText('An account with this email already exists.')).toBeOnTheScreen();

    await pressControls('sign-up-back', 'dialog-confirm');
    expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue(server.users[0].email);
});

test('a closed server says how to get an invitation', async () => {
    const server = createInMemoryServer();

    server.serverInfo.isSignupEnabled = false;
    await renderApp({server, isSignedIn: false});
    await pressControl('sign-up-link');

    expect(screen.getByText(/for an invitation link/)).toBeOnTheScreen();
    expect(screen.queryByTestId('sign-up-submit')).toBeNull();
});
