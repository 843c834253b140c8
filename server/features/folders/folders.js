import {LIMITS} from '@vitrina/contract';
import {publishRecordChanges} from '../../platform/database/changeBus.js';
import {ApiError, createLimitError, createNotFoundError} from '../../platform/http/apiError.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';

const FOLDER_COLUMNS = 'id, revision, parent_id AS "parentId", name';

export function readFolders(executor, {accountId, ids}) {
    return executor.queryRows(`SELECT ${FOLDER_COLUMNS} FROM folders WHERE account_id = $1 AND id = ANY($2)`, [accountId, ids]);
}

export function readFolderPage(executor, accountId, query) {
    return readPageByName(query, ({afterName, afterId, rowCount}) =>
        executor.queryRows(
            `SELECT ${FOLDER_COLUMNS} FROM folders WHERE account_id = $1 AND (name, id) > ($2, $3) ORDER BY name, id ${formatLimitSql('$4')}`,
            [accountId, afterName, afterId, rowCount],
        ),
    );
}

/** Throws `not_found`, naming the parameter `field`, unless the account has the folder. */
async function readFolder(executor, {accountId, id}, field = 'id') {
    const [folder] = await readFolders(executor, {accountId, ids: [id]});

    if (!folder) {
        throw createNotFoundError(field, id);
    }

    return folder;
}

/** Throws `not_found` unless `folderId` is absent or a folder of the account. */
export async function assertFolderExists(executor, accountId, folderId) {
    if (folderId) {
        await readFolder(executor, {accountId, id: folderId}, 'folderId');
    }
}

/** Throws unless the folder `id`, with its descendants if it has any, can be a child of `parentId`. */
async function assertValidParent(transaction, {accountId, id}, parentId) {
    if (parentId === null) {
        return;
    }

    await readFolder(transaction, {accountId, id: parentId}, 'parentId');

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

function publishFolderChange(transaction, {accountId, id}) {
    return publishRecordChanges(transaction, {accountId, collection: 'folders', ids: [id]});
}

/** Resolves to the existing folder when `scope.id` is taken. */
export async function createFolder(transaction, scope, {name, parentId = null}) {
    const [existingFolder] = await readFolders(transaction, {accountId: scope.accountId, ids: [scope.id]});

    if (existingFolder) {
        return existingFolder;
    }

    await assertValidParent(transaction, scope, parentId);
    await publishFolderChange(transaction, scope);

    return transaction.queryRow(
        `INSERT INTO folders (id, account_id, parent_id, name) VALUES ($1, $2, $3, $4) RETURNING ${FOLDER_COLUMNS}`,
        [scope.id, scope.accountId, parentId, name],
    );
}

export async function updateFolder(transaction, scope, changes) {
    const {name, parentId} = {...(await readFolder(transaction, scope)), ...changes};

    await assertValidParent(transaction, scope, parentId);
    await publishFolderChange(transaction, scope);

    return transaction.queryRow(
        `UPDATE folders SET name = $2, parent_id = $3, revision = revision + 1 WHERE id = $1 RETURNING ${FOLDER_COLUMNS}`,
        [scope.id, name, parentId],
    );
}

export async function deleteFolder(transaction, scope) {
    const {id} = await readFolder(transaction, scope);

    if (
        await transaction.queryRow('SELECT FROM folders WHERE parent_id = $1 UNION ALL SELECT FROM media WHERE folder_id = $1 LIMIT 1', [
            id,
        ])
    ) {
        throw new ApiError('folder_not_empty', `Folder ${id} contains media or folders`);
    }

    await transaction.query('DELETE FROM folders WHERE id = $1', [id]);
    await publishFolderChange(transaction, scope);
}
