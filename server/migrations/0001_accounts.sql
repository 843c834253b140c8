-- Compares digits as numbers: "Till 2" precedes "Till 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    revision bigint NOT NULL DEFAULT 1,
    storage_quota_bytes bigint NOT NULL CHECK (storage_quota_bytes > 0),
    storage_used_bytes bigint NOT NULL DEFAULT 0 CHECK (storage_used_bytes >= 0),
    -- Checking a limit reads these instead of counting the account's rows.
    screen_count integer NOT NULL DEFAULT 0,
    media_count integer NOT NULL DEFAULT 0
);

-- The argument names the column of accounts.
CREATE FUNCTION update_row_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format(
        'UPDATE accounts SET %1$I = %1$I + $1 * row_count
         FROM (SELECT account_id, count(*) AS row_count FROM changed_rows GROUP BY 1) AS changes WHERE id = account_id',
        TG_ARGV[0]
    ) USING CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;

    RETURN NULL;
END $$;

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 1,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('operator', 'viewer')),
    locale text NOT NULL,
    password_hash text NOT NULL
);
CREATE INDEX ON users (account_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    access_token_hash bytea NOT NULL UNIQUE,
    access_expires_at timestamptz NOT NULL,
    refresh_token_hash bytea NOT NULL UNIQUE,
    refresh_expires_at timestamptz NOT NULL,
    -- Lets a client that lost the response to its refresh still sign out.
    previous_refresh_token_hash bytea UNIQUE,
    -- The hash of the previous refresh token together with the Idempotency-Key of its use.
    retry_hash bytea UNIQUE
);
CREATE INDEX ON sessions (user_id);

-- The columns are those that rate-limiter-flexible requires.
CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);
