ALTER TABLE media
    -- Increases whenever the item gets other pictures: by a first conversion, a replacement, a rotation or a changed web page.
    ADD version integer NOT NULL DEFAULT 0,
    -- The contract declares the types.
    DROP CONSTRAINT media_type_check;

-- Every file of a media item. Those of media.version are in use. An original of the next version is waiting for its conversion.
CREATE TABLE renditions (
    key text PRIMARY KEY,
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    version integer NOT NULL,
    kind text COLLATE "C" NOT NULL,
    page smallint NOT NULL DEFAULT 1,
    -- The stored pixels. Null for an original, and for a file that is older than this table.
    width integer,
    height integer,
    -- Clockwise degrees from the item's upright picture to the stored pixels.
    baked_rotation smallint NOT NULL DEFAULT 0,
    -- Null for a converted file that is older than this table.
    size_bytes bigint
);

UPDATE media SET version = 1
WHERE num_nonnulls(original_key, rendition_key, thumbnail_key, landscape_snapshot_key, portrait_snapshot_key) > 0;

INSERT INTO renditions (key, media_id, version, kind, size_bytes)
SELECT files.key, media.id, files.version, files.kind, files.size_bytes
FROM media, LATERAL (VALUES
    (original_key, version, 'original', size_bytes),
    (pending_original_key, version + 1, 'original', pending_size_bytes),
    (rendition_key, version, 'primary', NULL),
    (thumbnail_key, version, 'thumbnail', NULL),
    (landscape_snapshot_key, version, 'landscape_snapshot', NULL),
    (portrait_snapshot_key, version, 'portrait_snapshot', NULL)
) AS files (key, version, kind, size_bytes)
WHERE files.key IS NOT NULL;

-- Lists and configs read their keys from this index alone.
CREATE INDEX ON renditions (media_id, version, page) INCLUDE (kind, key);

ALTER TABLE media
    DROP original_key,
    DROP pending_original_key,
    DROP rendition_key,
    DROP thumbnail_key,
    DROP landscape_snapshot_key,
    DROP portrait_snapshot_key;

-- command_results has replaced it.
DROP TABLE media_operations;
