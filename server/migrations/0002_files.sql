CREATE TABLE unreferenced_files (
    key text PRIMARY KEY,
    -- The liveness lock of the process that is writing the file; null for a released file.
    owner_id text,
    delete_after timestamptz NOT NULL
);
