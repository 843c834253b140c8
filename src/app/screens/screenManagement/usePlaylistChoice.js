import {getZonedTime} from '@vitrina/contract';
import {useErrorToast, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {describeHiddenPlaylists} from 'app/screens/groups/groupText';
import {useClosedText} from 'app/screens/schedule/useClosedText';
import {useLocalTimeText} from 'app/screens/schedule/useLocalTimeText';
import {useRecordGetter} from 'app/store';
import {forecastContent} from 'core/schedule/contentForecast';
import {groupScreensNotPlaying, planImmediatePlay} from 'core/screens/playlistChoice';
import {describeBlockedScreens, formatLoopName} from './screenText';
import {useScreenWriter} from './useScreenUpdates';

function listScreens(screenIds, getRecord) {
    return screenIds.map((id) => getRecord('screens', id)).filter(Boolean);
}

/** Returns `playImmediately(screenIds, playlist)`, the action "Play it now". It never rejects. */
export function useImmediatePlay() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {formatEnd} = useLocalTimeText();
    const getRecord = useRecordGetter();
    const writeUpdates = useScreenWriter();
    const showErrorToast = useErrorToast();

    function describeResult(name, screens, nowMs) {
        const ends = new Set(
            screens.map(
                ({contentOverride, timeZone}) =>
                    contentOverride?.expiresAt &&
                    formatEnd(getZonedTime(Date.parse(contentOverride.expiresAt), timeZone), getZonedTime(nowMs, timeZone).date),
            ),
        );
        const [until] = ends;

        return ends.size === 1 && until ? t('screenContent.choice.setUntil', {name, until}) : t('screenContent.choice.set', {name});
    }

    async function startOverrides(screenIds, {id, name}) {
        const nowMs = Date.now();
        const {changedScreens, undoAction} = await writeUpdates(planImmediatePlay(listScreens(screenIds, getRecord), id, getRecord, nowMs));
        const sentences = [describeResult(name, changedScreens, nowMs), ...describeBlockedScreens(t, changedScreens)];

        showToast({message: sentences.join(' '), action: undoAction});
    }

    return (screenIds, playlist) => startOverrides(screenIds, playlist).catch(showErrorToast);
}

/**
 * Returns `showChoiceToast({screenIds, playlistId, message, undoAction})`, for a playlist that was just given to those screens. Where it
 * does not play now, the toast says what plays until when, and offers "Play it now". `screens` replaces the store's records.
 */
export function useChoiceToast() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {formatEnd} = useLocalTimeText();
    const getRecord = useRecordGetter();
    const playImmediately = useImmediatePlay();
    const formatClosed = useClosedText();

    function describeCurrentContent(screen) {
        const [current, next] = forecastContent(screen, getRecord, Date.now());
        const name = formatLoopName(t, current.content);

        if (current.content.type === 'closed') {
            return `${formatClosed(screen, Date.now())}.`;
        }

        if (!next) {
            return name ? t('screenContent.choice.other', {name}) : t('screenContent.choice.idle');
        }

        const until = formatEnd(next.startsAt, current.startsAt.date);

        return name ? t('screenContent.choice.otherUntil', {name, until}) : t('screenContent.choice.idleUntil', {until});
    }

    /** Where the screens differ, the first of them stands as the example. */
    function describeDelay(groups, screenCount) {
        const [{screen, screenIds}] = groups;
        const sentence = describeCurrentContent(screen);
        const count = groups.flatMap((group) => group.screenIds).length;

        return screenIds.length === screenCount
            ? sentence
            : t('screenContent.choice.delayed', {count, name: getRecord('screens', screenIds[0]).name, sentence});
    }

    return function showChoiceToast({screenIds, screens, playlistId, message, undoAction}) {
        const playlist = getRecord('playlists', playlistId);
        const chosenScreens = screens ?? listScreens(screenIds, getRecord);
        const groups = playlist ? groupScreensNotPlaying(chosenScreens, playlistId, getRecord, Date.now()) : [];
        const hiddenText = playlist && !playlist.schedule && describeHiddenPlaylists(t, chosenScreens, getRecord);
        const isDelayed = groups.length > 0;
        const playAction = {label: t('screenContent.choice.playNow'), isWrite: true, onPress: () => playImmediately(screenIds, playlist)};

        showToast({
            message: [message, isDelayed ? describeDelay(groups, screenIds.length) : hiddenText].filter(Boolean).join('\n'),
            action: undoAction,
            secondaryAction: isDelayed && playlist.items.length > 0 && playAction,
        });
    };
}
