import {addCalendarDays, formatTimeOfDay, getIsoWeekday} from '@vitrina/contract';
import {useFormatters, useTranslation} from 'app/i18n';
import {ISO_WEEKDAYS} from 'core/schedule/weeklySchedule';

/** Returns formatters of a LocalTime. Their `today` is the current date in the same time zone. */
export function useLocalTimeText() {
    const {t} = useTranslation();
    const {formatCalendarDate, formatWeekday} = useFormatters();

    function formatBoundary(boundary, {date, minuteOfDay}, today) {
        const time = minuteOfDay > 0 && formatTimeOfDay(minuteOfDay);

        if (date === today) {
            return time ? t(`schedule.${boundary}.time`, {time}) : t('schedule.end.midnight');
        }

        const isWithinWeek = date < addCalendarDays(today, ISO_WEEKDAYS.length);
        const day = isWithinWeek ? formatWeekday(getIsoWeekday(date), 'wide') : formatCalendarDate(date);

        return t(`schedule.${boundary}.${isWithinWeek ? 'weekday' : 'date'}`, {day: time ? `${day}, ${time}` : day});
    }

    return {
        /** "Starts at 11:30", "Starts Saturday, 09:00", "Starts 18 Jan" */
        formatStart: (localTime, today) => formatBoundary('start', localTime, today),
        /** "until 08:00" for an opening within 24 hours of `now`, and otherwise "until Monday, 08:00" */
        formatOpening(opening, now) {
            const isWithinDay = opening.date === addCalendarDays(now.date, 1) && opening.minuteOfDay <= now.minuteOfDay;

            return formatBoundary('end', opening, isWithinDay ? opening.date : now.date);
        },
        /** "until 15:00", "until midnight", and "until Sunday" for Monday at 00:00 */
        formatEnd: ({date, minuteOfDay}, today) =>
            formatBoundary('end', {date: minuteOfDay === 0 ? addCalendarDays(date, -1) : date, minuteOfDay}, today),
    };
}
