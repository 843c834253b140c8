import {useCallback} from 'react';
import {Status, Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useLocalTimeText} from 'app/screens/schedule/useLocalTimeText';
import {useInactiveReason, useScheduleText} from 'app/screens/schedule/useScheduleText';
import {useDerivedValue, useRecordGetter} from 'app/store';
import {forecastContent, getPlaylistTiming} from 'core/schedule/contentForecast';

const WARNING_STATES = ['empty', 'itemsEnded', 'closed', 'outranked'];

/** Returns `forecastContent` for now. */
export function useForecast(screen) {
    const getRecord = useRecordGetter();
    const nowMs = useNow();

    return useDerivedValue(
        ['playlists', 'media'],
        useCallback(() => forecastContent(screen, getRecord, nowMs), [screen, getRecord, nowMs]),
    );
}

/** "Now · until Sunday", the next start, or why there is none. It says "Now" only while `isConfirmed`. */
export function PlaylistTiming({playlist, forecast, isConfirmed}) {
    const {t} = useTranslation();
    const {formatStart, formatEnd} = useLocalTimeText();
    const scheduleText = useScheduleText(playlist.schedule);
    const inactiveReason = useInactiveReason(playlist.schedule);
    const {state, changesAt} = getPlaylistTiming(forecast, playlist);
    const today = forecast[0].startsAt.date;

    if (state === 'playing') {
        const label = (
            <>
                {isConfirmed ? t('schedule.timeline.now') : t('screenContent.timing.due')}
                {changesAt && <Text variant="caption" color="textSecondary">{` · ${formatEnd(changesAt, today)}`}</Text>}
            </>
        );

        return <Status tone={isConfirmed ? 'success' : 'neutral'} label={label} />;
    }

    const text = {upcoming: changesAt && formatStart(changesAt, today), ended: inactiveReason && scheduleText}[state];

    return (
        <Text variant="caption" color={WARNING_STATES.includes(state) ? 'warningText' : 'textSecondary'}>
            {text ?? t(`screenContent.timing.${state}`)}
        </Text>
    );
}
