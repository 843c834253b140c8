-- The files that copy-media has written to a bucket, so that its next run deletes the copies of those that were deleted meanwhile.
CREATE TABLE copied_files (key text PRIMARY KEY);

-- Set before the store is asked to delete the file. It can then no longer be retained.
ALTER TABLE unreferenced_files ADD is_deleting boolean NOT NULL DEFAULT false;
