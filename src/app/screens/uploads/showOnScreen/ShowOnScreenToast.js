import {useCallback} from 'react';
import {Toast} from 'app/components/overlays/Toast';
import {useNow} from 'app/hooks';
import {useDerivedValue, useRecordGetter, useRecordsById} from 'app/store';
import {getShowingState, selectScreensShowing} from 'core/screens/contentOverrides';

/** A Toast whose message is `formatMessage({screens, isProcessing, isConfirmed})`, so that it follows the reports of `screenIds`. */
export function ShowOnScreenToast({screenIds, mediaIds, formatMessage, ...toastProps}) {
    const getRecord = useRecordGetter();
    const nowMs = useNow();
    const mediaItems = useRecordsById('media', mediaIds);
    const isProcessing = mediaItems.some(({status}) => status === 'processing');
    const isReady = mediaItems.every(({status}) => status === 'ready');

    const computeMessage = useCallback(() => {
        const screens = screenIds.flatMap((id) => getRecord('screens', id) ?? []);
        const isShowing = selectScreensShowing(screens, mediaIds, nowMs).length === screenIds.length;

        return formatMessage({screens, isProcessing, isConfirmed: isReady && isShowing && getShowingState(screens, nowMs) === 'applied'});
    }, [screenIds, mediaIds, formatMessage, getRecord, isProcessing, isReady, nowMs]);

    return <Toast {...toastProps} message={useDerivedValue('screens', computeMessage)} />;
}
