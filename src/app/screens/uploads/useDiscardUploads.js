import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter, useUploadQueue} from 'app/store';
import {ignoreError} from 'core/primitives/tasks';
import {isReplacement} from 'core/uploads/upload';

/** Returns `discardUploads(uploads)` for outgoing or failed uploads. It asks first when that deletes a capture or stops several. */
export function useDiscardUploads() {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const {deleteMedia, updateMedia} = useActions();
    const {cancelUploads} = useUploadQueue();
    const getRecord = useRecordGetter();

    function getQuestion(uploads) {
        const captures = uploads.filter(({isCapture}) => isCapture);

        if (uploads.length > 1) {
            return {
                title: t('uploads.discard.batchTitle', {count: uploads.length}),
                message:
                    captures.length > 0 ? t('uploads.discard.batchCaptures', {count: captures.length}) : t('uploads.discard.batchMessage'),
            };
        }

        return (
            captures.length > 0 && {title: t(`uploads.discard.titles.${captures[0].type}`), message: t('uploads.discard.captureMessage')}
        );
    }

    return async function discardUploads(uploads) {
        const question = getQuestion(uploads);
        const labels = {confirmLabel: t('uploads.discard.action'), cancelLabel: t('uploads.discard.keep')};

        if (question && !(await confirm({...question, ...labels, destructive: true}))) {
            return;
        }

        // The item of a file that could not be processed would otherwise stay in the library.
        const failedIds = uploads
            .filter((upload) => !isReplacement(upload) && getRecord('media', upload.mediaId)?.status === 'failed')
            .map(({mediaId}) => mediaId);

        // Media detail would otherwise report the same failure again.
        const failedReplacements = uploads.filter((upload) => isReplacement(upload) && upload.error?.code === 'conversion_failed');

        cancelUploads(uploads);
        failedReplacements.forEach(({mediaId}) => updateMedia(mediaId, {failureCode: null}).catch(ignoreError));

        if (failedIds.length > 0) {
            deleteMedia(failedIds).catch(ignoreError);
        }
    };
}
