-- A queue limits its jobs by two flags, "<task>" and "<task>:<account id>". See platform/jobs/queueAdmission.js.
-- graphile-worker has no function that sets the flags of a stored job.
UPDATE graphile_worker._private_jobs AS stored
SET flags = jsonb_build_object(
    jobs.task_identifier,
    true,
    concat(
        jobs.task_identifier,
        ':',
        coalesce(stored.payload ->> 'accountId', (SELECT account_id::text FROM media WHERE conversion_id = (stored.payload ->> 'conversionId')::uuid))
    ),
    true
)
FROM graphile_worker.jobs
WHERE jobs.id = stored.id;

CREATE OR REPLACE FUNCTION enqueue_rendition_plan() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM graphile_worker.add_job(
        'planRenditions',
        json_build_object('accountId', NEW.account_id, 'screenIds', ARRAY[NEW.screen_id], 'isPlayerChange', true),
        job_key => 'planRenditions:' || NEW.screen_id,
        priority => -1,
        flags => ARRAY['planRenditions', 'planRenditions:' || NEW.account_id]
    );
    RETURN NULL;
END
$$;
