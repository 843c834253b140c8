import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {useState} from 'react';
import {Button, Deferred, Notice, Page} from 'app/components';
import {useTranslation} from 'app/i18n';
import {TodayTimeline} from 'app/screens/schedule/TodayTimeline';
import {useHasFailedWrite} from 'app/store';
import {useIsCompactLayout} from 'app/theme';
import {findChangedGroup} from 'core/screens/applyState';
import {useApplyState} from '../useApplyState';
import {useOrientationSheet} from '../useOrientationSheet';
import {useScreenUpdates} from '../useScreenUpdates';
import {ApplyBadge, ApplyNotice} from './ApplyStatus';
import {CloneNotice} from './CloneNotice';
import {PlaybackControls} from './PlaybackControls';
import {PlayerCommands} from './PlayerCommands';
import {ScreenProperties, ScreenLinks} from './ScreenProperties';
import {Screenshot} from './Screenshot';
import {StatusNotice} from './StatusNotice';
import {StatusSummary} from './StatusSummary';

/** Returns the group of settings that changed last, beside which the apply state shows. */
function useLastChangedGroup(screen) {
    const [previous, setPrevious] = useState({screen, group: 'content'});
    const group = findChangedGroup(previous.screen, screen);

    if (group) {
        setPrevious({screen, group});
    }

    return group ?? previous.group;
}

function OrientationOffer({screen, saveChanges}) {
    const {t} = useTranslation();
    const showOrientationSheet = useOrientationSheet(screen.id, saveChanges);
    const [isOrientationSet, setIsOrientationSet] = useState(false);

    const action = {
        label: t('screenSettings.orientation.title'),
        onPress: async () => setIsOrientationSet(await showOrientationSheet()),
        disabled: screen.status !== 'online',
        isWrite: true,
        permission: 'screens.updateSettings',
        testID: 'orientation-offer',
    };

    return (
        !isOrientationSet &&
        screen.rotation === 0 && <Notice tone="success" message={t('screenSettings.orientation.offer')} action={action} />
    );
}

/** @param {{screen: Screen, isNewlyPaired?: boolean}} props A newly paired screen offers "Which side is up?" and "Pair another". */
export function ScreenDetailScreen({
    screen,
    loadState,
    isNewlyPaired,
    onOpenSettings,
    onEditPlaylist,
    onOpenReports,
    onOpenActivity,
    onPairAnother,
    onPairClone,
    onBack,
}) {
    const {t} = useTranslation();
    const [saveChanges, isSaving] = useScreenUpdates();
    const applyState = useApplyState(screen, {isSaving, hasFailed: useHasFailedWrite(screen)});
    const lastChangedGroup = useLastChangedGroup(screen);
    const isOverrideChange = lastChangedGroup === 'content' && Boolean(screen.contentOverride);
    const isCompactLayout = useIsCompactLayout();
    // A compact row or an override's has no room for the badge, so it goes to the status line, as for a change made in Screen settings.
    const badgeGroup = isCompactLayout || isOverrideChange ? 'settings' : lastChangedGroup;
    const badges = {[badgeGroup]: <ApplyBadge applyState={applyState} />};
    // On a small phone, the notices would push Settings out of view. "Offline" needs no explanation beside it.
    const areNoticesFirst = !isCompactLayout && screen.status !== 'offline';
    const notices = (
        <>
            <StatusNotice screen={screen} />
            {screen.cloneCodes.length > 0 && <CloneNotice screen={screen} onPairClone={onPairClone} />}
        </>
    );

    return (
        <Page
            title={screen.name}
            onBack={onBack}
            loadState={{...loadState, hasData: true}}
            footer={
                isNewlyPaired && (
                    <Button
                        isWrite
                        variant="subtle"
                        label={t('screenPairing.pair.another')}
                        onPress={onPairAnother}
                        permission="screens.pair"
                        testID="pair-another"
                    />
                )
            }
            testID="screen-detail">
            {isNewlyPaired && <OrientationOffer screen={screen} saveChanges={saveChanges} />}
            <Screenshot screen={screen} />
            <StatusSummary screen={screen} applyState={applyState} badge={badges.settings} />
            {areNoticesFirst && notices}
            <PlaybackControls
                screen={screen}
                applyState={applyState}
                badges={badges}
                onChange={(changes, report) => saveChanges([screen.id], changes, report)}
                onEditPlaylist={onEditPlaylist}
            />
            <ApplyNotice applyState={applyState} />
            <Button icon={faSliders} label={t('screens.detail.settings')} onPress={onOpenSettings} testID="screen-open-settings" />
            {!areNoticesFirst && notices}
            <PlayerCommands screen={screen} applyState={applyState} />
            <ScreenProperties screen={screen} />
            {screen.offlineCapable === false && !screen.playback?.isStorageFull && (
                <Notice
                    title={t('screens.player.noOfflineTitle')}
                    message={t('screens.player.noOfflineMessage')}
                    testID="no-offline-playback"
                />
            )}
            <Deferred>
                <TodayTimeline screen={screen} />
                <ScreenLinks
                    screen={screen}
                    onEditPlaylist={onEditPlaylist}
                    onOpenReports={onOpenReports}
                    onOpenActivity={onOpenActivity}
                />
            </Deferred>
        </Page>
    );
}
