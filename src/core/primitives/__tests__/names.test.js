import {findRecordByName, truncateMiddle} from '../names';

test.each([
    [' cafe  COUNTER ', undefined, 'a'],
    ['Cafe\u0301 counter', undefined, 'a'],
    ['Café counter', 'a', undefined],
    ['Café counter 2', undefined, undefined],
])('the name %j with excludedId %p finds %p', (name, excludedId, expectedId) => {
    expect(findRecordByName([{id: 'a', name: 'Café counter'}], name, excludedId)?.id).toBe(expectedId);
});

test.each([
    ['Menu board', 10, 'Menu board'],
    ['Menu board left', 10, 'Menu…left'],
    ['Winter breakfast menu for the counter board left', 42, 'Winter breakfast menu…counter board left'],
    ['A winter_breakfast_menu_counter_board_left 2', 24, 'A winter_bre…board_left 2'],
    ['🍰🍩🍪🥐', 3, '🍰…🍪🥐'],
])('%j truncated to %i code points is %j', (name, maxLength, expectedText) => {
    expect(truncateMiddle(name, maxLength)).toBe(expectedText);
});
