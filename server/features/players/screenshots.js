import pLimit from 'p-limit';
import {runCommand} from '../../platform/commands/runCommand.js';
import {ApiError} from '../../platform/http/apiError.js';
import {createRateLimiter} from '../../platform/http/rateLimiter.js';
import {encodeScreenshot} from './screenshotEncoding.js';

// An app that has just read a screen can still load the screenshot that it was given.
const RELEASE_DELAY_MS = 600_000;
// After a bulk change every player sends a screenshot at once. Half of libuv's four threads stay free to serve media files.
const CONCURRENCY = 2;
const MAX_QUEUE_LENGTH = 200;

async function storeScreenshot(context, {accountId, screenId}, body) {
    const {files} = context;
    const commandOptions = {actor: {type: 'player', accountId}, action: 'screens.storeScreenshot', locksAccount: false};
    const images = await encodeScreenshot(body);

    await files.runWithFiles(async (fileWriter) => {
        const keys = [];

        for (const image of images) {
            keys.push((await fileWriter.writeStream('public', 'jpg', [image])).key);
        }

        await runCommand(context, commandOptions, async ({transaction, now, recordChange}) => {
            const previous = await transaction.queryRow(
                'SELECT ARRAY[screenshot_key, screenshot_thumbnail_key] AS keys FROM players WHERE screen_id = $1 FOR NO KEY UPDATE',
                [screenId],
            );

            if (!previous) {
                throw new ApiError('unauthorized', 'The screen was unpaired during the request');
            }

            await transaction.query(
                `UPDATE players SET revision = revision + 1, screenshot_at = $2, screenshot_key = $3, screenshot_thumbnail_key = $4
                 WHERE screen_id = $1`,
                [screenId, now, ...keys],
            );
            await files.retainFiles(transaction, keys);
            await files.releaseFiles(transaction, previous.keys, {delayMs: RELEASE_DELAY_MS, recordId: screenId});
            recordChange({resource: 'screens', ids: [screenId]});
        });
    });
}

/** Returns `receiveScreenshot(player, body)`. It throws `rate_limited` while the queue is full, and the player then retries with backoff. */
export function createScreenshotReceiver(context) {
    const rateLimiter = createRateLimiter(context.database, {name: 'screenshots', limit: 120, windowSec: 60});
    const runLimited = pLimit(CONCURRENCY);

    return async (player, body) => {
        if (runLimited.pendingCount >= MAX_QUEUE_LENGTH) {
            throw new ApiError('rate_limited', `${MAX_QUEUE_LENGTH} screenshots are already queued; retry in 5 s`, {retryAfterSec: 5});
        }

        await runLimited(async () => {
            await rateLimiter.countEvent(player.screenId);
            await storeScreenshot(context, player, body);
        });
    };
}
