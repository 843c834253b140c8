import {queryInScope} from '../../platform/database/scopedQuery.js';

const NAME_COLUMN_BY_TABLE = {screens: 'name', playlists: 'name', media: 'name', folders: 'name', groups: 'name', users: 'display_name'};

/** Keeps the name of each record that `command` deleted, except that of a user who deletes themselves. */
export async function storeDeletedNames({transaction, accountId, actor, now, changes}) {
    const records = changes
        .filter(({resource, after}) => after === null && NAME_COLUMN_BY_TABLE[resource])
        .flatMap(({resource, ids, before}) => ids.map((id) => ({id, resource, name: before.name ?? before.displayName})))
        .filter(({id, name}) => name && id !== actor.userId);

    if (records.length > 0) {
        await transaction.query(
            `INSERT INTO activity_names (id, account_id, resource, name, deleted_at)
             SELECT records.id, accounts.id, resource, records.name, $2
             FROM accounts, json_to_recordset($3) AS records(id uuid, resource text, name text) WHERE accounts.id = $1
             ON CONFLICT (id) DO UPDATE SET name = excluded.name, deleted_at = excluded.deleted_at`,
            [accountId, now, JSON.stringify(records)],
        );
    }
}

/** Resolves to a Map from each of `ids` that has a name to that name. A restored record's current name takes precedence. */
export async function readNames(executor, {accountId}, ids) {
    const sources = [['activity_names', 'name'], ...Object.entries(NAME_COLUMN_BY_TABLE)].map(
        ([table, column], priority) =>
            `SELECT id, ${column} COLLATE "C" AS name, ${priority} AS priority FROM ${table} WHERE account_id = $1 AND id = ANY($2)`,
    );
    const rows = await executor.queryRows(`${sources.join(' UNION ALL ')} ORDER BY priority`, [accountId, [...new Set(ids)]]);

    return new Map(rows.map(({id, name}) => [id, name]));
}

/** Resolves to the present and removed users who have an entry. */
export function listAuthors(executor, scope) {
    return queryInScope(executor, scope, {
        text: () =>
            `SELECT id, name FROM (
                 SELECT id, display_name AS name FROM users WHERE account_id = $1
                 UNION ALL SELECT id, name FROM activity_names WHERE account_id = $1 AND resource = 'users'
             ) AS authors, LATERAL (
                 SELECT FROM activity_entries WHERE account_id = $1 AND user_id = authors.id ORDER BY audience, sequence LIMIT 1
             ) AS entries
             ORDER BY name COLLATE natural_order, id`,
    });
}
