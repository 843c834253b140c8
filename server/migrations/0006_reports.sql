-- Plays are stored only as totals. No table here has a foreign key: totals outlive their screens and media, and recording them takes no
-- lock that an operator's write needs.

-- The API's PlayRecord. `date` is the screen's local date.
CREATE TABLE daily_plays (
    account_id uuid NOT NULL,
    screen_id uuid NOT NULL,
    media_id uuid NOT NULL,
    plays bigint NOT NULL,
    duration_ms bigint NOT NULL,
    seconds_played bigint NOT NULL GENERATED ALWAYS AS (round(duration_ms / 1000.0)) STORED,
    date date NOT NULL,
    PRIMARY KEY (account_id, date, screen_id, media_id)
) WITH (fillfactor = 90);
CREATE INDEX ON daily_plays (screen_id, date);
CREATE INDEX ON daily_plays (media_id, date, screen_id);

-- Two sums of daily_plays, so that an unfiltered summary reads screens + media rows a day instead of screens × media.
CREATE TABLE daily_screen_plays (
    account_id uuid NOT NULL,
    screen_id uuid NOT NULL,
    plays bigint NOT NULL,
    seconds_played bigint NOT NULL,
    date date NOT NULL,
    PRIMARY KEY (account_id, date, screen_id)
) WITH (fillfactor = 90);

CREATE TABLE daily_media_plays (
    account_id uuid NOT NULL,
    media_id uuid NOT NULL,
    plays bigint NOT NULL,
    seconds_played bigint NOT NULL,
    date date NOT NULL,
    PRIMARY KEY (account_id, date, media_id)
) WITH (fillfactor = 90);

-- The Dashboard's rolling 24 hours.
CREATE TABLE minute_plays (
    account_id uuid NOT NULL,
    plays bigint NOT NULL,
    epoch_minute integer NOT NULL,
    PRIMARY KEY (account_id, epoch_minute)
) WITH (fillfactor = 90);

CREATE TABLE play_batches (
    screen_id uuid NOT NULL,
    received_at timestamptz NOT NULL,
    batch_id text COLLATE "C" NOT NULL,
    PRIMARY KEY (screen_id, batch_id)
);

-- The last name of each deleted screen and media item.
CREATE TABLE tombstones (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL,
    collection text NOT NULL,
    name text COLLATE natural_order NOT NULL,
    deleted_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON tombstones (account_id);

CREATE FUNCTION update_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' THEN
        INSERT INTO tombstones (id, account_id, collection, name) VALUES (OLD.id, OLD.account_id, TG_TABLE_NAME, OLD.name);
    ELSE
        -- An id derived from an Idempotency-Key is used again when its request is repeated after the deletion.
        DELETE FROM tombstones WHERE id = NEW.id;
    END IF;

    RETURN NULL;
END $$;

CREATE TRIGGER update_tombstone AFTER INSERT OR DELETE ON screens FOR EACH ROW EXECUTE FUNCTION update_tombstone();
CREATE TRIGGER update_tombstone AFTER INSERT OR DELETE ON media FOR EACH ROW EXECUTE FUNCTION update_tombstone();

-- Every screen and media item that a report can name.
CREATE VIEW report_subjects AS
    SELECT id, account_id, 'screens'::text AS collection, name, false AS is_deleted FROM screens
    UNION ALL SELECT id, account_id, 'media'::text, name, false FROM media
    UNION ALL SELECT id, account_id, collection, name, true FROM tombstones;
