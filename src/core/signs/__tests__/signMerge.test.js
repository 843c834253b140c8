import fc from 'fast-check';
import {convertDraftToSign, createSignDraft} from '../signDraft';
import {mergeSigns} from '../signMerge';

const TEA = {label: 'Tea', price: '7'};
const PIE = {label: 'Pie', price: '12'};
const SOUP = {label: 'Soup', price: '18'};
const BASE = {template: 'priceList', headline: 'Menu', rows: [TEA, PIE]};

const mergeChanges = (local, remote, side) => mergeSigns({base: BASE, local: {...BASE, ...local}, remote: {...BASE, ...remote}}, side);

describe('mergeSigns', () => {
    it('keeps a new price and a sold-out mark of the same row, and a change of another field', () => {
        expect(mergeChanges({rows: [TEA, {...PIE, price: '13'}]}, {headline: 'Lunch', rows: [TEA, {...PIE, isSoldOut: true}]})).toEqual({
            sign: {...BASE, headline: 'Lunch', rows: [TEA, {...PIE, price: '13', isSoldOut: true}]},
            conflicts: [],
        });
    });

    it('applies a price to its row after the other side moved and added rows', () => {
        expect(mergeChanges({rows: [{...TEA, price: '8'}, PIE]}, {rows: [SOUP, PIE, TEA]})).toEqual({
            sign: {...BASE, rows: [SOUP, PIE, {...TEA, price: '8'}]},
            conflicts: [],
        });
    });

    it('reports two prices for one row, and keeps the other changes with either choice', () => {
        const changes = [{body: 'Today', rows: [TEA, {...PIE, price: '13'}]}, {rows: [TEA, {...PIE, price: '14'}]}];

        expect(mergeChanges(...changes).conflicts).toEqual([{field: 'price', rowLabel: 'Pie', local: '13', remote: '14'}]);
        expect(mergeChanges(...changes, 'remote').sign).toEqual({...BASE, body: 'Today', rows: [TEA, {...PIE, price: '14'}]});
    });

    it('reports an edit of a row that the other side removed', () => {
        expect(mergeChanges({rows: [TEA]}, {rows: [TEA, {...PIE, price: '14'}]}).conflicts).toMatchObject([{field: 'rows'}]);
    });

    it('takes the only side that changed, and treats both sides alike', () => {
        const row = fc.record({
            label: fc.constantFrom('Tea', 'Pie', 'Soup'),
            price: fc.constantFrom('1', '2', '3'),
            isSoldOut: fc.boolean(),
        });
        const sign = fc
            .record({headline: fc.constantFrom('A', 'B', 'C'), body: fc.constantFrom('', 'x'), rows: fc.array(row, {maxLength: 3})})
            .map((fields) => convertDraftToSign(createSignDraft(fields)));

        fc.assert(
            fc.property(sign, sign, sign, (base, first, second) => {
                expect(mergeSigns({base, local: first, remote: base})).toEqual({sign: first, conflicts: []});
                expect(mergeSigns({base, local: base, remote: first})).toEqual({sign: first, conflicts: []});
                expect(mergeSigns({base, local: first, remote: first})).toEqual({sign: first, conflicts: []});
                expect(mergeSigns({base, local: first, remote: second}).sign).toEqual(
                    mergeSigns({base, local: second, remote: first}, 'remote').sign,
                );
            }),
            {seed: 18, numRuns: 300},
        );
    });
});
