-- `hours` is the {operatingHours, timeZone} that a screen had until `ended_at`. Uptime counts earlier time by them.
CREATE TABLE previous_opening_hours (
    screen_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    ended_at timestamptz NOT NULL,
    hours jsonb NOT NULL,
    PRIMARY KEY (screen_id, ended_at)
);
