import {memo} from 'react';
import {CheckboxRow, ListRow, Status, Text} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {useIsCompactLayout, useIsWideLayout} from 'app/theme';
import {describeStatus} from '../screenText';
import {ScreenThumbnail} from '../ScreenThumbnail';
import {useActiveContentText} from '../useActiveContent';
import {useApplyState} from '../useApplyState';

function StatusLines({screen, lastUpdatedAt}) {
    const {t} = useTranslation();
    const {formatRelativeTime} = useFormatters();
    const nowMs = useNow();
    const applyState = useApplyState(screen);
    const {status} = screen;
    // Heartbeats send no event, so an online screen's lastSeenAt is older than the latest knowledge of it.
    const seenAt = status === 'online' ? (lastUpdatedAt ?? nowMs) : screen.lastSeenAt;
    const details = {applying: t('screens.list.applying'), unconfirmed: t('screens.list.unconfirmed')};
    const detail = details[applyState] ?? t('screens.list.seen', {time: formatRelativeTime(seenAt, nowMs)});
    const {label, tone: statusTone} = describeStatus(t, screen, applyState, detail);
    const tone = applyState === 'unconfirmed' ? 'warning' : statusTone;
    const notes = {queued: t('screenSettings.apply.queuedNote'), restartRequired: t('screenSettings.apply.restartRequired')};
    const note = notes[applyState] ?? (screen.updateAvailable && t('screens.player.updateAvailable'));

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
