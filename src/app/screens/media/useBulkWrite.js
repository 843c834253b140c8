import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from 'app/hooks';
import {getErrorMessage} from 'app/i18n';
import {runBulkWrite} from 'core/media/bulkWrite';

/** Returns `{writeItems, progress, showResultToast}`. `progress` is null unless `writeItems(ids, writeItem)` is running. */
export function useBulkWrite(partialResultKey) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const [progress, setProgress] = useState(null);

    /** Shows `message` when every write succeeded, and otherwise how many did, with the reason. */
    function showResultToast({succeededIds, failures}, {totalCount, message, action}) {
        const doneCount = succeededIds.length;
        const reason = failures.length > 0 ? getErrorMessage(t, failures.at(-1).error) : '';

        if (doneCount === totalCount) {
            showToast({message, action});
        } else if (doneCount > 0) {
            showToast({message: t(partialResultKey, {doneCount, totalCount, reason}).trim(), isError: Boolean(reason), action});
        } else if (reason) {
            showToast({message: reason, isError: true});
        }
    }

    return {
        writeItems: (ids, writeItem) => runBulkWrite(ids, writeItem, setProgress).finally(() => setProgress(null)),
        progress,
        showResultToast,
    };
}
