import {BYTES_PER_MEGABYTE} from '@vitrina/contract';
import {CLOSED_CONTENT, listConfigItems, listDueItems, selectContent} from '../../player/playback/content.js';
import {createPlaybackReport} from '../../player/playback/playbackReport.js';

const USER_AGENT = 'Mozilla/5.0 (SMART-TV; LINUX; Tizen 6.0) AppleWebKit/537.36 (KHTML, like Gecko) 76.0.3809.146/6.0 TV Safari/537.36';
const FILE_SIZE_BYTES = 4 * BYTES_PER_MEGABYTE;
const QUOTA_BYTES = 500 * BYTES_PER_MEGABYTE;

/** Each returns what differs from a stored file in the MediaState at `mediaIndex`. */
const MEDIA_STATES_BY_FAULT = {
    slowNetwork: (mediaIndex) => mediaIndex > 0 && {file: null, isStored: false},
    blockedDownloads: () => ({file: null, isStored: false, failureReason: 'download_failed'}),
    fullStorage: (mediaIndex) => mediaIndex === 0 && {isStored: false},
};

/** Returns the `status` message of a TV that has `config`. `fault` is a key of MEDIA_STATES_BY_FAULT, or null. */
export function createSimulatedStatus({config, resolution, fault, startedAt}) {
    const mediaIds = [...new Set(listConfigItems(config).map(({mediaId}) => mediaId))];
    const isStorageFull = fault === 'fullStorage';
    const content = selectContent(config, new Date());
    const playback = createPlaybackReport({
        dueItems: listDueItems(content),
        isClosed: content === CLOSED_CONTENT,
        mediaStates: mediaIds.map((mediaId, mediaIndex) => ({
            mediaId,
            file: {},
            isStored: true,
            ...MEDIA_STATES_BY_FAULT[fault]?.(mediaIndex),
        })),
        playFailureReasons: new Map(),
        unreachableUrls: new Set(),
        isStorageFull,
    });
    const storageUsedBytes = isStorageFull ? QUOTA_BYTES : playback.storedFileCount * FILE_SIZE_BYTES;
    const device = {userAgent: USER_AGENT, startedAt, storageUsedBytes, storageQuotaBytes: QUOTA_BYTES};

    return {type: 'status', resolution, soundBlocked: false, offlineCapable: !isStorageFull, playback, device};
}
