import {DASHBOARD_ALERT_COUNT, DASHBOARD_SCREEN_COUNT, dashboardSchema} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {readStorage} from '../accounts/storage.js';
import {readLatestAlerts} from '../alerts/alertRecords.js';
import {countUnreadAlerts} from '../alerts/readState.js';
import {readMediaCount} from '../media/mediaRows.js';
import {readPlaysPerHour} from '../reports/recentPlays.js';
import {getOfflineCutoff, readScreens, SCREEN_STATUS} from '../screens/screenRecords.js';
import {readRunningOverrides} from './runningOverrides.js';

/** Reads the counts and chooses the listed screens in one pass over the account's screens. */
async function readScreenOverview(context, scope, now) {
    const text = (formatScopeSql) =>
        `WITH states AS (
             SELECT id, name, ${SCREEN_STATUS} AS status, playlist_id IS NOT NULL OR additional_playlist_ids || group_playlist_ids <> '{}'
                 OR (content_override IS NOT NULL AND coalesce(content_override ->> 'expiresAt', 'infinity')::timestamptz > $3) AS is_assigned,
                 failing_since IS NOT NULL AND ${SCREEN_STATUS} = 'online' AS is_failing
             FROM screens JOIN players ON screen_id = id WHERE ${formatScopeSql('screens')}
         )
         SELECT count(*) AS "screensTotal", count(*) FILTER (WHERE status = 'online') AS "screensOnline",
                count(*) FILTER (WHERE status = 'offline') AS "screensOffline", count(*) FILTER (WHERE is_assigned) AS "assignedScreenCount",
                count(*) FILTER (WHERE is_failing) AS "screensFailing",
                ARRAY(SELECT id FROM states ORDER BY NOT is_failing, status <> 'online', name, id LIMIT ${DASHBOARD_SCREEN_COUNT}) AS "screenIds"
         FROM states`;
    const [{screenIds, ...counts}] = await queryInScope(context.database, scope, {text, values: [getOfflineCutoff(now), now]});
    const screens = await readScreens(context, scope, screenIds);

    return {...counts, screens: screens.sort((left, right) => screenIds.indexOf(left.id) - screenIds.indexOf(right.id))};
}

export async function registerDashboardRoutes(app, context) {
    const {clock, database} = context;

    app.get('/dashboard', {schema: {summary: 'Everything on the Dashboard', response: {200: dashboardSchema}}}, async ({session}) => {
        const {accountId} = session;
        const now = clock.now();
        const [screenOverview, storage, mediaCount, playsPerHour, unreadAlertCount, latestAlerts, overrides] = await Promise.all([
            readScreenOverview(context, session, now),
            readStorage(database, accountId),
            readMediaCount(database, accountId),
            readPlaysPerHour(database, session, now),
            countUnreadAlerts(database, session),
            readLatestAlerts(database, session, DASHBOARD_ALERT_COUNT),
            readRunningOverrides(context, session, now),
        ]);

        return {
            ...screenOverview,
            ...storage,
            mediaCount,
            playsLast24h: playsPerHour.reduce((total, playCount) => total + playCount),
            playsPerHour,
            unreadAlertCount,
            latestAlerts,
            overrides,
        };
    });
}
