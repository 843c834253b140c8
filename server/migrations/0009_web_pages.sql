ALTER TABLE media
    -- A digest of both snapshots, so that an unchanged page causes no write.
    ADD COLUMN snapshot_digest text,
    -- Changes with each render that an operator asks for, so that the result of an earlier one is discarded.
    ADD COLUMN render_id uuid,
    ADD COLUMN render_queued_at timestamptz;
CREATE INDEX ON media (render_queued_at) WHERE type = 'webpage';
