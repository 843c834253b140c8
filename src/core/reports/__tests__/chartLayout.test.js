import {LIMITS} from '@vitrina/contract';
import fc from 'fast-check';
import {computeBarLayout, findDayIndex, listAxisValues, listDateTicks} from 'core/reports/chartLayout';

const LABEL_WIDTH = 64;

function assertForEveryLayout(assertLayout) {
    for (const plotWidth of [190, 254, 324.5, 830]) {
        for (let dayCount = 1; dayCount <= LIMITS.reportRangeDays; dayCount += 1) {
            assertLayout(computeBarLayout(dayCount, plotWidth), plotWidth);
        }
    }
}

test.each([
    [0, [0, 1, 2]],
    [3, [0, 2, 4]],
    [200, [0, 100, 200]],
    [52_340, [0, 30_000, 60_000]],
])('the axis for a maximum of %d is %j', (maxValue, expectedValues) => {
    expect(listAxisValues(maxValue)).toEqual(expectedValues);
});

test('the highest bar fills between half and all of the axis', () => {
    const fillsAxis = (maxValue) => [maxValue / Math.max(...listAxisValues(maxValue))].every((ratio) => ratio >= 0.5 && ratio <= 1);

    fc.assert(fc.property(fc.integer({min: 1, max: 1e9}), fillsAxis), {seed: 1});
});

test('the bars fill the plot, and a touch selects the nearest one', () => {
    assertForEveryLayout((layout, plotWidth) => {
        const {dayCount, slotWidth} = layout;
        const middleIndex = Math.floor(dayCount / 2);
        const offsets = [-30, (middleIndex + 0.5) * slotWidth, plotWidth + 30];

        expect(dayCount * slotWidth).toBeLessThanOrEqual(plotWidth);
        expect(dayCount * slotWidth).toBeGreaterThan(plotWidth - 6);
        expect(offsets.map((offsetX) => findDayIndex(layout, offsetX))).toEqual([0, middleIndex, dayCount - 1]);
    });
});

test('at least two date labels show from 8 days, and they neither overlap nor leave the plot', () => {
    assertForEveryLayout((layout, plotWidth) => {
        const lefts = listDateTicks(layout, LABEL_WIDTH).map(({left}) => left);

        expect(lefts.length).toBeGreaterThanOrEqual(layout.dayCount < 8 ? 1 : 2);
        expect(lefts[0]).toBeGreaterThanOrEqual(0);
        expect(lefts.filter((left, index) => left + LABEL_WIDTH > (lefts[index + 1] ?? plotWidth))).toEqual([]);
    });
});
