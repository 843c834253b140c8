import {playerMessageSchema} from '@vitrina/contract';
import {createMemoryStore} from '../../__tests__/memoryStore.js';
import {createStorageMarkers} from '../storageMarkers.js';

async function openTab(store) {
    const messages = [];
    const markers = createStorageMarkers({store, sendMessage: (message) => messages.push(playerMessageSchema.parse(message))});

    await markers.markStorage();

    return {...markers, messages, markerId: messages[0]?.markerId};
}

test("finds another tab's marker, also after that tab has reconnected, and not another device's", async () => {
    const store = createMemoryStore();
    const [tab, otherTab, otherDevice] = await Promise.all([store, store, createMemoryStore()].map(openTab));

    await otherTab.markStorage();
    await tab.checkMarker(otherTab.markerId);
    await tab.checkMarker(otherDevice.markerId);
    expect(tab.messages.slice(1).map(({isFound}) => isFound)).toEqual([true, false]);
});

test('sends no marker that could not be stored, and no result from storage that was cleared', async () => {
    const store = createMemoryStore();
    const tab = await openTab(store);

    expect((await openTab({...store, updateValue: async () => {}})).messages).toEqual([]);

    await store.clearValues();
    await tab.checkMarker('1-2');
    expect(tab.messages).toHaveLength(1);
});
