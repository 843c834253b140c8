-- Maps each kind of rendition to the key of the current version's first page. Triggers maintain this copy, because a join with renditions
-- doubles the query time of a list.
ALTER TABLE media ADD keys_by_kind jsonb;

CREATE FUNCTION read_keys_by_kind(item media) RETURNS jsonb LANGUAGE sql STABLE AS $$
    SELECT jsonb_object_agg(kind, key ORDER BY key) FROM renditions
    WHERE media_id = item.id AND version = item.version AND page = 1 AND kind <> 'original'
$$;

CREATE FUNCTION set_keys_by_kind() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.keys_by_kind = read_keys_by_kind(NEW);
    RETURN NEW;
END
$$;

CREATE FUNCTION update_keys_by_kind() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE media SET keys_by_kind = read_keys_by_kind(media)
    WHERE id = ANY(ARRAY(SELECT media_id FROM changed_rows)) AND keys_by_kind IS DISTINCT FROM read_keys_by_kind(media);
    RETURN NULL;
END
$$;

CREATE TRIGGER set_keys BEFORE UPDATE OF version ON media FOR EACH ROW EXECUTE FUNCTION set_keys_by_kind();
CREATE TRIGGER copy_inserted AFTER INSERT ON renditions REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_keys_by_kind();
CREATE TRIGGER copy_updated AFTER UPDATE ON renditions REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_keys_by_kind();
CREATE TRIGGER copy_deleted AFTER DELETE ON renditions REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_keys_by_kind();

UPDATE media SET keys_by_kind = read_keys_by_kind(media);
