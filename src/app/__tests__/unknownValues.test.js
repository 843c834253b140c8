import {screen} from '@testing-library/react-native';
import {buildAlert, buildMedia, buildPlaylist, buildScreen, buildUser} from '../../../dev/inMemoryServer';
import {renderApp} from '../../../dev/testing/renderApp';
import {pressControls, setWindowWidth} from './interactions';

const media = [
    {...buildMedia({name: 'Menu'}), type: 'future_type', url: null, width: null, height: null},
    buildMedia({name: 'Poster', status: 'future_status'}),
];
const playlist = buildPlaylist({name: 'Lunch', items: media.map(({id}) => ({mediaId: id}))});
const lobby = buildScreen({name: 'Lobby', status: 'future_status', resizeMode: 'future_mode', playlistId: playlist.id});
const alertFields = {type: 'future_type', message: 'The licence ends soon', screenId: null, screenName: null};
const data = {
    users: [buildUser({role: 'future_role', locale: 'de'})],
    screens: [lobby],
    playlists: [playlist],
    media,
    alerts: [buildAlert(alertFields), buildAlert({...alertFields, resolvedAt: new Date().toISOString()})],
};

beforeEach(() => setWindowWidth(390));

test.each([
    ['Dashboard', '', [alertFields.message]],
    ['Alerts', 'alerts', [alertFields.message, 'Resolved']],
    ['Screens', 'screens', ['Lobby', /^Unknown/]],
    ['Screen detail', `screens/${lobby.id}`, ['Unknown']],
    ['Media', 'media', ['Menu', 'Poster', 'Unknown']],
    ['Media detail of an unknown type', `media/${media[0].id}`, ['Menu', 'Unknown']],
    ['Media detail of an unknown status', `media/${media[1].id}`, ['Poster', 'Unknown']],
    ['The playlist editor', `playlists/${playlist.id}`, ['Menu', 'Poster', 'Unknown']],
    ['Settings', 'settings', ['Unknown']],
])('%s renders unknown enum values neutrally', async (_, path, expectedTexts) => {
    const queryOptions = {includeHiddenElements: true};

    await renderApp({path, data});

    expect(expectedTexts.filter((text) => screen.queryAllByText(text, queryOptions).length === 0)).toEqual([]);
    expect(screen.queryAllByText(/future_|undefined|NaN|processing|unpaired/i, queryOptions).map(({children}) => children)).toEqual([]);
});

test('saving another setting leaves an unknown resizeMode as it is', async () => {
    const {server} = await renderApp({path: `screens/${lobby.id}/settings`, data: {...data, users: [buildUser()]}});

    await pressControls('rotation-90', 'screen-settings-save');

    expect(server.getRecord('screens', lobby.id)).toMatchObject({rotation: 90, resizeMode: 'future_mode'});
});
