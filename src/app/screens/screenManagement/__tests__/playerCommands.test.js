import {screen} from '@testing-library/react-native';
import {expectToast, pressControl, pressControls} from 'app/__tests__/interactions';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../dev/testing/renderApp';
import {LOBBY, renderAtPath} from './screenFixtures';

const NO_RESPONSE_MESSAGE = 'The TV did not answer. Check its power and internet connection.';
const lobbyFields = {isConnected: false};

test.each([[['screen-identify']], [['screen-restart', 'dialog-confirm']], [['screenshot-refresh']]])(
    '%j on a TV that has just dropped says that it did not answer',
    async (testIDs) => {
        await renderAtPath(`screens/${LOBBY.id}`, {lobbyFields});
        expect(screen.getByTestId('screen-status')).toHaveTextContent('Online · not answering');

        await pressControls(...testIDs);
        expectToast(NO_RESPONSE_MESSAGE);
    },
);

test('"Which side is up?" offers the shapes only once the TV shows them', async () => {
    const {server, updateLobby} = await renderAtPath(`screens/${LOBBY.id}`, {lobbyFields});
    const releaseRequest = server.holdRequest('POST /screens/:id/identify');

    await pressControls('screen-open-settings', 'which-side-is-up');
    expect(screen.getByText('Waiting for the TV…')).toBeOnTheScreen();

    await runAndFlush(releaseRequest);
    expect(screen.getByText(NO_RESPONSE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByTestId('edge-mark-star')).toBeDisabled();

    await updateLobby({isConnected: true});
    await pressControl('orientation-retry');
    expect(screen.getByText(/it shows a shape on each edge/)).toBeOnTheScreen();
    expect(screen.getByTestId('edge-mark-star')).toBeEnabled();
});

test.each([
    [true, 'Restarting 1 player. 1 TV did not answer: Lobby'],
    [false, '2 TVs did not answer: Bar, Lobby'],
])('a bulk restart names the screens that did not answer, when the other has isConnected %s', async (isConnected, expectedMessage) => {
    await renderAtPath('screens', {lobbyFields, otherScreens: [buildScreen({name: 'Bar', isConnected}), buildScreen({status: 'offline'})]});
    expect(screen.getByTestId(`screen-row-${LOBBY.id}`)).toHaveTextContent(/Online · not answering$/);

    await pressControls('screens-select', 'screens-select-all', 'screens-bulk-restart', 'dialog-confirm');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('screens that a 1.0 app cached without isConnected open offline', async () => {
    const {device, relaunchApp} = await renderAtPath('screens');

    await relaunchApp(() => {
        const {storedEntries} = device.state;
        const screenEntries = [...storedEntries].filter(([, text]) => text.includes('isConnected'));

        expect(screenEntries).not.toEqual([]);
        screenEntries.forEach(([key, text]) => storedEntries.set(key, text.replace(/\\*"isConnected\\*":true,/g, '')));
        device.setConnected(false);
    });
    await pressControl('dashboard-screens');
    expect(screen.getByTestId(`screen-row-${LOBBY.id}`)).toHaveTextContent(/Online · seen/);
});
