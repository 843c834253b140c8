-- The tokens that were ended on purpose. Only these make a player erase its content, so rows are never deleted.
CREATE TABLE revoked_player_tokens (token_hash bytea PRIMARY KEY);

CREATE FUNCTION revoke_player_token() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO revoked_player_tokens VALUES (OLD.token_hash) ON CONFLICT DO NOTHING;

    RETURN NULL;
END $$;

-- Covers unpairing, the deletion of an account and the replacement of a player.
CREATE TRIGGER revoke_deleted_token AFTER DELETE ON players FOR EACH ROW EXECUTE FUNCTION revoke_player_token();
CREATE TRIGGER revoke_replaced_token AFTER UPDATE OF token_hash ON players
    FOR EACH ROW WHEN (OLD.token_hash <> NEW.token_hash) EXECUTE FUNCTION revoke_player_token();

-- For a day after its revocation, a token can still report the plays that its player had not sent.
CREATE TABLE final_play_grants (
    token_hash bytea PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    screen_id uuid NOT NULL,
    time_zone text NOT NULL,
    revoked_at timestamptz NOT NULL
);

-- The record whose deletion ends a released file's delay.
ALTER TABLE unreferenced_files ADD COLUMN record_id uuid;
CREATE INDEX ON unreferenced_files (record_id) WHERE record_id IS NOT NULL;
