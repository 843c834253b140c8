import {AsyncLocalStorage} from 'node:async_hooks';

const scopeStorage = new AsyncLocalStorage();

export const getCommitGuard = () => scopeStorage.getStore()?.commitGuard;

/** Each transaction that `operation` starts awaits `commitGuard(transaction)` just before its COMMIT, and rolls back if that rejects. */
export async function runWithCommitGuard(commitGuard, operation) {
    const scope = {commitGuard};

    try {
        return await scopeStorage.run(scope, operation);
    } finally {
        // Timers and background tasks that `operation` has started inherit the scope.
        scope.commitGuard = undefined;
    }
}

export const runWithoutCommitGuard = (operation) => scopeStorage.run(undefined, operation);
