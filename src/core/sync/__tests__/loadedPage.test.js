import {createHash} from 'node:crypto';
import {createPageDelta, formatKnownDigests} from '@vitrina/contract';
import fc from 'fast-check';
import {applyPageDelta, listIntactBuckets, listPageIds} from 'core/sync/loadedPage';

const hashText = (text) => createHash('sha1').update(text).digest('base64url');
const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const idArbitrary = fc.constantFrom('1-0a', '2-0a', '3-0a', '4-10', '5-10', '6-ff');
const recordsArbitrary = fc.uniqueArray(fc.record({id: idArbitrary, revision: fc.nat(1), name: fc.constantFrom('Bar', 'Till')}), {
    selector: ({id}) => id,
});

test('any sequence of lists and lost records converges, and an unchanged list transfers no record', () => {
    const property = fc.property(fc.array(fc.tuple(recordsArbitrary, idArbitrary)), (steps) => {
        let recordById = {};
        let loadedPage;

        function fetchPage(items) {
            const knownBuckets = listIntactBuckets(loadedPage, (id) => recordById[id]);
            const header = formatKnownDigests(knownBuckets.map(([bucketKey, {digest}]) => [bucketKey, digest]));
            const delta = createPageDelta({items, nextCursor: null}, header, hashText);
            const mergedById = {...recordById, ...indexById(delta.items)};

            loadedPage = applyPageDelta(knownBuckets, delta);
            recordById = indexById(listPageIds(loadedPage).map((id) => mergedById[id]));
            expect(recordById).toEqual(indexById(items));

            return delta;
        }

        for (const [items, lostId] of steps) {
            fetchPage(items);
            expect(fetchPage(items)).toEqual({items: [], nextCursor: null, changedDigests: {}});
            delete recordById[lostId];
            fetchPage(items);
        }
    });

    fc.assert(property, {seed: 1});
});
