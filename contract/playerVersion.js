import coerceVersion from 'semver/functions/coerce.js';
import isLowerVersion from 'semver/functions/lt.js';
import parseVersion from 'semver/functions/parse.js';

/** A `playerVersion` that contains no version number counts as outdated. */
export function isPlayerOutdated(playerVersion, latestVersion) {
    return isLowerVersion(parseVersion(playerVersion) ?? coerceVersion(playerVersion) ?? '0.0.0', latestVersion);
}
