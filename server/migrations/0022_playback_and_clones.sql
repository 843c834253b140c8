-- device is the Screen's field. clone_codes lists the pairing codes of the player's connected clones.
ALTER TABLE players ADD device jsonb, ADD failing_since timestamptz, ADD clone_codes text[] NOT NULL DEFAULT '{}';
CREATE INDEX ON players (failing_since) WHERE failing_since IS NOT NULL;
CREATE INDEX ON players (screen_id) WHERE clone_codes <> '{}';

ALTER TABLE alerts DROP CONSTRAINT alerts_type_check,
    ADD CHECK (type IN ('screen_offline', 'playback_failed', 'player_update', 'storage_low'));
CREATE UNIQUE INDEX ON alerts (screen_id) WHERE is_open AND type = 'playback_failed';
UPDATE users SET muted_alert_types = array_append(muted_alert_types, 'playback_failed') WHERE 'screen_offline' = ANY(muted_alert_types);

-- A clone is a device whose storage was copied from a paired player. It has a token of its own, and gets that screen's configs until it is
-- paired. clone_seen_at is the last time that a process had its socket.
ALTER TABLE player_registrations ADD cloned_screen_id uuid, ADD clone_seen_at timestamptz;
CREATE INDEX ON player_registrations (cloned_screen_id) WHERE cloned_screen_id IS NOT NULL;

-- The tokens of a screen's clones end with the token from which they derive. A player that has become a clone keeps its token.
CREATE OR REPLACE FUNCTION revoke_player_token() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM player_registrations WHERE token_hash = OLD.token_hash AND cloned_screen_id = OLD.screen_id) THEN
        WITH clones AS (DELETE FROM player_registrations WHERE cloned_screen_id = OLD.screen_id RETURNING token_hash)
        INSERT INTO revoked_player_tokens SELECT token_hash FROM clones UNION SELECT OLD.token_hash ON CONFLICT DO NOTHING;
    END IF;

    RETURN NULL;
END $$;
