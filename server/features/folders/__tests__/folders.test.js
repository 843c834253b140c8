import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../testing/apiClient.js';
import {openEventSocket} from '../../../testing/socketClient.js';
import {uploadTestImage} from '../../../testing/testMedia.js';
import {startTestServer} from '../../../testing/testServer.js';

const server = await startTestServer();
const operator = await server.createOperator();

after(() => server.stop());

const moveFolder = (id, parentId) => operator.request('PATCH', `/folders/${id}`, {parentId});

/** Resolves to the ids of `depth` nested folders, outermost first. */
async function createNestedFolders(depth) {
    const ids = [];

    while (ids.length < depth) {
        ids.push((await operator.post('/folders', {name: `Level ${ids.length + 1}`, parentId: ids.at(-1)})).id);
    }

    return ids;
}

test('folders are listed in natural order across pages', async () => {
    const client = await server.createOperator();

    for (const name of ['Till 10', ' till 2 ', 'Étlap']) {
        assert.equal((await client.request('POST', '/folders', {name})).status, 201);
    }

    assert.deepEqual(
        (await client.listAll('/folders', 2)).map(({name}) => name),
        ['Étlap', 'till 2', 'Till 10'],
    );
});

test('requests with one Idempotency-Key create one folder', async () => {
    const client = await server.createOperator();
    const folders = await Promise.all([1, 2].map(() => client.post('/folders', {name: 'Menus'}, {headers: {'idempotency-key': 'menus'}})));

    assert.deepEqual(folders[1], folders[0]);
    assert.deepEqual(await client.listAll('/folders'), [folders[0]]);
});

test('a rename keeps the parent, and apps receive the rename and the deletion', async () => {
    const [parentId, id] = await createNestedFolders(2);
    const events = await openEventSocket(operator);
    const folder = await operator.patch(`/folders/${id}`, {name: 'Oferte'});

    assert.deepEqual(folder, {id, parentId, name: 'Oferte', revision: 2});
    assert.equal((await events.takeMessage(({records}) => records?.some(({name}) => name === 'Oferte'))).collection, 'folders');

    await operator.delete(`/folders/${id}`);
    assert.deepEqual((await events.takeMessage(({type}) => type === 'deleted')).ids, [id]);
});

test('only an empty folder can be deleted', async () => {
    const [parentId, folderId] = await createNestedFolders(2);
    const item = await uploadTestImage(operator, {folderId});

    assertApiError(await operator.request('DELETE', `/folders/${parentId}`), 409, 'folder_not_empty');
    assertApiError(await operator.request('DELETE', `/folders/${folderId}`), 409, 'folder_not_empty');

    await operator.delete(`/media/${item.id}`);
    assert.equal((await operator.request('DELETE', `/folders/${folderId}`)).status, 204);
});

test('a folder cannot move into itself or a descendant', async () => {
    const ids = await createNestedFolders(3);

    assertApiError(await moveFolder(ids[0], ids[0]), 409, 'folder_cycle');
    assertApiError(await moveFolder(ids[0], ids[2]), 409, 'folder_cycle');
    assert.equal((await moveFolder(ids[2], null)).body.parentId, null);

    const responses = await Promise.all([moveFolder(ids[0], ids[2]), moveFolder(ids[2], ids[0])]);

    assert.deepEqual(responses.map(({status}) => status).sort(), [200, 409]);
});

test('folders nest 10 deep and no deeper, also by a move', async () => {
    const ids = await createNestedFolders(10);
    const [subtreeId] = await createNestedFolders(3);
    const response = await operator.request('POST', '/folders', {name: 'Level 11', parentId: ids[9]});

    assertApiError(response, 409, 'limit_exceeded');
    assert.deepEqual(response.body.error.details, {limitName: 'folderDepth', limit: 10});
    assertApiError(await moveFolder(subtreeId, ids[7]), 409, 'limit_exceeded');
    assert.equal((await moveFolder(subtreeId, ids[6])).status, 200);
});

test("another account's folder is not found", async () => {
    const {id} = await (await server.createOperator()).post('/folders', {name: 'Private'});
    const [ownId] = await createNestedFolders(1);

    assertApiError(await operator.request('POST', '/folders', {name: 'Child', parentId: id}), 404, 'not_found');
    assertApiError(await operator.request('DELETE', `/folders/${id}`), 404, 'not_found');
    assertApiError(await moveFolder(id, null), 404, 'not_found');
    assertApiError(await moveFolder(ownId, id), 404, 'not_found');
});
