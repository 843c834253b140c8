import {getOverrideContentKey, getZonedTime, isOverrideActive, listOverrideMediaIds} from '@vitrina/contract';
import {useState} from 'react';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Button, ListRow, Stack, Text, Thumbnail} from 'app/components';
import {useNow, useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useLocalTimeText} from 'app/screens/schedule/useLocalTimeText';
import {useActions, useRecord, useRecordGetter, useResource} from 'app/store';
import {createUseStyles, RADII, useIsCompactLayout} from 'app/theme';
import {describeBlockedScreens} from './screenText';

const COLLAPSED_BANNER_COUNT = 2;

/** Returns the Dashboard's RunningOverrides, without the usages that have expired since it was fetched. It needs no list. */
export function useRunningOverrides() {
    const nowMs = useNow();

    return (useResource('dashboard').data?.overrides ?? [])
        .map((override) => ({...override, usages: override.usages.filter(({contentOverride}) => isOverrideActive(contentOverride, nowMs))}))
        .filter(({usages}) => usages.length > 0);
}

/** Returns "until midnight", or an empty text when the screens differ. */
function useCommonEndText(usages) {
    const {t} = useTranslation();
    const {formatEnd} = useLocalTimeText();
    const nowMs = useNow();
    const texts = usages.map(({contentOverride: {expiresAt}, timeZone}) =>
        expiresAt
            ? formatEnd(getZonedTime(Date.parse(expiresAt), timeZone), getZonedTime(nowMs, timeZone).date)
            : t('uploads.show.periods.indefinite'),
    );

    return new Set(texts).size === 1 ? texts[0] : '';
}

/** Needs no confirmation for any screen count: the banner names the content and the count, and the toast has Undo. */
function useStopAction(usages, name) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {stopOverrides} = useActions();
    const createUndoAction = useUndoAction();
    const getRecord = useRecordGetter();

    return useWriteAction(async () => {
        const activityId = createUuid();
        const contentOverrides = usages.map(({contentOverride}) => contentOverride);
        const stoppedOverrides = await stopOverrides(contentOverrides, activityId);
        const screens = stoppedOverrides.flatMap(({screenIds}) => screenIds).flatMap((id) => getRecord('screens', id) ?? []);
        const message = [t('screenContent.override.ended', {name}), ...describeBlockedScreens(t, screens)].join('\n');

        showToast(
            stoppedOverrides.length > 0
                ? {message, action: createUndoAction(activityId)}
                : {message: t('screenContent.banner.alreadyStopped', {name})},
        );
    });
}

function OverrideBanner({override, onOpenMedia}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const isCompactLayout = useIsCompactLayout();
    const {usages} = override;
    const [{contentOverride}] = usages;
    const mediaIds = listOverrideMediaIds(contentOverride);
    const media = useRecord('media', mediaIds[0]);
    const firstName = (useRecord('playlists', contentOverride.playlistId) ?? media ?? override).name;
    const name = mediaIds.length > 1 ? t('common.moreNames', {names: firstName, value: mediaIds.length - 1}) : firstName;
    const count = usages.reduce((total, {screenCount}) => total + screenCount, 0);
    const until = useCommonEndText(usages);
    const [stopOverride, isStopping] = useStopAction(usages, name);

    return (
        <View style={styles.banner} testID="override-banner">
            <ListRow
                strong
                label={name}
                numberOfLines={2}
                onPress={media && (() => onOpenMedia(mediaIds[0]))}
                chevron="none"
                testID="override-banner-open"
                leading={!isCompactLayout && <Thumbnail uri={(media ?? override).thumbnailUrl} size="small" />}
                actions={
                    <Button
                        isWrite
                        variant="link"
                        label={t('screenContent.banner.stop')}
                        aria-label={t('screenContent.banner.stopNamed', {name})}
                        busy={isStopping}
                        onPress={stopOverride}
                        testID="override-banner-stop"
                    />
                }>
                <Text variant="caption" color="textSecondary">
                    {media?.status === 'processing'
                        ? t('uploads.show.whenReady')
                        : t('screenContent.banner.screens', {count, until}).trim()}
                </Text>
            </ListRow>
        </View>
    );
}

/** A banner with Stop for each result of `useRunningOverrides`. A press elsewhere on it opens its first file. */
export function OverrideBanners({overrides, onOpenMedia}) {
    const {t} = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleOverrides = isExpanded ? overrides : overrides.slice(0, COLLAPSED_BANNER_COUNT);
    const hiddenCount = overrides.length - visibleOverrides.length;

    return (
        <Stack gap="sm">
            {visibleOverrides.map((override) => (
                <OverrideBanner
                    key={getOverrideContentKey(override.usages[0].contentOverride)}
                    override={override}
                    onOpenMedia={onOpenMedia}
                />
            ))}
            {hiddenCount > 0 && (
                <Button
                    small
                    variant="link"
                    label={t('screenContent.banner.showMore', {value: hiddenCount})}
                    onPress={() => setIsExpanded(true)}
                    testID="override-banners-more"
                />
            )}
        </Stack>
    );
}

const useStyles = createUseStyles((colors) => ({
    banner: {overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.accentSubtle},
}));
