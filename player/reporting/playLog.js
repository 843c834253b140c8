import {computeBackoffMs} from '@vitrina/contract';
import {createRetryTracker} from '../retryTracker.js';
import {createSerialTask} from '../serialTask.js';

const TICK_INTERVAL_MS = 8_000;
// A batch closes after this many ticks, or at the first one when it has a media item's first play.
const TICKS_PER_BATCH = 3;
// The open batch is rewritten at each play, so it stays well below the server's limit.
const MAX_BATCH_SIZE = 200;
// Timers fire once a minute even in a background tab. A longer gap is standby, during which nothing was shown.
const MAX_TIMER_GAP_MS = 90_000;
// Statuses that refuse the batch itself, so that sending it again cannot succeed.
const PERMANENT_FAILURE_STATUSES = [400, 413, 422];
const MAX_FINAL_ATTEMPT_COUNT = 5;

function createBatch() {
    // crypto.randomUUID needs Chromium 92 and a secure context.
    return {batchId: crypto.getRandomValues(new Uint32Array(4)).join('-'), plays: [], remainingTickCount: TICKS_PER_BATCH};
}

/** Never rejects. Ends at status 401, which means that the server accepts no more batches from this player. */
async function deliverFinalBatches(entries, sendBatch) {
    for (let failureCount = 0; entries.length > 0 && failureCount < MAX_FINAL_ATTEMPT_COUNT;) {
        const [batchId, plays] = entries[0];

        try {
            await sendBatch({batchId, plays});
            entries.shift();
        } catch (error) {
            if (error.status === 401) {
                return;
            }

            await new Promise((resolve) => setTimeout(resolve, computeBackoffMs(failureCount++)));
        }
    }
}

/**
 * Records plays and delivers each exactly once. A batch is stored under its batchId and never changes after its first request, so the
 * server can ignore a repeat. The play in progress is stored with the open batch, which makes it a finished play after a power cut.
 * A closing batch takes the part that has been shown so far; the rest follows as a continuation, which adds seconds and no play.
 *
 * @param {object} options
 * @param {() => boolean} options.isOnline
 * @param {(batch: {batchId: string, plays: object[]}) => Promise} options.sendBatch
 */
export async function loadPlayLog({store, clock, isOnline, sendBatch}) {
    const closedBatches = new Map(await store.getEntries());
    const retryTracker = createRetryTracker({maxMs: 120_000});
    const playedMediaIds = new Set();
    let openBatch = createBatch();
    let currentPlay = null;
    let isPaused = false;
    let measuredAtMs;

    function measureCurrentPlay() {
        const nowMs = Math.round(performance.now());

        if (currentPlay && !isPaused && nowMs - measuredAtMs <= MAX_TIMER_GAP_MS) {
            currentPlay = {...currentPlay, durationMs: currentPlay.durationMs + nowMs - measuredAtMs};
        }

        measuredAtMs = nowMs;
    }

    function listOpenEntries() {
        const plays = currentPlay?.durationMs > 0 ? [...openBatch.plays, currentPlay] : openBatch.plays;

        return plays.length > 0 ? [[openBatch.batchId, plays]] : [];
    }

    function saveProgress() {
        measureCurrentPlay();

        return store.setEntries(listOpenEntries());
    }

    function closeBatch() {
        const entries = listOpenEntries();

        entries.forEach(([batchId, plays]) => closedBatches.set(batchId, plays));
        store.setEntries(entries);
        openBatch = createBatch();

        if (currentPlay?.durationMs > 0) {
            currentPlay = {...currentPlay, durationMs: 0, isContinuation: true};
        }
    }

    function clearPlays() {
        currentPlay = null;
        openBatch = createBatch();
        closedBatches.clear();
        store.clearValues();
    }

    function endPlay() {
        measureCurrentPlay();

        const play = currentPlay;

        currentPlay = null;

        if (play?.durationMs > 0) {
            openBatch.plays = [...openBatch.plays, play];
            (openBatch.plays.length < MAX_BATCH_SIZE ? saveProgress : closeBatch)();
        }
    }

    /** Resolves to false when the batch has to be sent again later. */
    async function deliverBatch(batchId, plays) {
        try {
            await sendBatch({batchId, plays});
        } catch (error) {
            if (!PERMANENT_FAILURE_STATUSES.includes(error.status)) {
                retryTracker.recordFailure(batchId);

                return false;
            }

            console.warn(`Discarding batch ${batchId} with ${plays.length} plays`, error);
        }

        closedBatches.delete(batchId);
        store.deleteValue(batchId);
        retryTracker.clearFailures();

        return true;
    }

    async function deliverClosedBatches() {
        for (const [batchId, plays] of closedBatches) {
            if (!isOnline() || !retryTracker.isAllowed(batchId) || !(await deliverBatch(batchId, plays))) {
                return;
            }
        }
    }

    const flushBatches = createSerialTask(async () => {
        await deliverClosedBatches();

        if (isOnline() && closedBatches.size === 0 && openBatch.remainingTickCount <= 0) {
            closeBatch();
            await deliverClosedBatches();
        }
    });

    setInterval(() => {
        openBatch.remainingTickCount -= 1;
        saveProgress();
        flushBatches();
    }, TICK_INTERVAL_MS);

    return {
        endPlay,
        saveProgress,

        /** Also ends the previous play. */
        startPlay(mediaId, fileRevision) {
            endPlay();
            currentPlay = {mediaId, fileRevision, startedAt: new Date(clock.getTime()).toISOString(), durationMs: 0};

            if (!playedMediaIds.has(mediaId)) {
                playedMediaIds.add(mediaId);
                openBatch.remainingTickCount = 0;
            }
        },

        /** While paused, such as for a stalled video, no time is added to the current play. */
        setPaused(nextIsPaused) {
            measureCurrentPlay();
            isPaused = nextIsPaused;
        },

        clearPlays,

        /** Clears the log, and hands all of its plays to `sendFinalBatch`, including the one in progress. */
        drainPlays(sendFinalBatch) {
            measureCurrentPlay();
            deliverFinalBatches([...closedBatches, ...listOpenEntries()], sendFinalBatch);
            clearPlays();
        },
    };
}
