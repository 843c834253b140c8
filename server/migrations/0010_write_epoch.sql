-- The highest Write-Epoch among the session's committed writes.
ALTER TABLE sessions ADD COLUMN write_epoch bigint NOT NULL DEFAULT 0;
