CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    -- Null once the user is deleted. The row stays until the periodic task has released its storage and its files.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    -- Of the command that stores the finished file.
    command_id uuid NOT NULL,
    metadata jsonb NOT NULL,
    size_bytes bigint NOT NULL,
    received_bytes bigint NOT NULL CHECK (received_bytes <= size_bytes),
    -- Included in accounts.storage_used_bytes.
    reserved_bytes bigint NOT NULL,
    -- Null until the upload is complete.
    media_id uuid REFERENCES media ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    lock_id uuid,
    lock_expires_at timestamptz NOT NULL DEFAULT '-infinity',
    is_lock_requested boolean NOT NULL DEFAULT false
);

CREATE INDEX ON uploads (account_id);
CREATE INDEX ON uploads (user_id);
CREATE INDEX ON uploads (media_id);
CREATE INDEX ON uploads (expires_at);

CREATE TABLE upload_parts (
    upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
    start_offset bigint NOT NULL,
    key text NOT NULL,
    PRIMARY KEY (upload_id, start_offset)
);
