-- "#rrggbb" when the edges of the picture have one colour. Otherwise the item has a rendition of the kind 'backdrop'.
ALTER TABLE media ADD backdrop_color text;

-- The latest `playback` of the player's status message.
ALTER TABLE players ADD playback jsonb;

-- The files that screens need or recently needed, beside the primary renditions.
CREATE TABLE rendition_requests (
    -- Names the item, its version, the page and the format. Also the key of the request's job.
    id text PRIMARY KEY,
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    account_id uuid NOT NULL,
    task_name text NOT NULL,
    priority integer NOT NULL,
    -- 'published' once the screens that need the file have a new configVersion.
    status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'started', 'rendered', 'published')),
    -- The file that is deleted with this row.
    rendition_key text,
    used_at timestamptz NOT NULL
);
CREATE INDEX ON rendition_requests (media_id);
CREATE INDEX ON rendition_requests (account_id, used_at);
CREATE INDEX ON rendition_requests (status, account_id, task_name) WHERE status <> 'published';

-- A player's reports are stored in batches across accounts, outside any command.
CREATE FUNCTION enqueue_rendition_plan() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM graphile_worker.add_job(
        'planRenditions',
        json_build_object('accountId', NEW.account_id, 'screenIds', ARRAY[NEW.screen_id], 'isPlayerChange', true),
        job_key => 'planRenditions:' || NEW.screen_id,
        priority => -1
    );
    RETURN NULL;
END
$$;

CREATE TRIGGER plan_renditions AFTER UPDATE OF resolution, playback ON players FOR EACH ROW
WHEN (OLD.resolution <> NEW.resolution OR (NEW.playback @> '{"isStorageFull": true}' AND OLD.playback @> '{"isStorageFull": true}' IS NOT TRUE))
EXECUTE FUNCTION enqueue_rendition_plan();
