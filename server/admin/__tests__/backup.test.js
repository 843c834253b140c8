import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {parseConfig} from '../../config.js';
import {checkMediaFiles} from '../../features/media/index.js';
import {migrateDatabase} from '../../platform/database/migrate.js';
import {openDirectoryStore} from '../../platform/storage/directoryStore.js';
import {openMediaStore} from '../../platform/storage/fileStore.js';
import {runAdminProcess} from '../../testing/adminCommand.js';
import {createApiClient, createSignedInClient} from '../../testing/apiClient.js';
import {startServerProcess} from '../../testing/serverProcess.js';
import {createTestImage, uploadTestFile} from '../../testing/testMedia.js';
import {pairTestPlayer} from '../../testing/testPlayer.js';
import {startTestServer} from '../../testing/testServer.js';
import {createTestStorage} from '../../testing/testStorage.js';
import {createBackup} from '../backup.js';
import {listReferencedKeys} from '../referencedKeys.js';
import {restoreBackup} from '../restore.js';

const server = await startTestServer();
const operator = await server.createOperator();
const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina backups '));
const jpeg = await createTestImage({format: 'jpeg'});
const source = await createCommandContext(server.storage);
const createDirectory = () => fs.mkdtemp(path.join(rootDirectory, 'backup-'));
const getFileKey = ({url}) => `public/${path.basename(url)}`;
const listDirectoryKeys = async (...segments) => (await openDirectoryStore(path.join(...segments)).listKeys()).sort();
const keptItem = await uploadTestFile(operator, jpeg);
const keptBytes = await server.anonymous.get(keptItem.url);

after(() => Promise.all([server.stop(), fs.rm(rootDirectory, {recursive: true})]));

async function createCommandContext(storage) {
    const config = parseConfig(storage.environment);

    return {...storage, config, mediaStore: await openMediaStore(config)};
}

async function createTarget(context) {
    const storage = await createTestStorage();

    context.after(storage.destroy);

    return createCommandContext(storage);
}

/** Returns `source` with a media store that awaits `onRead(key)` before it reads a file. */
function interceptReads(onRead) {
    async function* readStream(key) {
        await onRead(key);
        yield* source.mediaStore.readStream(key);
    }

    return {...source, mediaStore: {...source.mediaStore, readStream}};
}

test('a restore brings back records, files and pairings, but no session and no deleted file', async (context) => {
    const directory = path.join(rootDirectory, 'new', 'nightly');
    const target = await createTarget(context);
    const player = await pairTestPlayer(operator);
    const deletedItem = await uploadTestFile(operator, jpeg);

    await player.client.post('/player/screenshot', jpeg, {headers: {'content-type': 'image/jpeg'}});
    await createBackup(source, directory);
    await operator.delete(`/media/${deletedItem.id}`);
    await runAdminProcess(source, ['backup', '--directory', directory]);
    // As after a start of the server on the empty database.
    await migrateDatabase(target.config.databaseUrl);
    await runAdminProcess(target, ['restore', '--directory', directory]);

    assert.equal((await listDirectoryKeys(directory, 'database')).length, 1);
    assert.deepEqual(await target.listFileKeys(), await source.listFileKeys());

    const restoredServer = await startServerProcess(target);

    try {
        const client = await createSignedInClient(restoredServer.url, operator.credentials);

        assert.deepEqual(await client.get((await client.get(`/media/${keptItem.id}`)).url), keptBytes);
        assert.equal((await client.request('GET', new URL(deletedItem.url).pathname)).status, 404);
        assert.equal((await createApiClient(restoredServer.url, operator.token).request('GET', '/me')).status, 401);
        await player.connect({url: restoredServer.url});
        assert.equal((await player.takeConfig()).name, player.screen.name);
        assert.equal((await uploadTestFile(client, jpeg)).status, 'ready');
        assert.doesNotMatch(restoredServer.getOutput(), /MEDIA_DIRECTORY/);
    } finally {
        await restoredServer.stop();
    }

    await assert.doesNotReject(createBackup(target, directory));
});

test('a backup is consistent although items are added and deleted during it', async (context) => {
    const [directory, target] = await Promise.all([createDirectory(), createTarget(context)]);
    const earlyItem = await uploadTestFile(operator, jpeg);
    let lateItem;

    await createBackup(
        interceptReads(async (key) => {
            if (key === getFileKey(earlyItem)) {
                await operator.delete(`/media/${earlyItem.id}`);
                lateItem = await uploadTestFile(operator, jpeg);
            } else if (lateItem && key === getFileKey(lateItem)) {
                await operator.delete(`/media/${lateItem.id}`);
                await uploadTestFile(operator, jpeg);
                await assert.rejects(createBackup(source, directory), /Another backup/);
            }
        }),
        directory,
    );
    await restoreBackup(target, directory);

    assert.deepEqual((await checkMediaFiles(target.database, target.mediaStore)).incompleteItems, []);
    assert.deepEqual(await target.listFileKeys(), (await listReferencedKeys(target.database)).sort());
    assert.ok((await target.listFileKeys()).includes(getFileKey(lateItem)));

    await server.context.scheduler.runTask('deleteUnreferencedFiles');
    assert.equal((await operator.request('GET', lateItem.url)).status, 404);
});

test('a failed backup leaves the previous one restorable', async (context) => {
    const [directory, target] = await Promise.all([createDirectory(), createTarget(context)]);

    await createBackup(source, directory);

    const expectedKeys = await listDirectoryKeys(directory, 'media');

    await uploadTestFile(operator, jpeg);
    await assert.rejects(
        createBackup(
            interceptReads(() => Promise.reject(new Error('EIO'))),
            directory,
        ),
        /EIO/,
    );
    await restoreBackup(target, directory);
    assert.deepEqual(await target.listFileKeys(), expectedKeys);
});

test('a truncated copy stops a restore and is replaced by the next backup, and a lost source keeps its copy', async (context) => {
    const [directory, target] = await Promise.all([createDirectory(), createTarget(context)]);
    const key = getFileKey(keptItem);
    const copyPath = path.join(directory, 'media', key);

    await createBackup(source, directory);
    await fs.truncate(copyPath, 10);
    await assert.rejects(restoreBackup(target, directory), /damaged.* has 10 bytes/);
    assert.deepEqual(await target.listFileKeys(), []);
    await createBackup(source, directory);

    context.after(() => source.mediaStore.writeStream(key, [keptBytes]));
    await source.mediaStore.deleteFiles([key]);
    assert.equal((await createBackup(source, directory)).missingFileCount, 0);
    assert.deepEqual(await fs.readFile(copyPath), keptBytes);
    assert.equal((await createBackup(source, await createDirectory())).missingFileCount, 1);
});

test('backup and restore refuse whatever would destroy data', async (context) => {
    const [directory, otherDirectory, target] = await Promise.all([createDirectory(), createDirectory(), createTarget(context)]);

    await createBackup(source, directory);
    await fs.writeFile(path.join(otherDirectory, 'notes.txt'), '');

    const expectedKeys = await listDirectoryKeys(directory);

    await assert.rejects(createBackup(source, otherDirectory), /neither empty nor a Vitrina backup/);
    await assert.rejects(createBackup(source, path.join(source.mediaDirectory, 'backup')), /must not overlap MEDIA_DIRECTORY/);
    await assert.rejects(createBackup(target, directory), /nothing to back up/);
    await assert.rejects(restoreBackup(target, otherDirectory), /no complete Vitrina backup/);
    await assert.rejects(restoreBackup(source, directory), /not empty/);

    await target.database.query('CREATE TABLE invoices ()');
    await assert.rejects(restoreBackup(target, directory), /not empty/);

    const emptyServer = await startServerProcess(target);

    await assert.rejects(restoreBackup(target, directory), /A server is running/).finally(emptyServer.stop);
    await assert.rejects(createBackup(target, directory), /backup of another database/);
    assert.deepEqual(await listDirectoryKeys(directory), expectedKeys);
    assert.deepEqual(await target.listFileKeys(), []);
});

test('on an empty media directory, the server logs an error, check-media lists the items and backup fails', async () => {
    const storage = {...source, environment: {...source.environment, MEDIA_DIRECTORY: await createDirectory()}};
    const misconfiguredServer = await startServerProcess(storage);

    await misconfiguredServer.stop();
    assert.match(misconfiguredServer.getOutput(), /media items are missing from MEDIA_DIRECTORY.*check-media/);
    await assert.rejects(runAdminProcess(storage, ['check-media']), {code: 1, stdout: new RegExp(`${keptItem.id} "${keptItem.name}"`)});
    await assert.rejects(runAdminProcess(storage, ['backup', '--directory', await createDirectory()]), {code: 1, stdout: /Files missing/});
    assert.match((await runAdminProcess(source, ['check-media'])).stdout, /^0 of \d+ media items/);
});

test('only the tables that listReferencedKeys reads have file keys', async () => {
    const rows = await source.database.queryRows(
        "SELECT DISTINCT table_name::text FROM information_schema.columns WHERE table_schema = 'public' AND column_name ~ '(^|_)key$' ORDER BY 1",
    );

    assert.deepEqual(
        rows.map((row) => row.table_name),
        // `rate_limits` names no files, `rendition_requests` only those of `renditions`, and a backup omits `unreferenced_files`' files.
        // `copied_files` only records what copy-media wrote.
        [
            'copied_files',
            'players',
            'rate_limits',
            'rendition_requests',
            'renditions',
            'retained_media',
            'unreferenced_files',
            'upload_parts',
        ],
    );
});
