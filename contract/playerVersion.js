import coerceVersion from 'semver/functions/coerce.js';
import isLowerVersion from 'semver/functions/lt.js';
import parseVersion from 'semver/functions/parse.js';

// Raise it with each change of the config message, or of its meaning, that an older player would ignore.
const MIN_COMPATIBLE_PLAYER_VERSION = '1.1.0';

/** A `playerVersion` that contains no version number counts as outdated. */
export function isPlayerOutdated(playerVersion, latestVersion) {
    return isLowerVersion(parseVersion(playerVersion) ?? coerceVersion(playerVersion) ?? '0.0.0', latestVersion);
}

/** Returns true when the screen's player confirms configs that it does not understand. A restart loads the current player. */
export function isPlayerRestartRequired({playerVersion}) {
    return isPlayerOutdated(playerVersion, MIN_COMPATIBLE_PLAYER_VERSION);
}
