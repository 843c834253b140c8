-- When each screen's record begins: at its pairing, or now for an existing one.
CREATE TABLE uptime_records (
    screen_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
    started_at timestamptz NOT NULL
);
INSERT INTO uptime_records SELECT screen_id, now() FROM players;

CREATE FUNCTION start_uptime_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO uptime_records SELECT screen_id, last_seen_at FROM changed_rows;

    RETURN NULL;
END $$;

CREATE TRIGGER start_uptime_records AFTER INSERT ON players REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION start_uptime_records();

-- The outages that have ended. A current one follows from players.last_seen_at and failing_since.
CREATE TABLE outages (
    screen_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    type text NOT NULL CHECK (type IN ('offline', 'failing'))
);
CREATE INDEX ON outages (screen_id, ended_at) INCLUDE (started_at, type);

-- 120 seconds is OFFLINE_THRESHOLD_MS. A failure ends where an offline period starts, so a screen's outages do not overlap.
CREATE FUNCTION record_outages() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    was_offline boolean := NEW.last_seen_at - OLD.last_seen_at > interval '120 seconds';
    failure_ended_at timestamptz := CASE WHEN was_offline THEN OLD.last_seen_at ELSE NEW.last_seen_at END;
BEGIN
    IF was_offline THEN
        INSERT INTO outages VALUES (NEW.screen_id, OLD.last_seen_at, NEW.last_seen_at, 'offline');
    END IF;

    IF OLD.failing_since < failure_ended_at AND OLD.failing_since IS DISTINCT FROM NEW.failing_since THEN
        INSERT INTO outages VALUES (NEW.screen_id, OLD.failing_since, failure_ended_at, 'failing');
    END IF;

    RETURN NULL;
END $$;

-- An ordinary heartbeat does not meet the condition, so it calls no function and writes no row.
CREATE TRIGGER record_outages AFTER UPDATE OF last_seen_at, failing_since ON players FOR EACH ROW
WHEN (NEW.last_seen_at - OLD.last_seen_at > interval '120 seconds' OR OLD.failing_since IS DISTINCT FROM NEW.failing_since)
EXECUTE FUNCTION record_outages();

-- One row, which every server process updates.
CREATE TABLE server_heartbeat (last_seen_at timestamptz NOT NULL);
INSERT INTO server_heartbeat VALUES (now());

-- The periods in which no process did.
CREATE TABLE server_downtimes (
    started_at timestamptz NOT NULL,
    ended_at timestamptz PRIMARY KEY
);
