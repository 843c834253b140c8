import {buildScreen} from '../../../../../dev/inMemoryServer';
import * as rowOrderHooks from '../list/useStableRowOrder';
import * as activeContentHooks from '../useActiveContent';
import {advanceTime, LOBBY, renderAtPath} from './screenFixtures';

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
