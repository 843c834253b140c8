import {collectUsedMediaIds, listShowingScreens, listUsingPlaylists} from 'core/media/mediaUsage';
import {buildMedia, buildPlaylist, buildScreen} from '../../../../dev/inMemoryServer';

const MONDAY_NOON = Date.parse('2027-01-04T12:00:00+02:00');
const [poster, otherMedia, unprocessedMedia] = [buildMedia(), buildMedia(), buildMedia({status: 'processing'})];
const buildItems = (...mediaItems) => mediaItems.map(({id}) => ({mediaId: id}));
const mixed = buildPlaylist({name: 'Mixed', items: buildItems(poster, otherMedia, unprocessedMedia)});
const evening = buildPlaylist({
    name: 'Evening',
    items: buildItems(poster, poster),
    schedule: {days: [1], startTime: '18:00', endTime: '22:00'},
});
const unrelated = buildPlaylist({items: buildItems(otherMedia)});

test('a playlist becomes empty when all of its items are among the media', () => {
    expect(listUsingPlaylists([mixed, evening, unrelated], [poster.id])).toEqual([
        {id: mixed.id, name: 'Mixed', becomesEmpty: false},
        {id: evening.id, name: 'Evening', becomesEmpty: true},
    ]);
});

test('a screen shows an item only through its active content', () => {
    const records = [poster, otherMedia, unprocessedMedia, mixed, evening, unrelated];
    const screens = [
        buildScreen({name: 'playlist', playlistId: mixed.id}),
        buildScreen({name: 'fallback', playlistId: evening.id, additionalPlaylistIds: [mixed.id]}),
        buildScreen({name: 'override', contentOverride: {mediaId: poster.id, expiresAt: null}}),
        buildScreen({name: 'files', contentOverride: {mediaIds: [otherMedia.id, poster.id], expiresAt: null}}),
        buildScreen({name: 'play now', contentOverride: {playlistId: evening.id, expiresAt: null}}),
        buildScreen({name: 'append', playlistId: mixed.id, contentOverride: {mediaId: otherMedia.id, mode: 'append', expiresAt: null}}),
        buildScreen({name: 'disconnected', playlistId: mixed.id, isConnected: false}),
        buildScreen({name: 'offline', playlistId: mixed.id, status: 'offline'}),
        buildScreen({name: 'out of schedule', playlistId: evening.id}),
        buildScreen({name: 'lower priority', playlistId: unrelated.id, additionalPlaylistIds: [mixed.id]}),
        buildScreen({name: 'overridden', playlistId: mixed.id, contentOverride: {mediaId: otherMedia.id, expiresAt: null}}),
        buildScreen({name: 'expired', contentOverride: {mediaId: poster.id, expiresAt: '2027-01-01T00:00:00Z'}}),
    ];
    const options = {
        screens,
        playlistIds: [mixed.id, evening.id],
        getRecord: (_, id) => records.find((record) => record.id === id),
        instant: MONDAY_NOON,
    };

    expect(listShowingScreens({...options, mediaIds: [poster.id]}).map(({name}) => name)).toEqual([
        'playlist',
        'fallback',
        'override',
        'files',
        'play now',
        'append',
    ]);
    expect(listShowingScreens({...options, mediaIds: [unprocessedMedia.id]})).toEqual([]);
});

test('an item is used by a playlist or by an override that has not expired', () => {
    const screens = [
        buildScreen(),
        buildScreen({contentOverride: {mediaId: poster.id, expiresAt: null}}),
        buildScreen({contentOverride: {mediaId: unprocessedMedia.id, expiresAt: new Date(MONDAY_NOON - 1).toISOString()}}),
    ];

    expect(collectUsedMediaIds({playlists: [unrelated], screens, instant: MONDAY_NOON})).toEqual(new Set([otherMedia.id, poster.id]));
});
