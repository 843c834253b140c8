-- Web pages only.
ALTER TABLE media
    ADD zoom double precision NOT NULL DEFAULT 1,
    -- The media type of the current version, when the address is a file.
    ADD linked_type text,
    -- A LinkState, which describes the latest download.
    ADD link_state jsonb,
    -- The earliest time for a refresh after the downloads so far.
    ADD download_allowed_at timestamptz;
