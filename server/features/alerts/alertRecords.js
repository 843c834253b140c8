import {instantSchema} from '@vitrina/contract';
import {z} from 'zod';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createPage, decodeCursor, formatLimitSql} from '../../platform/http/pagination.js';
import {readMemberIds} from '../groups/groupRecords.js';
import {formatAlertMessage} from './messages.js';

const OPEN_OUTAGE = `is_open AND type IN ('screen_offline', 'playback_failed')`;
const sortKeySchema = z.tuple([instantSchema.transform((instant) => new Date(instant)), z.int()]);

// A user's flags are newer than the watermark and take their revisions from the same sequence, so the sum rises with every change.
function selectAlerts(executor, user, clauses, values) {
    const text = (formatScopeSql) =>
        `SELECT alerts.id, alerts.revision + coalesce(flags.revision, watermarks.revision, 0) AS revision, type, screen_id AS "screenId",
                screen_name AS "screenName", offline_since AS "offlineSince", storage_percent AS "storagePercent", created_at AS "createdAt",
                resolved_at AS "resolvedAt", coalesce(is_read, alerts.sequence_number <= watermarks.sequence_number, false) AS read,
                alerts.sequence_number AS "sequenceNumber", locale
         FROM (SELECT * FROM alerts WHERE ${formatScopeSql('alerts')} AND ${clauses}) AS alerts
         JOIN users ON users.id = $2
         LEFT JOIN alert_read_watermarks AS watermarks ON watermarks.user_id = $2
         LEFT JOIN alert_read_flags AS flags ON flags.user_id = $2 AND alert_id = alerts.id
         ORDER BY created_at DESC, alerts.sequence_number DESC`;

    return queryInScope(executor, user, {text, values: [user.userId, ...values]});
}

function convertRow({locale, sequenceNumber: _sequenceNumber, ...alert}) {
    return {...alert, message: formatAlertMessage(alert, locale)};
}

/** Resolves to the API's Alert records for `ids`, as `user` sees them. */
export async function readAlerts(executor, user, ids) {
    return (await selectAlerts(executor, user, 'id = ANY($3)', [ids])).map(convertRow);
}

/** Resolves to `limit` Alert records: the open outages and playback failures, then the other alerts, each newest first. */
export async function readLatestAlerts(executor, user, limit) {
    const selectNewest = (condition) =>
        selectAlerts(executor, user, `${condition} ORDER BY created_at DESC, sequence_number DESC LIMIT $3`, [limit]);
    const outageRows = await selectNewest(OPEN_OUTAGE);
    const otherRows = (await selectNewest('true')).filter((row) => !outageRows.some(({id}) => id === row.id));

    return [...outageRows, ...otherRows].slice(0, limit).map(convertRow);
}

/** Resolves to a page of Alert records, newest first. `user` has `accountId` and `userId`. */
export async function readAlertPage(executor, user, {limit, cursor, groupId}) {
    const memberIds = groupId && (await readMemberIds(executor, user, groupId));
    const rows = await selectAlerts(
        executor,
        user,
        `(created_at, sequence_number) < ($3, $4) AND ($6::uuid[] IS NULL OR screen_id = ANY($6))
         ORDER BY created_at DESC, sequence_number DESC ${formatLimitSql('$5')}`,
        [...(decodeCursor(cursor, sortKeySchema) ?? ['infinity', 0]), limit + 1, memberIds],
    );
    const {items, nextCursor} = createPage(rows, limit, (row) => [row.createdAt, row.sequenceNumber]);

    return {items: items.map(convertRow), nextCursor};
}
