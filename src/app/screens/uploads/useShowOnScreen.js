import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Chip, ChipGroup} from 'app/components';
import {useErrorToast, useOverlays, useUndoAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useActions, useRecordGetter, useRecordsGetter} from 'app/store';
import {inferOverrideDuration, OVERRIDE_DURATIONS, planOverride, selectScreensShowing} from 'core/uploads/contentOverrides';
import {useScreenPicker} from '../screenManagement/useScreenPicker';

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

function describeResult(t, {selectedScreens, duration, media}) {
    if (selectedScreens.length === 0) {
        return t('uploads.show.stopped');
    }

    const screenNames = selectedScreens.map(({name}) => name);
    const offlineCount = selectedScreens.filter(({status}) => status === 'offline').length;
    const sentences = [
        t(`uploads.show.started.${duration}`, {target: describeScreens(t, screenNames)}),
        media?.status === 'processing' && t('uploads.show.whenReady'),
        offlineCount > 0 &&
            t(offlineCount === screenNames.length ? 'screens.apply.queuedNote' : 'uploads.show.someOffline', {count: offlineCount}),
    ];

    return sentences.filter(Boolean).join(' ');
}

/**
 * Returns `showOnScreen(mediaId)`, which never rejects. It asks for the screens and a duration, except that an account's only screen gets
 * the item at once for the rest of its day. The item may still be processing: players show it when it is ready.
 */
export function useShowOnScreen() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {haptics} = useAdapters();
    const {updateScreens} = useActions();
    const pickScreens = useScreenPicker();
    const showErrorToast = useErrorToast();
    const createUndoAction = useUndoAction();
    const getRecord = useRecordGetter();
    const getRecords = useRecordsGetter();

    const sendUpdates = (updates) => Promise.all(updates.map(({screenIds, changes}) => updateScreens(screenIds, changes)));

    async function applyOverride(request) {
        const {mediaId, duration} = request;
        const {selectedScreens, updates, undoUpdates} = planOverride(getRecords('screens').records, request, Date.now());

        await sendUpdates(updates);
        haptics.triggerFeedback('success');
        showToast({
            message: describeResult(t, {selectedScreens, duration, media: getRecord('media', mediaId)}),
            action: createUndoAction(() => sendUpdates(undoUpdates)),
            secondaryAction: selectedScreens.length > 0 && {
                label: t('uploads.show.change'),
                isWrite: true,
                onPress: () => showOnScreen(mediaId),
            },
        });
    }

    async function requestOverride(mediaId) {
        const {records: screens, isLoaded} = getRecords('screens');
        const showingScreens = selectScreensShowing(screens, mediaId, Date.now());
        const isShowing = showingScreens.length > 0;
        let duration = isShowing ? inferOverrideDuration(showingScreens[0], Date.now()) : DEFAULT_DURATION;

        if (isLoaded && screens.length === 1 && !isShowing) {
            return applyOverride({mediaId, screenIds: [screens[0].id], duration});
        }

        const screenIds = await pickScreens({
            title: t('uploads.show.title'),
            subtitle: getRecord('media', mediaId)?.name,
            selectedValues: showingScreens.map(({id}) => id),
            confirmLabel: isShowing ? t('common.save') : t('uploads.show.confirm'),
            allowsEmpty: isShowing,
            isWrite: true,
            footer: <DurationChips initialDuration={duration} onChange={(selectedDuration) => (duration = selectedDuration)} />,
        });

        return screenIds && applyOverride({mediaId, screenIds, duration});
    }

    function showOnScreen(mediaId) {
        return requestOverride(mediaId).catch(showErrorToast);
    }

    return showOnScreen;
}

const styles = StyleSheet.create({chips: {marginBottom: 0}});
