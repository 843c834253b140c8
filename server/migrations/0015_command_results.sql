-- The records to which a request with an Idempotency-Key was applied. command_id is derived from the key.
CREATE TABLE command_results (
    record_id uuid NOT NULL,
    command_id uuid NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    action text NOT NULL,
    PRIMARY KEY (record_id, command_id)
);
CREATE INDEX ON command_results (account_id);

-- A record that was created with a key has the command's id, which is a UUID of version 5.
INSERT INTO command_results
SELECT id, id, account_id, action FROM (
    SELECT id, account_id, 'folders.create' AS action FROM folders
    UNION ALL SELECT id, account_id, 'media.create' FROM media
    UNION ALL SELECT id, account_id, 'playlists.create' FROM playlists
    UNION ALL SELECT id, account_id, 'screens.pair' FROM screens
) AS records
WHERE substr(id::text, 15, 1) = '5';

-- media_operations does not distinguish replacements from rotations.
INSERT INTO command_results
SELECT id, restart_id, account_id, 'screens.restart' FROM screens WHERE restart_id IS NOT NULL
UNION ALL SELECT screen_id, pairing_id, account_id, 'screens.pair' FROM players WHERE pairing_id <> screen_id
UNION ALL SELECT media_id, media_operations.id, account_id, 'media.update' FROM media_operations JOIN media ON media.id = media_id;
