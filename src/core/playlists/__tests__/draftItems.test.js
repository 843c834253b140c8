import {LIMITS, nameSchema} from '@vitrina/contract';
import fc from 'fast-check';
import {buildRequestItems, createDraftItem, insertItem, moveItem, removeItem} from '../draftItems';
import {parseDurationText, stepDuration} from '../durationInput';
import {findCopyName} from '../playlistNames';

test('a move puts one item at targetIndex, keeps the order of the others and is reversible', () => {
    const itemArbitrary = fc.record({mediaId: fc.constantFrom('a', 'b', 'c'), durationSec: fc.nat(60)}).map(createDraftItem);

    fc.assert(
        fc.property(fc.array(itemArbitrary, {minLength: 1}), fc.nat(), fc.nat(), (items, source, target) => {
            const sourceIndex = source % items.length;
            const targetIndex = target % items.length;
            const item = items[sourceIndex];
            const expectedItems = [...items];

            expectedItems.splice(targetIndex, 0, ...expectedItems.splice(sourceIndex, 1));

            expect(moveItem(items, item.key, targetIndex)).toEqual(expectedItems);
            expect(moveItem(expectedItems, item.key, sourceIndex)).toEqual(items);
            expect(insertItem(removeItem(items, item.key), item, sourceIndex)).toEqual(items);
        }),
        {seed: 1, numRuns: 200},
    );
});

test.each([
    [{type: 'image'}, null, 10],
    [{type: 'video', durationSec: null}, null, undefined],
    [{type: 'video', durationSec: 23.2}, null, 24],
    [{type: 'video', durationSec: 23.2}, 60, 24],
    [undefined, 7, 7],
])('buildRequestItems for %j with durationSec %s sends %s', (media, durationSec, expectedSec) => {
    expect(buildRequestItems([{mediaId: 'a', durationSec}], () => media)).toEqual([{mediaId: 'a', durationSec: expectedSec}]);
});

test.each([
    ['20', 20],
    [' 020 S ', 20],
    ['20mp', 20],
    ['7,5', 8],
    ['1:30', 90],
    ['2 min', 120],
    ['1 min 4 s', 64],
    ['', null],
    ['-5', null],
    ['1e3', null],
])('parseDurationText(%j) is %s', (text, expectedSec) => {
    expect(parseDurationText(text)).toBe(expectedSec);
});

test('stepDuration moves by 1 up to 10 and to multiples of 5 above', () => {
    expect([1, 9, 10, 12, 15].map((value) => stepDuration(value, 1))).toEqual([2, 10, 15, 15, 20]);
    expect([2, 10, 11, 15, 24].map((value) => stepDuration(value, -1))).toEqual([1, 9, 10, 10, 20]);
});

test('findCopyName returns an unused name within the length limit', () => {
    expect(findCopyName([{name: 'Lunch'}, {name: 'Lunch (copy)'}], 'Lunch', 'copy')).toBe('Lunch (copy 2)');
    expect(nameSchema.safeParse(findCopyName([], '🍰'.repeat(LIMITS.nameLength), 'copy')).success).toBe(true);
});
