import {enqueueRenderJob, RENDER_JOB_KEY_PREFIX} from '../media/index.js';
import {CONFIG_PLAYLIST_IDS, OVERRIDE_MEDIA_IDS} from '../screens/screenConfigs.js';
import {getOfflineCutoff} from '../screens/screenRecords.js';

const REFRESH_INTERVAL_MS = 60_000;
const REFRESH_BATCH_SIZE = 200;
// A render that an operator waits for has the default priority 0, and runs first.
const REFRESH_PRIORITY = 1;

// $1 is the current time, and $2 the offline cutoff.
const MEDIA_ON_ONLINE_SCREENS = `
    WITH online_screens AS (
        SELECT playlist_id, additional_playlist_ids, group_playlist_ids,
            CASE WHEN coalesce(content_override ->> 'expiresAt', 'infinity')::timestamptz > $1 THEN content_override END AS content_override
        FROM screens JOIN players ON screen_id = screens.id WHERE last_seen_at >= $2
    )
    SELECT jsonb_array_elements_text(${OVERRIDE_MEDIA_IDS})::uuid FROM online_screens WHERE content_override IS NOT NULL
    UNION SELECT media_id FROM playlist_items WHERE playlist_id IN (SELECT unnest(${CONFIG_PLAYLIST_IDS}) FROM online_screens)`;

/** Queues a render of each page that an online screen uses, once per interval however many processes call it. */
export async function enqueueDueRefreshes({database, clock}) {
    const now = clock.now();
    const dueCutoff = new Date(now.getTime() - REFRESH_INTERVAL_MS);

    // Avoids reading the screens on a server without web pages.
    if (!(await database.queryRow("SELECT FROM media WHERE type = 'webpage' AND render_queued_at <= $1 LIMIT 1", [dueCutoff]))) {
        return;
    }

    await database.runTransaction(async (transaction) => {
        const scopes = await transaction.queryRows(
            `UPDATE media SET render_queued_at = $1 WHERE id IN (
                 SELECT id FROM media
                 WHERE type = 'webpage' AND render_queued_at <= $3 AND id IN (${MEDIA_ON_ONLINE_SCREENS})
                     AND NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE key = $4::text || media.id)
                 ORDER BY render_queued_at LIMIT ${REFRESH_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
             )
             RETURNING account_id AS "accountId", id`,
            [now, getOfflineCutoff(now), dueCutoff, RENDER_JOB_KEY_PREFIX],
        );

        for (const scope of scopes) {
            await enqueueRenderJob(transaction, scope, REFRESH_PRIORITY);
        }
    });
}
