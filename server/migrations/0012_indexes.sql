-- The table holds about six superseded screenshot files per screen, and is searched every two seconds.
CREATE INDEX ON unreferenced_files (delete_after);
CREATE INDEX ON unreferenced_files (owner_id) WHERE owner_id IS NOT NULL;

-- The playlist columns have no index, so that assigning a playlist to thousands of screens is a heap-only update.
CREATE INDEX ON screens (override_media_id) WHERE override_media_id IS NOT NULL;
