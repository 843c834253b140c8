import {CAFE_POSTERS} from '../../dev/seed/artwork/cafePosters.js';
import {renderPoster} from '../../dev/seed/artwork/renderArtwork.js';
import {uploadTestFile} from '../../server/testing/testMedia.js';

/** Creates an account with a playlist of two posters, for a flow that writes. */
export async function createPosterAccount(harness, {locale} = {}) {
    const user = await harness.server.createOperator({locale});
    const uploadPoster = async (poster) => uploadTestFile(user, await renderPoster(poster), {name: poster.name});
    const mediaItems = await Promise.all(CAFE_POSTERS.slice(0, 2).map(uploadPoster));
    const playlist = await user.post('/playlists', {name: 'Café', items: mediaItems.map(({id}) => ({mediaId: id}))});

    return {user, mediaItems, playlist};
}
