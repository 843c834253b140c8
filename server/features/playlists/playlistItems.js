import {randomUUID} from 'node:crypto';
import {assignItemIds, getItemDurationRange, isDurationPending, resolveItemSchedule} from '@vitrina/contract';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {createNotFoundError, createValidationError} from '../../platform/http/apiError.js';

/** Checks each requested item against its media, and fills in its id and its default duration. */
export async function resolveItems({transaction, actor}, items, storedItems) {
    const mediaRows = await queryInScope(transaction, actor, {
        text: (formatScopeSql) =>
            `SELECT id, coalesce(linked_type, type) AS type, duration_sec AS "durationSec", cardinality(page_keys) AS "pageCount"
             FROM media WHERE ${formatScopeSql('media')} AND id = ANY($2)`,
        values: [items.map(({mediaId}) => mediaId)],
    });
    const mediaById = new Map(mediaRows.map((media) => [media.id, media]));
    const storedItemById = new Map(storedItems.map((item) => [item.id, item]));
    const pendingMediaIds = new Set(storedItems.filter((item) => item.isDurationPending).map((item) => item.mediaId));

    return assignItemIds(items, storedItems, randomUUID).map((item, itemIndex) => {
        const {id, mediaId, durationSec} = item;
        const media = mediaById.get(mediaId);

        if (!media) {
            throw createNotFoundError(`items.${itemIndex}.mediaId`, mediaId);
        }

        const {minSec, maxSec, defaultSec} = getItemDurationRange(media);

        if (durationSec < minSec || durationSec > maxSec) {
            throw createValidationError([
                {field: `items.${itemIndex}.durationSec`, message: `must be between ${minSec} and ${maxSec}, got ${durationSec}`},
            ]);
        }

        // A client that saves the playlist again sends back the provisional duration that it was given.
        const isDefault = durationSec === undefined || (durationSec === defaultSec && pendingMediaIds.has(mediaId));
        const storedItem = storedItemById.get(id);
        const isUntouched = storedItem?.mediaId === mediaId && storedItem.durationSec === (durationSec ?? defaultSec);

        return {
            id,
            mediaId,
            durationSec: durationSec ?? defaultSec,
            schedule: resolveItemSchedule(item, storedItem),
            isDurationPending: isDefault && isDurationPending(media),
            stillDurationSec: isUntouched ? storedItem.stillDurationSec : null,
            trimmedDurationSec: isUntouched ? storedItem.trimmedDurationSec : null,
        };
    });
}

export function readStoredItems(transaction, playlistId) {
    return transaction.queryRows(
        `SELECT id, media_id AS "mediaId", duration_sec AS "durationSec", is_duration_pending AS "isDurationPending",
                still_duration_sec AS "stillDurationSec", trimmed_duration_sec AS "trimmedDurationSec", schedule
         FROM playlist_items WHERE playlist_id = $1 ORDER BY position`,
        [playlistId],
    );
}

/** Replaces the playlist's items with a result of resolveItems. */
export async function storeItems(transaction, playlistId, items) {
    await transaction.query('DELETE FROM playlist_items WHERE playlist_id = $1', [playlistId]);
    await transaction.query(
        `INSERT INTO playlist_items
             (playlist_id, position, id, media_id, duration_sec, is_duration_pending, still_duration_sec, trimmed_duration_sec, schedule)
         SELECT $1, * FROM json_to_recordset($2)
             AS item(position integer, id uuid, "mediaId" uuid, "durationSec" integer, "isDurationPending" boolean,
                     "stillDurationSec" integer, "trimmedDurationSec" integer, schedule jsonb)`,
        [playlistId, JSON.stringify(items.map((item, position) => ({...item, position})))],
    );
}
