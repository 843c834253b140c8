ALTER TABLE users ADD muted_alert_types text[] NOT NULL DEFAULT '{}';

-- A registration ends with its session: at sign-out, at a password change and at expiry.
CREATE TABLE push_devices (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    installation_id text NOT NULL UNIQUE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    token text NOT NULL
);
CREATE INDEX ON push_devices (session_id);
CREATE INDEX ON push_devices (token);

-- One row per device. It is worded at delivery, from those of its alerts that are still open.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    device_id bigint NOT NULL REFERENCES push_devices ON DELETE CASCADE,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    created_at timestamptz NOT NULL,
    type text NOT NULL,
    alert_ids uuid[] NOT NULL
);
CREATE INDEX ON notifications (device_id, sequence_number);
