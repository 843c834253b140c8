import {clampValue} from '@vitrina/contract';

const MAX_BAR_WIDTH = 72;
const BAR_WIDTH_RATIO = 0.75;
// Below this slot width a gap between bars would be mistaken for a day without plays.
const MIN_SLOT_WIDTH_WITH_GAP = 4;
// Layout engines truncate a length to this fraction of a point, and the error would accumulate over 366 bars.
const LAYOUT_UNIT = 1 / 64;
const AXIS_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

export const AXIS_SECTION_COUNT = 2;

const truncateLength = (length) => Math.floor(length / LAYOUT_UNIT) * LAYOUT_UNIT;

/** Returns the values of the axis labels: round integers from 0 to at least `maxValue`. */
export function listAxisValues(maxValue) {
    const minStep = Math.max(1, maxValue / AXIS_SECTION_COUNT);
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    const step = AXIS_STEP_FACTORS.map((factor) => factor * magnitude).find((value) => Number.isInteger(value) && value >= minStep);

    return Array.from({length: AXIS_SECTION_COUNT + 1}, (_, index) => index * step);
}

/** Divides `plotWidth` into one slot per day, each with its bar in the centre. */
export function computeBarLayout(dayCount, plotWidth) {
    const slotWidth = truncateLength(plotWidth / dayCount);
    const barWidth = slotWidth < MIN_SLOT_WIDTH_WITH_GAP ? slotWidth : truncateLength(Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH));

    return {dayCount, slotWidth, barWidth, gapWidth: slotWidth - barWidth};
}

/** Returns the index of the day nearest to `offsetX`, which is measured from the plot's left edge. */
export function findDayIndex({dayCount, slotWidth}, offsetX) {
    return clampValue(Math.floor(offsetX / slotWidth), 0, dayCount - 1);
}

/** Returns `{dayIndex, left}` of evenly spaced labels, each centred on its bar, that neither overlap nor leave the plot. */
export function listDateTicks({dayCount, slotWidth}, labelWidth) {
    const dayStep = Math.ceil(labelWidth / slotWidth);
    const edgeDayCount = Math.ceil((dayStep - 1) / 2);
    const daySpan = dayCount - 1 - 2 * edgeDayCount;
    const firstDayIndex = edgeDayCount + Math.floor((daySpan % dayStep) / 2);

    return Array.from({length: Math.floor(daySpan / dayStep) + 1}, (_, tickIndex) => {
        const dayIndex = firstDayIndex + tickIndex * dayStep;

        return {dayIndex, left: (dayIndex + 0.5) * slotWidth - labelWidth / 2};
    });
}
