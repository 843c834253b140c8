import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError} from '../../platform/http/apiError.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';

function queryGroups(executor, scope, {clauses, values}) {
    return queryInScope(executor, scope, {
        text: (formatScopeSql) => `SELECT id, revision, name FROM groups WHERE ${formatScopeSql('groups')} AND ${clauses}`,
        values,
    });
}

export function readGroups(executor, scope, ids) {
    return queryGroups(executor, scope, {clauses: 'id = ANY($2)', values: [ids]});
}

export async function readGroup(executor, scope, groupId) {
    const [group] = await readGroups(executor, scope, [groupId]);

    if (!group) {
        throw createNotFoundError('groupId', groupId);
    }

    return group;
}

export function readGroupPage(executor, scope, pageQuery) {
    return readPageByName(pageQuery, ({afterName, afterId, rowCount}) =>
        queryGroups(executor, scope, {
            clauses: `(name, id) > ($2, $3) ORDER BY name, id ${formatLimitSql('$4')}`,
            values: [afterName, afterId, rowCount],
        }),
    );
}

/** Resolves to the ids of the group's current members. Throws `not_found` unless the group is in `scope`. */
export async function readMemberIds(executor, scope, groupId) {
    await readGroup(executor, scope, groupId);

    const rows = await executor.queryRows('SELECT screen_id AS id FROM screen_groups WHERE group_id = $1', [groupId]);

    return rows.map(({id}) => id);
}
