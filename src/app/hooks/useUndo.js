import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {isTransientError} from 'core/api/ApiError';
import {useOverlays} from './useOverlays';
import {useErrorToast} from './useWriteAction';

function describeResult(t, {revertedCount, skippedCount, skippedNames = []}) {
    const listedNames = skippedNames.join(', ');
    const unnamedCount = skippedCount - skippedNames.length;
    const names = unnamedCount > 0 ? t('common.moreNames', {names: listedNames, value: unnamedCount}) : listedNames;

    if (revertedCount === 0) {
        return {message: t('errors.undoOutdated'), isError: true};
    }

    return {message: skippedCount > 0 ? t('activity.undo.partlyDone', {names}) : t('activity.undo.done')};
}

/** Returns `undoEntry(activityId)`, which reverts an entry on the server and shows the outcome as a toast. It never rejects. */
export function useUndoEntry() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {revertActivity} = useActions();
    const showErrorToast = useErrorToast();

    function undoEntry(activityId) {
        function reportError(error) {
            // A write that changed nothing has no entry.
            if (error.code === 'not_found') {
                showToast(describeResult(t, {revertedCount: 0}));
            } else {
                showErrorToast(error, isTransientError(error) && {label: t('common.retry'), onPress: () => undoEntry(activityId)});
            }
        }

        return revertActivity(activityId).then((result) => showToast(describeResult(t, result)), reportError);
    }

    return undoEntry;
}

/** Returns `createUndoAction(activityId)`, which gives the action of a toast. */
export function useUndoAction() {
    const {t} = useTranslation();
    const undoEntry = useUndoEntry();

    return (activityId) => ({label: t('common.undo'), isWrite: true, onPress: () => undoEntry(activityId)});
}
