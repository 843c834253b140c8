-- Checking a limit reads these instead of counting the account's rows.
ALTER TABLE accounts ADD screen_count integer NOT NULL DEFAULT 0, ADD media_count integer NOT NULL DEFAULT 0;

UPDATE accounts SET
    screen_count = (SELECT count(*) FROM screens WHERE account_id = accounts.id),
    media_count = (SELECT count(*) FROM media WHERE account_id = accounts.id);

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

CREATE TRIGGER count_inserted AFTER INSERT ON screens REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_row_count('screen_count');
CREATE TRIGGER count_deleted AFTER DELETE ON screens REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_row_count('screen_count');
CREATE TRIGGER count_inserted AFTER INSERT ON media REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_row_count('media_count');
CREATE TRIGGER count_deleted AFTER DELETE ON media REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_row_count('media_count');
