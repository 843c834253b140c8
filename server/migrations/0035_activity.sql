CREATE TABLE activity_entries (
    -- Commands lock their account, so within one this is the order of the commits.
    sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    -- Null for the administrator. It has no foreign key, because an entry outlasts its user.
    user_id uuid,
    action text NOT NULL,
    -- Who reads the entry: every user, those with all screens, or owners. Whoever has one of its screens reads it too.
    audience text NOT NULL CHECK (audience IN ('everyone', 'unlimited', 'owners')),
    -- The targets that reverts have restored.
    restored_ids uuid[] NOT NULL DEFAULT '{}',
    -- True after a revert by a user who saw every target.
    is_reverted boolean NOT NULL DEFAULT false,
    reverted_by uuid,
    -- The response of the latest revert, and that command's id, for a repeated request.
    last_revert jsonb,
    UNIQUE (account_id, id)
);

CREATE INDEX ON activity_entries (account_id, audience, sequence);
CREATE INDEX ON activity_entries (account_id, user_id, audience, sequence);
CREATE INDEX ON activity_entries (created_at);

-- Each distinct selection of records, stored once. Another write to the same 10,000 screens adds no index entry for any of them.
CREATE TABLE activity_record_sets (
    -- Derived from the account and the sorted ids.
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    resource text NOT NULL,
    record_count integer NOT NULL,
    record_ids uuid[] NOT NULL,
    last_used_at timestamptz NOT NULL
);

-- Random ids do not compress.
ALTER TABLE activity_record_sets ALTER record_ids SET STORAGE EXTERNAL;

CREATE INDEX ON activity_record_sets (account_id);
CREATE INDEX ON activity_record_sets (last_used_at);
-- Every search would scan a pending list.
CREATE INDEX ON activity_record_sets USING gin (record_ids) WITH (fastupdate = off) WHERE resource = 'screens';

-- The LoggedChanges of contract/activity.js.
CREATE TABLE activity_changes (
    sequence bigint NOT NULL REFERENCES activity_entries ON DELETE CASCADE,
    position integer NOT NULL,
    set_id uuid NOT NULL REFERENCES activity_record_sets ON DELETE CASCADE,
    -- The entry's, for the filter by screen and user.
    user_id uuid,
    -- Null for a creation or a deletion.
    fields text[],
    summary jsonb NOT NULL,
    before jsonb,
    after jsonb,
    PRIMARY KEY (sequence, position)
);

CREATE INDEX ON activity_changes (set_id, sequence);
CREATE INDEX ON activity_changes (set_id, user_id, sequence);

-- The names of deleted records, and of users whom someone else removed. Entries hold only ids.
CREATE TABLE activity_names (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    resource text NOT NULL,
    name text NOT NULL,
    deleted_at timestamptz NOT NULL
);

CREATE INDEX ON activity_names (account_id, resource);
CREATE INDEX ON activity_names (deleted_at);

-- What a revert needs to restore a deleted item or a replaced file. Only the original is kept, and originals are never served.
CREATE TABLE retained_media (
    sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    media_id uuid NOT NULL,
    is_deleted boolean NOT NULL,
    -- Null for a type without an uploaded file.
    original_key text UNIQUE,
    size_bytes bigint NOT NULL,
    media_row jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON retained_media (account_id, sequence);
CREATE INDEX ON retained_media (media_id);
CREATE INDEX ON retained_media (expires_at);

-- A trigger also covers the cascade from a deleted account.
CREATE FUNCTION release_retained_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO unreferenced_files (key, delete_after)
    SELECT original_key, now() FROM deleted_rows WHERE original_key IS NOT NULL ON CONFLICT DO NOTHING;

    RETURN NULL;
END $$;

CREATE TRIGGER release_files AFTER DELETE ON retained_media REFERENCING OLD TABLE AS deleted_rows EXECUTE FUNCTION release_retained_files();

-- The focal point and the edits of an original that is being restored.
ALTER TABLE media ADD pending_restoration jsonb;

ALTER TABLE playlists ADD updated_by uuid;
