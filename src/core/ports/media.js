/**
 * @typedef {object} PickedFile
 * @property {string} uri A temporary location that the system may purge.
 * @property {?string} name The original file name; null when the system generated one.
 * @property {'image' | 'video' | 'document'} type `document` is any other file.
 * @property {?string} [mimeType] As the system's file picker reports it.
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
 * @property {(context: object) => Promise<PickResult>} takePhoto Applies CAPTURE_LIMITS. `context` is JSON that `recoverCapture` returns.
 * @property {(context: object) => Promise<PickResult>} recordVideo
 * @property {() => Promise<?{file: PickedFile, context: object}>} recoverCapture The capture that the camera finished after an earlier process
 *     was killed, unless an earlier process has imported its file. Never rejects.
 * @property {(options: {allowsMultiple: boolean}) => Promise<PickResult>} pickFromLibrary Leaves the files unchanged.
 * @property {(options: {allowsMultiple: boolean}) => Promise<PickResult>} pickFiles Opens the system's file picker, for files of any type.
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
 * @property {'POST' | 'PUT' | 'PATCH'} method
 * @property {Object<string, string>} headers
 * @property {string} fileId A FileStore id.
 * @property {(progress: {sentBytes: number, totalBytes: number}) => void} onProgress First called when the body is prepared and sending starts.
 * @property {AbortSignal} signal
 */

/** @typedef {{status: number, headers: Object<string, string>, bodyText: string}} UploadResponse Header names are in lower case. */

/**
 * Each function resolves for every HTTP status, and rejects on a network failure, an abort or a missing file. The error has `isStorageFull`
 * when the request body, a temporary file, could not be written. Neither has a timeout of its own.
 *
 * @typedef {object} FileUploader
 * @property {(request: UploadRequest & {fields: Object<string, string>}) => Promise<UploadResponse>} uploadFile Sends multipart/form-data:
 *     `fields`, then the part `file`.
 * @property {(request: UploadRequest & {startOffset: number, endOffset: number}) => Promise<UploadResponse>} uploadChunk Sends the file's
 *     bytes from `startOffset` up to, but not including, `endOffset` as the body.
 */

/**
 * @typedef {object} FileSharer
 * @property {(message: string) => Promise<void>} shareText Opens the share sheet with `message`. Also resolves when the user cancels.
 * @property {(file: {fileName: string, mimeType: string, encoding: 'utf8' | 'base64', content: string}) => Promise<void>} shareFile
 *     Opens the share sheet with the file. Also resolves when the user cancels.
 */
