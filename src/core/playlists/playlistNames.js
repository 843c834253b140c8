import {countCodePoints, LIMITS, truncateText} from '@vitrina/contract';
import {findUnusedName} from 'core/primitives/findUnusedName';

/** Returns an unused "Lunch (copy)" or "Lunch (copy 2)", with `name` shortened to keep it within the length limit. */
export function findCopyName(playlists, name, copyLabel) {
    return findUnusedName(playlists, (number) => {
        const suffix = number === 1 ? ` (${copyLabel})` : ` (${copyLabel} ${number})`;

        return truncateText(name, LIMITS.nameLength - countCodePoints(suffix)) + suffix;
    });
}
