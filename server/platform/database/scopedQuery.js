import {isLimitedToGroups} from '@vitrina/contract';

/**
 * Whose records a query may see. A session and every other actor is a Scope.
 *
 * @typedef {object} Scope
 * @property {string} accountId
 * @property {?string[]} [groupIds] Limits the scope to these groups and their screens.
 */

// Groups do not limit these; only an action's roles do. Any other table needs a `screen_id`, or an entry in formatGroupScopeSql.
const SHARED_TABLES = new Set(['folders', 'media', 'playlists', 'users']);

/**
 * Returns the condition for the rows of `table` that a user limited to groups may see. It reaches a screen's rows only by the screen's id,
 * so that the planner cannot choose an index that covers the whole account.
 *
 * @param {{accountIdSql: string, groupIdsSql: string}} scopeSql
 */
export function formatGroupScopeSql(table, {accountIdSql, groupIdsSql}) {
    const isInAccount = `${table}.account_id = ${accountIdSql}`;
    const isScopeGroup = `groups.id = ANY(${groupIdsSql}) AND (groups.account_id = ${accountIdSql}) IS TRUE`;
    const screenIds = `ANY(ARRAY(SELECT screen_groups.screen_id FROM groups JOIN screen_groups ON screen_groups.group_id = groups.id
                                 WHERE ${isScopeGroup}))`;
    const conditionsByTable = {
        groups: isScopeGroup,
        screens: `screens.id = ${screenIds}`,
        alerts: `(alerts.screen_id = ${screenIds} OR (${isInAccount} AND alerts.type = 'storage_low'))`,
        report_subjects: `${isInAccount} AND (report_subjects.collection = 'media' OR report_subjects.id = ${screenIds})`,
    };

    return conditionsByTable[table] ?? `${table}.screen_id = ${screenIds}`;
}

/**
 * Resolves to the rows of a statement about the records in `scope`.
 *
 * @param {Scope} scope
 * @param {object} query
 * @param {(formatScopeSql: (table: string) => string) => string} query.text `formatScopeSql` returns the condition that selects the rows
 *     of `table` in `scope`.
 * @param {Array} [query.values] Numbered from $2. $1 is the account id.
 * @param {string} [query.name] Makes it a prepared statement.
 */
export function queryInScope(executor, scope, {name, text, values = []}) {
    let usesGroupIds = false;

    function formatScopeSql(table) {
        if (!isLimitedToGroups(scope) || SHARED_TABLES.has(table)) {
            return `${table}.account_id = $1`;
        }

        usesGroupIds = true;

        return formatGroupScopeSql(table, {accountIdSql: '$1', groupIdsSql: `$${values.length + 2}::uuid[]`});
    }

    const query = {name, text: text(formatScopeSql), values: [scope.accountId, ...values]};

    return executor.queryRows(
        usesGroupIds ? {...query, name: name && `${name}InGroups`, values: [...query.values, scope.groupIds]} : query,
    );
}

export async function listScreenIdsInScope(executor, scope) {
    const rows = await queryInScope(executor, scope, {
        text: (formatScopeSql) => `SELECT id FROM screens WHERE ${formatScopeSql('screens')}`,
    });

    return rows.map(({id}) => id);
}
