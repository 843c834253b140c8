import {isOverrideActive} from '@vitrina/contract';
import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {planScreenChanges} from 'core/screens/playlistChoice';
import {listWrittenFields, planUndo} from 'core/screens/screenChanges';
import {describeBlockedScreens} from './screenText';

/**
 * @typedef {object} WriteResult
 * @property {Screen[]} changedScreens The screens that did not already have the written values.
 * @property {object[]} endedOverrideScreens The screens whose running override the write ended.
 * @property {object | false} undoAction The action of a toast, or false when nothing changed.
 */

/** Returns `writeUpdates(updates)`, which sends `{screenIds, changes}` updates in order and resolves to a WriteResult. */
export function useScreenWriter() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {updateScreen, updateScreens} = useActions();
    const getRecord = useRecordGetter();
    const createUndoAction = useUndoAction();
    const getScreen = (id) => getRecord('screens', id);

    /** Resolves to the ScreenWrites that changed a value. */
    async function sendUpdate({screenIds, changes}) {
        const previousById = new Map(screenIds.map((id) => [id, getScreen(id)]));
        const screens = screenIds.length === 1 ? [await updateScreen(screenIds[0], changes)] : await updateScreens(screenIds, changes);

        return screens
            .map((after) => ({changes, before: previousById.get(after.id) ?? after, after}))
            .filter((write) => listWrittenFields(write).length > 0);
    }

    /** Each update is a request of its own, so the error of a later one has the earlier ones as its `partialResult`. */
    async function sendUpdates(updates) {
        let writes = [];

        try {
            for (const update of updates) {
                writes = writes.concat(await sendUpdate(update));
            }
        } catch (error) {
            const count = updates.flatMap(({screenIds}) => screenIds).length;
            const message = t('screens.bulk.partlyUpdated', {value: writes.length, count});

            throw writes.length > 0
                ? Object.assign(error, {partialResult: {message, undoAction: createUndoAction(() => undoWrites(writes))}})
                : error;
        }

        return writes;
    }

    async function undoWrites(writes) {
        const {updates, skippedCount} = planUndo(writes, getScreen, Date.now());

        await sendUpdates(updates);

        if (skippedCount > 0) {
            showToast({message: t('screenSettings.apply.undoSkipped', {count: skippedCount})});
        }
    }

    return async function writeUpdates(updates) {
        const writes = await sendUpdates(updates);

        return {
            changedScreens: writes.map(({after}) => after),
            endedOverrideScreens: writes
                .filter(({before, after}) => isOverrideActive(before.contentOverride, Date.now()) && !after.contentOverride)
                .map(({after}) => after),
            undoAction: writes.length > 0 && createUndoAction(() => undoWrites(writes)),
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
