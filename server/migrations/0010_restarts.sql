-- Identifies the request of the latest restart, so that a retry of it sends no second command.
ALTER TABLE screens ADD restart_id uuid;
