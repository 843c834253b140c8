import {formatInstantSql} from '../../platform/database/instantSql.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';
import {formatMediaSource, MEDIA_SOURCE_COLUMNS} from './mediaSource.js';

const MEDIA_ITEM_COLUMNS = `${MEDIA_SOURCE_COLUMNS}, id, revision, folder_id, name, thumbnail_key, size_bytes, duration_sec, hide_overlays,
    ${formatInstantSql('uploaded_at')} AS uploaded_at, status, update_pending, failure_code`;

/** Converts a `media` row to a MediaItem. */
export function formatMediaItem(row, files) {
    return {
        id: row.id,
        revision: row.revision,
        folderId: row.folder_id,
        name: row.name,
        thumbnailUrl: files.getFileUrl(row.thumbnail_key),
        sizeBytes: row.size_bytes,
        durationSec: row.duration_sec,
        hideOverlays: row.hide_overlays,
        uploadedAt: row.uploaded_at,
        status: row.status,
        updatePending: row.update_pending,
        failureCode: row.failure_code,
        ...formatMediaSource(row, files),
    };
}

async function queryMediaItems({database, files}, clauses, values) {
    const rows = await database.queryRows(`SELECT ${MEDIA_ITEM_COLUMNS} FROM media WHERE account_id = $1 AND ${clauses}`, values);

    return rows.map((row) => formatMediaItem(row, files));
}

export function readMediaItems(context, {accountId, ids}) {
    return queryMediaItems(context, 'id = ANY($2)', [accountId, ids]);
}

export function readMediaPage(context, accountId, query) {
    return readPageByName(query, ({afterName, afterId, rowCount}) =>
        queryMediaItems(
            context,
            `(name, id) > ($2, $3) AND ($5::uuid IS NULL OR folder_id = $5) AND ($6::text IS NULL OR type = $6)
             ORDER BY name, id ${formatLimitSql('$4')}`,
            [accountId, afterName, afterId, rowCount, query.folderId, query.type],
        ),
    );
}
