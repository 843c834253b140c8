import {memo} from 'react';
import {CheckboxRow, ListRow, Status, Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {useIsCompactLayout, useIsWideLayout} from 'app/theme';
import {getDownloadProgress, getLivePlayback, getPlaybackProblem, groupFailures} from 'core/screens/playback';
import {describeStatus} from '../screenText';
import {ScreenThumbnail} from '../ScreenThumbnail';
import {useActiveContentText} from '../useActiveContent';
import {useApplyState} from '../useApplyState';

/** Returns the words that follow the status of a screen that is failing or downloading, and otherwise null. */
function describePlayback(t, playback) {
    if (playback?.state === 'failing') {
        return t([`screens.playback.reasons.${groupFailures(playback)[0]?.reason}.summary`, 'screens.playback.reasons.unknown.summary']);
    }

    return playback?.state === 'downloading' ? t('screens.list.downloading', getDownloadProgress(playback)) : null;
}

/** Returns the most urgent note that the status does not already give. */
function selectNote(t, screen, applyState) {
    const problem = getPlaybackProblem(screen);

    return [
        applyState === 'queued' && t('screenSettings.apply.queuedNote'),
        applyState === 'restartRequired' && t('screenSettings.apply.restartRequired'),
        problem && problem !== 'failing' && t(`screens.playback.problems.${problem}`),
        screen.cloneCodes.length > 0 && t('screens.clones.title', {count: screen.cloneCodes.length}),
        screen.updateAvailable && t('screens.player.updateAvailable'),
    ].find(Boolean);
}

function StatusLines({screen, lastUpdatedAt}) {
    const {t} = useTranslation();
    const {formatRelativeTime} = useFormatters();
    const nowMs = useNow();
    const applyState = useApplyState(screen);
    const {status} = screen;
    // Heartbeats send no event, so a connected screen's lastSeenAt is older than the latest knowledge of it.
    const seenAt = status === 'online' && screen.isConnected ? (lastUpdatedAt ?? nowMs) : screen.lastSeenAt;
    const details = {applying: t('screens.list.applying'), unconfirmed: t('screens.list.unconfirmed')};
    const detail =
        details[applyState] ??
        describePlayback(t, getLivePlayback(screen)) ??
        t('screens.list.seen', {time: formatRelativeTime(seenAt, nowMs)});
    const {label, tone: statusTone} = describeStatus(t, screen, applyState, detail);
    const tone = applyState === 'unconfirmed' ? 'warning' : statusTone;
    const note = selectNote(t, screen, applyState);

    return (
        <>
            <Status label={label} tone={tone} muted={tone === 'success'} />
            {note && (
                <Text variant="caption" color="warningText">
                    {note}
                </Text>
            )}
        </>
    );
}

function LoadedScreenRow({screen, lastUpdatedAt, isChecked, isHighlighted, onPress, onLongPress, onPressIn}) {
    const isWideLayout = useIsWideLayout();
    const isCompactLayout = useIsCompactLayout();
    const rowProps = {
        strong: true,
        label: screen.name,
        description: useActiveContentText(screen, {includesMain: true}),
        numberOfLines: 2,
        leading: <ScreenThumbnail screen={screen} />,
        // The key resets the apply state when the row is recycled.
        children: <StatusLines key={screen.id} screen={screen} lastUpdatedAt={lastUpdatedAt} />,
        onPressIn,
        testID: `screen-row-${screen.id}`,
    };

    return isChecked === undefined ? (
        <ListRow
            {...rowProps}
            // In a narrow list the status line needs the chevron's width.
            chevron={isWideLayout || isCompactLayout ? 'none' : 'right'}
            highlighted={isHighlighted}
            onPress={() => onPress(screen.id)}
            onLongPress={() => onLongPress(screen.id)}
        />
    ) : (
        <CheckboxRow {...rowProps} checked={isChecked} onChange={() => onPress(screen.id)} />
    );
}

/** Subscribes to its own screen. It is a checkbox when `isChecked` is defined. */
export const ScreenRow = memo(function SubscribedScreenRow({screenId, ...rowProps}) {
    const screen = useRecord('screens', screenId);

    return screen && <LoadedScreenRow screen={screen} {...rowProps} />;
});
