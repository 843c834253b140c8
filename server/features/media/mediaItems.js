import {formatInstantSql} from '../../platform/database/instantSql.js';
import {addRecordAccess} from '../../platform/database/recordAccess.js';
import {queryInScope} from '../../platform/database/scopedQuery.js';
import {formatLimitSql, readPageByName} from '../../platform/http/pagination.js';
import {EDIT_COLUMNS, formatEditFields} from './editing/editState.js';
import {formatMediaSource, getThumbnailUrl, MEDIA_SOURCE_COLUMNS} from './mediaSource.js';

const MEDIA_ITEM_COLUMNS = `${MEDIA_SOURCE_COLUMNS}, id, revision, folder_id, name, size_bytes, duration_sec, hide_overlays,
    ${formatInstantSql('uploaded_at')} AS uploaded_at, status, update_pending, conversion_progress, sign, ${EDIT_COLUMNS}`;

/** Converts a `media` row to a MediaItem. */
export function formatMediaItem(row, files) {
    return {
        id: row.id,
        revision: row.revision,
        folderId: row.folder_id,
        name: row.name,
        thumbnailUrl: getThumbnailUrl(row, files),
        sizeBytes: row.size_bytes,
        durationSec: row.duration_sec,
        hideOverlays: row.hide_overlays,
        uploadedAt: row.uploaded_at,
        status: row.status,
        updatePending: row.update_pending,
        conversionProgress: row.conversion_progress ?? undefined,
        failureCode: row.failure_code,
        pageUrls: row.page_keys?.map((key) => files.getFileUrl(key)),
        sign: row.sign ?? undefined,
        ...formatEditFields(row, files),
        ...formatMediaSource(row, files),
    };
}

/** Converts `media` rows to MediaItems as `scope` gets them. */
export function presentMediaItems({database, files}, scope, rows) {
    return addRecordAccess(
        database,
        scope,
        rows.map((row) => formatMediaItem(row, files)),
    );
}

export async function presentMediaItem(context, scope, row) {
    return (await presentMediaItems(context, scope, [row]))[0];
}

async function queryMediaItems(context, scope, {clauses, values}) {
    const rows = await queryInScope(context.database, scope, {
        text: (formatScopeSql) => `SELECT ${MEDIA_ITEM_COLUMNS} FROM media WHERE ${formatScopeSql('media')} AND ${clauses}`,
        values,
    });

    return presentMediaItems(context, scope, rows);
}

export function readMediaItems(context, scope, ids) {
    return queryMediaItems(context, scope, {clauses: 'id = ANY($2)', values: [ids]});
}

export function readMediaPage(context, scope, query) {
    return readPageByName(query, ({afterName, afterId, rowCount}) =>
        queryMediaItems(context, scope, {
            clauses: `(name, id) > ($2, $3) AND ($5::uuid IS NULL OR folder_id = $5) AND ($6::text IS NULL OR type = $6)
                      ORDER BY name, id ${formatLimitSql('$4')}`,
            values: [afterName, afterId, rowCount, query.folderId, query.type],
        }),
    );
}
