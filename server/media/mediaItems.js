// The column `item_json` holds each row's MediaItem. The trigger function serialize_media_item writes it.

import {formatLimitSql, readPageByName} from '../http/pagination.js';

const RELATIVE_FILE_URL_START = '"\\/files/';

function resolveFileUrls(json, files) {
    return json.split(RELATIVE_FILE_URL_START).join(JSON.stringify(files.getFileUrl('public/')).slice(0, -1));
}

/** Converts a `media` row to a MediaItem. */
export function formatMediaItem(row, files) {
    return JSON.parse(resolveFileUrls(row.item_json, files));
}

/** Returns the `mediaSourceSchema` fields of a MediaItem. */
export function pickMediaSource({type, url, width, height, displayMode, snapshotUrls}) {
    return {type, url, width, height, displayMode, snapshotUrls};
}

export async function readMediaItems({database, files}, {accountId, ids}) {
    const rows = await database.queryRows('SELECT item_json FROM media WHERE account_id = $1 AND id = ANY($2)', [accountId, ids]);

    return rows.map((row) => formatMediaItem(row, files));
}

/** Resolves to the bytes of a page of MediaItems. */
export async function readMediaPageJson({database, files}, accountId, query) {
    const readRows = ({afterName, afterId, rowCount}) =>
        database.queryRows(
            `SELECT item_json FROM media
             WHERE account_id = $1 AND (name, id) > ($2, $3) AND ($5::uuid IS NULL OR folder_id = $5) AND ($6::text IS NULL OR type = $6)
             ORDER BY name, id ${formatLimitSql('$4')}`,
            [accountId, afterName, afterId, rowCount, query.folderId, query.type],
        );
    const {items: rows, nextCursor} = await readPageByName(query, readRows, (row) => formatMediaItem(row, files));
    const itemsJson = rows.map((row) => row.item_json).join();

    return Buffer.from(resolveFileUrls(`{"items":[${itemsJson}],"nextCursor":${JSON.stringify(nextCursor)}}`, files));
}
