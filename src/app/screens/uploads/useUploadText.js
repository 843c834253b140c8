import {BYTES_PER_MEGABYTE, LIMITS} from '@vitrina/contract';
import {formatNames, getErrorMessage, getMediaFailureMessage, useFormatters, useTranslation} from 'app/i18n';
import {CHUNK_BYTES, isReplacement, isRetryable} from 'core/uploads/upload';

const MAX_NAMED_SCREEN_COUNT = 3;
const UPLOAD_ERROR_CODES = ['import_failed', 'file_missing', 'office_file', 'transfer_failed', 'not_found'];
const REMAINING_TIME_STEP_SEC = 5;

const roundUp = (value, step) => Math.max(1, Math.ceil(value / step)) * step;

export function useUploadText() {
    const {t} = useTranslation();
    const {formatBytes, formatPartialBytes, formatRoundedDuration} = useFormatters();

    function describeQuota(requiredBytes, freeBytes) {
        return requiredBytes > freeBytes
            ? t('uploads.errors.overQuota', {size: formatBytes(requiredBytes, Math.ceil), free: formatBytes(freeBytes, Math.floor)})
            : t('uploads.errors.fitsNow');
    }

    function describeCause({sizeBytes, replacedSizeBytes, error}, freeBytes) {
        if (error.code === 'file_too_large') {
            // Rounded up, so that the size never reads the same as the limit.
            return t('uploads.errors.tooLarge', {
                size: formatBytes(roundUp(sizeBytes, BYTES_PER_MEGABYTE)),
                limit: formatBytes(LIMITS.fileBytes),
            });
        }

        if (error.code === 'quota_exceeded' && freeBytes !== undefined) {
            return describeQuota(sizeBytes - (replacedSizeBytes ?? 0), freeBytes);
        }

        if (error.code === 'device_storage_full') {
            return t('uploads.errors.deviceFull', {size: formatBytes(Math.min(sizeBytes, CHUNK_BYTES), Math.ceil)});
        }

        if (error.code === 'conversion_failed') {
            return getMediaFailureMessage(t, error.details.failureCode);
        }

        // The server recognizes an office file whose name does not tell.
        const code = error.details?.reason === 'office_file' ? 'office_file' : error.code;

        return UPLOAD_ERROR_CODES.includes(code) ? t(`uploads.errors.${code}`) : getErrorMessage(t, error);
    }

    /** `screens` are the records of `upload.targetScreenIds`. `freeBytes` defaults to the storage that was free at the failure. */
    function describeFailure(upload, {screens, freeBytes = upload.error.details?.freeBytes}) {
        const sentences = [
            screens.length > 0 && t('uploads.errors.notShown', {names: formatNames(t, screens, MAX_NAMED_SCREEN_COUNT)}),
            describeCause(upload, freeBytes),
            isReplacement(upload) && !isRetryable(upload) && t('uploads.errors.notReplaced'),
        ];

        return sentences.filter(Boolean).join(' ');
    }

    /** "52 of 84 MB · about 20 s left" */
    function describeProgress({sizeBytes}, {ratio, remainingSec}) {
        const sent = ratio === 0 ? '0' : formatPartialBytes(Math.round(sizeBytes * ratio), sizeBytes);
        const amount = t('uploads.status.amount', {sent, total: formatBytes(sizeBytes)});

        if (remainingSec === null || ratio === 1) {
            return amount;
        }

        return `${amount} · ${t('uploads.status.remaining', {duration: formatRoundedDuration(roundUp(remainingSec, REMAINING_TIME_STEP_SEC))})}`;
    }

    return {describeFailure, describeProgress};
}
