import {useTranslation} from 'react-i18next';
import {useOverlays} from 'app/hooks';
import {useActions, useRecordGetter, useUploadQueue} from 'app/store';
import {ignoreError} from 'core/primitives/tasks';
import {isAccepted, isReplacement} from 'core/uploads/upload';

/** Returns `discardUploads(uploads)`. It asks first when that deletes a capture or stops several uploads. */
export function useDiscardUploads() {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const {deleteMedia} = useActions();
    const {removeUploads} = useUploadQueue();
    const getRecord = useRecordGetter();

    function getQuestion(unsentUploads) {
        const captures = unsentUploads.filter(({isCapture}) => isCapture);

        if (unsentUploads.length > 1) {
            return {
                title: t('uploads.discard.batchTitle', {count: unsentUploads.length}),
                message:
                    captures.length > 0 ? t('uploads.discard.batchCaptures', {count: captures.length}) : t('uploads.discard.batchMessage'),
            };
        }

        return (
            captures.length > 0 && {title: t(`uploads.discard.titles.${captures[0].type}`), message: t('uploads.discard.captureMessage')}
        );
    }

    return async function discardUploads(uploads) {
        const question = getQuestion(uploads.filter((upload) => !isAccepted(upload)));
        const labels = {confirmLabel: t('uploads.discard.action'), cancelLabel: t('uploads.discard.keep')};

        if (question && !(await confirm({...question, ...labels, destructive: true}))) {
            return;
        }

        removeUploads(uploads);
        // The item of a file that could not be processed would otherwise stay in the library.
        uploads
            .filter((upload) => !isReplacement(upload) && getRecord('media', upload.mediaId)?.status === 'failed')
            .forEach(({mediaId}) => deleteMedia(mediaId).catch(ignoreError));
    };
}
