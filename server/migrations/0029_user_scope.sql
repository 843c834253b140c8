-- How many screens with equal groups have a playlist or a media item in their config. It answers whether a record plays outside a user's
-- groups without reading the screens. Only the triggers below write it.
CREATE TABLE content_usage (
    content_id uuid NOT NULL,
    group_ids uuid[] NOT NULL,
    -- Finite only for an override.
    expires_at timestamptz NOT NULL,
    screen_count integer NOT NULL,
    PRIMARY KEY (content_id, group_ids, expires_at)
);
CREATE INDEX ON content_usage (content_id) WHERE screen_count = 0;

CREATE TYPE content_usage_delta AS (group_ids uuid[], playlist_ids uuid[], content_override jsonb, screen_count bigint);

CREATE FUNCTION add_content_usage(deltas content_usage_delta[]) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
    INSERT INTO content_usage (content_id, group_ids, expires_at, screen_count)
    SELECT content_id, group_ids, expires_at, sum(screen_count)
    FROM unnest(deltas), LATERAL (
        SELECT unnest(playlist_ids), 'infinity'::timestamptz
        UNION ALL
        SELECT id::uuid, coalesce(content_override ->> 'expiresAt', 'infinity')::timestamptz
        FROM jsonb_array_elements_text(
            coalesce(content_override -> 'mediaIds', jsonb_build_array(content_override -> 'mediaId', content_override -> 'playlistId'))
        ) AS id
    ) AS content (content_id, expires_at)
    WHERE content_id IS NOT NULL
    GROUP BY 1, 2, 3 HAVING sum(screen_count) <> 0
    ON CONFLICT (content_id, group_ids, expires_at) DO UPDATE SET screen_count = content_usage.screen_count + excluded.screen_count;

    DELETE FROM content_usage WHERE screen_count = 0;
END $$;

CREATE FUNCTION update_content_usage() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        PERFORM add_content_usage(array_agg(deltas::content_usage_delta)) FROM (
            SELECT group_ids, additional_playlist_ids || playlist_id || group_playlist_ids, content_override, sum(step)
            FROM (SELECT *, -1 AS step FROM old_rows UNION ALL SELECT *, 1 FROM new_rows) AS versions
            GROUP BY 1, 2, 3 HAVING sum(step) <> 0
        ) AS deltas;
    ELSE
        PERFORM add_content_usage(array_agg(deltas::content_usage_delta)) FROM (
            SELECT group_ids, additional_playlist_ids || playlist_id || group_playlist_ids, content_override,
                   count(*) * CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
            FROM changed_rows GROUP BY 1, 2, 3
        ) AS deltas;
    END IF;

    RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_usage AFTER INSERT ON screens REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_content_usage();
CREATE TRIGGER remove_deleted_usage AFTER DELETE ON screens REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_content_usage();
CREATE TRIGGER replace_updated_usage AFTER UPDATE ON screens REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_content_usage();

SELECT add_content_usage(array_agg(
    (group_ids, additional_playlist_ids || playlist_id || group_playlist_ids, content_override, 1)::content_usage_delta
)) FROM screens;

-- Who created a playlist, a media item or a folder. A row outlives its record, so that a restored record keeps its creator.
CREATE TABLE record_creators (
    record_id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON record_creators (user_id);

-- minute_plays by screen, for users who are limited to groups. One row has the 60 counts of an hour.
CREATE TABLE hourly_screen_plays (
    screen_id uuid NOT NULL,
    epoch_hour integer NOT NULL,
    plays_by_minute integer[] NOT NULL,
    PRIMARY KEY (screen_id, epoch_hour)
) WITH (fillfactor = 80);

CREATE INDEX ON alerts (account_id) WHERE type = 'storage_low';
