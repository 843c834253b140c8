import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {Text} from 'app/components';
import {TYPOGRAPHY, useTheme} from 'app/theme';
import {AXIS_SECTION_COUNT} from 'core/reports/chartLayout';
import {VALUE_LABEL_HEIGHT} from './useChartLayout';
import {useDayTexts} from './useDayTexts';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 5;
// Without a pointerConfig, BarChart wraps its bars in focusable controls that have no label.
const POINTER_CONFIG = {};

function renderValueLabel(label) {
    return (
        <Text variant="caption" color="textSecondary" numberOfLines={1} allowFontScaling={false}>
            {label}
        </Text>
    );
}

/** Draws the bars, with one labelled element over each for screen readers. Memoized, so that selecting a day renders no bar. */
export const ChartBars = memo(function MemoizedChartBars({days, layout}) {
    const {valueLabels, axisLabels, axisWidth, maxValue, maxBarHeight, slotWidth, barWidth, gapWidth} = layout;
    const {colors} = useTheme();
    const getDayTexts = useDayTexts();
    const barRadius = gapWidth > 0 ? Math.min(MAX_BAR_RADIUS, barWidth / 3) : 0;

    // Values are heights in whole points, because BarChart draws fractional heights on an uneven baseline.
    const bars = days.map(({plays}, dayIndex) => ({
        value: Math.round((plays / maxValue) * maxBarHeight),
        frontColor: plays > 0 ? colors.accent : colors.border,
        topLabelComponent: valueLabels && (() => renderValueLabel(valueLabels[dayIndex])),
    }));

    return (
        <>
            <View aria-hidden style={styles.drawing}>
                <BarChart
                    data={bars}
                    width={slotWidth * days.length}
                    height={maxBarHeight}
                    maxValue={maxBarHeight}
                    stepValue={maxBarHeight / AXIS_SECTION_COUNT}
                    noOfSections={AXIS_SECTION_COUNT}
                    minHeight={MIN_BAR_HEIGHT}
                    barWidth={slotWidth}
                    barStyle={{width: barWidth, left: gapWidth / 2}}
                    barBorderTopLeftRadius={barRadius}
                    barBorderTopRightRadius={barRadius}
                    spacing={0}
                    initialSpacing={0}
                    endSpacing={0}
                    topLabelContainerStyle={styles.valueLabel}
                    hideAxesAndRules={!axisLabels}
                    yAxisLabelTexts={axisLabels}
                    yAxisLabelWidth={axisWidth}
                    yAxisTextStyle={{...TYPOGRAPHY.caption, color: colors.textSecondary}}
                    yAxisExtraHeight={VALUE_LABEL_HEIGHT}
                    yAxisThickness={0}
                    xAxisThickness={0}
                    rulesType="solid"
                    rulesColor={colors.border}
                    allowFontScaling={false}
                    pointerConfig={POINTER_CONFIG}
                    disableScroll
                />
            </View>
            <View style={[styles.slots, {left: axisWidth}]}>
                {days.map((day) => (
                    <View
                        key={day.date}
                        accessible
                        role="img"
                        aria-label={Object.values(getDayTexts(day)).join(', ')}
                        style={{width: slotWidth}}
                        testID="chart-bar"
                    />
                ))}
            </View>
        </>
    );
});

const styles = StyleSheet.create({
    drawing: {pointerEvents: 'none'},
    valueLabel: {top: -VALUE_LABEL_HEIGHT, height: VALUE_LABEL_HEIGHT, justifyContent: 'center'},
    slots: {position: 'absolute', top: 0, bottom: 0, flexDirection: 'row'},
});
