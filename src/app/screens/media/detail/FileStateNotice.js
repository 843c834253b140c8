import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {Notice} from 'app/components';
import {useWriteAction} from 'app/hooks';
import {getMediaFailureMessage, useTranslation} from 'app/i18n';
import {useActions, useUploads} from 'app/store';
import {getMediaState, isMediaPending} from 'core/media/mediaState';
import {isReady, isReplacement} from 'core/uploads/upload';
import {useMediaStateLabel} from 'app/screens/media/useMediaStateLabel';

/** Says why a file is not ready or why its latest update failed, unless the upload queue's row for a replacement does. */
export function FileStateNotice({media, onReplace}) {
    const {t} = useTranslation();
    const {updateMedia} = useActions();
    const [dismissFailure] = useWriteAction(() => updateMedia(media.id, {failureCode: null}));
    const getStateLabel = useMediaStateLabel();
    const state = getMediaState(media);
    const isBeingReplaced = useUploads().some((upload) => upload.mediaId === media.id && isReplacement(upload) && !isReady(upload));

    if (isBeingReplaced) {
        return null;
    }

    if (state === 'failed' || (state === 'ready' && media.failureCode)) {
        const message = getMediaFailureMessage(t, media.failureCode);
        const updateFailureProps = {
            tone: 'warning',
            title: t('mediaDetail.detail.updateFailed'),
            message: t(`mediaDetail.detail.replacementFailures.${media.failureCode}`, {defaultValue: message}),
            dismissAction: {isWrite: true, label: t('uploads.dismiss'), onPress: dismissFailure, testID: 'media-failure-dismiss'},
        };

        return (
            <Notice
                {...(state === 'failed' ? {tone: 'error', title: t('mediaDetail.detail.failed'), message} : updateFailureProps)}
                action={{isWrite: true, label: t('mediaDetail.detail.chooseAnother'), onPress: onReplace, testID: 'media-choose-another'}}
                testID="media-failure"
            />
        );
    }

    return (
        isMediaPending(media) && (
            <Notice
                icon={faArrowsRotate}
                title={media.conversionProgress === undefined ? t('mediaDetail.detail.processing.title') : getStateLabel(media)}
                message={state === 'updating' ? t('mediaDetail.detail.updating') : t('mediaDetail.detail.processing.message')}
                testID="media-processing"
            />
        )
    );
}
