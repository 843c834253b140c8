-- The earliest time at which a refresh may publish new pictures of a web page.
ALTER TABLE media ADD COLUMN snapshot_allowed_at timestamptz;
