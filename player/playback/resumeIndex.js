import {getFileKey} from '../offline/mediaPaths.js';

function countCommonPrefix(firstIds, secondIds) {
    const mismatchIndex = firstIds.findIndex((id, index) => id !== secondIds[index]);

    return mismatchIndex === -1 ? firstIds.length : mismatchIndex;
}

/**
 * Maps each index of `previousIds` to its index in `nextIds`, or to undefined when it was removed. The same id can occur several times,
 * so the unchanged start and end are matched first, and the occurrences between them in order.
 */
function mapIndexes(previousIds, nextIds) {
    const prefixLength = countCommonPrefix(previousIds, nextIds);
    const suffixLength = countCommonPrefix(previousIds.slice(prefixLength).reverse(), nextIds.slice(prefixLength).reverse());
    const unmatchedIndexes = new Map(nextIds.map((id) => [id, []]));

    for (let index = prefixLength; index < nextIds.length - suffixLength; index++) {
        unmatchedIndexes.get(nextIds[index]).push(index);
    }

    return previousIds.map((id, index) => {
        if (index < prefixLength) {
            return index;
        }

        return index < previousIds.length - suffixLength ? unmatchedIndexes.get(id)?.shift() : index + nextIds.length - previousIds.length;
    });
}

/** Returns the index in `nextItems` of the item at `previousIndex`; if that was removed, of the next one that remains; else 0. */
export function findResumeIndex(previousItems, previousIndex, nextItems) {
    const [previousIds, nextIds] = [previousItems, nextItems].map((items) => items.map(getFileKey));

    return (
        mapIndexes(previousIds, nextIds)
            .slice(previousIndex)
            .find((index) => index !== undefined) ?? 0
    );
}
