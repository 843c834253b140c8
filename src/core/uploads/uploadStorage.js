import {parseJson} from 'core/primitives/parseJson';
import {createTaskQueue} from 'core/primitives/tasks';
import {uploadSchema} from 'core/uploads/upload';

export const UPLOAD_KEY_PREFIX = 'uploads:';
// Raise it when uploadSchema changes incompatibly, and migrate the previous entries: they can describe the only copy of a photo.
const FORMAT_VERSION = 1;

const getKey = (id) => `${UPLOAD_KEY_PREFIX}v${FORMAT_VERSION}:${id}`;

/** The uploads of every user, one entry each. */
export function createUploadStorage(keyValueStore) {
    const enqueueTask = createTaskQueue();
    let pendingTextByKey = new Map();

    async function writePendingEntries() {
        const entries = [...pendingTextByKey];
        const writtenEntries = entries.filter(([, text]) => text !== null);
        const removedKeys = entries.filter(([, text]) => text === null).map(([key]) => key);

        pendingTextByKey.clear();

        try {
            await Promise.all([
                writtenEntries.length > 0 && keyValueStore.writeEntries(writtenEntries),
                removedKeys.length > 0 && keyValueStore.removeKeys(removedKeys),
            ]);
        } catch {
            pendingTextByKey = new Map([...entries, ...pendingTextByKey]);
        }
    }

    return {
        /** `isComplete` is false when an entry is damaged or has another format version. Such an entry is left as it is. */
        async readUploads() {
            const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(UPLOAD_KEY_PREFIX));
            const texts = keys.length > 0 ? await keyValueStore.readValues(keys) : [];
            const uploads = texts
                .map((text) => parseJson(text, uploadSchema))
                .filter((upload, index) => upload && keys[index] === getKey(upload.id))
                .sort((first, second) => first.position - second.position);

            return {uploads, isComplete: uploads.length === keys.length};
        },
        scheduleWrite: (upload) => pendingTextByKey.set(getKey(upload.id), JSON.stringify(uploadSchema.parse(upload))),
        scheduleRemoval: (id) => pendingTextByKey.set(getKey(id), null),
        /** Never rejects. What cannot be written is tried again by the next call. */
        flushWrites: () => enqueueTask(writePendingEntries),
    };
}
