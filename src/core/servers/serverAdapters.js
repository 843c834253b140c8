import {UPLOAD_KEY_PREFIX} from 'core/uploads/uploadStorage';

const SERVER_KEY_PATTERN = /^server:[^:]+:/;

const getKeyPrefix = (key) => SERVER_KEY_PATTERN.exec(key)?.[0] ?? '';

/** @returns {KeyValueStore} */
function prefixKeyValueStore(keyValueStore, prefix) {
    const addPrefix = (key) => prefix + key;

    return {
        listKeys: async () =>
            (await keyValueStore.listKeys()).flatMap((key) => (getKeyPrefix(key) === prefix ? key.slice(prefix.length) : [])),
        readValues: (keys) => keyValueStore.readValues(keys.map(addPrefix)),
        writeEntries: (entries) => keyValueStore.writeEntries(entries.map(([key, value]) => [addPrefix(key), value])),
        removeKeys: (keys) => keyValueStore.removeKeys(keys.map(addPrefix)),
    };
}

/**
 * Returns `adapters` for the server at `apiUrl`, with storage that holds only that server's data. The build's own server has no namespace,
 * so its data stays valid when a later build has a new address for it.
 *
 * @param {Adapters} adapters
 * @returns {Adapters}
 */
export function createServerAdapters(adapters, apiUrl) {
    const {secureStore, keyValueStore, fileStore, mediaPicker} = adapters;
    const namespace = apiUrl === adapters.apiUrl ? undefined : encodeURIComponent(apiUrl);
    const prefix = namespace ? `server:${namespace}:` : '';
    const isForeignUploadKey = (key) => getKeyPrefix(key) !== prefix && key.startsWith(getKeyPrefix(key) + UPLOAD_KEY_PREFIX);

    return {
        ...adapters,
        apiUrl,
        keyValueStore: prefixKeyValueStore(keyValueStore, prefix),
        secureStore: {
            readValue: () => secureStore.readValue(namespace),
            writeValue: (value) => secureStore.writeValue(value, namespace),
            clearValue: () => secureStore.clearValue(namespace),
        },
        fileStore: {
            ...fileStore,
            // All servers share one directory, and the queue deletes each listed file that none of its own uploads references.
            listFileIds: async () => ((await keyValueStore.listKeys()).some(isForeignUploadKey) ? [] : fileStore.listFileIds()),
        },
        mediaPicker: {
            ...mediaPicker,
            takePhoto: (context) => mediaPicker.takePhoto({...context, namespace}),
            recordVideo: (context) => mediaPicker.recordVideo({...context, namespace}),
            recoverCapture: () =>
                mediaPicker.recoverCapture().then((capture) => (capture?.context.namespace === namespace ? capture : null)),
        },
    };
}
