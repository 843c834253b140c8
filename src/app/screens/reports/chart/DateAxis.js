import {getIsoWeekday} from '@vitrina/contract';
import {daysInWeek} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';
import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useFormatters} from 'app/i18n';
import {listDateTicks} from 'core/reports/chartLayout';

const DATE_LABEL_WIDTH = 64;

/** Names the weekday of each bar for up to a week, and otherwise as many dates as fit. */
export function DateAxis({days, layout}) {
    const {formatCalendarDate, formatWeekday} = useFormatters();
    const showsWeekdays = days.length <= daysInWeek;
    const width = showsWeekdays ? layout.slotWidth : DATE_LABEL_WIDTH;
    // With the date itself as the current time, formatCalendarDate omits the year.
    const formatLabel = (date) => (showsWeekdays ? formatWeekday(getIsoWeekday(date)) : formatCalendarDate(date, parseISO(date)));

    return (
        <View aria-hidden style={{marginLeft: layout.axisWidth}}>
            {listDateTicks(layout, width).map(({dayIndex, left}) => (
                <Text
                    key={dayIndex}
                    variant="caption"
                    color="textSecondary"
                    align="center"
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={[styles.label, {left, width}]}>
                    {formatLabel(days[dayIndex].date)}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({label: {position: 'absolute'}});
