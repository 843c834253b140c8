import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {enterText, pressControl, pressControls} from 'app/__tests__/interactions';
import {buildUser, createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

function renderWithMail({user, ...options}) {
    const server = createInMemoryServer({users: [buildUser(user), buildUser({email: 'taken@example.com'})]});

    server.serverInfo.isMailEnabled = true;

    return renderApp({server, ...options});
}

async function submitEmail(email, password) {
    await enterText('email-new', email);
    await enterText('email-password', password);
    await pressControl('email-submit');
}

afterEach(() => jest.restoreAllMocks());

test('a forgotten password is requested for the typed address, which Sign-in then keeps', async () => {
    const {server} = await renderWithMail({isSignedIn: false});

    await enterText('sign-in-email', 'operator@example');
    await pressControl('sign-in-forgot');
    expect(screen.getByTestId('forgot-email')).toHaveDisplayValue('operator@example');

    await enterText('forgot-email', 'Operator@example.com');
    await pressControl('forgot-submit');
    expect(screen.getByTestId('forgot-sent')).toHaveTextContent(/If operator@example.com has an account/);
    expect(server.mails).toEqual([{type: 'passwordReset', to: 'operator@example.com'}]);

    await pressControl('forgot-back');
    expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue('Operator@example.com');
});

test('a request that fails does not claim that a link was sent', async () => {
    const {server} = await renderWithMail({isSignedIn: false});

    await pressControl('sign-in-forgot');
    await enterText('forgot-email', 'operator@example.com');
    server.setReachable(false);
    await pressControl('forgot-submit');

    expect(screen.getByTestId('forgot-error')).toBeOnTheScreen();
    expect(screen.queryByTestId('forgot-sent')).toBeNull();
});

test('a new address shows its errors, waits for confirmation, and can be resent or cancelled', async () => {
    const {server} = await renderWithMail({path: 'settings'});
    const {password} = server.users[0];

    await pressControl('settings-email');
    await submitEmail('taken@example.com', password);
    expect(screen.getByText('An account with this email already exists.')).toBeOnTheScreen();

    await submitEmail('new@example.com', password);
    expect(screen.getByTestId('settings-account')).toHaveTextContent(/operator@example.com/);
    expect(screen.getByTestId('settings-confirm-email')).toHaveTextContent(/Confirm your new email.*new@example.com/);

    await pressControls('settings-confirm-email', 'action-resend');
    expect(server.mails).toEqual(Array(2).fill({type: 'emailConfirmation', to: 'new@example.com'}));

    await pressControls('settings-confirm-email', 'action-cancel');
    expect(screen.queryByTestId('settings-confirm-email')).toBeNull();
    expect(server.users[0].pendingEmail).toBeNull();
});

test('without mail, the address changes at once and nothing that needs mail is offered', async () => {
    const {server} = await renderApp({path: 'settings'});

    await pressControl('settings-email');
    await submitEmail('new@example.com', server.users[0].password);

    expect(screen.getByTestId('settings-account')).toHaveTextContent(/new@example.com/);
    expect(screen.queryByTestId('settings-confirm-email')).toBeNull();
    expect(screen.queryByTestId('settings-alert-mail')).toBeNull();
});

test('after a change of the address, Sign-in is filled in with the new one', async () => {
    const {server} = await renderApp({path: 'settings'});

    await pressControl('settings-email');
    await submitEmail('new@example.com', server.users[0].password);
    await runAndFlush(server.revokeSessions);

    expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue('new@example.com');
});

test('the Dashboard shows an unconfirmed address, and corrects a typo in it', async () => {
    const {server} = await renderWithMail({user: {email: 'ana@exmaple.com', isEmailConfirmed: false}});

    expect(screen.getByTestId('dashboard-confirm-email')).toHaveTextContent(/ana@exmaple.com/);
    await pressControls('dashboard-confirm-email', 'action-change');
    await submitEmail('ana@example.com', server.users[0].password);

    expect(server.mails).toEqual([{type: 'emailConfirmation', to: 'ana@example.com'}]);
});

test.each([
    ['a confirmed address', () => renderWithMail({})],
    ['a server without mail', () => renderApp({data: {users: [buildUser({isEmailConfirmed: false})]}})],
])('the Dashboard asks for no confirmation with %s', async (_name, renderDashboard) => {
    await renderDashboard();

    expect(screen.getByTestId('dashboard')).toBeOnTheScreen();
    expect(screen.queryByTestId('dashboard-confirm-email')).toBeNull();
});

test('alert mail says that it waits for an unconfirmed address', async () => {
    const {server} = await renderWithMail({path: 'settings', user: {isEmailConfirmed: false}});

    await pressControl('settings-alert-mail');

    expect(server.users[0].isAlertMailEnabled).toBe(true);
    expect(screen.getByTestId('settings-alert-mail')).toHaveTextContent(/once you confirm your address/);
});

test.each([
    ['alert-mail-accept', true],
    ['alert-mail-dismiss', false],
])('Android offers alert mail until %s is pressed', async (testID, expectedValue) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const {server, relaunchApp} = await renderWithMail({path: 'alerts'});

    await pressControl(testID);
    expect(server.users[0].isAlertMailEnabled).toBe(expectedValue);

    // As the link in a mail does.
    await relaunchApp(() => (server.users[0].isAlertMailEnabled = false));
    await pressControl('open-alerts');
    expect(screen.queryByTestId('alert-mail-offer')).toBeNull();
});

test('iOS, which has push, gets no offer', async () => {
    await renderWithMail({path: 'alerts'});

    expect(screen.getByTestId('alerts')).toBeOnTheScreen();
    expect(screen.queryByTestId('alert-mail-offer')).toBeNull();
});

test('the phones list names this one by its model, and signs another out', async () => {
    const server = createInMemoryServer();
    const {email, password} = server.users[0];

    server.createSession();

    const [otherSession] = server.sessions;

    await renderApp({server, isSignedIn: false});
    await enterText('sign-in-email', email);
    await enterText('sign-in-password', password);
    await pressControls('sign-in-submit', 'dialog-cancel', 'open-settings', 'settings-phones');
    expect(screen.getByTestId('phone-current')).toHaveTextContent(/^iPhone 15This device/);

    await pressControls(`phone-${otherSession.id}`, 'dialog-confirm');
    expect(server.sessions.has(otherSession)).toBe(false);
    expect(screen.getByText("You aren't signed in anywhere else.")).toBeOnTheScreen();
});
