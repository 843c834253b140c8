import {selectContent} from '../../playback/content.js';
import {omitUnknownItems} from '../omitUnknownItems.js';

describe('an item of an unknown type', () => {
    const image = {mediaId: 'image', type: 'image'};
    const video = {mediaId: 'video', type: 'video'};
    const unknownItem = {mediaId: 'unknown', type: 'future_type'};
    const playlists = [
        {id: 'mixed', schedule: null, items: [unknownItem, image]},
        {id: 'unplayable', schedule: null, items: [unknownItem]},
    ];

    test.each([
        ['a playlist', {}, [image]],
        ['a playlist with no other item', {playlistId: 'unplayable', additionalPlaylistIds: ['mixed']}, [image]],
        ['an override', {contentOverride: {mediaId: 'unknown'}, overrideItem: unknownItem}, [image]],
        ['an override of several items', {contentOverride: {mediaIds: ['unknown', 'video']}, overrideItems: [unknownItem, video]}, [video]],
    ])('is skipped in %s', (_, fields, expectedItems) => {
        const receivedConfig = {timeZone: 'UTC', playlistId: 'mixed', additionalPlaylistIds: [], playlists, ...fields};

        expect(selectContent(omitUnknownItems(receivedConfig), 0).items).toMatchObject(expectedItems);
    });
});
