import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {IsPageFocusedContext} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecordGetter, useUploadSettlementListener} from 'app/store';
import {isFailed, isReplacement, isSettled} from 'core/uploads/upload';
import {UploadListSheet} from './UploadListSheet';
import {useShowOnScreen} from './useShowOnScreen';
import {useUploadText} from './useUploadText';

const visibleScopes = new Set();

const hasFailedForScreen = (upload) => isFailed(upload) && upload.targetScreenIds !== undefined;

/** Suppresses the toasts for every upload, or for those of `mediaId`, while the caller's page is in front. */
export function useVisibleUploads(mediaId) {
    const isFocused = useContext(IsPageFocusedContext);

    useEffect(() => {
        const scope = {mediaId};

        if (isFocused) {
            visibleScopes.add(scope);
        }

        return () => {
            visibleScopes.delete(scope);
        };
    }, [isFocused, mediaId]);
}

/**
 * Reports the end of an upload: in a toast, or only to the screen reader when its row is on the page. A batch is reported once. The failure
 * of a file that a screen waits for always has its own toast.
 */
export function useUploadNotices() {
    const {t} = useTranslation();
    const {showToast, showOverlay} = useOverlays();
    const {describeFailure} = useUploadText();
    const showOnScreen = useShowOnScreen();
    const getRecord = useRecordGetter();
    const viewAction = {label: t('uploads.notices.view'), onPress: () => showOverlay(UploadListSheet)};

    function getBatchNotice(uploads) {
        const failedCount = uploads.filter(isFailed).length;

        return failedCount > 0
            ? {message: t('uploads.batch.failed', {count: failedCount}), isError: true, action: viewAction}
            : {message: t('uploads.batch.ready', {count: uploads.length}), action: viewAction};
    }

    function getNotice(upload, uploads) {
        const {name, mediaId} = upload;
        const isInBatch = (other) => !other.isCapture && !isReplacement(other);
        const batch = uploads.filter(isInBatch);

        if (isInBatch(upload) && batch.length > 1 && !hasFailedForScreen(upload)) {
            return batch.every(isSettled) && getBatchNotice(batch);
        }

        if (isFailed(upload)) {
            const screens = (upload.targetScreenIds ?? []).map((id) => getRecord('screens', id)).filter(Boolean);

            return {
                message: `${t('uploads.notices.failed', {name})} ${describeFailure(upload, {screens})}`,
                isError: true,
                action: viewAction,
            };
        }

        return isReplacement(upload)
            ? {message: t('uploads.notices.replaced', {name})}
            : {
                  message: t('uploads.notices.ready', {name}),
                  action: {label: t('media.showOnScreen'), isWrite: true, onPress: () => showOnScreen(mediaId)},
              };
    }

    useUploadSettlementListener((upload, uploads) => {
        const notice = getNotice(upload, uploads);
        const isRowVisible = [...visibleScopes].some(({mediaId}) => !mediaId || mediaId === upload.mediaId);

        if (upload.isCancelledLate) {
            showToast({message: `${t('uploads.notices.cancelledLate')} ${notice.message}`});
        } else if (notice && isRowVisible && !hasFailedForScreen(upload)) {
            AccessibilityInfo.announceForAccessibility(notice.message);
        } else if (notice) {
            showToast(notice);
        }
    });
}
