import {findNextWindowStart, getZonedTime} from '@vitrina/contract';
import {useTranslation} from 'app/i18n';
import {useLocalTimeText} from './useLocalTimeText';

/** Returns `formatClosed(screen, nowMs)`, which gives "Closed until 08:00" for a screen that is outside its opening hours. */
export function useClosedText() {
    const {t} = useTranslation();
    const {formatOpening} = useLocalTimeText();

    return function formatClosed({operatingHours, timeZone}, nowMs) {
        const opening = operatingHours && findNextWindowStart(operatingHours, nowMs, timeZone);

        return opening
            ? t('schedule.closed.until', {until: formatOpening(opening, getZonedTime(nowMs, timeZone))})
            : t('schedule.closed.label');
    };
}
