ALTER TABLE media
    -- The crop, trim and muting of the current version, or null without any.
    ADD edits jsonb,
    -- Those of the version that is being rendered after an edit or a rotation.
    ADD pending_edits jsonb,
    -- Describes the rendition of kind 'unedited'. It is null when edits is.
    ADD unedited jsonb,
    -- The revision that last edited, rotated or replaced the file.
    ADD edit_revision bigint NOT NULL DEFAULT 0;
