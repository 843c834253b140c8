ALTER TABLE users
    -- False only for an address that a user typed since this migration.
    ADD COLUMN is_email_confirmed boolean NOT NULL DEFAULT true,
    -- Not unique, so that nobody can reserve another person's address.
    ADD COLUMN pending_email text,
    ADD COLUMN is_alert_mail_enabled boolean NOT NULL DEFAULT false;

-- Both are NULL for an earlier session.
ALTER TABLE sessions ADD COLUMN created_at timestamptz, ADD COLUMN device_name text;

-- Links that reset a password, confirm an address or stop alert mail.
CREATE TABLE user_links (
    token_hash bytea PRIMARY KEY,
    path text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    email text NOT NULL,
    -- The owner who shared the link. NULL when it was mailed.
    created_by uuid REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON user_links (user_id);
CREATE INDEX ON user_links (created_by) WHERE created_by IS NOT NULL;
