import {screen} from '@testing-library/react-native';
import {pressControl} from 'app/__tests__/interactions';
import * as previewGeometry from 'core/screens/previewGeometry';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import {advanceTime, LOBBY, renderAtPath, SCREENSHOT_FIELDS} from './screenFixtures';

const listWrittenPages = (writeEntries) => writeEntries.mock.calls.flat(2).filter(([key]) => /screens:\d+$/.test(key));

test("one screen's change rewrites one cache page", async () => {
    const otherScreens = Array.from({length: 500}, (_, index) => buildScreen({name: `Till ${index}`}));
    const {device, updateLobby} = await renderAtPath('screens', {otherScreens});
    const {writeEntries} = device.keyValueStore;

    await advanceTime(5_000);
    expect(listWrittenPages(writeEntries).length).toBeGreaterThan(1);

    writeEntries.mockClear();
    await updateLobby({rotation: 90});
    await advanceTime(2_000);

    expect(listWrittenPages(writeEntries).map(([, text]) => text.includes(LOBBY.id))).toEqual([true]);
});

test('a covered list shows a burst of changes after a second, and is current as soon as it is uncovered', async () => {
    const {updateLobby} = await renderAtPath('screens');
    const getRow = () => screen.getByTestId(`screen-row-${LOBBY.id}`, {includeHiddenElements: true});

    await pressControl(`screen-row-${LOBBY.id}`);
    await updateLobby({name: 'Bar'});
    await updateLobby({name: 'Terrace'});
    expect(getRow()).toHaveTextContent(/Lobby/);
    await advanceTime(1_000);
    expect(getRow()).toHaveTextContent(/Terrace/);

    await updateLobby({name: 'Foyer'});
    await pressControl('page-back');
    expect(screen.getByText('Foyer')).toBeOnTheScreen();
});

test("a player's report does not render the preview in Screen settings", async () => {
    const previewSpy = jest.spyOn(previewGeometry, 'fitSize');
    const {updateLobby} = await renderAtPath(`screens/${LOBBY.id}/settings`);

    previewSpy.mockClear();
    await updateLobby(SCREENSHOT_FIELDS);
    expect(previewSpy).not.toHaveBeenCalled();

    await updateLobby({rotation: 90});
    expect(previewSpy).toHaveBeenCalled();
});
