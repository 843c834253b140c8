import {CLONE_TTL_MS} from '../screens/registrations.js';
import {updatePlayers} from './presence.js';

const MAX_LISTED_CODE_COUNT = 50;
const REFRESH_INTERVAL_MS = 2_000;
// Longer than a restart of a player or of a server process.
const PRESENCE_TIMEOUT_MS = 30_000;

const STORE_PRESENCE = `
    UPDATE player_registrations SET clone_seen_at = $2, expires_at = $3
    WHERE pairing_code IN (
        SELECT pairing_code FROM player_registrations
        WHERE pairing_code = ANY($1) AND cloned_screen_id IS NOT NULL AND coalesce(clone_seen_at < $4, true) FOR NO KEY UPDATE SKIP LOCKED
    )`;

const STORE_CLONE_CODES = `
    UPDATE players SET clone_codes = codes, revision = revision + 1
    FROM (
        SELECT screen_id, codes FROM players, LATERAL (
            SELECT ARRAY(
                SELECT pairing_code FROM player_registrations WHERE cloned_screen_id = screen_id AND clone_seen_at > $1
                ORDER BY 1 LIMIT ${MAX_LISTED_CODE_COUNT}
            ) AS codes
        ) AS clones
        WHERE codes <> clone_codes AND screen_id = ANY(ARRAY(
            SELECT cloned_screen_id FROM player_registrations WHERE cloned_screen_id IS NOT NULL
            UNION SELECT screen_id FROM players WHERE clone_codes <> '{}'
        ))
        FOR NO KEY UPDATE OF players SKIP LOCKED
    ) AS changes
    WHERE players.screen_id = changes.screen_id
    RETURNING account_id, players.screen_id, true AS is_changed`;

/** Keeps the codes of this process's connected clones valid, and each Screen's `cloneCodes` up to date. */
export function trackClonePresence({clock, database, scheduler}, {registry}) {
    scheduler.addTask('refreshCloneCodes', REFRESH_INTERVAL_MS, async () => {
        const cloneCodes = [...registry.connections].filter(({cloneCode}) => cloneCode).map(({cloneCode}) => cloneCode);
        const now = clock.now();
        const addToNow = (offsetMs) => new Date(now.getTime() + offsetMs);

        if (cloneCodes.length > 0) {
            await database.query(STORE_PRESENCE, [cloneCodes, now, addToNow(CLONE_TTL_MS), addToNow(-PRESENCE_TIMEOUT_MS / 3)]);
        }

        await updatePlayers(database, STORE_CLONE_CODES, [addToNow(-PRESENCE_TIMEOUT_MS)]);
    });
}
