-- With this index, each use of a set was not a heap-only update, and so added all of the set's ids to the GIN index again.
DROP INDEX activity_record_sets_last_used_at_idx;
