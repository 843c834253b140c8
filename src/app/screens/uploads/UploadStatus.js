import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {ProgressBar, Status, Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useAvailableBytes, useConnection, useRecordsById, useUploadProgress} from 'app/store';
import {computeConfirmedRatio, isFailed, isOutgoing, isReady, isReplacement} from 'core/uploads/upload';
import {useMediaStateLabel} from 'app/screens/media/useMediaStateLabel';
import {describeScreens} from './useShowOnScreen';
import {useUploadText} from './useUploadText';

const APPLY_TONES = {applied: 'success', applying: 'neutral', closed: 'neutral'};

function TransferStatus({upload}) {
    const {t} = useTranslation();
    const {describeProgress} = useUploadText();
    const {isOnline} = useConnection();
    const progress = useUploadProgress(upload.id);

    function getCaption() {
        if (progress) {
            return describeProgress(upload, progress);
        }

        if (upload.status === 'importing') {
            return t('uploads.status.preparing');
        }

        if (!isOnline) {
            return t('uploads.status.offline');
        }

        return upload.attemptCount > 0 ? t('uploads.status.retrying') : t('uploads.status.waiting');
    }

    return (
        <>
            <ProgressBar
                ratio={progress?.ratio ?? computeConfirmedRatio(upload)}
                label={t('uploads.status.uploading', {name: upload.name})}
                testID="upload-progress"
            />
            <Text variant="caption" color="textSecondary" testID="upload-status">
                {getCaption()}
            </Text>
        </>
    );
}

function ConversionStatus({media}) {
    const getStateLabel = useMediaStateLabel();
    const label = getStateLabel(media);

    return (
        <>
            <ProgressBar ratio={media.conversionProgress} label={label} testID="conversion-progress" />
            <Text variant="caption" color="textSecondary" testID="upload-status">
                {label}
            </Text>
        </>
    );
}

function FailureStatus({upload}) {
    const {describeFailure} = useUploadText();
    const screens = useRecordsById('screens', upload.targetScreenIds ?? []);
    const freeBytes = useAvailableBytes();

    return (
        <Text variant="caption" color="error" testID="upload-status">
            {describeFailure(upload, {screens, freeBytes})}
        </Text>
    );
}

/** `screenNames` are those of the screens that are set to show the upload's item `media`, and `applyState` is their combined state. */
export function UploadStatus({upload, media, screenNames, applyState}) {
    const {t} = useTranslation();

    if (isOutgoing(upload)) {
        return <TransferStatus upload={upload} />;
    }

    if (isFailed(upload)) {
        return <FailureStatus upload={upload} />;
    }

    if (!isReady(upload) && !upload.isCancelledLate && media?.conversionProgress !== undefined) {
        return <ConversionStatus media={media} />;
    }

    function getStatusProps() {
        if (!isReady(upload)) {
            return {
                tone: 'neutral',
                icon: faArrowsRotate,
                label: upload.isCancelledLate ? t('uploads.status.cancelledLate') : t('uploads.status.processing'),
            };
        }

        if (isReplacement(upload)) {
            return {label: t('uploads.status.replaced')};
        }

        return screenNames.length > 0
            ? {
                  icon: faTv,
                  tone: APPLY_TONES[applyState] ?? 'warning',
                  label: t(`uploads.status.showing.${applyState}`, {target: describeScreens(t, screenNames)}),
              }
            : {label: t('uploads.status.ready')};
    }

    return <Status tone="success" icon={faCheck} {...getStatusProps()} testID="upload-status" />;
}
