import {createPosterAccount} from '../posterAccount.js';

export async function captureConversion({openApp, harness}) {
    const {user, mediaItems} = await createPosterAccount(harness);
    const itemTestId = `media-item-${mediaItems[0].id}`;

    await harness.server.database.query(
        "UPDATE media SET type = 'video', status = 'processing', conversion_progress = 0.42, name = 'Opening day' WHERE id = $1",
        [mediaItems[0].id],
    );

    const app = await openApp({user, path: '/media'});

    await app.captureState('conversion-grid', itemTestId);
    await app.pressControls('media-view-mode');
    await app.captureState('conversion-list', itemTestId);
    await app.pressControls(itemTestId);
    await app.captureState('conversion-detail', 'media-processing');
}
