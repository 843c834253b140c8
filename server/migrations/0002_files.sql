CREATE TABLE unreferenced_files (
    key text PRIMARY KEY,
    -- The liveness lock of the process that is writing the file; null for a released file.
    owner_id text,
    delete_after timestamptz NOT NULL
);
-- The table holds about six superseded screenshot files per screen, and is searched every two seconds.
CREATE INDEX ON unreferenced_files (delete_after);
CREATE INDEX ON unreferenced_files (owner_id) WHERE owner_id IS NOT NULL;
