import fc from 'fast-check';
import {groupRecordsByDay} from '../dayRows';

test('every alert follows the heading of its local date, in order, and each date is one card', () => {
    const instantArbitrary = fc.date({min: new Date('2027-03-25'), max: new Date('2027-03-31'), noInvalidDate: true});

    fc.assert(
        fc.property(fc.array(instantArbitrary, {maxLength: 30}), (instants) => {
            const sortedInstants = [...instants].sort((left, right) => right - left);
            const records = sortedInstants.map((instant, index) => ({id: `alert-${index}`, createdAt: instant.toISOString()}));
            const dates = [...new Set(sortedInstants.map((instant) => instant.toDateString()))];

            const expectedRows = dates.flatMap((date) => [
                {type: 'day', dayMs: Date.parse(date)},
                ...records
                    .filter(({createdAt}) => new Date(createdAt).toDateString() === date)
                    .map(({id}, index, {length}) => ({type: 'record', id, isFirst: index === 0, isLast: index === length - 1})),
            ]);

            expect(groupRecordsByDay(records)).toMatchObject(expectedRows);
        }),
        {seed: 1},
    );
});
