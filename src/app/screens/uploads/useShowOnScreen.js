import {addCalendarDays, getZonedTime, isFailedFile, LIMITS, listOverrideMediaIds} from '@vitrina/contract';
import {useErrorToast, useOverlays} from 'app/hooks';
import {formatNames, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useRecordGetter, useRecordsGetter} from 'app/store';
import {
    DEFAULT_OVERRIDE_OPTIONS,
    findDisplacedOverride,
    inferOverrideOptions,
    planOverride,
    selectDarkScreens,
    selectScreensShowing,
} from 'core/screens/contentOverrides';
import {useLocalTimeText} from '../schedule/useLocalTimeText';
import {describeBlockedScreens} from '../screenManagement/screenText';
import {useScreenWriter} from '../screenManagement/useScreenUpdates';
import {ShowOnScreenSheet} from './showOnScreen/ShowOnScreenSheet';
import {ShowOnScreenToast} from './showOnScreen/ShowOnScreenToast';

/** Returns "Lobby" for one name and "3 screens" for several. */
export function describeScreens(t, screenNames) {
    return screenNames.length === 1 ? screenNames[0] : t('common.screenCount', {count: screenNames.length});
}

/** `screens` are the current records of the screens that got the files. */
function describeResult(t, {screens, isProcessing, isConfirmed, stoppedScreens, hasSelection, period, displacedName}) {
    const [target, stoppedTarget] = [screens, stoppedScreens].map((list) =>
        describeScreens(
            t,
            list.map(({name}) => name),
        ),
    );
    const darkCount = selectDarkScreens(screens, Date.now()).length;
    const sentences = [
        screens.length > 0 && t(isConfirmed ? 'uploads.show.confirmed' : 'uploads.show.unconfirmed', {target, period}),
        screens.length > 0 && isProcessing && t('uploads.show.whenReady'),
        displacedName && t('uploads.show.displaced', {name: displacedName}),
        darkCount > 0 && (screens.length === 1 ? t('uploads.show.closed') : t('uploads.show.someClosed', {count: darkCount})),
        ...describeBlockedScreens(t, screens, 'uploads.show.someOffline'),
        stoppedScreens.length > 0 && t(hasSelection ? 'uploads.show.removed' : 'uploads.show.stopped', {target: stoppedTarget}),
        ...describeBlockedScreens(t, stoppedScreens),
    ];

    return sentences.filter(Boolean).join(' ') || t('screens.bulk.unchanged');
}

/**
 * Returns `showOnScreen(...mediaIds)`, which resolves to true when it has saved a choice, and never rejects. It asks for the screens and the
 * OverrideOptions, except that an account's only screen gets a single item at once, for the rest of its day. An item may still be
 * processing: players show it when it is ready.
 */
export function useShowOnScreen() {
    const {t} = useTranslation();
    const {showOverlay, showToast} = useOverlays();
    const {deviceInfo, haptics} = useAdapters();
    const {formatEnd} = useLocalTimeText();
    const writeUpdates = useScreenWriter();
    const showErrorToast = useErrorToast();
    const getRecord = useRecordGetter();
    const getRecords = useRecordsGetter();
    const listRecords = (name, ids) => ids.flatMap((id) => getRecord(name, id) ?? []);
    const formatMediaNames = (mediaIds) => formatNames(t, listRecords('media', mediaIds), 1);

    function showRefusal(message, action) {
        showToast({message, isError: true, action});

        return false;
    }

    function formatPeriod(screens) {
        const {duration = 'mixed', endDate} = inferOverrideOptions(screens, Date.now());

        return duration === 'date'
            ? formatEnd({date: addCalendarDays(endDate, 1), minuteOfDay: 0}, getZonedTime(Date.now(), deviceInfo.getTimeZone()).date)
            : t(`uploads.show.periods.${duration}`);
    }

    function findDisplacedName(previousScreens) {
        const override = previousScreens
            .map((screen) => findDisplacedOverride(screen, getRecord('screens', screen.id) ?? screen, Date.now()))
            .find(Boolean);

        return override && (getRecord('playlists', override.playlistId)?.name ?? formatMediaNames(listOverrideMediaIds(override)));
    }

    async function applyOverride(request) {
        const {mediaIds, screenIds, options} = request;
        const {updates, startedScreens, stoppedScreens} = planOverride(getRecords('screens').records, request, Date.now());
        const {undoAction} = await writeUpdates(updates);
        const startedIds = startedScreens.map(({id}) => id);
        const screens = selectScreensShowing(listRecords('screens', startedIds), mediaIds, Date.now());

        // The server leaves a failed file out of an override.
        if (startedIds.length > 0 && screens.length === 0) {
            return showRefusal(t('uploads.show.failedFile'), undoAction);
        }

        const hasSelection = screenIds.length > 0;
        const result = {stoppedScreens, hasSelection, period: formatPeriod(screens), displacedName: findDisplacedName(startedScreens)};
        const closedRequest = {
            mediaIds,
            screenIds,
            initialIds: screenIds,
            options: {...options, showWhenClosed: true},
            editedNames: ['showWhenClosed'],
        };
        const nextAction =
            selectDarkScreens(screens, Date.now()).length > 0
                ? {label: t('uploads.show.whenClosed'), onPress: () => applyOverride(closedRequest).catch(showErrorToast)}
                : {label: t('uploads.show.change'), onPress: () => showOnScreen(...mediaIds)};
        const toastProps = {
            screenIds: startedIds,
            mediaIds,
            formatMessage: (state) => describeResult(t, {...result, ...state}),
            action: undoAction,
            secondaryAction: hasSelection && {...nextAction, isWrite: true},
        };

        haptics.triggerFeedback('success');
        showToast(toastProps, ShowOnScreenToast);

        return true;
    }

    async function requestOverride(mediaIds) {
        const {records: screens, isLoaded} = getRecords('screens');
        const showingScreens = selectScreensShowing(screens, mediaIds, Date.now());
        const initialIds = showingScreens.map(({id}) => id);
        const isShowing = showingScreens.length > 0;
        const onlyScreenIds = isLoaded && screens.length === 1 && [screens[0].id];
        const initialOptions = isShowing ? inferOverrideOptions(showingScreens, Date.now()) : DEFAULT_OVERRIDE_OPTIONS;
        const failedFile = listRecords('media', mediaIds).find(isFailedFile);

        if (mediaIds.length > LIMITS.overrideMedia) {
            return showRefusal(t('uploads.show.tooMany', {limit: LIMITS.overrideMedia}));
        }

        if (failedFile) {
            return showRefusal(`${failedFile.name}: ${t('uploads.show.failedFile')}`);
        }

        if (onlyScreenIds && mediaIds.length === 1 && !isShowing) {
            return applyOverride({mediaIds, screenIds: onlyScreenIds, options: initialOptions});
        }

        const choice = await showOverlay(ShowOnScreenSheet, {
            initialOptions,
            subtitle: formatMediaNames(mediaIds),
            selectedValues: onlyScreenIds || initialIds,
            confirmLabel: isShowing ? t('common.save') : t('uploads.show.confirm'),
            allowsEmpty: isShowing,
        });

        if (!choice) {
            return false;
        }

        const options = {...DEFAULT_OVERRIDE_OPTIONS, ...initialOptions, ...choice.edits};

        return applyOverride({mediaIds, screenIds: choice.screenIds, initialIds, options, editedNames: Object.keys(choice.edits)});
    }

    function showOnScreen(...mediaIds) {
        return requestOverride(mediaIds).catch(showErrorToast);
    }

    return showOnScreen;
}
