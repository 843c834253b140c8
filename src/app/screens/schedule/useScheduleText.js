import {isOvernightWindow, listScheduleWindows} from '@vitrina/contract';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {groupWindowsByDays} from 'core/schedule/scheduleWindows';
import {getInactiveReason, getNextWeekday, groupConsecutiveDays, isAllDaySchedule, isDailySchedule} from 'core/schedule/weeklySchedule';

const MIN_DAY_RANGE_LENGTH = 3;

export function capitalizeText(text) {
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

/** Returns "Mon–Fri, 08:00–12:00, 13:00–17:00; Sat, all day", "Ended 5 Jan" or, for a null `schedule`, "Always". */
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

    const dates = formatDates(schedule, t, formatters);
    const groups = groupWindowsByDays(listScheduleWindows(schedule));
    const isDateRangeOnly = dates && groups.length === 1 && isDailySchedule(schedule) && isAllDaySchedule(schedule);
    const formatHours = (timeWindow) =>
        isAllDaySchedule(timeWindow) ? t('schedule.text.allDay') : `${timeWindow.startTime}–${timeWindow.endTime}`;
    const groupTexts = groups.map((windows) =>
        [!isDateRangeOnly && formatDays(windows[0], t, formatters), ...windows.map(formatHours)].filter(Boolean).join(', '),
    );

    return capitalizeText([...groupTexts, dates].filter(Boolean).join(groups.length > 1 ? '; ' : ', '));
}

function getWindowType(schedule) {
    if (isOvernightWindow(schedule)) {
        return schedule.days.length === 1 ? 'singleNight' : 'overnight';
    }

    return isAllDaySchedule(schedule) ? 'allDay' : 'sameDay';
}

/** Returns "Plays Fri 22:00 until Sat 02:00.", or a list of several windows, for a valid `schedule`. Its dates are on a second line. */
export function useScheduleSentence(schedule, purpose) {
    const {t} = useTranslation();
    const formatters = useFormatters();
    const dates = formatDates(schedule, t, formatters);
    const windowsText = useScheduleText({...schedule, startDate: null, endDate: null});
    const timeWindow = t(`schedule.window.${getWindowType(schedule)}`, {
        days: formatDays(schedule, t, formatters),
        nextDay: formatters.formatWeekday(getNextWeekday(schedule.days[0])),
        startTime: schedule.startTime,
        endTime: schedule.endTime,
    });

    const sentence = listScheduleWindows(schedule).length > 1 ? windowsText : t(`schedule.${purpose}.sentence`, {window: timeWindow});

    return dates ? `${sentence}\n${capitalizeText(dates)}` : sentence;
}

/** Returns the cause of `inactiveReason` and its effect for `purpose`, as two sentences. */
export function formatInactiveReason(t, inactiveReason, purpose) {
    return `${t(`schedule.editor.${inactiveReason}`)} ${t(`schedule.${purpose}.inactive`)}`;
}
