import {memo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Card, Text} from 'app/components';
import {useMeasuredWidth} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SPACING, useIsWideLayout} from 'app/theme';
import {findDayIndex} from 'core/reports/chartLayout';
import {ChartBars} from './ChartBars';
import {DateAxis} from './DateAxis';
import {DayDetails} from './DayDetails';
import {useChartLayout, VALUE_LABEL_HEIGHT} from './useChartLayout';

const PAN_THRESHOLDS = [-10, 10];
const CURSOR_WIDTH = 2;

/** A tap or a horizontal drag anywhere in a day's column selects it, so a zero bar is as easy to hit as any other. */
function ChartPlot({days, width, selectedIndex, onSelectIndex}) {
    const styles = useStyles();
    const layout = useChartLayout(days, width);
    const {valueLabels, axisWidth, slotWidth, maxBarHeight} = layout;
    const hasSelection = selectedIndex >= 0;
    const slotLeft = axisWidth + selectedIndex * slotWidth;

    const selectTouchedDay = ({x}) => onSelectIndex(findDayIndex(layout, x - axisWidth));
    const gesture = Gesture.Race(
        Gesture.Pan().activeOffsetX(PAN_THRESHOLDS).failOffsetY(PAN_THRESHOLDS).runOnJS(true).onUpdate(selectTouchedDay),
        Gesture.Tap().maxDistance(PAN_THRESHOLDS[1]).runOnJS(true).onStart(selectTouchedDay),
    );

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false}>
                {hasSelection && valueLabels && <View style={[styles.highlight, {left: slotLeft, width: slotWidth}]} />}
                <View style={{height: VALUE_LABEL_HEIGHT + maxBarHeight}}>
                    {width > 0 && <ChartBars days={days} layout={layout} />}
                    {hasSelection && !valueLabels && <View style={[styles.cursor, {left: slotLeft + (slotWidth - CURSOR_WIDTH) / 2}]} />}
                </View>
                <View style={styles.dateAxis}>{width > 0 && <DateAxis days={days} layout={layout} />}</View>
            </View>
        </GestureDetector>
    );
}

export const PlaysChart = memo(function MemoizedPlaysChart({days}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const [width, measurementProps] = useMeasuredWidth();
    const [selectedDate, setSelectedDate] = useState(null);
    const selectedIndex = days.findIndex(({date}) => date === selectedDate);
    const selectionProps = {days, selectedIndex, onSelectIndex: (dayIndex) => setSelectedDate(days[dayIndex].date)};

    return (
        <Card style={[styles.card, useIsWideLayout() && styles.fill]}>
            <Text variant="bodyStrong" headingLevel={2}>
                {t('reports.chart.title')}
            </Text>
            <View {...measurementProps} testID="chart">
                <ChartPlot {...selectionProps} width={width} />
            </View>
            {selectedIndex >= 0 && <DayDetails {...selectionProps} />}
        </Card>
    );
});

const useStyles = createUseStyles((colors) => ({
    card: {paddingBottom: SPACING.md},
    fill: {flex: 1},
    highlight: {position: 'absolute', top: 0, bottom: 0, borderRadius: RADII.thumbnail, backgroundColor: colors.accentSubtle},
    cursor: {position: 'absolute', top: SPACING.sm, bottom: 0, width: CURSOR_WIDTH, backgroundColor: colors.textPrimary},
    dateAxis: {height: SPACING.xl, paddingTop: SPACING.xs},
}));
