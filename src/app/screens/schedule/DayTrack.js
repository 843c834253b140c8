import {formatTimeOfDay, MINUTES_PER_DAY} from '@vitrina/contract';
import {View} from 'react-native';
import {Row, Text} from 'app/components';
import {createUseStyles} from 'app/theme';

const AXIS_HOURS = [0, 6, 12, 18, 24];
const AXIS_OUTSET = 7;

function formatDayPercent(minuteCount) {
    return `${(Math.max(minuteCount, 0) / MINUTES_PER_DAY) * 100}%`;
}

/**
 * A bar for 24 hours.
 *
 * @param {{ranges: Array<{startMinute: number, endMinute: number, isMuted?: boolean}>, height: number, markerMinute?: number}} props
 */
export function DayTrack({ranges, height, markerMinute}) {
    const styles = useStyles();

    return (
        <View style={[styles.track, {height}]}>
            {ranges.map(({startMinute, endMinute, isMuted}, index) => (
                <View
                    key={index}
                    style={[styles.range, {left: formatDayPercent(startMinute), width: formatDayPercent(endMinute - startMinute)}]}>
                    <View style={[styles.fill, isMuted && styles.muted]} />
                </View>
            ))}
            {markerMinute !== undefined && <View style={[styles.marker, {left: formatDayPercent(markerMinute)}]} />}
        </View>
    );
}

export function HourAxis() {
    return (
        <Row justify="space-between" gap="none" style={useStyles().axis}>
            {AXIS_HOURS.map((hour) => (
                <Text key={hour} variant="caption" color="textSecondary" allowFontScaling={false}>
                    {formatTimeOfDay(hour * 60).slice(0, 2)}
                </Text>
            ))}
        </Row>
    );
}

const useStyles = createUseStyles((colors) => ({
    // Half a label's width, so that each label is centred on its hour.
    axis: {marginHorizontal: -AXIS_OUTSET},
    track: {flexGrow: 1, borderRadius: 4, backgroundColor: colors.surfaceInset},
    range: {position: 'absolute', top: 0, bottom: 0, minWidth: 3, paddingHorizontal: 0.5},
    fill: {flex: 1, borderRadius: 4, backgroundColor: colors.accent},
    muted: {opacity: 0.35},
    marker: {
        position: 'absolute',
        top: -5,
        bottom: -5,
        width: 6,
        marginLeft: -3,
        borderRadius: 3,
        borderWidth: 1.5,
        borderColor: colors.surface,
        backgroundColor: colors.textPrimary,
    },
}));
