/**
 * Whose records a query may see. A session and every other actor is a Scope.
 *
 * @typedef {object} Scope
 * @property {string} accountId
 */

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
    return executor.queryRows({name, text: text((table) => `${table}.account_id = $1`), values: [scope.accountId, ...values]});
}
