import {countCodePoints, LIMITS, truncateText} from '@vitrina/contract';

/** Returns the first of `formatName(1)`, `formatName(2)`, … that none of `playlists` has. */
export function findUnusedName(playlists, formatName) {
    const usedNames = new Set(playlists.map(({name}) => name));
    let number = 1;

    while (usedNames.has(formatName(number))) {
        number += 1;
    }

    return formatName(number);
}

/** Returns an unused "Lunch (copy)" or "Lunch (copy 2)", with `name` shortened to keep it within the length limit. */
export function findCopyName(playlists, name, copyLabel) {
    return findUnusedName(playlists, (number) => {
        const suffix = number === 1 ? ` (${copyLabel})` : ` (${copyLabel} ${number})`;

        return truncateText(name, LIMITS.nameLength - countCodePoints(suffix)) + suffix;
    });
}
