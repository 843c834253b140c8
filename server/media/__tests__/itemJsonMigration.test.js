import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {runner as migrateSchema} from 'node-pg-migrate';
import {createAccount} from '../../accounts/accounts.js';
import {createSignedInClient} from '../../testing/apiClient.js';
import {startServerProcess} from '../../testing/serverProcess.js';
import {createTestStorage} from '../../testing/testStorage.js';

const PUBLIC_URL = 'https://signs.example.com';
const PAGE_URL = 'https://127.0.0.1/files/menu';
const CREDENTIALS = {email: 'ana@example.com', password: 'correct horse'};
const DEFAULT_FIELDS = {
    revision: 1,
    folderId: null,
    thumbnailUrl: null,
    sizeBytes: 0,
    durationSec: null,
    hideOverlays: false,
    uploadedAt: '2026-03-05T09:30:00.120Z',
    updatePending: false,
    failureCode: null,
    url: null,
    width: null,
    height: null,
};

/** `common` holds the values whose column and field have the same name. */
function listCases(folderId) {
    return [
        {
            common: {name: '/files/a "/files/b "\\/files/c $& ș😀', type: 'image', status: 'ready', revision: 7, width: 40, height: 30},
            columns: {folder_id: folderId, rendition_key: 'public/a.jpg', thumbnail_key: 'public/b.jpg', size_bytes: 500_000_000},
            fields: {folderId, url: `${PUBLIC_URL}/files/a.jpg`, thumbnailUrl: `${PUBLIC_URL}/files/b.jpg`, sizeBytes: 500_000_000},
        },
        {
            common: {name: 'Item 1', type: 'video', status: 'ready'},
            columns: {rendition_key: 'public/c.mp4', duration_sec: 12.345, update_pending: true},
            fields: {url: `${PUBLIC_URL}/files/c.mp4`, durationSec: 12.345, updatePending: true},
        },
        {
            common: {name: 'Item 2', type: 'image', status: 'failed'},
            columns: {failure_code: 'file_corrupt'},
            fields: {failureCode: 'file_corrupt'},
        },
        {
            common: {name: 'Item 3', type: 'webpage', status: 'failed'},
            columns: {page_url: PAGE_URL},
            fields: {url: PAGE_URL, displayMode: null, snapshotUrls: null},
        },
        {
            common: {name: 'Item 4', type: 'webpage', status: 'ready'},
            columns: {
                page_url: PAGE_URL,
                hide_overlays: true,
                display_mode: 'snapshot',
                landscape_snapshot_key: 'public/d.jpg',
                portrait_snapshot_key: 'public/e.jpg',
            },
            fields: {
                url: PAGE_URL,
                hideOverlays: true,
                displayMode: 'snapshot',
                snapshotUrls: {landscape: `${PUBLIC_URL}/files/d.jpg`, portrait: `${PUBLIC_URL}/files/e.jpg`},
            },
        },
    ];
}

test('media that version 1.0.0 stored keeps every field, in the list and singly', async (context) => {
    const storage = await createTestStorage();
    const {database} = storage;
    const expectedItems = [];
    let server;

    context.after(async () => {
        await server?.stop();
        await storage.destroy();
    });
    await migrateSchema({
        databaseUrl: storage.environment.DATABASE_URL,
        dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
        direction: 'up',
        count: 9,
        migrationsTable: 'migrations',
        log: () => {},
    });

    const {accountId} = await createAccount(database, {...CREDENTIALS, displayName: 'Ana Pop'});
    const folder = await database.queryRow("INSERT INTO folders (account_id, name) VALUES ($1, 'Menus') RETURNING id", [accountId]);

    for (const {common, columns, fields} of listCases(folder.id)) {
        const row = {account_id: accountId, uploaded_at: DEFAULT_FIELDS.uploadedAt, ...common, ...columns};
        const {id} = await database.queryRow(
            `INSERT INTO media (${Object.keys(row)}) SELECT ${Object.keys(row)} FROM json_populate_record(NULL::media, $1) RETURNING id`,
            [row],
        );

        expectedItems.push({...DEFAULT_FIELDS, id, ...common, ...fields});
    }

    await database.query(
        `WITH playlist AS (INSERT INTO playlists (account_id, name, updated_at) VALUES ($1, 'Lunch', now()) RETURNING id)
         INSERT INTO playlist_items (playlist_id, position, media_id, duration_sec) SELECT id, 0, $2, 10 FROM playlist`,
        [accountId, expectedItems[0].id],
    );
    server = await startServerProcess(storage, {PUBLIC_URL, CHROMIUM_PATH: '/missing/chromium'});

    const client = await createSignedInClient(server.url, CREDENTIALS);

    assert.deepEqual(await client.listAll('/media', 2), expectedItems);
    assert.deepEqual(await Promise.all(expectedItems.map(({id}) => client.get(`/media/${id}`))), expectedItems);
    assert.equal((await client.listAll('/playlists'))[0].items[0].mediaId, expectedItems[0].id);
});
