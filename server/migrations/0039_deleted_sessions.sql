-- Tells a phone that its user or account was deleted, so that it erases its upload queue. It identifies neither.
CREATE TABLE deleted_sessions (
    refresh_token_hash bytea PRIMARY KEY,
    subject text NOT NULL CHECK (subject IN ('user', 'account')),
    expires_at timestamptz NOT NULL
);
