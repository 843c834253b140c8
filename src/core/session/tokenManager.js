import {v4 as createUuid} from 'uuid';
import {createSessionEndedError, isTransientError} from 'core/api/ApiError';
import {createTaskQueue, deduplicateCalls} from 'core/primitives/tasks';

/** Refreshes and revokes the tokens in `storage`. Implements CredentialSource. */
export function createTokenManager({api, storage, onRefreshRefused}) {
    const enqueueTask = createTaskQueue();
    const getSession = () => storage.getValue().session;

    function getCredentials() {
        const session = getSession();

        return session && {accessToken: session.accessToken, userId: session.userId};
    }

    const rotateTokens = deduplicateCalls(async (refreshToken) => {
        const isCurrent = () => getSession()?.refreshToken === refreshToken;
        const refreshKey = getSession().refreshKey ?? createUuid();

        // A refresh token works once. With the stored key, it can be retried after a lost response or a killed process.
        await storage.saveChanges({session: {...getSession(), refreshKey}});

        try {
            const tokens = await api.refreshSession(refreshToken, refreshKey);

            if (isCurrent()) {
                await storage.saveChanges({session: {...getSession(), ...tokens, refreshKey: null}});
            } else {
                await queueRevocation(tokens);
            }
        } catch (error) {
            if (isTransientError(error)) {
                throw error;
            }

            if (isCurrent()) {
                await onRefreshRefused(error);
            }
        }
    });

    async function refreshCredentials({accessToken, userId}) {
        if (getSession()?.accessToken === accessToken) {
            await rotateTokens(getSession().refreshToken);
        }

        // A request of one user is never repeated with the token of the next.
        if (getSession()?.userId !== userId) {
            throw createSessionEndedError();
        }

        return getCredentials();
    }

    /** Sends each pending revocation. Stops at the first transient error, and keeps the rest for the next call. */
    function flushRevocations() {
        return enqueueTask(async () => {
            for (const tokens of storage.getValue().pendingRevocations) {
                try {
                    await api.revokeSession(tokens);
                } catch (error) {
                    if (isTransientError(error)) {
                        return;
                    }
                }

                await storage.saveChanges({pendingRevocations: storage.getValue().pendingRevocations.filter((entry) => entry !== tokens)});
            }
        });
    }

    /** Stores the tokens for revocation, in one write with `otherChanges`. Does not wait for the server. */
    async function queueRevocation({accessToken, refreshToken}, otherChanges) {
        const pendingRevocations = [...storage.getValue().pendingRevocations, {accessToken, refreshToken}];

        await storage.saveChanges({...otherChanges, pendingRevocations});
        flushRevocations();
    }

    /** Replaces the stored session with `session`, which may be null, and revokes the previous one. */
    function replaceSession(session) {
        return getSession() ? queueRevocation(getSession(), {session}) : storage.saveChanges({session});
    }

    return {getCredentials, refreshCredentials, replaceSession, flushRevocations};
}
