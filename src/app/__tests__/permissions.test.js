import {screen} from '@testing-library/react-native';
import {PALETTES} from 'app/theme/tokens';
import {buildGroup, buildMedia, buildPlaylist, buildScreen, buildUser} from '../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../dev/testing/renderApp';
import {enterText, expectToast, pressControl, pressControls} from './interactions';

const READ_ONLY = 'You can view this account but not change it.';
const OPERATOR_REQUIRED = 'Only an operator can do this.';
const ALL_SCREENS_REQUIRED = 'Only someone with access to all screens can change groups.';
const AFFECTS_OTHER_SCREENS = "This also plays on screens outside your groups, so you can't change it.";
const NOT_CREATOR = 'You can delete only what you added.';

const groups = [buildGroup({name: 'Cluj'}), buildGroup({name: 'Oradea'})];
const groupIds = groups.map(({id}) => id);
const media = buildMedia({isUsedOnOtherScreens: true});
const playlist = buildPlaylist({items: [{mediaId: media.id, durationSec: 10}], isUsedOnOtherScreens: true});
const ownScreen = buildScreen({groupIds: [groupIds[0]], status: 'online', playlistId: playlist.id});

const USERS = {
    viewer: {role: 'viewer'},
    editor: {role: 'editor'},
    'limited operator': {role: 'operator', groupIds},
};

function openAs(userName, path) {
    const users = [buildUser({isOwner: false, ...USERS[userName]})];

    return renderApp({
        path,
        data: structuredClone({users, groups, media: [media], playlists: [playlist], screens: [ownScreen]}),
    });
}

/** Returns the reason of a denied control, "hidden" or "allowed". */
function getControlState(testID) {
    const control = screen.queryByTestId(testID);

    return control ? (control.props.accessibilityHint ?? 'allowed') : 'hidden';
}

// The expected state of each control, in the order of USERS.
const CONTROLS_BY_PATH = {
    '': {
        'dashboard-pair': ['hidden', 'hidden', 'allowed'],
        'dashboard-upload': ['hidden', 'allowed', 'allowed'],
    },
    [`screens/${ownScreen.id}`]: {
        'screen-identify': [READ_ONLY, 'allowed', 'allowed'],
        'screen-restart': [READ_ONLY, OPERATOR_REQUIRED, 'allowed'],
        'screen-sound': [READ_ONLY, OPERATOR_REQUIRED, 'allowed'],
        'screen-groups': [READ_ONLY, OPERATOR_REQUIRED, ALL_SCREENS_REQUIRED],
    },
    [`screens/${ownScreen.id}/settings`]: {
        'rotation-90': [READ_ONLY, OPERATOR_REQUIRED, 'allowed'],
        'screen-settings-save': ['hidden', 'hidden', 'allowed'],
    },
    [`media/${media.id}`]: {
        'media-rename': [READ_ONLY, 'allowed', AFFECTS_OTHER_SCREENS],
        'media-delete': [READ_ONLY, 'allowed', NOT_CREATOR],
        'media-show-on-screen': ['hidden', 'allowed', 'allowed'],
    },
    [`playlists/${playlist.id}`]: {
        'playlist-schedule': [READ_ONLY, 'allowed', AFFECTS_OTHER_SCREENS],
        'playlist-add-items': ['hidden', 'allowed', 'hidden'],
        'playlist-save': ['hidden', 'allowed', 'hidden'],
    },
    settings: {
        'settings-password': ['allowed', 'allowed', 'allowed'],
        'settings-people': ['hidden', 'hidden', 'hidden'],
    },
};

describe.each(Object.keys(USERS).map((userName, index) => [userName, index]))('%s', (userName, index) => {
    test.each(Object.entries(CONTROLS_BY_PATH))('gets the expected controls at "%s"', async (path, controls) => {
        const mapControls = (getState) => Object.fromEntries(Object.keys(controls).map((testID) => [testID, getState(testID)]));

        await openAs(userName, path);

        expect(mapControls(getControlState)).toEqual(mapControls((testID) => controls[testID][index]));
    });
});

test('a denied control shows its reason and opens nothing, until the role changes', async () => {
    const {server} = await openAs('editor', `screens/${ownScreen.id}`);

    await pressControl('screen-restart');
    expectToast(OPERATOR_REQUIRED);
    expect(screen.queryByTestId('dialog')).toBeNull();

    await runAndFlush(() => server.updateUserAccess(server.users[0].id, {role: 'operator'}));
    await pressControl('screen-restart');
    expect(screen.getByTestId('dialog')).toBeOnTheScreen();
});

test.each(['screens/pair', 'write-sign', 'add-web-page'])('a link to the form "%s" gives a viewer the reason', async (path) => {
    await openAs('viewer', path);

    expect(screen.getByTestId('denied')).toHaveTextContent(READ_ONLY, {exact: false});
});

test('a viewer changes their own name and password', async () => {
    const {server} = await openAs('viewer', 'settings');

    await pressControl('settings-account');
    await enterText('dialog-input', 'Ioana Rus');
    await pressControls('dialog-confirm', 'settings-password');

    expect(server.users[0].displayName).toBe('Ioana Rus');
    expect(getControlState('password-submit')).toBe('allowed');
});

test('a limited operator is asked for a group before pairing', async () => {
    await openAs('limited operator', 'screens/pair?code=ABC234');

    expect(screen.getByText('Choose one of your groups for this screen.')).toBeOnTheScreen();
    expect(screen.getByTestId('pair-submit')).toBeDisabled();
});

test("a limited operator cannot add to a playlist of other groups' screens", async () => {
    await openAs('limited operator', `media/${media.id}`);
    await pressControl('media-add-to-playlist');

    expect(getControlState(`option-${playlist.id}`)).toBe(AFFECTS_OTHER_SCREENS);
});

test("a limited operator assigns a playlist of other groups' screens to their own group", async () => {
    const {server} = await openAs('limited operator', `playlists/${playlist.id}`);

    expect(screen.queryByTestId('playlist-save')).toBeNull();
    await pressControls('playlist-assign', `group-chip-${groupIds[1]}`, 'picker-confirm', 'playlist-save');
    expect(server.listRecords('playlists')[0].groupIds).toEqual([groupIds[1]]);
});

test("a limited operator reads that a playlist comes from a hidden group, and that a file is only on others' screens", async () => {
    const users = [buildUser({isOwner: false, ...USERS['limited operator']})];
    const hiddenGroup = buildGroup({name: 'Windows'});
    const member = buildScreen({groupIds: [groupIds[0], hiddenGroup.id]});
    const playlists = [{...playlist, groupIds: [hiddenGroup.id]}];
    const otherMedia = buildMedia({isUsedOnOtherScreens: true});
    const data = {users, groups: [...groups, hiddenGroup], media: [media, otherMedia], playlists, screens: [member]};

    await renderApp({path: `screens?selectedId=${member.id}`, data: structuredClone(data)});
    expect(screen.getByTestId(`group-playlist-${playlist.id}`)).toHaveTextContent(/From another group/);

    await screen.unmount();
    await renderApp({path: 'playlists', data: structuredClone(data)});
    expect(screen.getByText(/Outside your groups/)).toBeOnTheScreen();

    await screen.unmount();
    await renderApp({path: `media/${otherMedia.id}`, data: structuredClone(data)});
    expect(screen.getByTestId('media-showing')).toHaveTextContent('Not on your screens right now');
});

test('a denied button and a denied row keep a text colour with a contrast of 4.5', async () => {
    await openAs('viewer', `screens/${ownScreen.id}`);

    for (const label of ['Identify', 'Sound']) {
        expect(screen.getByText(label)).toHaveStyle({color: PALETTES.light.textSecondary});
    }
});
