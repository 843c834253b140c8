import {setWindowWidth} from 'app/__tests__/interactions';
import {buildMedia, buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

export const POSTER = buildMedia({name: 'Poster'});
export const MENU = buildMedia({name: 'Menu', width: 1080, height: 1920});

const items = [{mediaId: POSTER.id}, {mediaId: MENU.id}];

export const [BREAKFAST, LUNCH, DINNER] = ['Breakfast', 'Lunch', 'Dinner'].map((name) => buildPlaylist({name, items}));
export const LOBBY = buildScreen({name: 'Lobby', playlistId: BREAKFAST.id});
export const SCREENSHOT_FIELDS = {
    screenshotUrl: 'https://vitrina.test/full.jpg',
    screenshotThumbnailUrl: 'https://vitrina.test/thumbnail.jpg',
};

beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'], now: new Date(2027, 0, 4, 12)});
    setWindowWidth(390);
});

afterEach(() => jest.useRealTimers());

export function advanceTime(durationMs) {
    return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app at `path`, on an account with LOBBY, changed by `lobbyFields`, and `otherScreens`. */
export async function renderAtPath(path, {lobbyFields, otherScreens = [], data, ...options} = {}) {
    const app = await renderApp({
        path,
        data: {
            screens: [{...LOBBY, ...lobbyFields}, ...otherScreens],
            playlists: [BREAKFAST, LUNCH, DINNER],
            media: [POSTER, MENU],
            ...data,
        },
        ...options,
    });

    return {
        ...app,
        getLobby: () => app.server.getRecord('screens', LOBBY.id),
        updateLobby: (changes) => runAndFlush(() => app.server.updateRecord('screens', LOBBY.id, changes)),
        listBodies: (route) => app.server.listRequests(route).map(({body}) => body),
    };
}
