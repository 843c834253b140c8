ALTER TABLE users
    DROP CONSTRAINT users_role_check,
    ADD CONSTRAINT users_role_check CHECK (role IN ('operator', 'editor', 'viewer')),
    ADD COLUMN is_owner boolean NOT NULL DEFAULT false,
    -- NULL is all screens, and an empty array none.
    ADD COLUMN group_ids uuid[],
    ADD CONSTRAINT users_owner_check CHECK (NOT is_owner OR (role = 'operator' AND group_ids IS NULL));

-- An account with several operators has no owner until the admin command set-owner names one.
UPDATE users SET is_owner = true, revision = revision + 1
WHERE role = 'operator' AND account_id IN (SELECT account_id FROM users WHERE role = 'operator' GROUP BY 1 HAVING count(*) = 1);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    -- With the request's Idempotency-Key, which is not stored, this yields the token again.
    token_salt text NOT NULL,
    role text NOT NULL CHECK (role IN ('operator', 'editor', 'viewer')),
    group_ids uuid[],
    label text,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON invitations (account_id);
CREATE INDEX ON invitations (created_by);
