import {isOvernightWindow} from '@vitrina/contract';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {getInactiveReason, getNextWeekday, groupConsecutiveDays, isAllDaySchedule, isDailySchedule} from 'core/schedule/weeklySchedule';

const MIN_DAY_RANGE_LENGTH = 3;

function capitalizeText(text) {
    return text[0].toUpperCase() + text.slice(1);
}

function formatDays(schedule, t, {formatWeekday}) {
    if (isDailySchedule(schedule)) {
        return t('schedule.text.everyDay');
    }

    return groupConsecutiveDays(schedule.days)
        .map((days) => days.map((day) => formatWeekday(day)))
        .flatMap((names) => (names.length < MIN_DAY_RANGE_LENGTH ? names : `${names[0]}–${names.at(-1)}`))
        .join(', ');
}

function formatDates({startDate, endDate}, t, {formatCalendarDate, formatCalendarRange}) {
    if (startDate) {
        return endDate ? formatCalendarRange(startDate, endDate) : t('schedule.text.fromDate', {date: formatCalendarDate(startDate)});
    }

    return endDate && t('schedule.text.untilDate', {date: formatCalendarDate(endDate)});
}

/** Returns `getInactiveReason` for the current time. A schedule has no time zone of its own, so the device's decides when it has ended. */
export function useInactiveReason(schedule) {
    const {deviceInfo} = useAdapters();
    const nowMs = useNow();

    // Reading the time zone is a native call, which a schedule without an end date does not need.
    return schedule?.endDate ? getInactiveReason(schedule, nowMs, deviceInfo.getTimeZone()) : null;
}

/** Returns "Mon–Fri, 11:30–15:00", "Ended 5 Jan" or, for a null `schedule`, "Always". */
export function useScheduleText(schedule) {
    const {t} = useTranslation();
    const formatters = useFormatters();
    const inactiveReason = useInactiveReason(schedule);

    if (!schedule) {
        return t('schedule.text.always');
    }

    if (inactiveReason) {
        return t(`schedule.text.${inactiveReason}`, {date: formatters.formatCalendarDate(schedule.endDate)});
    }

    const hours = isAllDaySchedule(schedule) ? t('schedule.text.allDay') : `${schedule.startTime}–${schedule.endTime}`;
    const dates = formatDates(schedule, t, formatters);
    const isDateRangeOnly = dates && isDailySchedule(schedule) && isAllDaySchedule(schedule);

    return capitalizeText([!isDateRangeOnly && formatDays(schedule, t, formatters), hours, dates].filter(Boolean).join(', '));
}

function getWindowType(schedule) {
    if (isOvernightWindow(schedule)) {
        return schedule.days.length === 1 ? 'singleNight' : 'overnight';
    }

    return isAllDaySchedule(schedule) ? 'allDay' : 'sameDay';
}

/** Returns a sentence such as "Plays Fri 22:00 until Sat 02:00." for a valid `schedule`, with its dates on a second line. */
export function useScheduleSentence(schedule, purpose) {
    const {t} = useTranslation();
    const formatters = useFormatters();
    const dates = formatDates(schedule, t, formatters);
    const timeWindow = t(`schedule.window.${getWindowType(schedule)}`, {
        days: formatDays(schedule, t, formatters),
        nextDay: formatters.formatWeekday(getNextWeekday(schedule.days[0])),
        startTime: schedule.startTime,
        endTime: schedule.endTime,
    });

    const sentence = t(`schedule.${purpose}.sentence`, {window: timeWindow});

    return dates ? `${sentence}\n${capitalizeText(dates)}` : sentence;
}

/** Returns the cause of `inactiveReason` and its effect for `purpose`, as two sentences. */
export function formatInactiveReason(t, inactiveReason, purpose) {
    return `${t(`schedule.editor.${inactiveReason}`)} ${t(`schedule.${purpose}.inactive`)}`;
}
