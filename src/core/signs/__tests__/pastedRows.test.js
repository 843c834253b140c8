import fc from 'fast-check';
import {parsePastedRows} from '../pastedRows';

const PROPERTY_OPTIONS = {seed: 18, numRuns: 300};

describe('parsePastedRows', () => {
    it.each([
        ['Espresso 9 lei', 'Espresso', '9 lei'],
        ['Coca-Cola 0,5 l - 7,50 lei', 'Coca-Cola 0,5 l', '7,50 lei'],
        ['Sör 0,5 450 Ft', 'Sör 0,5', '450 Ft'],
        ['Gulyásleves 2 490 Ft', 'Gulyásleves', '2 490 Ft'],
        ['Lángos 1.200,- Ft', 'Lángos', '1.200,- Ft'],
        ['• Tea: €2.50', 'Tea', '€2.50'],
        ['- 7UP.....6', '7UP', '6'],
        ['Soup . . . . 6', 'Soup', '6'],
        ['Bagel,3.20', 'Bagel', '3.20'],
        ['Mici 4 buc. 18 lei', 'Mici 4 buc.', '18 lei'],
        ['Telemea 38 lei/kg', 'Telemea', '38 lei/kg'],
        ['Salată 6 lei / 100 g', 'Salată', '6 lei / 100 g'],
        ['Latte 12/15 lei', 'Latte', '12/15 lei'],
        ['Tuns de la 40 lei', 'Tuns', 'de la 40 lei'],
        ['Haircut 40-60 lei', 'Haircut', '40-60 lei'],
        ['Fish ... market price', 'Fish', 'market price'],
        ['Water – free', 'Water', 'free'],
        ['Bread\t500 g\t6,5\tlei', 'Bread 500 g', '6,5 lei'],
        ['Cake\t16 lei\tnew', 'Cake new', '16 lei'],
        ['"Pizza 12"""\t30', 'Pizza 12"', '30'],
        ['Salt; pepper\t2', 'Salt; pepper', '2'],
        ['"Pie, large","12,50"', 'Pie, large', '12,50'],
        ['"Pie, large", "12,50 lei",', 'Pie, large', '12,50 lei'],
        ['"Pizza 12"", thin",500 g,30.5', 'Pizza 12", thin 500 g', '30.5'],
        ['Salt; pepper,"2,50"', 'Salt; pepper', '2,50'],
        ['"Salt; pepper";2,50', 'Salt; pepper', '2,50'],
        ['"Diavola", 32,50 lei', '"Diavola"', '32,50 lei'],
        ['Pizza 12", thin 32,50', 'Pizza 12", thin', '32,50'],
        ['Coffee\t9 lei\t12 lei', 'Coffee', '9 lei / 12 lei'],
        ['Coffee 9 lei 12 lei', 'Coffee', '9 lei 12 lei'],
        ['12 lei - Plăcintă', 'Plăcintă', '12 lei'],
        ['12 lei\tPlăcintă', 'Plăcintă', '12 lei'],
        ['€2.50 Croissant', 'Croissant', '€2.50'],
        ['Tea $3 USD', 'Tea', '$3 USD'],
        ['Drinks:', 'Drinks', ''],
        ['And more...', 'And more...', ''],
        ['Vitamin B12', 'Vitamin B12', ''],
        ['€5', '€5', ''],
    ])('parses %j', (line, label, price) => {
        expect(parsePastedRows(line)).toEqual([{label, price}]);
    });

    it('recovers the rows from any mix of separators, currencies and empty lines', () => {
        const amount = fc.tuple(fc.integer({min: 1, max: 9_999}), fc.constantFrom('', ',5', ',50', '.99')).map((parts) => parts.join(''));
        const currencyFormat = fc.constantFrom('#', '# lei', '#lei', '# Ft', '€#', '€ #', '#€', '$#', 'RON #');
        const line = fc.record({
            label: fc.constantFrom('Espresso', 'Ciorbă de burtă', 'Kürtőskalács', 'Coca-Cola 0,5 l', '7UP', 'Fish & chips', 'Croissant 🥐'),
            price: fc.tuple(currencyFormat, amount).map(([format, value]) => format.replace('#', () => value)),
            separator: fc.constantFrom('\t', '\t\t', ';', ' ; ', ' ', '\u00a0', '-', ' - ', ' – ', '—', '....', ' ... ', '…', ': '),
            ending: fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\n\t\n', '\n;\n', '\n"",""\n', '\n-----\n'),
        });

        fc.assert(
            fc.property(fc.array(line), (lines) => {
                const text = lines.map(({label, separator, price, ending}) => label + separator + price + ending).join('');

                expect(parsePastedRows(text)).toEqual(lines.map(({label, price}) => ({label, price})));
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('keeps every letter and digit of any text', () => {
        const listAlphanumerics = (text) => (text.match(/[a-z\d]/gi) ?? []).sort();

        fc.assert(
            fc.property(fc.string({unit: fc.constantFrom(...'ab19 ,.-;:"€\t\n', 'lei'), maxLength: 40, size: 'max'}), (text) => {
                const parsedText = parsePastedRows(text).flatMap(Object.values).join('');

                expect(listAlphanumerics(parsedText)).toEqual(listAlphanumerics(text));
            }),
            PROPERTY_OPTIONS,
        );
    });
});
