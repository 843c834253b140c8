import {getMediaType} from '@vitrina/contract';
import {enqueueJob} from '../../platform/jobs/enqueueJob.js';
import {isShortVideo} from '../media/conversion/videos/videoConverters.js';
import {isScreenWaiting} from './screenUsage.js';

const MAX_ATTEMPTS = 4;
// A plan precedes every render, and a sweep follows those of online screens.
const PLAN_PRIORITY = -1;
const SWEEP_PRIORITY = 1_000;

// Queued jobs store these names, so they must not change.
export const TASK_NAMES = Object.freeze({
    plan: 'planRenditions',
    sweep: 'sweepRenditions',
    picture: 'renderPictureRendition',
    shortVideo: 'renderShortVideoRendition',
    video: 'renderVideoRendition',
});

export function selectRenderTaskName(media) {
    if (!getMediaType(media).hasOwnDuration) {
        // An animation takes as long as a short video.
        return media.is_animated ? TASK_NAMES.shortVideo : TASK_NAMES.picture;
    }

    return isShortVideo({...media, durationSec: media.duration_sec}) ? TASK_NAMES.shortVideo : TASK_NAMES.video;
}

/** @param {import('./screenUsage.js').UsageFilter} filter */
export function enqueuePlan(executor, filter) {
    return enqueueJob(executor, TASK_NAMES.plan, filter, {accountId: filter.accountId, priority: PLAN_PRIORITY});
}

export function enqueueSweep(executor, accountId) {
    return enqueueJob(executor, TASK_NAMES.sweep, {accountId}, {jobKey: `${TASK_NAMES.sweep}:${accountId}`, priority: SWEEP_PRIORITY});
}

/** Replaces the waiting job of the Demand, if it has one. A file that no screen waits for yields to those of every account. */
export function enqueueRender(executor, accountId, {id, media, priority}) {
    const payload = {accountId, mediaId: media.id, requestId: id};

    return enqueueJob(executor, selectRenderTaskName(media), payload, {
        accountId: isScreenWaiting(priority) ? accountId : undefined,
        jobKey: id,
        maxAttempts: MAX_ATTEMPTS,
        priority,
    });
}
