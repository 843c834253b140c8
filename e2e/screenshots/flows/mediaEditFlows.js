import {createTestVideo, uploadTestFile} from '../../../server/testing/testMedia.js';
import {pairTestPlayer} from '../../../server/testing/testPlayer.js';
import {createPosterAccount} from '../posterAccount.js';

export async function captureMediaEditors({openApp, harness}) {
    const {user, mediaItems} = await createPosterAccount(harness);
    const [poster] = mediaItems;
    const outputOptions = {vf: 'drawgrid=w=80:h=80:t=4:c=white,hue=h=30*t'};
    const clip = await createTestVideo({width: 640, height: 360, color: 'teal', durationSec: 12, outputOptions});
    const video = await uploadTestFile(user, clip, {name: 'Terrace'});

    for (const settings of [{name: 'Lobby'}, {name: 'Bar'}, {name: 'Shop window', rotation: 90}]) {
        await user.patch(`/screens/${(await pairTestPlayer(user)).screen.id}`, settings);
    }

    const app = await openApp({user, path: `/media?selectedId=${poster.id}`});

    await app.pressControls('media-edit', 'crop-shape-1');
    await app.captureState('crop', 'crop-area');
    await app.pressControls('crop-buttons', 'crop-width-decrease');
    await app.captureState('crop-buttons');
    await user.post(`/media/${poster.id}/rotate`, {degrees: 90});
    app.allowError(/409/);
    await app.pressControls('edit-save');
    await app.captureState('crop-conflict', 'edit-conflict');
    await user.post(`/media/${video.id}/frame-strip`);
    await user.patch(`/media/${video.id}/edits`, {trim: {startSec: 2.5, endSec: 9}, isMuted: true});

    const videoApp = await openApp({user, path: `/media?selectedId=${video.id}`});

    await videoApp.pressControls('media-edit');
    await videoApp.getByTestId('trim-strip').locator('img').first().waitFor({state: 'attached'});
    await videoApp.captureState('trim', 'trim-strip');
}
