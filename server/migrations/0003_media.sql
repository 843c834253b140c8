CREATE TABLE folders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 1,
    parent_id uuid REFERENCES folders,
    name text COLLATE natural_order NOT NULL
);
CREATE INDEX ON folders (account_id, name, id);
CREATE INDEX ON folders (parent_id);

CREATE TABLE media (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 1,
    folder_id uuid REFERENCES folders,
    name text COLLATE natural_order NOT NULL,
    type text NOT NULL CHECK (type IN ('image', 'video', 'webpage')),
    status text NOT NULL CHECK (status IN ('processing', 'ready', 'failed')),
    update_pending boolean NOT NULL DEFAULT false,
    failure_code text,
    size_bytes bigint NOT NULL DEFAULT 0,
    width integer,
    height integer,
    duration_sec double precision,
    uploaded_at timestamptz NOT NULL,
    original_key text,
    rendition_key text,
    thumbnail_key text,
    -- Clockwise degrees from the original to the rendition.
    original_rotation smallint NOT NULL DEFAULT 0,
    -- The conversion that is queued or running, and its input. pending_original_key is null when it only rotates the original.
    conversion_id uuid,
    pending_original_key text,
    pending_size_bytes bigint NOT NULL DEFAULT 0,
    pending_rotation smallint,
    -- Web pages only.
    page_url text,
    hide_overlays boolean NOT NULL DEFAULT false,
    display_mode text CHECK (display_mode IN ('live', 'snapshot')),
    landscape_snapshot_key text,
    portrait_snapshot_key text
);
CREATE INDEX ON media (account_id, name, id);
CREATE INDEX ON media (folder_id);
CREATE INDEX ON media (conversion_id) WHERE conversion_id IS NOT NULL;
CREATE TRIGGER count_inserted AFTER INSERT ON media REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_row_count('media_count');
CREATE TRIGGER count_deleted AFTER DELETE ON media REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_row_count('media_count');

-- The replacements and rotations that were accepted, so that a retry with the same Idempotency-Key changes nothing.
CREATE TABLE media_operations (
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (media_id, id)
);
