CREATE TABLE playlists (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 1,
    name text COLLATE natural_order NOT NULL,
    schedule jsonb,
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON playlists (account_id, name, id);

CREATE TABLE playlist_items (
    playlist_id uuid NOT NULL REFERENCES playlists ON DELETE CASCADE,
    position integer NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    -- Deferred, because the deletion of an account reaches its media before its playlists' items.
    media_id uuid NOT NULL REFERENCES media DEFERRABLE INITIALLY DEFERRED,
    duration_sec integer NOT NULL CHECK (duration_sec >= 1),
    -- True for a video saved without a duration before its length was known.
    is_duration_pending boolean NOT NULL DEFAULT false,
    PRIMARY KEY (playlist_id, position) DEFERRABLE
);
CREATE INDEX ON playlist_items (media_id);
