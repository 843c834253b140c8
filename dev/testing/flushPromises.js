import {setImmediate} from 'node:timers/promises';

/** Resolves after every pending promise callback has run. Jest's fake timers do not affect it. */
export function flushPromises() {
    return setImmediate();
}
