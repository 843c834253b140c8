import {LIMITS, playbackSchema} from '@vitrina/contract';
import {createPlaybackReport} from '../playbackReport.js';

const STORED_STATE = {file: {}, isStored: true};
const MEDIA_STATES = {
    stored: STORED_STATE,
    frozen: STORED_STATE,
    page: STORED_STATE,
    sideways: {...STORED_STATE, isRotationPending: true},
    pending: {isPending: true},
    missing: {failureReason: 'file_missing'},
};

function createReport(dueIds, otherIds = []) {
    return createPlaybackReport({
        dueItems: dueIds.map((mediaId) => ({mediaId, url: mediaId, displayMode: mediaId === 'page' ? 'live' : null})),
        mediaStates: [...dueIds, ...otherIds].map((mediaId) => ({mediaId, ...(MEDIA_STATES[mediaId] ?? MEDIA_STATES.missing)})),
        playFailureReasons: new Map([['frozen', 'stalled']]),
        unreachableUrls: new Set(['page']),
        isStorageFull: false,
    });
}

test.each([
    [[], ['stored'], {state: 'idle', storedFileCount: 1, fileCount: 1}],
    [['stored'], ['pending'], {state: 'downloading', storedFileCount: 1, fileCount: 2}],
    [['missing', 'pending'], [], {state: 'downloading', failedMediaIds: ['missing']}],
    [['missing', 'stored'], [], {state: 'playing', failedMediaIds: ['missing']}],
    [['page'], [], {state: 'playing', failures: [{mediaId: 'page', reason: 'page_unreachable'}]}],
    [['missing', 'frozen'], ['stored', 'pending'], {state: 'failing', failures: [{reason: 'file_missing'}, {reason: 'stalled'}]}],
])('with %j due and %j in other playlists, it reports %j', (dueIds, otherIds, expectedReport) => {
    expect(createReport(dueIds, otherIds)).toMatchObject(expectedReport);
});

test('reports isRotationPending only for a video that is due', () => {
    expect(createReport(['sideways']).isRotationPending).toBe(true);
    expect(createReport(['stored'], ['sideways'])).not.toHaveProperty('isRotationPending');
});

test('stays within the contract when 500 files fail', () => {
    const mediaIds = Array.from({length: 500}, (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`);

    expect(playbackSchema.parse(createReport(mediaIds)).failedMediaIds).toEqual(mediaIds.slice(0, LIMITS.playbackFailures));
});
