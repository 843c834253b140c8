import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isSameYear} from 'date-fns/isSameYear';
import {enUS} from 'date-fns/locale/en-US';
import {hu} from 'date-fns/locale/hu';
import {ro} from 'date-fns/locale/ro';
import {parseISO} from 'date-fns/parseISO';

const DATE_LOCALES = {en: enUS, ro, hu};
const DAY_FIRST_PATTERNS = {withoutYear: 'd MMM', withYear: 'd MMM y'};
const DATE_PATTERNS = {en: DAY_FIRST_PATTERNS, ro: DAY_FIRST_PATTERNS, hu: {withoutYear: 'MMM d.', withYear: 'y. MMM d.'}};

/**
 * An `instant` is an ISO string, a Date or milliseconds, and is shown in the device's time zone. A calendar date is "YYYY-MM-DD".
 * Pass `useNow()` as `nowMs` to keep a text current.
 */
export function createDateFormatters(locale, t) {
    const {withYear, withoutYear} = DATE_PATTERNS[locale];

    function formatPattern(instant, pattern) {
        return format(instant, pattern, {locale: DATE_LOCALES[locale]});
    }

    function getDatePattern(instant, nowMs) {
        return isSameYear(instant, nowMs) ? withoutYear : withYear;
    }

    /** "14:32" */
    function formatTime(instant) {
        return formatPattern(instant, 'HH:mm');
    }

    /** "7 Jan", with the year unless it is the current one */
    function formatDate(instant, nowMs = Date.now()) {
        return formatPattern(instant, getDatePattern(instant, nowMs));
    }

    /** "7 Jan, 14:32" */
    function formatDateTime(instant, nowMs) {
        return `${formatDate(instant, nowMs)}, ${formatTime(instant)}`;
    }

    /** "14:32" today, otherwise "6 Jan, 14:32" */
    function formatTimestamp(instant, nowMs = Date.now()) {
        return differenceInCalendarDays(nowMs, instant) === 0 ? formatTime(instant) : formatDateTime(instant, nowMs);
    }

    /** "Today", "Yesterday", "5 Jan" */
    function formatDay(instant, nowMs = Date.now()) {
        const dayKey = ['common.time.today', 'common.time.yesterday'][differenceInCalendarDays(nowMs, instant)];

        return dayKey ? t(dayKey) : formatDate(instant, nowMs);
    }

    /** "just now", "8 min ago", "2 hours ago", "yesterday", "3 days ago", and the date after a week */
    function formatRelativeTime(instant, nowMs = Date.now()) {
        const minuteCount = differenceInMinutes(nowMs, instant);

        if (minuteCount < 60) {
            return minuteCount < 1 ? t('common.time.justNow') : t('common.time.minutesAgo', {value: minuteCount});
        }

        const hourCount = Math.floor(minuteCount / 60);
        const dayCount = differenceInCalendarDays(nowMs, instant);

        if (dayCount === 0 || hourCount < 6) {
            return t('common.time.hoursAgo', {count: hourCount});
        }

        if (dayCount < 7) {
            return dayCount === 1 ? t('common.time.dayAgo') : t('common.time.daysAgo', {value: dayCount});
        }

        return formatDate(instant, nowMs);
    }

    /** "7 Jan" for "2027-01-07" */
    function formatCalendarDate(date, nowMs) {
        return formatDate(parseISO(date), nowMs);
    }

    /** "1–7 Jan", "28 Jan – 3 Feb", "28 Dec 2026 – 3 Jan 2027" */
    function formatCalendarRange(from, to, nowMs = Date.now()) {
        const start = parseISO(from);
        const end = parseISO(to);
        const pattern = isSameYear(start, end) ? getDatePattern(end, nowMs) : withYear;

        if (!isSameMonth(start, end)) {
            return `${formatPattern(start, pattern)} – ${formatPattern(end, pattern)}`;
        }

        return formatPattern(end, from === to ? pattern : pattern.replace('d', `${start.getDate()}–d`));
    }

    /**
     * @param {number} isoWeekday 1 is Monday.
     * @param {'narrow' | 'abbreviated' | 'wide'} [width] "M", "Mon" or "Monday".
     */
    function formatWeekday(isoWeekday, width = 'abbreviated') {
        return DATE_LOCALES[locale].localize.day(isoWeekday % 7, {width});
    }

    return {
        formatTime,
        formatDate,
        formatDateTime,
        formatTimestamp,
        formatDay,
        formatRelativeTime,
        formatCalendarDate,
        formatCalendarRange,
        formatWeekday,
    };
}
