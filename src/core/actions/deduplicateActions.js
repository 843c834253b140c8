import {deduplicateCalls} from 'core/primitives/tasks';

/** Wraps each action with `deduplicateCalls`, so that a double tap sends one request. */
export function deduplicateActions(actions) {
    return Object.fromEntries(Object.entries(actions).map(([name, action]) => [name, deduplicateCalls(action)]));
}
