-- What operators set.
CREATE TABLE screens (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 1,
    name text COLLATE natural_order NOT NULL,
    rotation smallint NOT NULL DEFAULT 0,
    resize_mode text NOT NULL DEFAULT 'fit',
    sound_enabled boolean NOT NULL DEFAULT false,
    time_zone text NOT NULL DEFAULT 'UTC',
    locale text NOT NULL DEFAULT 'en',
    playlist_id uuid,
    additional_playlist_ids uuid[] NOT NULL DEFAULT '{}',
    override_media_id uuid,
    override_expires_at timestamptz,
    operating_hours jsonb,
    -- Identifies the request of the latest restart, so that a retry of it sends no second command.
    restart_id uuid,
    config_version integer NOT NULL DEFAULT 1,
    config_changed_at timestamptz NOT NULL
) WITH (fillfactor = 45);
CREATE INDEX ON screens (account_id, name, id);
-- The playlist columns have no index, so that assigning a playlist to thousands of screens is a heap-only update.
CREATE INDEX ON screens (override_media_id) WHERE override_media_id IS NOT NULL;
CREATE TRIGGER count_inserted AFTER INSERT ON screens REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_row_count('screen_count');
CREATE TRIGGER count_deleted AFTER DELETE ON screens REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_row_count('screen_count');

-- What each screen's player reports. A separate table, so that heartbeats never wait for an operator's write.
-- A statement that changes several rows must lock them in screen_id order, or skip locked rows.
CREATE TABLE players (
    screen_id uuid PRIMARY KEY REFERENCES screens ON DELETE CASCADE,
    account_id uuid NOT NULL,
    revision bigint NOT NULL DEFAULT 0,
    token_hash bytea NOT NULL UNIQUE,
    -- Identifies the request that paired this player, so that a retry of it succeeds.
    pairing_id uuid,
    player_version text NOT NULL,
    resolution text NOT NULL,
    sound_blocked boolean NOT NULL DEFAULT false,
    offline_capable boolean,
    applied_config_version integer NOT NULL DEFAULT 0,
    -- True from pairing until the player is next heard from.
    is_pending boolean NOT NULL DEFAULT true,
    last_seen_at timestamptz NOT NULL,
    -- True once the event for the current outage has been published. The status itself is derived from last_seen_at.
    is_offline_published boolean NOT NULL DEFAULT false,
    screenshot_key text,
    screenshot_thumbnail_key text,
    screenshot_at timestamptz
) WITH (fillfactor = 45);
CREATE INDEX ON players (account_id);

-- Unpaired players. Pairing deletes the row and moves its token to players.
CREATE TABLE player_registrations (
    pairing_code text PRIMARY KEY,
    token_hash bytea NOT NULL UNIQUE,
    address_hash bytea NOT NULL,
    player_version text NOT NULL,
    resolution text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON player_registrations (address_hash, expires_at);
