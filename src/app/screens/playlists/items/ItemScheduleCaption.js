import {addCalendarDays, getZonedTime, isScheduleLimitedToDaysOrHours} from '@vitrina/contract';
import {Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useLocalTimeText} from 'app/screens/schedule/useLocalTimeText';
import {capitalizeText, useInactiveReason, useScheduleText} from 'app/screens/schedule/useScheduleText';

/** "Starts Friday", "Until Tuesday", "Ended", or the days and hours. Also takes Text's props. */
export function ItemScheduleCaption({schedule, ...textProps}) {
    const {t} = useTranslation();
    const {formatStart, formatEnd} = useLocalTimeText();
    const today = getZonedTime(useNow(), useAdapters().deviceInfo.getTimeZone()).date;
    const inactiveReason = useInactiveReason(schedule);
    const scheduleText = useScheduleText(schedule);
    const {startDate, endDate} = schedule;

    function getText() {
        if (inactiveReason) {
            return inactiveReason === 'ended' ? t('screenContent.timing.ended') : scheduleText;
        }

        if (startDate > today) {
            return formatStart({date: startDate, minuteOfDay: 0}, today);
        }

        return endDate && !isScheduleLimitedToDaysOrHours(schedule)
            ? capitalizeText(formatEnd({date: addCalendarDays(endDate, 1), minuteOfDay: 0}, today))
            : scheduleText;
    }

    return (
        <Text variant="captionStrong" color={inactiveReason ? 'warningText' : 'accent'} testID="item-schedule" {...textProps}>
            {getText()}
        </Text>
    );
}
