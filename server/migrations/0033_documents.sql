-- Ready documents only: the key of each page's primary rendition, in order, so that a list needs no join.
ALTER TABLE media ADD page_keys text[];
