/** The HTTP status of each `error.code`. The app has a translation for every key. */
export const ERROR_STATUSES = Object.freeze({
    validation_failed: 400,
    pairing_code_invalid: 400,
    pairing_code_expired: 400,
    invitation_invalid: 400,
    password_incorrect: 400,
    reset_token_invalid: 400,
    invalid_credentials: 401,
    unauthorized: 401,
    // details: {reason}, one of DENIAL_REASONS
    forbidden: 403,
    not_found: 404,
    command_unconfirmed: 409,
    edit_conflict: 409,
    email_taken: 409,
    folder_cycle: 409,
    folder_not_empty: 409,
    last_owner: 409,
    // details: {limitName, limit}, where limitName is a key of LIMITS. For additionalPlaylists, also the screenIds without room.
    limit_exceeded: 409,
    // details: {revision}
    media_conflict: 409,
    // details: {playlists: [{id, name}], signs?: [{id, name}]}
    media_in_use: 409,
    media_not_ready: 409,
    not_revertible: 409,
    // details: {userName}, which is null when the user is unknown.
    playlist_conflict: 409,
    // details: {freeBytes}
    quota_exceeded: 409,
    screen_offline: 409,
    upload_offset_mismatch: 409,
    // details: {sign}
    sign_conflict: 409,
    // details: {currentEpoch}
    write_epoch_stale: 409,
    file_too_large: 413,
    body_too_large: 413,
    unsupported_media_type: 415,
    // details: {retryAfterSec}
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,
    storage_unavailable: 503,
});

/** The values of `MediaItem.failureCode`. The app has a translation for each. */
export const MEDIA_FAILURE_CODES = Object.freeze([
    'file_corrupt',
    'unsupported_codec',
    'image_too_large',
    'file_too_complex',
    'document_encrypted',
    'document_too_long',
    'video_unavailable',
    'processing_failed',
    'page_unreachable',
    'page_http_error',
    'page_timeout',
    'page_certificate_invalid',
    'page_address_blocked',
    'renderer_unavailable',
    // The refusals of an upload, for a web page whose address is a file.
    'file_too_large',
    'quota_exceeded',
    'unsupported_media_type',
]);
