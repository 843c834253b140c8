export const BYTES_PER_MEGABYTE = 1_000_000;

export const LIMITS = Object.freeze({
    fileBytes: 500 * BYTES_PER_MEGABYTE,
    imagePixels: 250_000_000,
    screensPerAccount: 10_000,
    mediaPerAccount: 20_000,
    playlistsPerAccount: 2_000,
    folderDepth: 10,
    playlistItems: 500,
    additionalPlaylists: 10,
    overrideMedia: 50,
    nameLength: 120,
    urlLength: 2_048,
    reportRangeDays: 366,
    reportExportRows: 100_000,
    playbackFailures: 20,
    userAgentLength: 512,
    playsPerBatch: 1_000,
    defaultPageSize: 200,
    maxPageSize: 1_000,
    minPasswordLength: 8,
    maxPasswordLength: 1_024,
});
