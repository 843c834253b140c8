import {renderWineList, seedDocument} from '../../../dev/seed/seedDocument.js';
import {waitUntilProcessed} from '../../../server/testing/testMedia.js';

export async function captureDocuments({openApp, harness, site}) {
    const user = await harness.server.createOperator();
    const url = site.servePage('/wines.pdf', {headers: {'content-type': 'application/pdf'}, body: await renderWineList()});
    const [upload, link] = await Promise.all([
        seedDocument(user),
        waitUntilProcessed(user, await user.post('/media', {type: 'webpage', name: 'Wines from our site', url})),
    ]);
    const app = await openApp({user, path: `/media?selectedId=${upload.id}`});

    await app.pressControls('media-page-next');
    await app.captureState('document-detail', 'media-page-position');
    await app.relaunchApp(`/media?selectedId=${link.id}`);
    await app.captureState('linked-file-detail', 'media-page-position');
}
