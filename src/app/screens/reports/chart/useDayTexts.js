import {getIsoWeekday} from '@vitrina/contract';
import {useFormatters, useTranslation} from 'app/i18n';

/** Returns a function that gives a summary day's exact `{dateText, playsText, durationText}`. */
export function useDayTexts() {
    const {t} = useTranslation();
    const {formatCalendarDate, formatWeekday, formatDuration} = useFormatters();

    return ({date, plays, secondsPlayed}) => ({
        dateText: t('reports.chart.date', {weekday: formatWeekday(getIsoWeekday(date), 'wide'), date: formatCalendarDate(date)}),
        playsText: t('reports.playCount', {count: plays}),
        durationText: formatDuration(secondsPlayed),
    });
}
