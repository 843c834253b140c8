import {useCallback, useState} from 'react';
import {formatNames, getErrorMessage, useTranslation} from 'app/i18n';
import {useRecordGetter} from 'app/store';
import {useOverlays} from './useOverlays';
import {useSingleFlight} from './useSingleFlight';

const MAX_NAMED_SCREEN_COUNT = 5;

/**
 * Returns a function that shows an error's translated text as a toast, with the names of the screens of `details.screenIds`.
 * An error's `partialResult`, `{message, undoAction}`, reports the part of the write that was saved.
 * It skips `unauthorized`: Sign-in reports an ended session, and the error can arrive during the next one. It also skips
 * `cancelled`, a question that the user declined. The function's second argument is the toast's action.
 */
export function useErrorToast() {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const getRecord = useRecordGetter();

    return useCallback(
        (error, action = error.partialResult?.undoAction) => {
            const reason = getErrorMessage(t, error);
            const screens = (error.details?.screenIds ?? []).map((id) => getRecord('screens', id)).filter(Boolean);
            const names = formatNames(t, screens, MAX_NAMED_SCREEN_COUNT);
            const lines = [error.partialResult?.message, names ? t('errors.affectedScreens', {reason, names}) : reason];

            if (!['unauthorized', 'cancelled'].includes(error.code)) {
                showToast({message: lines.filter(Boolean).join('\n'), isError: true, action});
            }
        },
        [getRecord, showToast, t],
    );
}

async function runWrite(write, onError) {
    try {
        await write();

        return true;
    } catch (error) {
        onError(error);

        return false;
    }
}

/**
 * Runs a write and shows a toast when it fails. To handle an error in another way, catch it in `action`.
 *
 * @param {(...args: *) => Promise} action
 * @param {{allowsOverlap?: boolean}} [options] By default a call returns undefined while another is pending. Optimistic changes
 *     allow overlap.
 * @returns {[(...args: *) => Promise<boolean>, boolean]} The function, which resolves to true on success and never rejects, and `isPending`.
 */
export function useWriteAction(action, {allowsOverlap = false} = {}) {
    const showErrorToast = useErrorToast();
    const [pendingCount, setPendingCount] = useState(0);

    function runAction(...args) {
        setPendingCount((count) => count + 1);

        return runWrite(() => action(...args), showErrorToast).finally(() => setPendingCount((count) => count - 1));
    }

    const runExclusiveAction = useSingleFlight(runAction);

    return [allowsOverlap ? runAction : runExclusiveAction, pendingCount > 0];
}
