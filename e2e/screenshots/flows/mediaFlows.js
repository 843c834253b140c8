import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import {CAFE_POSTERS} from '../../../dev/seed/artwork/cafePosters.js';
import {renderPoster} from '../../../dev/seed/artwork/renderArtwork.js';
import {createUploadForm, waitUntilProcessed} from '../../../server/testing/testMedia.js';
import {pairTestPlayer} from '../../../server/testing/testPlayer.js';
import {waitUntil} from '../../../server/testing/waitUntil.js';
import {createPosterAccount} from '../posterAccount.js';

const createFile = async (poster) => ({name: `${poster.name}.jpg`, mimeType: 'image/jpeg', buffer: await renderPoster(poster)});

export async function captureMedia({openApp, users, ids}) {
    const app = await openApp({user: users.operator, path: '/media'});
    const folderId = ids.folders['Café'];
    const itemTestId = `media-item-${ids.media['Happy hour']}`;

    await app.captureState('media-library');
    await app.captureOverlay('media-filter', 'media-type-filter');
    await app.captureOverlay('folder-options', `folder-options-${folderId}`);
    await app.pressControls(`folder-${folderId}`, 'media-view-mode');
    await app.captureState('media-list');
    await app.pressControls('media-view-mode', 'media-select', 'media-select-all');
    await app.captureState('media-selection', 'page-cancel');
    await app.captureOverlay('folder-picker', 'selection-move');
    await app.captureOverlay('delete-media', 'selection-delete');
    await app.pressControls('page-cancel', 'media-open-search');
    await app.getByTestId('media-search').fill('hour');
    await app.captureState('media-search', itemTestId);
    await app.pressControls(itemTestId);
    await app.captureState('media-detail');
    await app.captureScrollEnd('media-detail-end', 'media-detail-scroll');
    await app.captureOverlay('rotate-media', 'media-rotate');
    await app.captureOverlay('add-to-playlist', 'media-add-to-playlist');
    await app.captureOverlay('show-on-screen', 'media-show-on-screen');
}

export async function captureUploads({openApp, harness}) {
    const user = await harness.server.createOperator({quotaBytes: 5 * BYTES_PER_MEGABYTE});
    const app = await openApp({user, path: '/media', controls: {deniedPermissions: ['camera']}});
    const [firstFile, ...otherFiles] = await Promise.all(CAFE_POSTERS.slice(0, 5).map(createFile));
    const oversizedFile = {name: 'Opening day.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(6 * BYTES_PER_MEGABYTE)};

    await app.pressControls('media-upload');
    await app.captureState('upload-sheet');
    await app.captureOverlay('camera-denied', 'action-photo');
    await app.pressControls('media-upload');

    const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControls('action-file')]);

    await app.capturePage('upload-preparing');
    await fileChooser.setFiles([firstFile, oversizedFile, {name: 'Offers.pptx', mimeType: 'application/zip', buffer: Buffer.alloc(1)}]);
    await app.captureState('upload-queue', 'uploads-add-to-playlist');
    // A request that no handler continues stays in flight.
    await app.page.route(`${harness.server.url}/media`, () => {});
    await app.pressControls('media-upload');
    await app.chooseFiles(app.getByTestId('action-library'), otherFiles);
    await app.captureState('upload-batch');
    await app.captureOverlay('upload-list', 'upload-batch');
}

export async function captureReplacement({openApp, harness}) {
    const {user, mediaItems} = await createPosterAccount(harness);
    const app = await openApp({user, path: `/media?selectedId=${mediaItems[0].id}`});
    const filePath = `/media/${mediaItems[0].id}/file`;
    const file = await createFile(CAFE_POSTERS[2]);
    const heldRoutes = [];

    await app.page.route(
        ({pathname}) => pathname === filePath,
        (route) => heldRoutes.push(route),
    );
    await app.pressControls('media-replace');
    await app.chooseFiles(app.getByTestId('action-library'), [file]);

    const idempotencyKey = (await waitUntil(() => heldRoutes[0])).request().headers()['idempotency-key'];

    // The server accepts the file while the app's request has no response.
    await user.put(filePath, createUploadForm(file.buffer), {headers: {'idempotency-key': idempotencyKey}});
    await app.pressControls('upload-remove');
    await app.captureState('upload-cancelling');
    await (await waitUntil(() => heldRoutes[1])).continue();
    await app.captureState('cancelled-late', 'toast');
}

export async function captureMediaWarnings({openApp, harness}) {
    const {user, mediaItems, playlist} = await createPosterAccount(harness);
    const filePath = `/media/${mediaItems[0].id}/file`;
    const file = await createFile(CAFE_POSTERS[2]);
    const replaceFile = async (bytes) => waitUntilProcessed(user, await user.put(filePath, createUploadForm(bytes)));

    await pairTestPlayer(user, {playlistId: playlist.id});

    for (const [index, side] of ['left', 'right'].entries()) {
        await user.patch(`/media/${mediaItems[index].id}`, {name: `Winter breakfast and brunch menu for the counter board ${side}`});
    }

    const app = await openApp({user, path: '/media'});

    await app.pressControls('media-select', 'media-select-all');
    await app.captureState('media-long-names', 'page-cancel');
    await app.captureOverlay('delete-last-media', 'selection-delete');
    await app.pressControls('page-cancel', `media-item-${mediaItems[0].id}`, 'media-replace');
    await replaceFile(file.buffer);
    await app.chooseFiles(app.getByTestId('action-library'), [file]);
    await app.captureState('replacement-conflict', 'upload-retry');
    await app.pressControls('upload-remove');
    await replaceFile(Buffer.concat([file.buffer.subarray(0, 4)], 3_000));
    await app.captureState('replacement-failed', 'media-failure');
}

export async function captureWebPages({openApp, getWebPage}) {
    const {user, media} = await getWebPage();
    const app = await openApp({user, path: '/add-web-page'});

    await app.captureState('add-web-page');
    await app.getByTestId('add-web-page-url').fill('youtu.be/abc');
    await app.captureState('add-web-page-video-site', 'web-page-video-site');
    await app.relaunchApp(`/media?selectedId=${media.id}`);
    await app.captureState('web-page-settings');
}
