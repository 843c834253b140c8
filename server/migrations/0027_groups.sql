CREATE TABLE groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 1,
    name text COLLATE natural_order NOT NULL
);
CREATE INDEX ON groups (account_id, name, id);

CREATE TABLE playlist_groups (
    playlist_id uuid NOT NULL REFERENCES playlists ON DELETE CASCADE,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    -- Higher for a later assignment.
    assignment_number bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (playlist_id, group_id)
);
CREATE INDEX ON playlist_groups (group_id);

-- group_playlist_ids is derived from group_ids and playlist_groups, so that reading a screen needs no join.
ALTER TABLE screens ADD group_ids uuid[] NOT NULL DEFAULT '{}', ADD group_playlist_ids uuid[] NOT NULL DEFAULT '{}';

-- The index of screens.group_ids by group, written only by the triggers below. An index on screens itself would slow bulk assignments.
CREATE TABLE screen_groups (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    screen_id uuid NOT NULL REFERENCES screens ON DELETE CASCADE,
    PRIMARY KEY (group_id, screen_id)
);
CREATE INDEX ON screen_groups (screen_id);

CREATE FUNCTION index_screen_groups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT OLD.group_ids <@ NEW.group_ids THEN
        DELETE FROM screen_groups WHERE screen_id = NEW.id AND group_id <> ALL(NEW.group_ids);
    END IF;

    INSERT INTO screen_groups (group_id, screen_id) SELECT unnest(NEW.group_ids), NEW.id ON CONFLICT DO NOTHING;

    RETURN NULL;
END
$$;

CREATE TRIGGER index_inserted_groups AFTER INSERT ON screens
    FOR EACH ROW WHEN (NEW.group_ids <> '{}') EXECUTE FUNCTION index_screen_groups();
CREATE TRIGGER index_updated_groups AFTER UPDATE OF group_ids ON screens
    FOR EACH ROW WHEN (OLD.group_ids <> NEW.group_ids) EXECUTE FUNCTION index_screen_groups();
