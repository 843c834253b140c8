import {screen} from '@testing-library/react-native';
import {enterText, expectToast, pressControl, pressControls} from 'app/__tests__/interactions';
import {buildGroup, buildUser, createInMemoryServer} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

async function openPeople({isMailEnabled = false, hasGroups = true} = {}) {
    const group = buildGroup({name: 'Cluj'});
    const owner = buildUser({displayName: 'Zita Marin'});
    const member = buildUser({displayName: 'Dan Pop', email: 'dan@example.com', role: 'editor', isOwner: false});
    const server = createInMemoryServer({users: [owner, member], groups: hasGroups ? [group] : []});

    server.serverInfo.isMailEnabled = isMailEnabled;

    const {services} = await renderApp({server});

    await pressControls('open-settings', 'settings-people');

    return {server, group, owner, member, shareText: services.adapters.fileSharer.shareText};
}

test('an invitation with a role, a group and a label is shared, listed and cancelled', async () => {
    const {group, shareText} = await openPeople();

    await pressControl('people-invite');
    await enterText('invite-label', ' Weekend help ');
    await pressControls('access-role-viewer', 'access-all-screens', `option-${group.id}`, 'picker-confirm', 'invite-submit');
    expect(shareText.mock.calls).toEqual([[expect.stringMatching(/\nhttps:.*\/invitation\?token=/)]]);

    await pressControl('link-share');
    expect(shareText.mock.calls[1]).toEqual(shareText.mock.calls[0]);

    await pressControl('sheet-close');
    expect(screen.getByText('View only · Cluj · 7 days left')).toBeOnTheScreen();

    await pressControls(/^invitation-cancel-/, 'dialog-confirm');
    expect(screen.queryByText('Weekend help')).toBeNull();
});

test('an account without groups is asked only for the role', async () => {
    const {owner} = await openPeople({hasGroups: false});

    expect(screen.getByTestId(`user-${owner.id}`)).toHaveTextContent(/Zita Marin \(you\)Owner$/);
    await pressControl('people-invite');
    expect(screen.queryByTestId('access-all-screens')).toBeNull();
});

test("a change of the role keeps another owner's change of the groups", async () => {
    const {server, group, member} = await openPeople();

    await pressControls(`user-${member.id}`, 'access-role-operator');
    await runAndFlush(() => server.updateUserAccess(member.id, {groupIds: [group.id]}));
    await pressControl('user-save');

    expect(screen.getByTestId(`user-${member.id}`)).toHaveTextContent(/Operator · Cluj/);
});

test('the last owner cannot step down until there is another, and then loses the page', async () => {
    const {server, owner, member} = await openPeople();

    await pressControl(`user-${owner.id}`);
    expect(screen.getByTestId('user-last-owner')).toHaveTextContent(/Make someone else an owner first/);
    expect(screen.getByTestId('access-role-viewer')).toBeDisabled();

    await pressControls('sheet-close', `user-${member.id}`, 'access-role-owner', 'user-save', 'dialog-confirm');
    await pressControls(`user-${owner.id}`, 'access-role-operator', 'user-save', 'dialog-confirm');

    expect(server.users.map(({isOwner}) => isOwner)).toEqual([false, true]);
    expect(screen.getByTestId('denied')).toHaveTextContent(/Only an owner can do this/);
    await pressControl('page-back');
    expect(screen.queryByTestId('settings-people')).toBeNull();
});

test('removes a user after a confirmation', async () => {
    const {server, member} = await openPeople();

    await pressControls(`user-${member.id}`, 'user-remove', 'dialog-confirm');

    expectToast('Dan Pop was removed');
    expect(server.users).toHaveLength(1);
    expect(screen.queryByTestId(`user-${member.id}`)).toBeNull();
});

test('without mail, it shares a reset link', async () => {
    const {member, shareText} = await openPeople();

    await pressControls(`user-${member.id}`, 'user-reset-link');
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('/reset-password?'));
});

test('with mail, it offers no reset link', async () => {
    const {member} = await openPeople({isMailEnabled: true});

    await pressControl(`user-${member.id}`);
    expect(screen.queryByTestId('user-reset-link')).toBeNull();
});
