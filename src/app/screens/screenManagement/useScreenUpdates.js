import {applyScreenChanges, diffScreens, isOverrideActive} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';
import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useChangeConfirmation} from 'app/screens/activity/useChangeConfirmation';
import {useActions, useRecordGetter} from 'app/store';
import {planScreenChanges} from 'core/screens/playlistChoice';
import {describeBlockedScreens} from './screenText';

/**
 * @typedef {object} WriteResult
 * @property {Screen[]} changedScreens The screens that did not already have the written values.
 * @property {object[]} endedOverrideScreens The screens whose running override the write ended.
 * @property {object | false} undoAction The action of a toast, or false when nothing changed.
 */

/**
 * Returns `writeUpdates(updates)`, which sends `{screenIds, changes}` updates in order and resolves to a WriteResult. They form one
 * activity entry, so Undo reverts all of them or none. A change to many screens is confirmed first.
 */
export function useScreenWriter() {
    const {t} = useTranslation();
    const {updateScreen, updateScreens} = useActions();
    const getRecord = useRecordGetter();
    const createUndoAction = useUndoAction();
    const confirmChange = useChangeConfirmation();

    function predictTransitions({screenIds, changes}) {
        const context = {getPlaylist: (id) => getRecord('playlists', id), instant: Date.now()};

        return screenIds
            .flatMap((id) => getRecord('screens', id) ?? [])
            .map((screen) => ({screen, nextScreen: applyScreenChanges(screen, changes, context) ?? screen}));
    }

    /** Resolves to the `{before, after}` of each screen that changed. */
    async function sendUpdate({screenIds, changes}, activityId) {
        const previousById = new Map(screenIds.map((id) => [id, getRecord('screens', id)]));
        const screens =
            screenIds.length === 1
                ? [await updateScreen(screenIds[0], changes, activityId)]
                : await updateScreens(screenIds, changes, activityId);

        return screens
            .map((after) => ({before: previousById.get(after.id) ?? after, after}))
            .filter(({before, after}) => diffScreens(before, after).isChanged);
    }

    /** Each update is a request of its own, so the error of a later one has the earlier ones as its `partialResult`. */
    async function sendUpdates(updates, activityId) {
        let writes = [];

        try {
            for (const update of updates) {
                writes = writes.concat(await sendUpdate(update, activityId));
            }
        } catch (error) {
            const count = updates.flatMap(({screenIds}) => screenIds).length;
            const message = t('screens.bulk.partlyUpdated', {value: writes.length, count});

            throw writes.length > 0 ? Object.assign(error, {partialResult: {message, undoAction: createUndoAction(activityId)}}) : error;
        }

        return writes;
    }

    return async function writeUpdates(updates) {
        const activityId = createUuid();
        const pendingAnswer = confirmChange(updates.flatMap(predictTransitions));

        if (pendingAnswer) {
            await pendingAnswer;
        }

        const writes = await sendUpdates(updates, activityId);

        return {
            changedScreens: writes.map(({after}) => after),
            endedOverrideScreens: writes
                .filter(({before, after}) => isOverrideActive(before.contentOverride, Date.now()) && !after.contentOverride)
                .map(({after}) => after),
            undoAction: writes.length > 0 && createUndoAction(activityId),
        };
    };
}

/**
 * Returns `[saveChanges, isSaving]`. `saveChanges(screenIds, changes, report)` shows the changes at once and resolves to true
 * when the server accepts them. `report` is the message of a toast with Undo, or a function that takes the WriteResult.
 */
export function useScreenUpdates() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const writeUpdates = useScreenWriter();

    return useWriteAction(
        async (screenIds, changes, report) => {
            const result = await writeUpdates(planScreenChanges(screenIds, changes, getRecord, Date.now()));

            if (typeof report === 'string') {
                showToast({message: [report, ...describeBlockedScreens(t, result.changedScreens)].join('\n'), action: result.undoAction});
            } else {
                report?.(result);
            }
        },
        {allowsOverlap: true},
    );
}
