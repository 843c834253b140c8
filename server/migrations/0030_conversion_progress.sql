-- From 0 to 1 while a long conversion runs, and otherwise null.
ALTER TABLE media ADD COLUMN conversion_progress real;
