import {useMemo} from 'react';
import {useFormatters} from 'app/i18n';
import {useIsWideLayout} from 'app/theme';
import {computeBarLayout, listAxisValues} from 'core/reports/chartLayout';

// An upper bound for the mean character width of a caption. The chart's labels do not scale with the system's text size.
const CHARACTER_WIDTH = 8;
const AXIS_PADDING = 8;

export const VALUE_LABEL_HEIGHT = 22;

function estimateLabelWidth(labels) {
    return Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH;
}

/** Returns the bar layout for `width`. Each bar has one of `valueLabels` where those fit; otherwise the chart has `axisLabels`. */
export function useChartLayout(days, width) {
    const {formatCompactNumber} = useFormatters();
    const maxBarHeight = useIsWideLayout() ? 180 : 120;

    return useMemo(() => {
        const maxPlays = Math.max(1, ...days.map(({plays}) => plays));
        const valueLabels = days.map(({plays}) => formatCompactNumber(plays));
        const axisValues = listAxisValues(maxPlays);
        const axisLabels = axisValues.map((value) => formatCompactNumber(value));
        const scale =
            Math.max(estimateLabelWidth(valueLabels), 4 * CHARACTER_WIDTH) <= width / days.length
                ? {valueLabels, axisWidth: 0, maxValue: maxPlays}
                : {axisLabels, axisWidth: estimateLabelWidth(axisLabels) + AXIS_PADDING, maxValue: Math.max(...axisValues)};

        return {...scale, ...computeBarLayout(days.length, width - scale.axisWidth), maxBarHeight};
    }, [days, formatCompactNumber, maxBarHeight, width]);
}
