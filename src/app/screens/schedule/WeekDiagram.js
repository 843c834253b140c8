import {StyleSheet} from 'react-native';
import {Row, Stack, Text} from 'app/components';
import {useFormatters} from 'app/i18n';
import {ISO_WEEKDAYS, listWeekdayRanges} from 'core/schedule/weeklySchedule';
import {DayTrack, HourAxis} from './DayTrack';

const LABEL_WIDTH = 40;

/** Hidden from screen readers, because the sentence beside it has the same information. */
export function WeekDiagram({schedule}) {
    const {formatWeekday} = useFormatters();

    return (
        <Stack gap="none" aria-hidden testID="week-diagram">
            {ISO_WEEKDAYS.map((day) => (
                <Row key={day} gap="none">
                    <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.label}>
                        {formatWeekday(day)}
                    </Text>
                    <DayTrack ranges={listWeekdayRanges(schedule, day)} height={10} />
                </Row>
            ))}
            <Stack style={styles.axis}>
                <HourAxis />
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({label: {width: LABEL_WIDTH}, axis: {marginLeft: LABEL_WIDTH}});
