/** The columns that formatMediaSource reads. */
export const MEDIA_SOURCE_COLUMNS = `media.type, media.width, media.height, media.rendition_key, media.page_url, media.display_mode,
    media.landscape_snapshot_key, media.portrait_snapshot_key`;

/** Returns the `mediaSourceSchema` fields of a row that has MEDIA_SOURCE_COLUMNS. */
export function formatMediaSource(row, files) {
    const {type, width, height} = row;

    if (type !== 'webpage') {
        return {type, url: files.getFileUrl(row.rendition_key), width, height};
    }

    return {
        type,
        url: row.page_url,
        width,
        height,
        displayMode: row.display_mode,
        snapshotUrls: row.landscape_snapshot_key && {
            landscape: files.getFileUrl(row.landscape_snapshot_key),
            portrait: files.getFileUrl(row.portrait_snapshot_key),
        },
    };
}
