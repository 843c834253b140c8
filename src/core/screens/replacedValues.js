import {diffScreens} from '@vitrina/contract';

/** A change to more screens than this is confirmed first. */
export const MAX_UNCONFIRMED_SCREEN_COUNT = 10;

function diffTransition({screen, nextScreen}) {
    const {before, after, isChanged} = diffScreens(screen, nextScreen);

    return String(screen.groupPlaylistIds) === String(nextScreen.groupPlaylistIds)
        ? {before, after, isChanged}
        : {
              before: {...before, groupPlaylistIds: screen.groupPlaylistIds},
              after: {...after, groupPlaylistIds: nextScreen.groupPlaylistIds},
              isChanged: true,
          };
}

/**
 * Returns the number of screens that a write changes, and each distinct value that it replaces, the most frequent first.
 *
 * @param {Array<{screen: Screen, nextScreen: Screen}>} transitions
 * @returns {{screenCount: number, replacements: Array<{field: string, before: *, after: *, screenCount: number}>}}
 */
export function listReplacedValues(transitions) {
    const differences = transitions.map(diffTransition).filter(({isChanged}) => isChanged);
    const replacementByKey = new Map();

    for (const {before, after} of differences) {
        for (const field of Object.keys(after)) {
            const values = {field, before: before[field], after: after[field]};
            const key = JSON.stringify(values);

            replacementByKey.set(key, {...values, screenCount: (replacementByKey.get(key)?.screenCount ?? 0) + 1});
        }
    }

    return {
        screenCount: differences.length,
        replacements: [...replacementByKey.values()].sort((first, second) => second.screenCount - first.screenCount),
    };
}
