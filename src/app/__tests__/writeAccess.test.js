import {screen} from '@testing-library/react-native';
import {DENIAL_REASONS} from '@vitrina/contract';
import {TRANSLATIONS} from 'app/i18n/translations';
import {buildAlert, buildFolder, buildMedia, buildPlaylist, buildScreen, buildUser} from '../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../dev/testing/renderApp';
import {enterText, pressControl} from './interactions';

const DENIAL_TEXTS = DENIAL_REASONS.map((reason) => TRANSLATIONS.errors.en.denials[reason]);

const menus = buildFolder({name: 'Menus'});
const offers = buildFolder({name: 'Offers'});
const poster = buildMedia();
const webPage = buildMedia({type: 'webpage'});
const failedPage = buildMedia({type: 'webpage', name: 'Weather', status: 'failed', failureCode: 'page_timeout'});
const [breakfast, lunch] = ['Breakfast', 'Lunch'].map((name) => buildPlaylist({name, items: [{mediaId: poster.id}]}));
const lobby = buildScreen({name: 'Lobby', playlistId: breakfast.id, contentOverride: {mediaId: webPage.id, expiresAt: null}});
const data = {
    folders: [menus, offers],
    media: [poster, webPage, failedPage],
    playlists: [breakfast, lunch],
    screens: [lobby, buildScreen()],
    alerts: [buildAlert({screenId: lobby.id})],
};

// A step is the testID of a control to press, or `[testID, text]` to type. Each list of steps starts at the Dashboard.
const screenDetail = ['open-screens', `screen-row-${lobby.id}`];
const screenSettings = [...screenDetail, 'screen-open-settings'];
const screenSelection = ['open-screens', 'screens-select', 'screens-select-all'];
const imageDetail = ['open-media', `media-item-${poster.id}`];
const webPageDetail = ['open-media', `media-item-${webPage.id}`];
const folderOptions = ['open-media', `folder-options-${menus.id}`];
const mediaSelection = ['open-media', 'media-select', `media-item-${poster.id}`];
const playlistEditor = ['open-playlists', `playlist-row-${lunch.id}`];
const newName = [['dialog-input', 'New name'], 'dialog-confirm'];
const newFolder = [`folder-${offers.id}`, 'folder-picker-confirm'];
const pairingCode = [['pair-code', 'AB12'], 'pair-submit'];

const ACCOUNT_WRITES = Object.entries({
    'pair a screen': ['dashboard-pair', ...pairingCode],
    "change a screen's playlist": [...screenDetail, 'screen-playlist', `option-${lunch.id}`],
    'end an override': [...screenDetail, 'back-to-playlist'],
    'switch the sound': [...screenDetail, 'screen-sound'],
    'identify a screen': [...screenDetail, 'screen-identify'],
    'request a screenshot': [...screenDetail, 'screenshot-refresh'],
    'restart a player': [...screenDetail, 'screen-restart', 'dialog-confirm'],
    'save screen settings': [...screenSettings, 'rotation-90', 'screen-settings-save'],
    'show the orientation marks': [...screenSettings, 'which-side-is-up'],
    'replace a player': [...screenSettings, 'replace-player', ...pairingCode],
    'unpair a screen': [...screenSettings, 'unpair-screen', 'dialog-confirm'],
    'change the playlist of selected screens': [...screenSelection, 'screens-bulk-playlist', `option-${lunch.id}`],
    'change the settings of selected screens': [...screenSelection, 'screens-bulk-settings', 'rotation-90', 'bulk-settings-save'],
    'restart selected screens': [...screenSelection, 'screens-bulk-restart', 'dialog-confirm'],
    'upload from the Dashboard': ['dashboard-upload'],
    'upload from Media': ['open-media', 'media-upload'],
    'create a folder': ['open-media', 'media-new-folder', ...newName],
    'rename a folder': [...folderOptions, 'action-rename', ...newName],
    'move a folder': [...folderOptions, 'action-move', ...newFolder],
    'delete a folder': [...folderOptions, 'action-delete', 'dialog-confirm'],
    'rename a file': [...imageDetail, 'media-rename', ...newName],
    'move a file': [...imageDetail, 'media-move', ...newFolder],
    'rotate an image': [...imageDetail, 'media-rotate', 'action-90'],
    'replace a file': [...imageDetail, 'media-replace'],
    'delete a file': [...imageDetail, 'media-delete', 'dialog-confirm'],
    'show a file on a screen': [...imageDetail, 'media-show-on-screen', `option-${lobby.id}`, 'picker-confirm'],
    'add a file to a playlist': [...imageDetail, 'media-add-to-playlist', `option-${lunch.id}`],
    'add a file to a new playlist': [...imageDetail, 'media-add-to-playlist', 'picker-new-playlist', ...newName],
    'move selected files': [...mediaSelection, 'selection-move', ...newFolder],
    'delete selected files': [...mediaSelection, 'selection-delete', 'dialog-confirm'],
    'add selected files to a playlist': [...mediaSelection, 'selection-add-to-playlist', `option-${lunch.id}`],
    "change a web page's address": [...webPageDetail, 'web-page-url', ['dialog-input', 'https://example.com/menu'], 'dialog-confirm'],
    "hide a web page's overlays": [...webPageDetail, 'web-page-hide-overlays'],
    'retry a web page': ['open-media', `media-item-${failedPage.id}`, 'web-page-retry'],
    'create a playlist': [
        'open-playlists',
        'playlists-create',
        'playlist-add-items',
        `media-item-${poster.id}`,
        'picker-confirm',
        'playlist-save',
    ],
    'save a playlist': [...playlistEditor, ['playlist-name', 'New name'], 'playlist-save'],
    'duplicate a playlist': [...playlistEditor, 'playlist-menu', 'action-duplicate'],
    'delete a playlist': [...playlistEditor, 'playlist-menu', 'action-delete', 'dialog-confirm'],
});

const USER_WRITES = Object.entries({
    'mark all alerts read': ['open-alerts', 'mark-all-read'],
    'change the name': ['open-settings', 'settings-account'],
    'change the password': ['open-settings', 'settings-password'],
    'change a notification preference': ['open-settings', 'settings-notify-offline'],
});

/** Stops at the first disabled control and resolves to its testID, or else to null. */
async function performSteps(steps) {
    for (const step of steps) {
        if (Array.isArray(step)) {
            await enterText(...step);
        } else if (screen.getByTestId(step).props.accessibilityState?.disabled) {
            return step;
        } else {
            await pressControl(step);
        }
    }

    return null;
}

/** Resolves to true at the first control that is hidden, denied or read-only, and to false at an editable field or the end. */
async function isDeniedBeforeInput(steps) {
    for (const step of steps) {
        if (Array.isArray(step)) {
            return screen.getByTestId(step[0]).props.editable === false;
        }

        const control = screen.queryByTestId(step);

        if (!control || DENIAL_TEXTS.includes(control.props.accessibilityHint)) {
            return true;
        }

        await pressControl(step);
    }

    return false;
}

describe.each([
    ['viewer', ACCOUNT_WRITES],
    ['editor', ACCOUNT_WRITES.filter(([description]) => /pair|sound|restart|settings|orientation|player/.test(description))],
])('the role %s', (role, writes) => {
    test.each(writes)('is stopped before any form or confirmation to %s', async (description, steps) => {
        await renderApp({data: {...data, users: [buildUser({role, isOwner: false})]}});

        expect(await isDeniedBeforeInput(steps)).toBe(true);
        expect(screen.queryByTestId('dialog')).toBeNull();
    });
});

describe('airplane mode', () => {
    test.each([
        ['alerts', ['open-alerts'], 'Window is offline'],
        ['screens', ['open-screens'], 'Lobby'],
        ['screen-detail', screenDetail, 'Breakfast'],
        ['screen-settings', screenSettings, 'Lobby'],
        ['media-library', ['open-media'], poster.name],
        ['media-detail', imageDetail, 'Breakfast'],
        ['media-detail', webPageDetail, 'example.com'],
        ['playlists', ['open-playlists'], 'Lunch'],
        ['playlist-editor', playlistEditor, poster.name],
        ['reports', ['open-reports'], 'No plays'],
        ['settings', ['open-settings'], 'Ana Pop'],
    ])('opens %s from the cache of one online session', async (pageTestId, steps, expectedText) => {
        const {device, relaunchApp} = await renderApp({data});

        await relaunchApp(() => device.setConnected(false));
        expect(await performSteps(steps)).toBeNull();
        expect(screen.getByTestId(pageTestId)).toHaveTextContent(expectedText, {exact: false});
        expect(screen.getByTestId('connection-banner')).toHaveTextContent(/^You're offline\.Last updated /);
        expect(screen.queryAllByTestId(/^(skeleton|error-state)$/)).toHaveLength(0);
    });

    test.each([...ACCOUNT_WRITES, ...USER_WRITES])('disables the way to %s', async (description, steps) => {
        const {device} = await renderApp({data});

        await runAndFlush(() => device.setConnected(false));
        expect(await performSteps(steps)).not.toBeNull();
    });
});
