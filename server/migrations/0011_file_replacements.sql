-- The item's revision when its file, and the replacement that is being processed, were accepted. 0 for a first file.
ALTER TABLE media ADD file_revision bigint NOT NULL DEFAULT 0, ADD pending_file_revision bigint NOT NULL DEFAULT 0;

-- The durations that were set for a picture and for a shortened video, retained when a replacement of the file changes duration_sec.
ALTER TABLE playlist_items ADD still_duration_sec integer, ADD trimmed_duration_sec integer;
