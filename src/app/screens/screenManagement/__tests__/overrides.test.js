import {fireEvent, screen} from '@testing-library/react-native';
import {expectToast, pressControl, pressControls} from 'app/__tests__/interactions';
import {MAX_UNCONFIRMED_SCREEN_COUNT} from 'core/screens/replacedValues';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {advanceTime, MENU, POSTER, renderAtPath} from './screenFixtures';

const POSTER_OVERRIDE = {mediaId: POSTER.id, expiresAt: '2027-01-04T22:00:00.000Z'};
const MENU_OVERRIDE = {mediaId: MENU.id, expiresAt: null};

const listOverrides = ({server}) => server.listRecords('screens').map(({contentOverride}) => contentOverride);

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-04T23:58+02:00')));

describe.each(['', 'screens'])('the banner at "/%s"', (path) => {
    const renderWithOverrides = () =>
        renderAtPath(path, {
            lobbyFields: {contentOverride: POSTER_OVERRIDE},
            otherScreens: [buildScreen({contentOverride: POSTER_OVERRIDE})],
        });

    test('stops the override on every screen, and Undo leaves a newer one alone', async () => {
        const app = await renderWithOverrides();

        expect(screen.getByTestId('override-banner')).toHaveTextContent('PosterSet for 2 screens until midnightStop');
        await pressControl('override-banner-stop');
        expect(listOverrides(app)).toEqual([null, null]);
        expect(screen.queryByTestId('override-banner')).toBeNull();

        await app.updateLobby({contentOverride: MENU_OVERRIDE});
        await pressControl('toast-action');
        expect(listOverrides(app)).toEqual([MENU_OVERRIDE, POSTER_OVERRIDE]);
        expect(screen.getAllByTestId('override-banner')).toHaveLength(2);
    });

    test('opens its file', async () => {
        await renderWithOverrides();
        await pressControl('override-banner-open');

        expect(screen.getByTestId('media-detail')).toHaveTextContent(/^Poster/);
    });

    test('stops the override of more than MAX_UNCONFIRMED_SCREEN_COUNT screens with one tap', async () => {
        const otherScreens = Array.from({length: MAX_UNCONFIRMED_SCREEN_COUNT}, () => buildScreen({contentOverride: POSTER_OVERRIDE}));
        const app = await renderAtPath(path, {lobbyFields: {contentOverride: POSTER_OVERRIDE}, otherScreens});

        await pressControl('override-banner-stop');
        expect(listOverrides(app)).toEqual(Array(MAX_UNCONFIRMED_SCREEN_COUNT + 1).fill(null));
    });

    test('disappears when the override expires', async () => {
        await renderWithOverrides();
        await advanceTime(120_000);

        expect(screen.queryByTestId('override-banner')).toBeNull();
    });
});

test('several selected files join the loop until a date, and the toast says "On" only once the TV confirms', async () => {
    const {getLobby, updateLobby} = await renderAtPath('media');

    await pressControls('media-select', `media-item-${POSTER.id}`, `media-item-${MENU.id}`, 'selection-show-on-screen');
    expect(screen.queryByTestId('show-when-closed')).toBeNull();
    await pressControls('show-mode-append', 'duration-date');
    await runAndFlush(() => fireEvent(screen.getByTestId('show-end-date'), 'change', '2027-01-07'));
    await pressControl('picker-confirm');

    expect(getLobby().contentOverride).toEqual({
        mediaIds: expect.arrayContaining([POSTER.id, MENU.id]),
        mode: 'append',
        expiresAt: '2027-01-07T22:00:00.000Z',
    });
    expectToast('Set for Lobby, until Thursday.');

    await updateLobby({appliedConfigVersion: getLobby().configVersion});
    await advanceTime(250);
    expectToast('On Lobby until Thursday.');
});
