ALTER TABLE playlist_items ADD schedule jsonb;
