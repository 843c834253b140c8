/** A rejection handler for work whose failure the app can continue without. */
export function ignoreError() {}

/** Returns `enqueueTask(task, keys)`, which starts `task` once each earlier task with one of the same `keys` has settled. */
export function createTaskQueue() {
    const tailByKey = new Map();

    return function enqueueTask(task, keys = ['default']) {
        const result = Promise.all(new Set(keys.map((key) => tailByKey.get(key)))).then(() => task());
        const tail = result.catch(ignoreError).then(() => {
            keys.filter((key) => tailByKey.get(key) === tail).forEach((key) => tailByKey.delete(key));
        });

        keys.forEach((key) => tailByKey.set(key, tail));

        return result;
    };
}

/** Wraps the async function `task`, so that a call with the arguments of a call in flight shares its promise. */
export function deduplicateCalls(task) {
    const promiseByKey = new Map();

    return (...args) => {
        const key = JSON.stringify(args);

        if (!promiseByKey.has(key)) {
            promiseByKey.set(
                key,
                task(...args).finally(() => promiseByKey.delete(key)),
            );
        }

        return promiseByKey.get(key);
    };
}

/** `requestCall` runs `callback` at once, and then at most once per `intervalMs`. The last request is never lost. */
export function createThrottle(callback, intervalMs) {
    let timer = null;
    let isPending = false;

    function requestCall() {
        isPending = timer !== null;

        if (!isPending) {
            timer = setTimeout(() => {
                timer = null;

                if (isPending) {
                    requestCall();
                }
            }, intervalMs);
            callback();
        }
    }

    function cancelPendingCall() {
        clearTimeout(timer);
        timer = null;
    }

    return {requestCall, cancelPendingCall};
}
