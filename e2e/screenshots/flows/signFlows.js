import {PIE_PHOTO} from '../../../dev/seed/artwork/photos.js';
import {renderPoster} from '../../../dev/seed/artwork/renderArtwork.js';
import {CAFE_PRICE_LIST, seedSigns} from '../../../dev/seed/seedSigns.js';
import {uploadTestFile} from '../../../server/testing/testMedia.js';

async function createSignAccount(harness) {
    const user = await harness.server.createOperator();
    const photo = await uploadTestFile(user, await renderPoster(PIE_PHOTO), {name: PIE_PHOTO.name});

    return {user, photo, signs: await seedSigns(user, photo)};
}

export async function captureSignPlayback({openPlayer, harness}) {
    const {user, signs} = await createSignAccount(harness);
    const player = await openPlayer();
    const {id} = await player.pairScreen(user);

    for (const {id: mediaId, sign} of signs) {
        await user.patch(`/screens/${id}`, {contentOverride: {mediaId}});
        await player.page.locator(`[data-testid="current-item"][data-media-id="${mediaId}"]`).waitFor();
        await player.captureState(`sign-${sign.template}`, 'current-item');
    }
}

export async function captureSigns({openApp, harness}) {
    const {user, photo, signs} = await createSignAccount(harness);
    const priceList = signs.at(-1);
    const app = await openApp({user, path: '/media'});

    async function runUntilPreviewed(changeSign) {
        const response = app.page.waitForResponse('**/signs/preview');

        await changeSign();
        await response;
    }

    await app.captureState('sign-library', 'media-library');
    await runUntilPreviewed(() => app.pressControls('media-upload', 'action-sign'));
    await app.captureState('sign-new', 'sign-editor');
    await app.getByTestId('sign-headline').fill('Plăcintă cu brânză');
    await app.getByTestId('sign-price').fill('12 lei');
    await app.pressControls('sign-template-offer', 'sign-photo');
    await app.captureState('sign-photo-picker', 'media-picker');
    await runUntilPreviewed(() => app.getByTestId('media-picker').getByTestId(`media-item-${photo.id}`).click());
    await app.captureState('sign-offer', 'sign-editor');
    await app.getByTestId('sign-body').fill('With green tea 緑茶');
    await app.captureState('sign-invalid', 'sign-body-error');

    await app.relaunchApp(`/media?selectedId=${priceList.id}`);
    await app.captureState('sign-detail', 'media-edit-sign');
    await runUntilPreviewed(() => app.pressControls('media-edit-sign'));
    await app.captureState('sign-price-list', 'sign-editor');
    await app.captureOverlay('sign-row-menu', 'sign-row-7-menu');
    await app.captureState('sign-rows', 'sign-add-row');
    await app.pressControls('sign-paste-rows');
    await app.getByTestId('paste-rows-text').fill('Soups\nGulyásleves ..... 24,50 lei\n\nCiorbă de burtă\t26 lei');
    await app.captureState('sign-paste', 'paste-rows-result');
    await app.pressControls('paste-rows-add');
    await app.getByTestId('sign-headline').fill('Lunch');
    await user.patch(`/media/${priceList.id}`, {sign: {...CAFE_PRICE_LIST, headline: 'Breakfast'}});
    await app.pressControls('sign-save');
    await app.captureState('sign-conflict');

    await app.relaunchApp(`/media?selectedId=${photo.id}`);
    await app.captureOverlay('sign-photo-deletion', 'media-delete');
}
