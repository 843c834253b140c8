import {screen} from '@testing-library/react-native';
import {pressControl} from 'app/__tests__/interactions';
import * as previewGeometry from 'core/screens/previewGeometry';
import {buildScreen} from '../../../../../dev/inMemoryServer';
import * as rowOrderHooks from '../list/useStableRowOrder';
import * as activeContentHooks from '../useActiveContent';
import {advanceTime, LOBBY, renderAtPath, SCREENSHOT_FIELDS} from './screenFixtures';

const listWrittenPages = (writeEntries) => writeEntries.mock.calls.flat(2).filter(([key]) => /screens:\d+$/.test(key));

test("one screen's change renders its row, not the list, and rewrites one cache page", async () => {
    const otherScreens = Array.from({length: 500}, (_, index) => buildScreen({name: `Till ${index}`}));
    // Each of these hooks is called once per render of its component.
    const rowRenderSpy = jest.spyOn(activeContentHooks, 'useActiveContentText');
    const listRenderSpy = jest.spyOn(rowOrderHooks, 'useStableRowOrder');
    const {services, updateLobby} = await renderAtPath('screens', {otherScreens});
    const {writeEntries} = services.adapters.keyValueStore;

    await advanceTime(5_000);
    expect(listWrittenPages(writeEntries).length).toBeGreaterThan(1);

    [rowRenderSpy, listRenderSpy, writeEntries].forEach((spy) => spy.mockClear());
    await updateLobby({rotation: 90});
    await advanceTime(2_000);

    expect(rowRenderSpy.mock.calls.map(([{id}]) => id)).toEqual([LOBBY.id]);
    expect(listRenderSpy).not.toHaveBeenCalled();
    expect(listWrittenPages(writeEntries).map(([, text]) => text.includes(LOBBY.id))).toEqual([true]);
});

test('a covered list renders a burst of changes once, and is current as soon as it is uncovered', async () => {
    const rowRenderSpy = jest.spyOn(activeContentHooks, 'useActiveContentText');
    const {updateLobby} = await renderAtPath('screens');

    await pressControl(`screen-row-${LOBBY.id}`);
    rowRenderSpy.mockClear();
    await updateLobby({rotation: 90});
    await updateLobby({rotation: 180});
    await advanceTime(1_000);
    expect(rowRenderSpy.mock.calls.map(([{rotation}]) => rotation)).toEqual([180]);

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
