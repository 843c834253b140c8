-- The values of the contract's SCREEN_SETTINGS, by name. A missing one has its default.
ALTER TABLE screens ADD settings jsonb NOT NULL DEFAULT '{}';

UPDATE screens SET settings = jsonb_build_object(
    'rotation', rotation, 'resizeMode', resize_mode, 'soundEnabled', sound_enabled, 'timeZone', time_zone, 'operatingHours', operating_hours
);

ALTER TABLE screens DROP rotation, DROP resize_mode, DROP sound_enabled, DROP time_zone, DROP operating_hours;

-- command_results has their values.
ALTER TABLE screens DROP restart_id;
ALTER TABLE players DROP pairing_id;

-- Deferred, because a command detaches the alerts after it has deleted their screen.
ALTER TABLE alerts DROP CONSTRAINT alerts_screen_id_fkey, ADD FOREIGN KEY (screen_id) REFERENCES screens DEFERRABLE INITIALLY DEFERRED;
