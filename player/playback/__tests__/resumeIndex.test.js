import fc from 'fast-check';
import {findResumeIndex} from '../resumeIndex.js';

const createItems = (mediaIds) => [...mediaIds].map((mediaId) => ({mediaId}));
const mediaIdsArbitrary = fc.array(fc.constantFrom(...'ABCD'), {minLength: 1, maxLength: 8});

test.each([
    ['an item is inserted before it', 'ABC', 1, 'XABC', 2],
    ['it is moved', 'ABC', 2, 'CAB', 0],
    ['it is removed', 'ABCD', 2, 'ABD', 2],
    ['it is removed together with the first item', 'ABCDE', 3, 'BCE', 2],
    ['it is the last item and is removed', 'ABC', 2, 'AB', 0],
    ['an earlier use of its media is removed', 'ABAC', 2, 'BAC', 1],
    ['it is removed and a later use of its media stays', 'ABAC', 0, 'BAC', 0],
    ['it is the second use of its media and both ends change', 'XABAY', 3, 'ZABA', 3],
    ['every item is replaced', 'AB', 1, 'XY', 0],
])('resumes correctly when %s', (_, previousIds, previousIndex, nextIds, expectedIndex) => {
    expect(findResumeIndex(createItems(previousIds), previousIndex, createItems(nextIds))).toBe(expectedIndex);
});

test('keeps the index in an unchanged list, and returns a valid index after any edit', () => {
    fc.assert(
        fc.property(mediaIdsArbitrary, mediaIdsArbitrary, fc.nat(), (previousIds, nextIds, seed) => {
            const previousIndex = seed % previousIds.length;

            expect(findResumeIndex(createItems(previousIds), previousIndex, createItems(previousIds))).toBe(previousIndex);
            expect(nextIds[findResumeIndex(createItems(previousIds), previousIndex, createItems(nextIds))]).toBeDefined();
        }),
        {seed: 1},
    );
});

test('stays on the same media after any reordering', () => {
    const reorderingArbitrary = mediaIdsArbitrary.chain((ids) =>
        fc.tuple(fc.constant(ids), fc.shuffledSubarray(ids, {minLength: ids.length}), fc.nat(ids.length - 1)),
    );

    fc.assert(
        fc.property(reorderingArbitrary, ([previousIds, nextIds, previousIndex]) => {
            expect(nextIds[findResumeIndex(createItems(previousIds), previousIndex, createItems(nextIds))]).toBe(
                previousIds[previousIndex],
            );
        }),
        {seed: 1},
    );
});
