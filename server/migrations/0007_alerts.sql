-- Alerts and their read state are written in account transactions, so an account's sequence values commit in rising order.
CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    revision bigint NOT NULL DEFAULT 1,
    type text NOT NULL CHECK (type IN ('screen_offline', 'player_update', 'storage_low')),
    screen_id uuid REFERENCES screens ON DELETE SET NULL,
    screen_name text COLLATE natural_order,
    offline_since timestamptz,
    available_version text,
    storage_percent integer,
    created_at timestamptz(3) NOT NULL,
    resolved_at timestamptz,
    -- An alert also ends, unresolved, when its screen is unpaired.
    is_open boolean NOT NULL GENERATED ALWAYS AS (resolved_at IS NULL AND (screen_id IS NOT NULL OR type = 'storage_low')) STORED,
    is_notified boolean NOT NULL DEFAULT false,
    UNIQUE (screen_id, available_version)
);
CREATE INDEX ON alerts (account_id, created_at, sequence_number);
CREATE INDEX ON alerts (account_id, sequence_number);
CREATE INDEX ON alerts (account_id, type) WHERE is_open AND NOT is_notified;
CREATE INDEX ON alerts (screen_id) WHERE is_open AND type = 'player_update';
CREATE UNIQUE INDEX ON alerts (screen_id) WHERE is_open AND type = 'screen_offline';
CREATE UNIQUE INDEX ON alerts (account_id) WHERE is_open AND type = 'storage_low';

CREATE SEQUENCE alert_read_revisions;

-- "Mark all read": the user has read every alert up to this sequence number.
CREATE TABLE alert_read_watermarks (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    sequence_number bigint NOT NULL,
    revision bigint NOT NULL DEFAULT nextval('alert_read_revisions')
);

-- Single alerts that the user has marked since. A row overrides the watermark.
CREATE TABLE alert_read_flags (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT nextval('alert_read_revisions'),
    is_read boolean NOT NULL,
    PRIMARY KEY (user_id, alert_id)
);
CREATE INDEX ON alert_read_flags (alert_id);
