import {MAX_PLAYS_PER_MESSAGE} from '@vitrina/contract';

const ACK_TIMEOUT_MS = 10_000;

/**
 * Sends a batch of plays on the socket, which saves the HTTP headers. A batch that is too large for a message, or that gets no
 * `playsAck`, is posted under the same batchId, so that a refusal has a status.
 *
 * @param {object} options
 * @param {{isOnline: Function, getPlayerToken: Function, sendMessage: Function}} options.session
 * @param {(playerToken: string, batch: object) => Promise} options.postBatch
 */
export function createPlaySender({session, postBatch}) {
    let pendingSend = null;

    /** Resolves to true once the server has stored `batch`, or to false after ACK_TIMEOUT_MS. */
    function sendOnSocket(batch) {
        return new Promise((resolve) => {
            pendingSend = {batchId: batch.batchId, resolve};
            setTimeout(resolve, ACK_TIMEOUT_MS, false);
            session.sendMessage({type: 'plays', ...batch});
        });
    }

    return {
        acknowledgeBatch: (batchId) => pendingSend?.batchId === batchId && pendingSend.resolve(true),

        /** Takes one batch at a time. */
        async sendBatch(batch) {
            const playerToken = session.getPlayerToken();

            if (batch.plays.length <= MAX_PLAYS_PER_MESSAGE && (await sendOnSocket(batch))) {
                return;
            }

            if (!session.isOnline()) {
                throw new Error(`The connection ended before the playsAck of batch ${batch.batchId}`);
            }

            await postBatch(playerToken, batch);
        },
    };
}
