import {MS_PER_DAY} from '@vitrina/contract';
import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {deleteRenditionsByKey} from '../media/renditions.js';
import {raiseConfigVersions} from '../screens/screenConfigs.js';
import {readDemands} from './renditionDemand.js';
import {enqueueRender, selectRenderTaskName} from './renditionQueue.js';

export const RENDITION_ACTION = 'media.renderForScreens';

const UNUSED_RETENTION_MS = 14 * MS_PER_DAY;
const USED_AT_PRECISION_MS = MS_PER_DAY;
// Per item and page. A window that is being resized reports a new resolution, and so can need a new file, every few seconds.
const MAX_UNUSED_FILE_COUNT = 8;
// Bounds how long the account is locked.
const WRITE_BATCH_SIZE = 100;
// The third part of a Demand's id is its page.
const PAGE_KEY_SQL = "media_id, split_part(id, ':', 3)";

export function runRenditionCommand(context, accountId, operation) {
    return runCommand(context, {actor: createSystemActor(accountId), action: RENDITION_ACTION}, operation);
}

async function storeRequests({transaction, accountId, now}, demands) {
    const requests = demands.map(({id, media, priority}) => ({id, media_id: media.id, task_name: selectRenderTaskName(media), priority}));
    const rows = await transaction.queryRows(
        `INSERT INTO rendition_requests AS stored (id, media_id, task_name, priority, account_id, used_at)
         SELECT requests.id, media_id, task_name, requests.priority, media.account_id, $2
         FROM json_populate_recordset(NULL::rendition_requests, $1) AS requests JOIN media ON media.id = media_id
         ON CONFLICT (id) DO UPDATE SET used_at = $2, priority = least(stored.priority, excluded.priority)
         RETURNING id, status, priority`,
        [JSON.stringify(requests), now],
    );

    for (const {id, priority} of rows.filter(({status}) => status === 'queued')) {
        await enqueueRender(transaction, accountId, {...demands.find((demand) => demand.id === id), priority});
    }
}

/** Deletes the requests that match the SQL `condition`, and their files. Resolves to their count. */
async function deleteRequests(command, condition, values) {
    const rows = await command.transaction.queryRows(`DELETE FROM rendition_requests WHERE ${condition} RETURNING rendition_key`, values);

    await deleteRenditionsByKey(
        command,
        rows.map((row) => row.rendition_key),
    );

    return rows.length;
}

/** Keeps the latest MAX_UNUSED_FILE_COUNT of the files that no screen needs, for each page of the items of `demands`. */
async function deleteExcessRequests(context, accountId, demands) {
    const rows = await context.database.queryRows(
        `SELECT media_id FROM rendition_requests WHERE media_id = ANY($1) GROUP BY ${PAGE_KEY_SQL} HAVING count(*) > $2`,
        [demands.map(({media}) => media.id), MAX_UNUSED_FILE_COUNT],
    );
    const mediaIds = rows.map((row) => row.media_id);

    if (mediaIds.length === 0) {
        return;
    }

    await runRenditionCommand(context, accountId, async (command) => {
        const accountDemands = await readDemands({...context, database: command.transaction}, {accountId, mediaIds});

        await deleteRequests(
            command,
            `id IN (
                SELECT id FROM (
                    SELECT id, row_number() OVER (PARTITION BY ${PAGE_KEY_SQL} ORDER BY used_at DESC) AS recency_rank
                    FROM rendition_requests WHERE media_id = ANY($1) AND id <> ALL($2)
                ) AS unused WHERE recency_rank > $3
            )`,
            [mediaIds, [...accountDemands.keys()], MAX_UNUSED_FILE_COUNT],
        );
    });
}

/**
 * Queues each file that the matching screens lack, and marks the others as used.
 *
 * @param {import('./screenUsage.js').UsageFilter} filter
 * @param {boolean} [filter.isPlayerChange] The player's report has changed, so its config may be older than files that it now needs.
 */
export async function planRenditions(context, {isPlayerChange, ...filter}) {
    const demands = [...(await readDemands(context, filter)).values()].sort((left, right) => left.priority - right.priority);
    const requests = await context.database.queryRows('SELECT id, status, priority, used_at FROM rendition_requests WHERE id = ANY($1)', [
        demands.map(({id}) => id),
    ]);
    const requestsById = new Map(requests.map((request) => [request.id, request]));
    const usedAtCutoffMs = context.clock.now() - USED_AT_PRECISION_MS;
    const changedDemands = demands.filter(({id, priority}) => {
        const request = requestsById.get(id);

        return !request || request.used_at < usedAtCutoffMs || (request.status === 'queued' && priority < request.priority);
    });

    for (let startIndex = 0; startIndex < changedDemands.length; startIndex += WRITE_BATCH_SIZE) {
        const batch = changedDemands.slice(startIndex, startIndex + WRITE_BATCH_SIZE);

        await runRenditionCommand(context, filter.accountId, (command) => storeRequests(command, batch));
        await deleteExcessRequests(context, filter.accountId, batch);
    }

    if (isPlayerChange && requests.some(({status}) => status === 'published')) {
        await runRenditionCommand(context, filter.accountId, (command) =>
            raiseConfigVersions(command, {condition: 'id = ANY($4)', values: [filter.screenIds]}),
        );
    }
}

/** Resolves to the count of deleted requests, which is at most WRITE_BATCH_SIZE. */
function deleteUnusedRequests(command) {
    return deleteRequests(
        command,
        `id IN (SELECT id FROM rendition_requests WHERE account_id = $1 AND used_at < $2 LIMIT ${WRITE_BATCH_SIZE})`,
        [command.accountId, new Date(command.now - UNUSED_RETENTION_MS)],
    );
}

/** Retries the account's failed renders, and deletes the files that no screen has needed for UNUSED_RETENTION_MS. */
export async function sweepRenditions(context, {accountId}) {
    let deletedCount;

    await runRenditionCommand(context, accountId, ({transaction}) =>
        transaction.query(
            `DELETE FROM rendition_requests AS requests WHERE account_id = $1 AND status IN ('queued', 'started') AND NOT EXISTS (
                 SELECT FROM graphile_worker.jobs WHERE key = requests.id AND (attempts < max_attempts OR locked_at IS NOT NULL)
             )`,
            [accountId],
        ),
    );
    // Precedes the deletion, so that a server that was stopped for weeks keeps the files in use.
    await planRenditions(context, {accountId});

    do {
        deletedCount = await runRenditionCommand(context, accountId, deleteUnusedRequests);
    } while (deletedCount === WRITE_BATCH_SIZE);
}
