-- The Sign of an item of type sign. Its pictures are renditions.
ALTER TABLE media ADD sign jsonb;

CREATE INDEX ON media ((sign ->> 'photoMediaId')) WHERE sign IS NOT NULL;
