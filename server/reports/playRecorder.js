import {recordPlayBatches} from './recordPlays.js';

const MAX_BATCHES_PER_TRANSACTION = 100;

/**
 * Returns a function that records one batch and resolves after its commit. Batches that arrive during a transaction share the next one:
 * all screens of an account update the same totals, so separate transactions would only wait for each other and fill the pool.
 */
export function createPlayRecorder({database, clock}) {
    const queue = [];
    let isFlushing = false;

    async function flushQueue() {
        isFlushing = true;

        while (queue.length > 0) {
            const entries = queue.splice(0, MAX_BATCHES_PER_TRANSACTION);
            const batches = entries.map(({batch}) => batch);

            try {
                await recordPlayBatches(database, batches, clock.now());
                entries.forEach(({resolve}) => resolve());
            } catch (error) {
                // The waiting batches fail too, so that the queue stays short during a database outage. Their players send them again.
                [...entries, ...queue.splice(0)].forEach(({reject}) => reject(error));
            }
        }

        isFlushing = false;
    }

    return (batch) =>
        new Promise((resolve, reject) => {
            queue.push({batch, resolve, reject});

            if (!isFlushing) {
                flushQueue();
            }
        });
}
