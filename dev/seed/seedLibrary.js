import {randomUUID} from 'node:crypto';
import pMap from 'p-map';
import {runAdminCommand} from '../../server/admin/runAdminCommand.js';
import {changeStorageUsed, readStorage} from '../../server/features/accounts/storage.js';
import {createUploadForm} from '../../server/testing/testMedia.js';
import {waitUntil} from '../../server/testing/waitUntil.js';
import {renderPoster, renderVideo} from './artwork/renderArtwork.js';

const UPLOAD_CONCURRENCY = 3;
const PROCESSING_TIMEOUT_MS = 300_000;

const isVideo = (artwork) => 'durationSec' in artwork;

/** Resolves to the artwork of the whole tree, each with its `folderId`. */
async function createFolders(client, {artwork, folders = []}, folderId) {
    const nestedArtwork = await pMap(folders, async (folder) => {
        const {id} = await client.post('/folders', {name: folder.name, parentId: folderId});

        return createFolders(client, folder, id);
    });

    return [...artwork.map((item) => ({...item, folderId})), ...nestedArtwork.flat()];
}

async function uploadArtwork(client, artwork) {
    const bytes = await (isVideo(artwork) ? renderVideo(artwork) : renderPoster(artwork));

    await client.post('/media', createUploadForm(bytes, artwork), {headers: {'idempotency-key': randomUUID()}});
}

/** Spreads the uploads over past weeks, and scales their sizes to a total of `usedBytes`, as if the originals had been camera files. */
function writeUploadHistory(database, accountId, usedBytes) {
    return runAdminCommand({database}, {accountId, action: 'media.update'}, async (command) => {
        const {transaction} = command;
        const {storageUsedBytes} = await readStorage(transaction, accountId);

        // Each size is a difference of rounded running totals, so the sizes sum to usedBytes exactly.
        await transaction.query(
            `WITH weights AS (SELECT id, size_bytes * CASE type WHEN 'video' THEN 4 ELSE 1 END AS weight FROM media WHERE account_id = $1),
                  totals AS (SELECT id, weight, sum(weight) OVER (ORDER BY id) AS running_weight, sum(weight) OVER () AS total_weight FROM weights)
             UPDATE media
             SET size_bytes = round($2 * running_weight / total_weight) - round($2 * (running_weight - weight) / total_weight),
                 uploaded_at = uploaded_at - make_interval(days => 31 + abs(hashtext(name) % 40), mins => abs(hashtext(name) % 601)),
                 revision = revision + 1
             FROM totals WHERE media.id = totals.id`,
            [accountId, usedBytes],
        );
        await changeStorageUsed(command, usedBytes - storageUsedBytes);
    });
}

/** Uploads a tree of folders and artwork, and resolves to the media items once all are ready. */
export async function seedLibrary({database, client, library, usedBytes, includesVideo}) {
    const artwork = (await createFolders(client, library)).filter((item) => includesVideo || !isVideo(item));

    async function listProcessedMedia() {
        const items = await client.listAll('/media');

        return items.every((item) => item.status !== 'processing') && items;
    }

    await pMap(artwork, (item) => uploadArtwork(client, item), {concurrency: UPLOAD_CONCURRENCY});

    const media = await waitUntil(listProcessedMedia, {intervalMs: 200, timeoutMs: PROCESSING_TIMEOUT_MS});
    const failedItem = media.find((item) => item.status === 'failed');

    if (failedItem) {
        throw new Error(`The server could not process the seed file "${failedItem.name}": ${failedItem.failureCode}`);
    }

    await writeUploadHistory(database, client.accountId, usedBytes);

    return media;
}
