import {addCalendarDays, getIsoWeekday} from './calendarDate.js';
import {getZonedTime} from './zonedTime.js';

const DAYS_PER_WEEK = 7;

/** Converts "HH:mm" to minutes after midnight. */
export function parseTimeOfDay(time) {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes after midnight, 0 to 1440, to "HH:mm". */
export function formatTimeOfDay(minuteOfDay) {
    return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((value) => String(value).padStart(2, '0')).join(':');
}

export function isOvernightSchedule(schedule) {
    return schedule.endTime < schedule.startTime;
}

function hasWindowStartingOn(schedule, date) {
    return (
        (!schedule.startDate || date >= schedule.startDate) &&
        (!schedule.endDate || date <= schedule.endDate) &&
        schedule.days.includes(getIsoWeekday(date))
    );
}

/** A null `schedule` is always active. A window that runs past midnight belongs to the date on which it starts. */
export function isScheduleActive(schedule, instant, timeZone) {
    if (!schedule) {
        return true;
    }

    const {date, minuteOfDay} = getZonedTime(instant, timeZone);
    const isBeforeEndTime = minuteOfDay < parseTimeOfDay(schedule.endTime);

    if (minuteOfDay >= parseTimeOfDay(schedule.startTime)) {
        return (isBeforeEndTime || isOvernightSchedule(schedule)) && hasWindowStartingOn(schedule, date);
    }

    return isBeforeEndTime && isOvernightSchedule(schedule) && hasWindowStartingOn(schedule, addCalendarDays(date, -1));
}

export function isScheduleLimitedToDaysOrHours({days, startTime, endTime}) {
    return days.length < DAYS_PER_WEEK || startTime !== '00:00' || endTime !== '24:00';
}

/** Returns true when the last window of `schedule` is over, which can be before or, for an overnight window, after its `endDate`. */
export function hasScheduleEnded(schedule, instant, timeZone) {
    if (!schedule?.endDate || isScheduleActive(schedule, instant, timeZone)) {
        return false;
    }

    const {date, minuteOfDay} = getZonedTime(instant, timeZone);
    const nextStartDate = minuteOfDay < parseTimeOfDay(schedule.startTime) ? date : addCalendarDays(date, 1);
    const firstDate = schedule.startDate && schedule.startDate > nextStartDate ? schedule.startDate : nextStartDate;
    const weekDates = Array.from({length: DAYS_PER_WEEK}, (_, dayOffset) => addCalendarDays(firstDate, dayOffset));

    return !weekDates.some((weekDate) => hasWindowStartingOn(schedule, weekDate));
}
