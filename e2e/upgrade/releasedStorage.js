// release1/ is a recording of a running 1.0 installation: its database (pg_dump), its media directory, the storage of one phone and one
// player, and the API's responses at that instant. It stands for what users have stored, so it must never be edited.

import fs from 'node:fs/promises';
import {createDatabase} from '../../server/platform/database/database.js';

const RECORDING_DIRECTORY = new URL('release1/', import.meta.url);
const RECORDED_SERVER_URL = 'http://server.invalid';

export const readRecordedFile = (relativePath) => fs.readFile(new URL(relativePath, RECORDING_DIRECTORY));

/** Resolves to `server.json`, `phone.json` or `player.json`, with its file URLs under `serverUrl`. */
export async function readRecording(name, serverUrl) {
    return JSON.parse(String(await readRecordedFile(`${name}.json`)).replaceAll(RECORDED_SERVER_URL, serverUrl));
}

/** Restarts the test server on the recorded database and media directory, with its clock at `recordedAt`. */
export function restartOnRecording(server, recordedAt) {
    return server.restart(async () => {
        // A connection of its own, because the dump changes session settings.
        const database = createDatabase(server.storage.environment.DATABASE_URL);

        await database.query('DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public');
        await database.query(String(await readRecordedFile('database.sql'))).finally(() => database.close());
        await fs.cp(new URL('media', RECORDING_DIRECTORY), server.storage.mediaDirectory, {recursive: true});
        server.clock.setTime(recordedAt);
    });
}

/** Runs in the page. */
async function writeBrowserStorage({localStorage: localEntries, stores, cachedFiles}) {
    const readBlob = async (dataUrl) => (await fetch(dataUrl)).blob();

    Object.entries(localEntries).forEach(([key, value]) => localStorage.setItem(key, value));

    for (const {databaseName, storeName, entries} of stores) {
        const values = await Promise.all(entries.map(({value, dataUrl}) => (dataUrl ? readBlob(dataUrl) : value)));
        const request = indexedDB.open(databaseName);

        request.onupgradeneeded = () => {
            const store = request.result.createObjectStore(storeName);

            entries.forEach(({key}, index) => store.put(values[index], key));
        };
        await new Promise((resolve, reject) => Object.assign(request, {onsuccess: resolve, onerror: reject}));
        request.result.close();
    }

    for (const {path, headers, dataUrl} of cachedFiles) {
        await (await caches.open('vitrina-media')).put(path, new Response(await readBlob(dataUrl), {headers}));
    }
}

/** Writes a phone's or a player's `recording` to the storage of `origin`, and sets the page's clock to `recordedAt`. */
export async function restoreBrowserStorage(page, {origin, recording, recordedAt}) {
    const addContent = async (file) => ({
        ...file,
        dataUrl: `data:;base64,${(await readRecordedFile(file.path.replace('/files', 'media/public'))).toString('base64')}`,
    });

    await page.route(`${origin}/blank`, (route) => route.fulfill({contentType: 'text/html', body: '<link rel="icon" href="data:,">'}));
    await page.goto(`${origin}/blank`);
    await page.evaluate(writeBrowserStorage, {...recording, cachedFiles: await Promise.all(recording.cachedFiles.map(addContent))});
    await page.clock.setSystemTime(recordedAt);
}
