-- A null crop_allowed selects the default of the item's type.
ALTER TABLE media ADD crop_allowed boolean, ADD focal_point jsonb;
