-- An override is stored as the API shows it. One whose file has failed ends.
ALTER TABLE screens ADD COLUMN content_override jsonb;

UPDATE screens SET override_media_id = NULL, revision = revision + 1, config_version = config_version + 1, config_changed_at = now()
WHERE override_media_id IN (SELECT id FROM media WHERE status = 'failed' AND type <> 'webpage');

UPDATE screens SET content_override = jsonb_build_object(
    'mediaId', override_media_id,
    'expiresAt', to_char(override_expires_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)
WHERE override_media_id IS NOT NULL;

ALTER TABLE screens DROP COLUMN override_media_id, DROP COLUMN override_expires_at;
CREATE INDEX ON screens (account_id) WHERE content_override IS NOT NULL;

-- In 1.0, `position` alone decided which playlist played. `rank` is the contract's getScheduleRank, which now precedes it.
CREATE TEMPORARY TABLE assignments ON COMMIT DROP AS
SELECT screens.id AS screen_id, playlists.id AS playlist_id, playlists.name, position, schedule,
    CASE
        WHEN schedule IS NULL THEN 3
        WHEN schedule ->> 'endDate' IS NOT NULL THEN 0
        WHEN schedule @> '{"days": [1, 2, 3, 4, 5, 6, 7], "startTime": "00:00", "endTime": "24:00"}' THEN 2
        ELSE 1
    END AS rank,
    -- From yesterday, which is still today in some time zones.
    daterange((schedule ->> 'startDate')::date, (schedule ->> 'endDate')::date, '[]') * daterange(current_date - 1, NULL) AS dates,
    playlists.id IN (SELECT playlist_id FROM playlist_items JOIN media ON media.id = media_id WHERE status = 'ready') AS is_playable
FROM screens
CROSS JOIN unnest(screens.playlist_id || additional_playlist_ids) WITH ORDINALITY AS assigned (id, position)
JOIN playlists ON playlists.id = assigned.id;

ANALYZE assignments;

-- The windows of a schedule in minutes, over two weeks, so that one that starts on Sunday night meets those of Monday.
CREATE FUNCTION pg_temp.list_windows(schedule jsonb) RETURNS SETOF int4range LANGUAGE sql AS $$
    SELECT int4range(day_start + start_minute, day_start + end_minute + CASE WHEN end_minute < start_minute THEN 1440 ELSE 0 END)
    FROM (
        SELECT (weekday::integer + 7 * week) * 1440 AS day_start,
            extract(epoch FROM (schedule ->> 'startTime')::interval)::integer / 60 AS start_minute,
            extract(epoch FROM (schedule ->> 'endTime')::interval)::integer / 60 AS end_minute
        FROM jsonb_array_elements_text(schedule -> 'days') AS weekday, generate_series(0, 1) AS week
    ) AS windows
$$;

DO $$
DECLARE
    screen record;
BEGIN
    FOR screen IN
        SELECT screens.id, screens.name, screens.account_id, json_agg(DISTINCT hidden.name) AS playlist_names
        FROM assignments AS hidden
        JOIN assignments AS blocking USING (screen_id)
        JOIN screens ON screens.id = screen_id
        WHERE blocking.position < hidden.position AND blocking.rank > hidden.rank
            AND blocking.is_playable AND hidden.is_playable AND blocking.dates && hidden.dates
            AND (blocking.rank >= 2 OR EXISTS (
                SELECT FROM pg_temp.list_windows(blocking.schedule) AS blocking_window, pg_temp.list_windows(hidden.schedule) AS hidden_window
                WHERE blocking_window && hidden_window
            ))
        GROUP BY screens.id
        ORDER BY screens.account_id, screens.name
    LOOP
        RAISE WARNING 'Screen % (id %, account %) now plays playlists that were hidden: %',
            to_json(screen.name), screen.id, screen.account_id, screen.playlist_names;
    END LOOP;
END
$$;

UPDATE screens SET
    playlist_id = main.playlist_id,
    additional_playlist_ids = array_remove(array_remove(screens.playlist_id || additional_playlist_ids, NULL), main.playlist_id),
    revision = revision + 1, config_version = config_version + 1, config_changed_at = now()
FROM (SELECT DISTINCT ON (screen_id) screen_id, playlist_id FROM assignments WHERE schedule IS NULL ORDER BY screen_id, position) AS main
WHERE screens.id = main.screen_id AND screens.playlist_id IS DISTINCT FROM main.playlist_id;
