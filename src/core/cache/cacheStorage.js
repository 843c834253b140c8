import {getTolerantSchema} from 'core/api/tolerantSchema';
import {createWriteScheduler} from 'core/cache/writeScheduler';
import {parseJson} from 'core/primitives/parseJson';
import {createTaskQueue, ignoreError} from 'core/primitives/tasks';

const KEY_PREFIX = 'cache:';
// Raise it when the layout of the entries changes, or a record gains an optional field. The entries of other versions are erased.
const FORMAT_VERSION = 1;
// Entries are serialized one batch at a time, so that a large collection does not block the UI.
const WRITE_BATCH_SIZE = 2;
const MAX_ENTRY_BYTES = 1_000_000;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

const getUserPrefix = (userId) => `${KEY_PREFIX}v${FORMAT_VERSION}:${userId}:`;

// A UTF-16 code unit takes at most 3 bytes in UTF-8.
function isStorable(text) {
    return 3 * text.length < MAX_ENTRY_BYTES || text.length + 2 * (text.match(NON_ASCII_CHARACTERS)?.length ?? 0) < MAX_ENTRY_BYTES;
}

/** The persisted copy of server data. A storage failure never rejects: the app then works from the network alone. */
export function createCacheStorage(keyValueStore) {
    const enqueueTask = createTaskQueue();
    let lastWrite = Promise.resolve();

    function enqueueWrite(task) {
        lastWrite = enqueueTask(task).catch(ignoreError);

        return lastWrite;
    }

    function removeMatchingKeys(isMatch) {
        return enqueueWrite(async () => removeKeys((await keyValueStore.listKeys()).filter(isMatch)));
    }

    async function removeKeys(keys) {
        if (keys.length > 0) {
            await keyValueStore.removeKeys(keys);
        }
    }

    async function writeEntries(entries) {
        // The last entry of a key wins.
        const storableEntries = new Map([...new Map(entries)].filter(([, text]) => text !== null && isStorable(text)));

        if (storableEntries.size > 0) {
            // An entry that cannot be written is removed, so that its outdated value is not read as current.
            await keyValueStore.writeEntries([...storableEntries]).catch(() => storableEntries.clear());
        }

        await removeKeys(entries.map(([key]) => key).filter((key) => !storableEntries.has(key)));
    }

    function openUserCache(userId) {
        const prefix = getUserPrefix(userId);
        const scheduler = createWriteScheduler((serialize) => enqueueWrite(() => writeSerializedEntries(serialize)));
        let isClosed = false;

        /** Resolves to the number of characters written. */
        async function writeSerializedEntries(serialize) {
            const batch = [];
            let characterCount = 0;

            for (const [name, text] of serialize()) {
                batch.push([prefix + name, text]);
                characterCount += text?.length ?? 0;

                if (batch.length === WRITE_BATCH_SIZE) {
                    await writeEntries(batch.splice(0));
                }
            }

            await writeEntries(batch);

            return characterCount;
        }

        function flushWrites() {
            scheduler.flushWrites();

            return lastWrite;
        }

        return {
            /** Resolves to undefined for an absent or damaged entry, and removes the latter. */
            async readEntry(name, schema) {
                await lastWrite;

                const [text] = await keyValueStore.readValues([prefix + name]).catch(() => [null]);
                const value = parseJson(text, getTolerantSchema(schema));

                if (text !== null && value === undefined) {
                    enqueueWrite(() => removeKeys([prefix + name]));
                }

                return value;
            },
            /** `serialize` runs once per write and returns an iterable of `[name, text]` pairs. A null text removes the entry. */
            scheduleWrite(serialize) {
                if (!isClosed) {
                    scheduler.scheduleWrite(serialize);
                }
            },
            removeEntries: (namePrefix) => removeMatchingKeys((key) => key.startsWith(prefix + namePrefix)),
            flushWrites,
            closeCache() {
                isClosed = true;
                flushWrites();
            },
        };
    }

    return {
        openUserCache,
        eraseUser: (userId) => removeMatchingKeys((key) => key.startsWith(getUserPrefix(userId))),
        eraseOtherUsers: (userId) => removeMatchingKeys((key) => key.startsWith(KEY_PREFIX) && !key.startsWith(getUserPrefix(userId))),
    };
}
