/** Returns SQL that formats a timestamptz like Date.toISOString, which is several times faster than parsing it into a Date first. */
export function formatInstantSql(column) {
    return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
