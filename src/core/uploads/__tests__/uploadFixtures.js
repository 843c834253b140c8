import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import {buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';

export const UPLOAD_ROUTE = 'POST /media';
export const CHUNK_ROUTE = 'PATCH /uploads/:id';

export function buildFile(name, sizeMegabytes = 1) {
    return {uri: `file:///${name}`, name, type: name.endsWith('.mp4') ? 'video' : 'image', sizeBytes: sizeMegabytes * BYTES_PER_MEGABYTE};
}

export const launchWithQuota = (megabytes, data) =>
    launchServices({data: {users: [buildUser({storageQuotaBytes: megabytes * BYTES_PER_MEGABYTE})], ...data}});
export const listUploads = (app) => app.uploadQueue.userUploads.getValue();
export const listStatuses = (app) => listUploads(app).map(({status, error}) => error?.code ?? status);
export const listMediaNames = (app) => app.server.listRecords('media').map(({name}) => name);
export const countAttempts = (app) =>
    app.device.fileUploader.uploadFile.mock.calls.length + app.server.listRequests('POST /uploads').length;
export const listStoredKeys = (app) => [...app.device.state.storedEntries.keys()].filter((key) => key.startsWith('uploads:'));

export async function enqueueFiles(app, files, options) {
    await app.uploadQueue.enqueueFiles(files, {userId: app.server.users[0].id, ...options});
    await advanceTime();
}

export async function retryUploads(app) {
    app.uploadQueue.retryUploads(listUploads(app));
    await advanceTime();
}

export async function updateAllMedia(app, changes = {status: 'ready', updatePending: false, failureCode: null}) {
    app.server.listRecords('media').forEach(({id}) => app.server.updateRecord('media', id, changes));
    await advanceTime();
}

export async function signIn(app, userIndex = 0) {
    const {email, password} = app.server.users[userIndex];

    await app.session.signIn({email, password});
    await advanceTime();
}

/** Starts the multipart upload of a video that gets no response, and resolves to its UploadRequest with `reportPercent`. */
export async function startManualTransfer(app) {
    app.device.fileUploader.uploadFile.mockImplementationOnce(() => new Promise(() => {}));
    await enqueueFiles(app, [buildFile('long.mp4')]);

    const [request] = app.device.fileUploader.uploadFile.mock.lastCall;

    return {...request, reportPercent: (sentBytes) => request.onProgress({sentBytes, totalBytes: 100})};
}

// Fixes the jitter of every retry delay.
beforeAll(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));
afterAll(() => jest.restoreAllMocks());
