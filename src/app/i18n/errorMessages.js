import {BYTES_PER_MEGABYTE, LIMITS, PAIRING_CODE_LENGTH} from '@vitrina/contract';

const LIMIT_VALUES = {
    ...LIMITS,
    fileMegabytes: LIMITS.fileBytes / BYTES_PER_MEGABYTE,
    imageMegapixels: LIMITS.imagePixels / 1_000_000,
    pairingCodeLength: PAIRING_CODE_LENGTH,
};

/** Returns the translated text for `error.code`, the server's own message for an unknown code, and a general text for any other error. */
export function getErrorMessage(t, {code, status, message, details}) {
    const {limitName, limit, freeBytes, retryAfterSec, reason} = details ?? {};

    if (code === 'quota_exceeded' && freeBytes !== undefined) {
        return t('errors.quotaExceeded', {freeMegabytes: Math.floor((freeBytes * 10) / BYTES_PER_MEGABYTE) / 10});
    }

    const translation = t([`errors.limits.${limitName}`, `errors.denials.${reason}`, `errors.codes.${code}`], {
        ...LIMIT_VALUES,
        limit,
        retryAfterMinutes: Math.ceil(retryAfterSec / 60) || 1,
        defaultValue: '',
    });

    return translation || (status && message) || t('errors.unknown');
}

/** Returns the translated reason for a MediaItem's `failureCode`. */
export function getMediaFailureMessage(t, failureCode) {
    return t([`errors.mediaFailures.${failureCode}`, 'errors.mediaFailures.processing_failed'], LIMIT_VALUES);
}

/** Returns the first translated message of each invalid top-level field in the result of `safeParse`, by field name. */
export function getFieldErrors(t, parseResult) {
    const fieldErrors = {};

    for (const {path, params} of parseResult.error?.issues ?? []) {
        fieldErrors[path[0]] ??= t([`errors.validation.${params?.reason}`, 'errors.validation.invalid'], LIMIT_VALUES);
    }

    return fieldErrors;
}
