import {LIMITS} from '@vitrina/contract';
import {addRecordAccess} from '../../platform/database/recordAccess.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {ApiError, createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';

const FOLDER_COLUMNS = 'id, revision, parent_id AS "parentId", name';

async function queryFolders(executor, scope, {clauses, values}) {
    const folders = await queryInScope(executor, scope, {
        text: (formatScopeSql) => `SELECT ${FOLDER_COLUMNS} FROM folders WHERE ${formatScopeSql('folders')} AND ${clauses}`,
        values,
    });

    return addRecordAccess(executor, scope, folders);
}

export function readFolders(executor, scope, ids) {
    return queryFolders(executor, scope, {clauses: 'id = ANY($2)', values: [ids]});
}

export function readFolderPage(executor, scope, query) {
    return readPageByName(query, ({afterName, afterId, rowCount}) =>
        queryFolders(executor, scope, {
            clauses: `(name, id) > ($2, $3) ORDER BY name, id ${formatLimitSql('$4')}`,
            values: [afterName, afterId, rowCount],
        }),
    );
}

/** Throws `not_found`, naming the parameter `field`, unless the folder is in `scope`. */
async function readFolder(executor, scope, id, field = 'id') {
    const [folder] = await readFolders(executor, scope, [id]);

    if (!folder) {
        throw createNotFoundError(field, id);
    }

    return folder;
}

/** Throws `not_found` unless `folderId` is absent or a folder in `scope`. */
export async function assertFolderExists(executor, scope, folderId) {
    if (folderId) {
        await readFolder(executor, scope, folderId, 'folderId');
    }
}

/** Throws unless the folder `id`, with its descendants if it has any, can be a child of `parentId`. */
async function assertValidParent({transaction, actor}, id, parentId) {
    if (parentId === null) {
        return;
    }

    await readFolder(transaction, actor, parentId, 'parentId');

    const {ancestorIds, subtreeHeight} = await transaction.queryRow(
        `WITH RECURSIVE ancestors AS (
             SELECT id, parent_id FROM folders WHERE id = $2
             UNION ALL SELECT folders.id, folders.parent_id FROM folders JOIN ancestors ON folders.id = ancestors.parent_id
         ), subtree AS (
             SELECT $1::uuid AS id, 1 AS depth
             UNION ALL SELECT folders.id, depth + 1 FROM folders JOIN subtree ON folders.parent_id = subtree.id
         )
         SELECT ARRAY(SELECT id FROM ancestors) AS "ancestorIds", (SELECT max(depth) FROM subtree) AS "subtreeHeight"`,
        [id, parentId],
    );

    if (ancestorIds.includes(id)) {
        throw new ApiError('folder_cycle', `parentId ${parentId} is the folder itself or one of its descendants`);
    }

    if (ancestorIds.length + subtreeHeight > LIMITS.folderDepth) {
        throw createLimitError('folderDepth');
    }
}

/** Resolves to the folder that `command` created. */
export function readCreatedFolder({transaction, actor, id}) {
    return readFolder(transaction, actor, id);
}

export async function createFolder(command, {name, parentId = null}) {
    const {transaction, accountId, id} = command;

    await assertValidParent(command, id, parentId);
    await transaction.query('INSERT INTO folders (id, account_id, parent_id, name) VALUES ($1, $2, $3, $4)', [
        id,
        accountId,
        parentId,
        name,
    ]);
    command.recordChange({resource: 'folders', ids: [id], before: null, after: {name, parentId}});
}

export async function updateFolder(command, id, changes) {
    const folder = await readFolder(command.transaction, command.actor, id);
    const {name, parentId} = {...folder, ...changes};
    const before = Object.fromEntries(Object.keys(changes).map((field) => [field, folder[field]]));

    await assertValidParent(command, id, parentId);
    command.recordChange({resource: 'folders', ids: [id], before, after: changes});

    await command.transaction.query('UPDATE folders SET name = $2, parent_id = $3, revision = revision + 1 WHERE id = $1', [
        id,
        name,
        parentId,
    ]);

    return readFolder(command.transaction, command.actor, id);
}

export async function deleteFolder(command, id) {
    const {transaction, actor} = command;
    const {name, parentId} = await readFolder(transaction, actor, id);
    const childRow = await transaction.queryRow(
        'SELECT FROM folders WHERE parent_id = $1 UNION ALL SELECT FROM media WHERE folder_id = $1 LIMIT 1',
        [id],
    );

    if (childRow) {
        throw new ApiError('folder_not_empty', `Folder ${id} contains media or folders`);
    }

    await transaction.query('DELETE FROM folders WHERE id = $1', [id]);
    command.recordChange({resource: 'folders', ids: [id], before: {name, parentId}, after: null});
}
