import {formatTimeOfDay, getZonedTime, MINUTES_PER_DAY} from '@vitrina/contract';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {ListRow, Row, RowGroup, Stack, Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {formatLoopName} from 'app/screens/screenManagement/screenText';
import {useDerivedValue, useRecordGetter} from 'app/store';
import {SPACING} from 'app/theme';
import {buildDayTimeline} from 'core/schedule/dayTimeline';
import {DayTrack, HourAxis} from './DayTrack';
import {useClosedText} from './useClosedText';

const POSITION_KEYS = ['schedule.timeline.now', 'schedule.timeline.next'];

function SegmentRow({screen, segment: {content, startMinute, endMinute}, index, nowMs}) {
    const {t} = useTranslation();
    const formatClosed = useClosedText();
    const labels = {idle: t('schedule.timeline.gap'), closed: index === 0 ? formatClosed(screen, nowMs) : t('schedule.closed.label')};
    const isAllDay = endMinute - startMinute === MINUTES_PER_DAY;

    return (
        <ListRow
            overline={t(POSITION_KEYS[index] ?? 'schedule.timeline.later')}
            label={labels[content.type] ?? formatLoopName(t, content) ?? t('common.loading')}
            color={content.type === 'idle' ? 'warningText' : 'textPrimary'}
            strong={index === 0}
            numberOfLines={2}
            value={isAllDay ? t('schedule.presets.allDay') : `${formatTimeOfDay(startMinute)}–${formatTimeOfDay(endMinute)}`}
            testID={`timeline-segment-${index}`}
        />
    );
}

/** A card, with its own heading, of what `screen` plays for the rest of its local day. */
export function TodayTimeline({screen}) {
    const {t} = useTranslation();
    const {deviceInfo} = useAdapters();
    const getRecord = useRecordGetter();
    const nowMs = useNow();
    const segments = useDerivedValue(
        ['playlists', 'media'],
        useCallback(() => buildDayTimeline(screen, getRecord, nowMs), [screen, getRecord, nowMs]),
    );
    const currentIndex = segments.findLastIndex(({startMs}) => startMs <= nowMs);
    const {minuteOfDay} = getZonedTime(nowMs, screen.timeZone);
    const ranges = segments
        .map((segment, index) => ({...segment, isMuted: index !== currentIndex}))
        .filter(({content}) => content.type !== 'idle' && content.type !== 'closed');

    return (
        <RowGroup testID="today-timeline">
            <Stack style={styles.header}>
                <Row wrap gap="xs" justify="space-between">
                    <Text variant="bodyStrong" headingLevel={2}>
                        {t('common.time.today')}
                    </Text>
                    {minuteOfDay !== getZonedTime(nowMs, deviceInfo.getTimeZone()).minuteOfDay && (
                        <Text variant="caption" color="textSecondary">
                            {t('schedule.timeline.localTime', {time: formatTimeOfDay(minuteOfDay)})}
                        </Text>
                    )}
                </Row>
                <Stack gap="xs" aria-hidden>
                    <DayTrack ranges={ranges} height={16} markerMinute={minuteOfDay} />
                    <HourAxis />
                </Stack>
            </Stack>
            {segments.slice(currentIndex).map((segment, index) => (
                <SegmentRow key={segment.startMs} screen={screen} segment={segment} index={index} nowMs={nowMs} />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({header: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm}});
