import fc from 'fast-check';
import {insertItem, moveItem, removeItem, setItemDurations, setItemSchedule} from '../draftItems';
import {copyPart, describeConflict, mergeFields} from '../playlistMerge';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 500};

/** "a b5" is the items a and b, with the durations 10 and 5. */
function parseFields(text) {
    const items = text
        .split(' ')
        .map((token) => ({key: token[0], mediaId: 'poster', durationSec: Number(token.slice(1) || 10), schedule: null}));

    return {name: 'Lunch', schedule: null, items};
}

const BASE = parseFields('a b c d e f');
const listKeys = ({items}) => items.map(({key}) => key);
const getDuration = ({items}, itemKey) => items.find(({key}) => key === itemKey)?.durationSec;

function createVersionArbitrary(keyPrefix) {
    const editArbitrary = fc.tuple(fc.constantFrom('name', 'schedule', 'add', 'remove', 'move', 'duration'), fc.nat(5), fc.nat(5));

    function applyEdit(fields, [type, itemIndex, value], editIndex) {
        const {items} = fields;
        const itemKey = items[itemIndex]?.key;
        const edits = {
            name: {name: `Name ${value}`},
            schedule: {schedule: {days: [value + 1]}},
            add: {
                items: insertItem(
                    items,
                    {key: `${keyPrefix}${editIndex}`, mediaId: 'poster', durationSec: null, schedule: null},
                    itemIndex,
                ),
            },
            remove: {items: removeItem(items, itemKey)},
            move: {items: moveItem(items, itemKey, value)},
            duration: {items: setItemDurations(items, ({key}) => key === itemKey, value + 1)},
        };

        return {...fields, ...edits[type]};
    }

    return fc.array(editArbitrary, {maxLength: 8}).map((edits) => edits.reduce(applyEdit, BASE));
}

function assertProperty(checkVersions) {
    fc.assert(fc.property(createVersionArbitrary('local'), createVersionArbitrary('remote'), checkVersions), PROPERTY_OPTIONS);
}

test('edits of one side, or the same edits of both, are the result', () => {
    assertProperty((version) => {
        const expectedResult = {fields: version, conflictKeys: []};

        expect(mergeFields(BASE, version, BASE)).toEqual(expectedResult);
        expect(mergeFields(BASE, BASE, version)).toEqual(expectedResult);
        expect(mergeFields(BASE, version, version)).toEqual(expectedResult);
    });
});

test('every edit is kept, and a conflict is reported exactly for a part that the sides changed differently', () => {
    assertProperty((local, remote) => {
        const {fields, conflictKeys} = mergeFields(BASE, local, remote);

        for (const key of ['name', 'schedule', ...[BASE, local, remote].flatMap(listKeys)]) {
            const [baseValue, localValue, remoteValue, mergedValue] = [BASE, local, remote, fields].map((version) =>
                JSON.stringify(key in version ? version[key] : getDuration(version, key)),
            );

            expect(mergedValue).toBe(localValue === baseValue ? remoteValue : localValue);
            expect(conflictKeys.includes(key)).toBe(new Set([baseValue, localValue, remoteValue]).size === 3);
        }

        expect(new Set(listKeys(fields)).size).toBe(fields.items.length);
    });
});

test('the order of the only side that moved items is kept', () => {
    assertProperty((moved, other) => {
        const unmoved = {...other, items: [...other.items].sort((left, right) => left.key.localeCompare(right.key))};
        const expectedKeys = listKeys(moved).filter((key) => listKeys(unmoved).includes(key));

        for (const {fields, conflictKeys} of [mergeFields(BASE, moved, unmoved), mergeFields(BASE, unmoved, moved)]) {
            expect(listKeys(fields).filter((key) => expectedKeys.includes(key))).toEqual(expectedKeys);
            expect(conflictKeys).not.toContain('order');
        }
    });
});

test('copying the remote value resolves its conflict and no other', () => {
    assertProperty((local, remote) => {
        const {fields, conflictKeys} = mergeFields(BASE, local, remote);
        const listUnresolvedKeys = (version) => conflictKeys.filter((key) => describeConflict(key, version, remote));

        expect(listUnresolvedKeys(fields)).toEqual(conflictKeys);

        for (const key of conflictKeys) {
            const resolvedFields = {...fields, ...copyPart(key, fields, remote)};
            const listOtherKeys = (keys) => keys.filter((otherKey) => otherKey !== key);

            expect(listUnresolvedKeys(resolvedFields)).toEqual(listOtherKeys(conflictKeys));
            expect(listOtherKeys(listKeys(resolvedFields)).sort()).toEqual(listOtherKeys(listKeys(fields)).sort());
        }
    });
});

test.each([
    ['both append', 'a b c d e f x', 'a b c d e f y', 'a b c d e f y x', []],
    ['an append and a move of the last item', 'a b c d e f x', 'f a b c d e', 'f a b c d e x', []],
    ['an insertion after a removed item', 'a b x c d e f', 'a c d e f', 'a x c d e f', []],
    ['a move and a duration of one item', 'c a b d e f', 'a b c5 d e f', 'c5 a b d e f', []],
    ['moves in separate ranges', 'b a c d e f', 'a b c f d e', 'b a c f d e', []],
    ['two moves of one item in one direction', 'b c a d e f', 'b c d e a f', 'b c a d e f', ['order']],
    ['two moves of one item in opposite directions', 'c a b d e f', 'a b d e f c', 'c a b d e f', ['order']],
    ['a removal and a duration of one item', 'a c d e f', 'a b5 c d e f', 'a c d e f', ['b']],
])('merges %s', (_, localText, remoteText, expectedText, conflictKeys) => {
    expect(mergeFields(BASE, parseFields(localText), parseFields(remoteText))).toEqual({fields: parseFields(expectedText), conflictKeys});
});

describe("an item's schedule", () => {
    const setSchedule = (fields, endDate) => ({...fields, items: setItemSchedule(fields.items, 'b', {endDate})});
    const local = setSchedule(BASE, '2027-01-05');

    test("merges with the other side's duration of that item", () => {
        const remote = parseFields('a b5 c d e f');
        const expectedResult = {fields: setSchedule(remote, '2027-01-05'), conflictKeys: []};

        expect(mergeFields(BASE, local, remote)).toEqual(expectedResult);
        expect(mergeFields(BASE, remote, local)).toEqual(expectedResult);
    });

    test.each([
        ['another schedule', setSchedule(BASE, '2027-01-06')],
        ['the removal of the item', parseFields('a c d e f')],
    ])('conflicts with %s', (_, remote) => {
        expect(mergeFields(BASE, local, remote)).toEqual({fields: local, conflictKeys: ['b']});
        expect(mergeFields(BASE, remote, local)).toEqual({fields: remote, conflictKeys: ['b']});
        expect(describeConflict('b', local, remote)).toMatchObject({type: 'item'});
    });
});
