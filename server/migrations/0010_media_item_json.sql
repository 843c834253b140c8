-- The API's MediaItem, serialized at each write, so that a list only concatenates these values.
ALTER TABLE media ADD item_json text;

-- A URL without the origin, which is a setting. to_json never escapes a slash, so no other value in item_json contains "\/files/.
CREATE FUNCTION format_file_url(file_key text) RETURNS json
    RETURN ('"\/files/' || substr(file_key, length('public/') + 1) || '"')::json;

CREATE FUNCTION serialize_media_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT CASE item.type WHEN 'webpage' THEN to_json(web_page) ELSE to_json(item) END INTO NEW.item_json
    FROM (
        SELECT NEW.id, NEW.revision, NEW.folder_id AS "folderId", NEW.name, format_file_url(NEW.thumbnail_key) AS "thumbnailUrl",
            NEW.size_bytes AS "sizeBytes", NEW.duration_sec AS "durationSec", NEW.hide_overlays AS "hideOverlays",
            to_char(NEW.uploaded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "uploadedAt",
            NEW.status, NEW.update_pending AS "updatePending", NEW.failure_code AS "failureCode", NEW.type,
            coalesce(to_json(NEW.page_url), format_file_url(NEW.rendition_key)) AS url, NEW.width, NEW.height
    ) AS item,
    (SELECT format_file_url(NEW.landscape_snapshot_key) AS landscape, format_file_url(NEW.portrait_snapshot_key) AS portrait) AS snapshots,
    LATERAL (
        SELECT item.*, NEW.display_mode AS "displayMode", CASE WHEN landscape IS NOT NULL THEN to_json(snapshots) END AS "snapshotUrls"
    ) AS web_page;

    RETURN NEW;
END $$;

CREATE TRIGGER serialize_item BEFORE INSERT OR UPDATE ON media FOR EACH ROW EXECUTE FUNCTION serialize_media_item();
UPDATE media SET item_json = NULL;
ALTER TABLE media ALTER item_json SET NOT NULL;
