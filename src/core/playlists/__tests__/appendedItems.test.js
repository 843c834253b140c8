import fc from 'fast-check';
import {hasAppendedItems} from 'core/playlists/appendedItems';

const mediaIdArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
const itemsArbitrary = fc.array(fc.record({mediaId: mediaIdArbitrary, durationSec: fc.integer({min: 1, max: 60})}));

test('an append is recognized, also when the playlist already had its media', () => {
    const property = fc.property(itemsArbitrary, fc.uniqueArray(mediaIdArbitrary, {minLength: 1}), (initialItems, mediaIds) => {
        const items = [...initialItems, ...mediaIds.map((mediaId) => ({mediaId}))];

        expect(hasAppendedItems(items, initialItems, mediaIds)).toBe(true);
        expect(hasAppendedItems(items.slice(0, -1), initialItems, mediaIds)).toBe(false);
    });

    fc.assert(property, {seed: 1});
});
