import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after, afterEach, test} from 'node:test';
import {startServerProcess} from '../../../testing/serverProcess.js';
import {uploadTestImage, uploadTestVideo, VIDEO_TEST_OPTIONS} from '../../../testing/testMedia.js';
import {pairTestPlayer} from '../../../testing/testPlayer.js';
import {insertScreen} from '../../../testing/testRecords.js';
import {createTestStorage} from '../../../testing/testStorage.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {createBlockingFfmpeg} from '../../media/__tests__/blockingFfmpeg.js';
import {listFormats, showMedia, takeRendition, waitUntilIdle} from './support.js';

const storage = await createTestStorage();
const wrapperDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-ffmpeg-'));
const ffmpeg = await createBlockingFfmpeg(wrapperDirectory);
let server = await startServerProcess(storage, ffmpeg.environment);
const operator = await server.createOperator();

afterEach(async () => {
    await waitUntilIdle(storage.database);
    await storage.waitUntilFilesMatchRows();
});
after(async () => {
    await server.stop();
    await storage.destroy();
    await fs.rm(wrapperDirectory, {recursive: true});
});

/** Resolves once the video for a rotated screen is being encoded. That runs until it is killed. */
async function startBlockedRender() {
    const player = await pairTestPlayer(operator);
    const clip = await uploadTestVideo(operator);
    const transcode = await ffmpeg.blockNextTranscode();

    await showMedia(operator, player, clip, {rotation: 90});
    await waitUntil(() => transcode.pid);

    return {player, clip, transcode};
}

test(
    'a video render delays no picture, ends when it is not needed, and is followed by those of online screens',
    VIDEO_TEST_OPTIONS,
    async () => {
        const {player, clip, transcode} = await startBlockedRender();
        const offlineScreen = await insertScreen(storage.database, operator, {lastSeenAt: new Date(0)});
        const photoPlayer = await pairTestPlayer(operator);

        await operator.patch(`/screens/${offlineScreen.id}`, {rotation: 180, contentOverride: {mediaId: clip.id}});
        await showMedia(operator, photoPlayer, await uploadTestImage(operator, {width: 3_840, height: 20}));
        await takeRendition(photoPlayer, '1920x10@0');
        assert.equal(transcode.hasExited, false);

        const nextTranscode = await ffmpeg.blockNextTranscode();

        await operator.patch(`/screens/${player.screen.id}`, {rotation: 270});
        await waitUntil(() => transcode.hasExited && nextTranscode.pid);

        assert.deepEqual(
            await storage.database.queryRows(
                "SELECT split_part(id, '@', 2) AS rotation, status FROM rendition_requests WHERE media_id = $1 AND id NOT LIKE '%@90' ORDER BY 1",
                [clip.id],
            ),
            [
                {rotation: '180', status: 'queued'},
                {rotation: '270', status: 'started'},
            ],
        );

        await operator.delete(`/media/${clip.id}`);
        await waitUntil(() => nextTranscode.hasExited);
    },
);

for (const signalName of ['SIGTERM', 'SIGKILL']) {
    test(`another process completes a render after ${signalName}`, VIDEO_TEST_OPTIONS, async () => {
        const {player} = await startBlockedRender();
        const nextServer = await startServerProcess(storage, ffmpeg.environment);

        await player.connect({url: nextServer.url});
        await server.stop(signalName);
        server = nextServer;
        operator.baseUrl = server.url;

        assert.deepEqual(listFormats((await takeRendition(player, '48x64@90')).item), ['48x64@90', '64x48@0']);
    });
}
