/**
 * @typedef {object} PickedFile
 * @property {string} uri A temporary location that the system may purge.
 * @property {?string} name The original file name; null when the system generated one.
 * @property {'image' | 'video'} type
 * @property {number} sizeBytes
 */

/**
 * @typedef {{status: 'picked', files: PickedFile[], failedCount?: number}
 *     | {status: 'cancelled'}
 *     | {status: 'denied', permission: 'camera' | 'microphone' | 'photos'}
 *     | {status: 'unavailable'}
 *     | {status: 'busy'}
 *     | {status: 'failed'}} PickResult `failedCount` counts the selected files that did not load. `unavailable` means that the device has no
 *     camera, and `busy` that an earlier pick has not finished.
 */

/**
 * @typedef {object} MediaPicker
 * @property {(context: object) => Promise<PickResult>} takePhoto `context` is JSON that `recoverCapture` returns.
 * @property {(context: object) => Promise<PickResult>} recordVideo
 * @property {() => Promise<?{file: PickedFile, context: object}>} recoverCapture The capture that the camera finished after an earlier process
 *     was killed, unless an earlier process has imported its file. Never rejects.
 * @property {(options: {allowsMultiple: boolean}) => Promise<PickResult>} pickFromLibrary
 */

/**
 * Durable storage for queued files. They are addressed by id, because the app's directory moves when iOS updates the app.
 *
 * @typedef {object} FileStore
 * @property {(file: PickedFile) => Promise<string>} importFile Moves the file out of its temporary location and resolves to its id.
 * @property {(file: PickedFile) => Promise<void>} discardPickedFile Deletes the temporary copy of a file that is not imported.
 * @property {(fileId: string) => Promise<?string>} getFileUri A URI that Image and Video can show; null when the file is missing.
 * @property {() => Promise<string[]>} listFileIds
 * @property {(fileId: string) => Promise<void>} removeFile
 */

/**
 * @typedef {object} UploadRequest
 * @property {string} url
 * @property {'POST' | 'PUT'} method
 * @property {Object<string, string>} headers
 * @property {Object<string, string>} fields Multipart fields, sent before the part `file`.
 * @property {string} fileId A FileStore id.
 * @property {(progress: {sentBytes: number, totalBytes: number}) => void} onProgress First called when the body is prepared and sending starts.
 * @property {AbortSignal} signal
 */

/**
 * @typedef {object} FileUploader
 * @property {(request: UploadRequest) => Promise<{status: number, bodyText: string}>} uploadFile Resolves for every HTTP status. Rejects on a
 *     network failure, an abort or a missing file. The error has `isStorageFull` when the request body, a second copy of the file,
 *     could not be written. Has no timeout of its own.
 */

/**
 * @typedef {object} FileSharer
 * @property {(file: {fileName: string, mimeType: string, text: string}) => Promise<void>} shareTextFile Opens the share sheet with `text` as a
 *     UTF-8 file. Also resolves when the user cancels.
 */
