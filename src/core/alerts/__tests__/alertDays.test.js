import fc from 'fast-check';
import {groupAlertsByDay} from '../alertDays';

test('every alert follows the heading of its local date, in order, and each date is one card', () => {
    const instantArbitrary = fc.date({min: new Date('2027-03-25'), max: new Date('2027-03-31'), noInvalidDate: true});

    fc.assert(
        fc.property(fc.array(instantArbitrary, {maxLength: 30}), (instants) => {
            const sortedInstants = [...instants].sort((left, right) => right - left);
            const alerts = sortedInstants.map((instant, index) => ({id: `alert-${index}`, createdAt: instant.toISOString()}));
            const dates = [...new Set(sortedInstants.map((instant) => instant.toDateString()))];

            const expectedRows = dates.flatMap((date) => [
                {type: 'day', dayMs: Date.parse(date)},
                ...alerts
                    .filter(({createdAt}) => new Date(createdAt).toDateString() === date)
                    .map(({id}, index, {length}) => ({type: 'alert', id, isFirst: index === 0, isLast: index === length - 1})),
            ]);

            expect(groupAlertsByDay(alerts)).toMatchObject(expectedRows);
        }),
        {seed: 1},
    );
});
