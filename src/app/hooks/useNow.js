import {MS_PER_MINUTE} from '@vitrina/contract';
import {useSyncExternalStore} from 'react';

const listeners = new Set();
let nowMs = 0;
let tickTimer;

function getNowMs() {
    if (Math.floor(Date.now() / MS_PER_MINUTE) !== Math.floor(nowMs / MS_PER_MINUTE)) {
        nowMs = Date.now();
    }

    return nowMs;
}

function scheduleTick() {
    const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);

    tickTimer = setTimeout(() => {
        scheduleTick();
        listeners.forEach((listener) => listener());
    }, delayMs);
}

function subscribeToTicks(listener) {
    if (listeners.size === 0) {
        scheduleTick();
    }

    listeners.add(listener);

    return () => {
        listeners.delete(listener);

        if (listeners.size === 0) {
            clearTimeout(tickTimer);
        }
    };
}

/** Returns a time in the current minute, in milliseconds, and renders again when the next minute starts. All callers share one timer. */
export function useNow() {
    return useSyncExternalStore(subscribeToTicks, getNowMs);
}
