import {BYTES_PER_MEGABYTE, LIMITS} from '@vitrina/contract';
import {getErrorMessage, getMediaFailureMessage, useFormatters, useTranslation} from 'app/i18n';

const UPLOAD_ERROR_CODES = ['import_failed', 'file_missing', 'transfer_failed', 'not_found'];
const REMAINING_TIME_STEP_SEC = 5;

const roundUp = (value, step) => Math.max(1, Math.ceil(value / step)) * step;

export function useUploadText() {
    const {t} = useTranslation();
    const {formatBytes, formatPartialBytes, formatRoundedDuration} = useFormatters();

    function describeFailure({sizeBytes, replacedSizeBytes, error}) {
        const {freeBytes, failureCode} = error.details ?? {};

        if (error.code === 'file_too_large') {
            // Rounded up, so that the size never reads the same as the limit.
            return t('uploads.errors.tooLarge', {
                size: formatBytes(roundUp(sizeBytes, BYTES_PER_MEGABYTE)),
                limit: formatBytes(LIMITS.fileBytes),
            });
        }

        if (error.code === 'quota_exceeded' && freeBytes !== undefined) {
            return t('uploads.errors.overQuota', {size: formatBytes(sizeBytes - (replacedSizeBytes ?? 0)), free: formatBytes(freeBytes)});
        }

        if (error.code === 'device_storage_full') {
            return t('uploads.errors.deviceFull', {size: formatBytes(sizeBytes)});
        }

        if (error.code === 'conversion_failed') {
            return getMediaFailureMessage(t, failureCode);
        }

        return UPLOAD_ERROR_CODES.includes(error.code) ? t(`uploads.errors.${error.code}`) : getErrorMessage(t, error);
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
