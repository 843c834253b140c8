-- Tells a signed-out phone that the user of its waiting uploads was deleted. A user that the database merely lacks, as after a restore, erases nothing.
CREATE TABLE deleted_users (id_hash bytea PRIMARY KEY);
