-- A version is one of the files that a media item has had, identified by media.file_revision. Each row here is a replaced one.
-- Like plays, it outlives its item.
CREATE TABLE replaced_versions (
    media_id uuid NOT NULL,
    file_revision bigint NOT NULL,
    next_file_revision bigint NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    replaced_at timestamptz NOT NULL,
    -- JPEG copies of its thumbnail, for the proof of play and for the report.
    picture bytea,
    small_picture bytea,
    PRIMARY KEY (media_id, file_revision)
);
CREATE INDEX ON replaced_versions (account_id);

-- The part of daily_plays that belongs to a version other than 0. The remainder is version 0's, so an item that was never replaced has no row.
CREATE TABLE daily_version_plays (
    account_id uuid NOT NULL,
    screen_id uuid NOT NULL,
    media_id uuid NOT NULL,
    file_revision bigint NOT NULL,
    plays bigint NOT NULL,
    duration_ms bigint NOT NULL,
    seconds_played bigint NOT NULL GENERATED ALWAYS AS (round(duration_ms / 1000.0)) STORED,
    date date NOT NULL,
    PRIMARY KEY (account_id, date, screen_id, media_id, file_revision)
) WITH (fillfactor = 90);
CREATE INDEX ON daily_version_plays (screen_id, date);
CREATE INDEX ON daily_version_plays (media_id, date);

-- 1.0 kept only the time of an item's latest file. The plays of earlier dates become version -1, which has no picture.
INSERT INTO daily_version_plays (account_id, screen_id, media_id, file_revision, plays, duration_ms, date)
SELECT daily_plays.account_id, screen_id, media_id, -1, plays, duration_ms, date
FROM daily_plays
JOIN media ON media.id = media_id AND media.type IN ('image', 'video')
LEFT JOIN screens ON screens.id = screen_id
LEFT JOIN pg_timezone_names AS zones ON zones.name = coalesce(screens.settings ->> 'timeZone', 'UTC') AND screens.id IS NOT NULL
WHERE date < (media.uploaded_at AT TIME ZONE coalesce(zones.name, 'Etc/GMT+12'))::date;

INSERT INTO replaced_versions (media_id, file_revision, next_file_revision, account_id, replaced_at)
SELECT id, -1, 0, account_id, uploaded_at FROM media WHERE id IN (SELECT media_id FROM daily_version_plays);
