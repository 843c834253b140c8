-- The liveness lock ids of the processes that have a socket of the player.
ALTER TABLE players ADD connection_owner_ids text[] NOT NULL DEFAULT '{}';
-- Screens gain isConnected, so the copies that apps have cached must be replaced.
UPDATE players SET revision = revision + 1;

-- Commands whose request waits for the player's confirmation. A row is never sent again. It is confirmed once both flags are true.
-- A statement that changes several rows must lock them in primary key order, or skip locked rows.
CREATE TABLE awaited_commands (
    screen_id uuid NOT NULL REFERENCES screens ON DELETE CASCADE,
    command_id uuid NOT NULL,
    name text NOT NULL,
    sent_at timestamptz NOT NULL,
    is_received boolean NOT NULL DEFAULT false,
    is_executed boolean NOT NULL DEFAULT false,
    PRIMARY KEY (screen_id, command_id)
);
CREATE INDEX ON awaited_commands (command_id);

-- Null selects the user's locale.
ALTER TABLE push_devices ADD locale text;
