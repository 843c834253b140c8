import {listAffectedScreens} from 'core/media/deletionImpact';
import {buildMedia, buildPlaylist, buildScreen} from '../../../../dev/inMemoryServer';

const MONDAY_NOON = Date.parse('2027-01-04T12:00:00+02:00');
const EVENING = {days: [1], startTime: '18:00', endTime: '22:00'};
const mediaItems = [buildMedia(), buildMedia(), buildMedia({status: 'failed'})];
const [posterId, otherId, failedId] = mediaItems.map(({id}) => id);
const createPlaylist = (id, mediaIds, schedule = null) => buildPlaylist({id, schedule, items: mediaIds.map((mediaId) => ({mediaId}))});
const playlists = [
    createPlaylist('mixed', [posterId, otherId]),
    createPlaylist('poster', [posterId, failedId]),
    createPlaylist('other', [otherId]),
    createPlaylist('eveningPoster', [posterId], EVENING),
    createPlaylist('eveningOther', [otherId], EVENING),
    createPlaylist('endedOther', [otherId], {...EVENING, endDate: '2026-12-31'}),
    buildPlaylist({id: 'eveningItem', items: [{mediaId: posterId}, {mediaId: otherId, schedule: EVENING}]}),
];

function getRemainingContent(deletion, screenFields) {
    const getRecord = (_, id) => mediaItems.find((media) => media.id === id);

    return listAffectedScreens(deletion, {screens: [buildScreen(screenFields)], playlists, getRecord, instant: MONDAY_NOON})[0]
        ?.remainingContent;
}

test.each([
    [{playlistId: 'other'}, undefined],
    [{contentOverride: {mediaId: posterId, expiresAt: '2027-01-01T00:00:00Z'}}, undefined],
    [{playlistId: 'mixed', status: 'offline'}, 'other'],
    [{playlistId: 'other', additionalPlaylistIds: ['eveningPoster']}, 'other'],
    [{contentOverride: {mediaIds: [otherId, posterId], expiresAt: null}}, 'other'],
    [{playlistId: 'poster', additionalPlaylistIds: ['eveningOther']}, 'scheduled'],
    [{playlistId: 'eveningItem'}, 'scheduled'],
    [{playlistId: 'poster', additionalPlaylistIds: ['endedOther']}, 'none'],
    [{playlistId: 'poster', contentOverride: {mediaId: otherId, expiresAt: '2027-01-05T00:00:00Z'}}, 'none'],
    [{contentOverride: {playlistId: 'eveningPoster', expiresAt: null}}, 'none'],
])('deleting a file leaves screen %# with the expected content', (screenFields, expectedContent) => {
    expect(getRemainingContent({mediaIds: [posterId]}, screenFields)).toBe(expectedContent);
});

test.each([
    [{playlistId: 'other'}, undefined],
    [{playlistId: 'other', contentOverride: {playlistId: 'mixed', expiresAt: null}}, 'other'],
    [{playlistId: 'mixed', additionalPlaylistIds: ['eveningOther']}, 'scheduled'],
    [{additionalPlaylistIds: ['mixed']}, 'none'],
])('deleting a playlist leaves a screen with %j with the content %s', (screenFields, expectedContent) => {
    expect(getRemainingContent({playlistId: 'mixed'}, screenFields)).toBe(expectedContent);
});
