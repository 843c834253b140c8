import AsyncStorage from '@react-native-async-storage/async-storage';
import {keyValueStore} from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));

beforeEach(() => jest.clearAllMocks());

test('writes, lists, removes and reads values in the order of the keys', async () => {
    await keyValueStore.writeEntries(Object.entries({a: '1', b: '2', c: '3'}));
    await keyValueStore.removeKeys(['b']);

    expect(await keyValueStore.listKeys()).toEqual(['a', 'c']);
    expect(await keyValueStore.readValues(['c', 'b', 'a'])).toEqual(['3', null, '1']);
});

test('passes no empty batch to AsyncStorage', async () => {
    await keyValueStore.writeEntries([]);
    await keyValueStore.removeKeys([]);

    expect(await keyValueStore.readValues([])).toEqual([]);
    [AsyncStorage.multiGet, AsyncStorage.multiSet, AsyncStorage.multiRemove].forEach((method) => expect(method).not.toHaveBeenCalled());
});
