import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import fc from 'fast-check';
import {buildUser} from '../../../../dev/inMemoryServer';
import {advanceTime, launchServices} from '../../../../dev/testing/launchServices';
import {
    buildFile,
    countAttempts,
    enqueueFiles,
    listMediaNames,
    listStatuses,
    listStoredKeys,
    listUploads,
    retryUploads,
    signIn,
    updateAllMedia,
    UPLOAD_ROUTE,
} from './uploadFixtures';

const createUsers = () => [buildUser(), buildUser({email: 'second@example.com'})];

test('a capture that returns after the session expired waits for its own user', async () => {
    const app = await launchServices({data: {users: createUsers()}});

    app.server.revokeSessions();
    await advanceTime(5_000);
    await enqueueFiles(app, [buildFile('a.jpg')], {isCapture: true});
    await signIn(app, 1);
    expect([listUploads(app), countAttempts(app)]).toEqual([[], 0]);

    await app.session.signOut();
    await signIn(app);
    expect(listMediaNames(app)).toEqual(['a.jpg']);
});

test('a capture that returns to a locked app is sent after the unlock', async () => {
    const app = await launchServices({biometricEnabled: true});

    await enqueueFiles(app, [buildFile('a.jpg')], {isCapture: true});
    expect(countAttempts(app)).toBe(0);
    await app.session.unlockSession({});
    await advanceTime();
    expect(listMediaNames(app)).toEqual(['a.jpg']);
});

test('retries a failed import, and repeats a failed write when the app leaves the foreground', async () => {
    const app = await launchServices({isConnected: false});

    app.device.fileStore.importFile.mockRejectedValueOnce(new Error('No space left on device'));
    await enqueueFiles(app, [buildFile('a.jpg')], {isCapture: true});
    expect(listStatuses(app)).toEqual(['import_failed']);

    await app.device.keyValueStore.writeEntries.withImplementation(
        () => Promise.reject(new Error('Database is full')),
        () => retryUploads(app),
    );
    app.device.setForeground(false);
    await app.relaunchServices(() => [app.device.setForeground(true), app.device.setConnected(true)]);
    expect(listMediaNames(app)).toEqual(['a.jpg']);
});

test('an unfinished batch keeps its ready uploads across a restart and a further pick', async () => {
    const app = await launchServices();

    await enqueueFiles(app, [buildFile('a.jpg'), buildFile('b.jpg')]);
    app.server.updateRecord('media', listUploads(app)[0].mediaId, {status: 'ready'});
    await advanceTime();

    const relaunchedApp = await app.relaunchServices();

    await enqueueFiles(relaunchedApp, [buildFile('c.jpg')]);
    expect(listStatuses(relaunchedApp)).toEqual(['ready', 'processing', 'processing']);
    await updateAllMedia(relaunchedApp);
    expect([listStatuses(relaunchedApp), listStoredKeys(relaunchedApp)]).toEqual([['ready', 'ready', 'ready'], []]);
});

test('reports a queued file that has disappeared', async () => {
    const app = await launchServices({isConnected: false});

    await enqueueFiles(app, [buildFile('a.jpg')]);
    app.device.state.files.clear();
    app.device.setConnected(true);
    await advanceTime();
    expect([listStatuses(app), countAttempts(app)]).toEqual([['file_missing'], 0]);
});

test.each([
    ['deletes a file that no upload refers to', [], 0],
    ['keeps every file while an entry has an unknown format version', ['uploads:v2:id'], 1],
])('%s', async (_, foreignKeys, expectedFileCount) => {
    const app = await launchServices();

    app.device.state.files.set('orphan', buildFile('a.jpg'));
    foreignKeys.forEach((key) => app.device.state.storedEntries.set(key, '{}'));
    await app.relaunchServices();
    expect([app.device.state.files.size, listStoredKeys(app)]).toEqual([expectedFileCount, foreignKeys]);
});

test('any order of drops, restarts, refreshes and sign-outs gives exactly one item per file', async () => {
    const faults = {
        dropResponse: ({server}) => server.dropResponse(UPLOAD_ROUTE),
        stallResponse: ({server}) => server.holdResponse(UPLOAD_ROUTE),
        failRequest: ({server}) => server.failRequest(UPLOAD_ROUTE),
        expireToken: ({server}) => server.expireAccessTokens(),
        revokeSession: ({server}) => server.revokeSessions(),
        disconnect: ({device}) => device.setConnected(false),
        reconnect: ({device}) => device.setConnected(true),
        enterBackground: ({device}) => device.setForeground(false),
        enterForeground: ({device}) => device.setForeground(true),
        signOut: ({session}) => session.signOut(),
        signInFirst: (app) => app.session.signOut().then(() => signIn(app, 0).catch(() => {})),
        signInSecond: (app) => app.session.signOut().then(() => signIn(app, 1).catch(() => {})),
        wait: () => advanceTime(3_000),
    };
    const stepArbitrary = fc.constantFrom(...Object.keys(faults), 'restart', 'restart', 'capture', 'capture', 'capture', 'capture');

    async function runSteps(steps) {
        const expectedNames = steps.flatMap((step, index) => (step === 'capture' ? [`${index}.jpg`] : []));
        // The files fill the quota exactly, so one that is counted twice is refused.
        const users = createUsers().map((user) => ({...user, storageQuotaBytes: expectedNames.length * BYTES_PER_MEGABYTE}));
        let app = await launchServices({data: {users}});

        for (const [index, step] of [...steps, 'reconnect', 'enterForeground', 'signInFirst'].entries()) {
            if (step === 'capture') {
                await enqueueFiles(app, [buildFile(`${index}.jpg`)], {isCapture: true});
            } else if (step === 'restart') {
                app = await app.relaunchServices();
            } else {
                await faults[step](app);
            }
        }

        for (let waitCount = 0; waitCount < 100 && listStatuses(app).some((status) => status !== 'processing'); waitCount += 1) {
            // Resumes an upload that has reached the retry limit.
            [false, true].forEach(app.device.setForeground);
            await advanceTime(5_000);
        }

        await updateAllMedia(app);
        // The event socket may be reconnecting.
        await advanceTime(5_000);
        expect(listMediaNames(app).sort()).toEqual(expectedNames.sort());
        expect([listStatuses(app), app.device.state.files.size, listStoredKeys(app)]).toEqual([expectedNames.map(() => 'ready'), 0, []]);
        await app.session.signOut();
    }

    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, {minLength: 8, maxLength: 20}), runSteps), {seed: 4, numRuns: 60});
});
