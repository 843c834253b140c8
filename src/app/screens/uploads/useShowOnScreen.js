import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Chip, ChipGroup} from 'app/components';
import {useErrorToast, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useRecordGetter, useRecordsGetter} from 'app/store';
import {inferOverrideDuration, OVERRIDE_DURATIONS, planOverride, selectScreensShowing} from 'core/screens/contentOverrides';
import {describeBlockedScreens} from '../screenManagement/screenText';
import {useScreenPicker} from '../screenManagement/useScreenPicker';
import {useScreenWriter} from '../screenManagement/useScreenUpdates';

const [DEFAULT_DURATION] = OVERRIDE_DURATIONS;

function DurationChips({initialDuration, onChange}) {
    const {t} = useTranslation();
    const [selectedDuration, setSelectedDuration] = useState(initialDuration);

    function selectDuration(duration) {
        setSelectedDuration(duration);
        onChange(duration);
    }

    return (
        <ChipGroup label={t('uploads.show.duration')} style={styles.chips}>
            {OVERRIDE_DURATIONS.map((duration) => (
                <Chip
                    key={duration}
                    label={t(`uploads.show.durations.${duration}`)}
                    selected={duration === selectedDuration}
                    onPress={() => selectDuration(duration)}
                    testID={`duration-${duration}`}
                />
            ))}
        </ChipGroup>
    );
}

/** Returns "Lobby" for one name and "3 screens" for several. */
export function describeScreens(t, screenNames) {
    return screenNames.length === 1 ? screenNames[0] : t('common.screenCount', {count: screenNames.length});
}

function describeResult(t, {startedScreens, stoppedScreens, request: {duration, screenIds}, media}) {
    const describeTarget = (screens) => ({
        target: describeScreens(
            t,
            screens.map(({name}) => name),
        ),
    });
    const sentences = [
        startedScreens.length > 0 && t(`uploads.show.started.${duration}`, describeTarget(startedScreens)),
        startedScreens.length > 0 && media?.status === 'processing' && t('uploads.show.whenReady'),
        ...describeBlockedScreens(t, startedScreens, 'uploads.show.someOffline'),
        stoppedScreens.length > 0 &&
            t(screenIds.length > 0 ? 'uploads.show.removed' : 'uploads.show.stopped', describeTarget(stoppedScreens)),
        ...describeBlockedScreens(t, stoppedScreens),
    ];

    return sentences.filter(Boolean).join(' ') || t('screens.bulk.unchanged');
}

/**
 * Returns `showOnScreen(mediaId)`, which never rejects. It asks for the screens and a duration, except that an account's only screen gets
 * the item at once for the rest of its day. The item may still be processing: players show it when it is ready.
 */
export function useShowOnScreen() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {haptics} = useAdapters();
    const writeUpdates = useScreenWriter();
    const pickScreens = useScreenPicker();
    const showErrorToast = useErrorToast();
    const getRecord = useRecordGetter();
    const getRecords = useRecordsGetter();

    async function applyOverride(request) {
        const {mediaId, screenIds} = request;
        const {updates, ...affectedScreens} = planOverride(getRecords('screens').records, request, Date.now());
        const {undoAction} = await writeUpdates(updates);
        const startedScreens = affectedScreens.startedScreens.map(({id}) => getRecord('screens', id)).filter(Boolean);

        // The server leaves a failed file out of an override.
        if (startedScreens.length > 0 && selectScreensShowing(startedScreens, mediaId, Date.now()).length === 0) {
            showToast({message: t('uploads.show.failedFile'), isError: true, action: undoAction});

            return;
        }

        haptics.triggerFeedback('success');
        showToast({
            message: describeResult(t, {...affectedScreens, request, media: getRecord('media', mediaId)}),
            action: undoAction,
            secondaryAction: screenIds.length > 0 && {
                label: t('uploads.show.change'),
                isWrite: true,
                onPress: () => showOnScreen(mediaId),
            },
        });
    }

    async function requestOverride(mediaId) {
        const {records: screens, isLoaded} = getRecords('screens');
        const showingScreens = selectScreensShowing(screens, mediaId, Date.now());
        const initialIds = showingScreens.map(({id}) => id);
        const isShowing = showingScreens.length > 0;
        const durations = [...new Set(showingScreens.map((screen) => inferOverrideDuration(screen, Date.now())))];
        const duration = durations.length === 1 ? durations[0] : DEFAULT_DURATION;
        let chosenDuration = null;

        if (isLoaded && screens.length === 1 && !isShowing) {
            return applyOverride({mediaId, screenIds: [screens[0].id], duration});
        }

        const screenIds = await pickScreens({
            title: t('uploads.show.title'),
            subtitle: getRecord('media', mediaId)?.name,
            selectedValues: initialIds,
            confirmLabel: isShowing ? t('common.save') : t('uploads.show.confirm'),
            allowsEmpty: isShowing,
            isWrite: true,
            footer: (
                <DurationChips initialDuration={durations.length > 1 ? null : duration} onChange={(value) => (chosenDuration = value)} />
            ),
        });

        return (
            screenIds &&
            applyOverride({mediaId, screenIds, initialIds, duration: chosenDuration ?? duration, isDurationChosen: chosenDuration !== null})
        );
    }

    function showOnScreen(mediaId) {
        return requestOverride(mediaId).catch(showErrorToast);
    }

    return showOnScreen;
}

const styles = StyleSheet.create({chips: {marginBottom: 0}});
