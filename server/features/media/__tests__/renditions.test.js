import assert from 'node:assert/strict';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {runner as migrateSchema} from 'node-pg-migrate';
import sharp from 'sharp';
import {listReferencedKeys} from '../../../admin/referencedKeys.js';
import {migrateDatabase} from '../../../platform/database/migrate.js';
import {createTestImage, createUploadForm, uploadTestImage, waitUntilProcessed} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';
import {createTestStorage} from '../../../testing/testStorage.js';

async function readKeysByKind(database, mediaName) {
    return (await database.queryRow('SELECT keys_by_kind FROM media WHERE name = $1', [mediaName])).keys_by_kind;
}

test('the migration moves every key of `media` to `renditions`, and a backup lists the same keys before and after it', async (context) => {
    const {database, environment, destroy} = await createTestStorage();

    context.after(destroy);
    await migrateSchema({
        databaseUrl: environment.DATABASE_URL,
        dir: fileURLToPath(new URL('../../../migrations', import.meta.url)),
        direction: 'up',
        count: 10,
        migrationsTable: 'migrations',
        log: () => {},
    });
    await database.query(
        `INSERT INTO accounts (storage_quota_bytes) VALUES (1000);
         INSERT INTO media (account_id, uploaded_at, name, type, status, size_bytes, pending_size_bytes, original_key,
                            pending_original_key, rendition_key, thumbnail_key, landscape_snapshot_key, portrait_snapshot_key)
         SELECT id, now(), items.* FROM accounts, (VALUES
             ('failed', 'video', 'failed', 0, 0, NULL, NULL, NULL, NULL, NULL, NULL),
             ('page', 'webpage', 'ready', 0, 0, NULL, NULL, NULL, 'a', 'b', 'c'),
             ('processing', 'video', 'processing', 30, 30, NULL, 'd', NULL, NULL, NULL, NULL),
             ('replacing', 'image', 'ready', 10, 20, 'e', 'f', 'g', 'h', NULL, NULL)
         ) AS items`,
    );
    assert.deepEqual((await listReferencedKeys(database)).sort(), [...'abcdefgh']);

    await migrateDatabase(environment.DATABASE_URL);

    const rows = await database.queryRows(
        `SELECT name, renditions.version - media.version AS version_offset, kind, key, renditions.size_bytes
         FROM media JOIN renditions ON media_id = id ORDER BY key`,
    );

    assert.deepEqual(rows.map(Object.values), [
        ['page', 0, 'thumbnail', 'a', null],
        ['page', 0, 'landscape_snapshot', 'b', null],
        ['page', 0, 'portrait_snapshot', 'c', null],
        ['processing', 1, 'original', 'd', 30],
        ['replacing', 0, 'original', 'e', 10],
        ['replacing', 1, 'original', 'f', 20],
        ['replacing', 0, 'primary', 'g', null],
        ['replacing', 0, 'thumbnail', 'h', null],
    ]);
    assert.deepEqual((await listReferencedKeys(database)).sort(), [...'abcdefgh']);
    assert.deepEqual(await readKeysByKind(database, 'replacing'), {primary: 'g', thumbnail: 'h'});

    await database.query("UPDATE renditions SET key = 'i' WHERE key = 'g'");
    assert.deepEqual(await readKeysByKind(database, 'replacing'), {primary: 'i', thumbnail: 'h'});
    await database.query("DELETE FROM renditions WHERE key = 'h'");
    assert.deepEqual(await readKeysByKind(database, 'replacing'), {primary: 'i'});
});

test('an upload, a rotation and a replacement each make a version whose rows describe its files', async (context) => {
    const server = await startTestServer();

    context.after(() => server.stop());

    const client = await server.createOperator();
    const item = await uploadTestImage(client, {width: 8_192, height: 512});

    /** Resolves to the key of the original. */
    async function assertVersion(expectedVersion, expectedSize) {
        const rows = await server.database.queryRows('SELECT * FROM renditions WHERE media_id = $1 ORDER BY kind', [item.id]);

        assert.deepEqual(
            rows.map(({kind, version}) => [kind, version]),
            ['original', 'primary', 'thumbnail'].map((kind) => [kind, expectedVersion]),
        );
        assert.deepEqual([rows[1].width, rows[1].height], expectedSize);
        assert.deepEqual(await readKeysByKind(server.database, item.name), {primary: rows[1].key, thumbnail: rows[2].key});

        for (const row of rows) {
            const bytes = await buffer(server.context.mediaStore.readStream(row.key));
            const {width, height} = row.kind === 'original' ? {width: null, height: null} : await sharp(bytes).metadata();

            assert.deepEqual([row.size_bytes, row.width, row.height], [bytes.length, width, height]);
        }

        return rows[0].key;
    }

    const originalKey = await assertVersion(1, [4_096, 256]);

    await client.post(`/media/${item.id}/rotate`, {degrees: 90});
    await waitUntilProcessed(client, item);
    assert.equal(await assertVersion(2, [256, 4_096]), originalKey);

    await client.put(`/media/${item.id}/file`, createUploadForm(await createTestImage({width: 30, height: 20})));
    await waitUntilProcessed(client, item);
    assert.notEqual(await assertVersion(3, [30, 20]), originalKey);
    await server.storage.waitUntilFilesMatchRows();
});
