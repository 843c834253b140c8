const MAX_BATCH_SIZE = 100;

/**
 * Returns a function that submits one input and resolves to its result. Inputs that arrive during a run of `executeBatch` share the next
 * one, so a burst of requests takes a few statements and one connection.
 *
 * @param {(inputs: Array) => Promise<Array | undefined>} executeBatch Resolves to the results, if it has any, in the order of `inputs`.
 */
export function createBatchedOperation(executeBatch) {
    const queue = [];
    let isFlushing = false;

    async function flushQueue() {
        isFlushing = true;

        while (queue.length > 0) {
            const entries = queue.splice(0, MAX_BATCH_SIZE);

            try {
                const results = await executeBatch(entries.map(({input}) => input));

                entries.forEach(({resolve}, index) => resolve(results?.[index]));
            } catch (error) {
                // The waiting inputs fail too, so that the queue stays short during a database outage.
                [...entries, ...queue.splice(0)].forEach(({reject}) => reject(error));
            }
        }

        isFlushing = false;
    }

    return (input) =>
        new Promise((resolve, reject) => {
            queue.push({input, resolve, reject});

            if (!isFlushing) {
                flushQueue();
            }
        });
}
