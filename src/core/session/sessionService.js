import {MS_PER_MINUTE} from '@vitrina/contract';
import {combineCleanups, createEmitter, createObservable} from 'core/primitives/observable';
import {deduplicateCalls} from 'core/primitives/tasks';
import {createSessionStorage} from 'core/session/sessionStorage';
import {createTokenManager} from 'core/session/tokenManager';

export const BACKGROUND_LOCK_TIMEOUT_MS = 5 * MS_PER_MINUTE;

/**
 * @typedef {object} SessionState
 * @property {'restoring' | 'signedOut' | 'locked' | 'signedIn'} status
 * @property {?string} userId Null unless `status` is locked or signedIn.
 * @property {'faceId' | 'touchId' | 'generic' | null} sensorType Null when biometrics are unavailable.
 * @property {boolean} biometricEnabled
 * @property {boolean} isBiometricOfferPending True from a user's first sign-in until `setBiometricEnabled` is called.
 * @property {boolean} isExpired True when `status` is signedOut because the server refused the refresh.
 * @property {'user' | 'account' | null} deletedSubject Set when `status` is signedOut because it was deleted.
 * @property {number} signInCount Rises with each `signIn`, which starts a new session on the server, also for the same user.
 */

/**
 * @typedef {object} SessionEnd
 * @property {string} userId
 * @property {'signedOut' | 'expired' | 'replaced' | 'deleted'} reason `replaced` means that another user signed in, and `deleted` that the
 *     user no longer exists. Both can follow another reason.
 */

const SIGNED_OUT_STATE = {
    status: 'signedOut',
    userId: null,
    biometricEnabled: false,
    isBiometricOfferPending: false,
    isExpired: false,
    deletedSubject: null,
};

export function createSessionService({api, connection, preferences, secureStore, keyValueStore, biometrics, appLifecycle}) {
    const state = createObservable({...SIGNED_OUT_STATE, status: 'restoring', sensorType: null, signInCount: 0});
    const sessionEnds = createEmitter();
    const storage = createSessionStorage({secureStore, keyValueStore});
    const tokenManager = createTokenManager({api, storage, onRefreshRefused: handleRefreshRefusal});
    let isRestored = false;
    let backgroundedAt = null;

    async function readSensorType() {
        state.patchValue({sensorType: await biometrics.getSensorType().catch(() => null)});
    }

    /** Reads the stored session once. When storage is unreadable, nothing is erased and the next call reads again. */
    const restoreSession = deduplicateCalls(async () => {
        if (isRestored) {
            return;
        }

        const [storageResult] = await Promise.allSettled([storage.loadValue(), preferences.loadPreferences(), readSensorType()]);
        const {session} = storage.getValue();

        if (!isRestored) {
            isRestored = storageResult.status === 'fulfilled';
            state.patchValue(
                session
                    ? {
                          status: session.biometricEnabled ? 'locked' : 'signedIn',
                          userId: session.userId,
                          biometricEnabled: session.biometricEnabled,
                      }
                    : SIGNED_OUT_STATE,
            );
        }
    });

    const signIn = deduplicateCalls(async ({email, password}) => {
        const [tokens] = await Promise.all([api.signIn({email, password}), readSensorType()]);
        const {userId} = tokens;
        const previousSession = storage.getValue().session;
        const previousUserId = previousSession?.userId ?? preferences.getPreference('lastUserId');
        const isOwnLock = previousSession?.userId === userId && previousSession.biometricEnabled;
        const biometricChoice = isOwnLock || preferences.getPreference('biometricChoiceByUserId')[userId];
        // Independent of sensorType, which is also null while the system blocks the sensor after failed scans.
        const biometricEnabled = biometricChoice === true;
        const {sensorType, signInCount} = state.getValue();

        isRestored = true;

        // These take effect at once. The state changes in the same tick, so a locked user's store never has the next user's token.
        const pendingWrites = [
            tokenManager.replaceSession({...tokens, biometricEnabled}),
            preferences.setPreference('lastUserId', userId),
            preferences.setPreference('lastEmail', email),
        ];

        if (previousUserId && previousUserId !== userId) {
            sessionEnds.emit({userId: previousUserId, reason: 'replaced'});
        }

        state.patchValue({
            status: 'signedIn',
            userId,
            biometricEnabled,
            isBiometricOfferPending: sensorType !== null && biometricChoice === undefined,
            isExpired: false,
            deletedSubject: null,
            signInCount: signInCount + 1,
        });
        await Promise.all(pendingWrites);
    });

    async function endSession(reason) {
        const {session} = storage.getValue();

        if (session) {
            const pendingWrite = tokenManager.replaceSession(null);

            state.patchValue({...SIGNED_OUT_STATE, isExpired: reason === 'expired'});
            sessionEnds.emit({userId: session.userId, reason});
            await pendingWrite;
        }
    }

    /** For a user who no longer exists. Their session may have expired already, which Sign-in must not report. */
    async function forgetUser(userId, deletedSubject) {
        const choices = Object.entries(preferences.getPreference('biometricChoiceByUserId')).filter(([id]) => id !== userId);
        const answeredUserIds = preferences.getPreference('alertMailAnsweredUserIds').filter((id) => id !== userId);

        await Promise.all([
            preferences.setPreference('lastEmail', ''),
            preferences.setPreference('lastUserId', null),
            preferences.setPreference('biometricChoiceByUserId', Object.fromEntries(choices)),
            preferences.setPreference('alertMailAnsweredUserIds', answeredUserIds),
            // Last, because Sign-in reads `lastEmail` when it mounts.
            endSession('signedOut'),
        ]);
        sessionEnds.emit({userId, reason: 'deleted'});
        state.patchValue({isExpired: false, deletedSubject});
    }

    function handleRefreshRefusal({details: {deletedSubject}}) {
        return deletedSubject ? forgetUser(storage.getValue().session.userId, deletedSubject) : endSession('expired');
    }

    function lockSession() {
        const {status, biometricEnabled} = state.getValue();

        if (status === 'signedIn' && biometricEnabled) {
            state.patchValue({status: 'locked'});
        }
    }

    /** Resolves to the result of the system's prompt. After a failure the session stays locked, for another prompt or `signIn`. */
    const unlockSession = deduplicateCalls(async (labels) => {
        const isAuthenticated = await biometrics.authenticateUser(labels);

        if (isAuthenticated && state.getValue().status === 'locked') {
            state.patchValue({status: 'signedIn'});
        }

        await readSensorType();

        return isAuthenticated;
    });

    async function setBiometricEnabled(biometricEnabled) {
        const {status, userId} = state.getValue();

        if (status === 'signedIn') {
            const choices = {...preferences.getPreference('biometricChoiceByUserId'), [userId]: biometricEnabled};

            state.patchValue({biometricEnabled, isBiometricOfferPending: false});
            await Promise.all([
                storage.saveChanges({session: {...storage.getValue().session, biometricEnabled}}),
                preferences.setPreference('biometricChoiceByUserId', choices),
            ]);
        }
    }

    function resumeSession() {
        restoreSession().then(tokenManager.flushRevocations);
    }

    function handleLifecycleChange(isForeground) {
        if (!isForeground) {
            backgroundedAt ??= Date.now();

            return;
        }

        const backgroundDurationMs = backgroundedAt === null ? 0 : Date.now() - backgroundedAt;

        // A negative duration means that the clock was set back.
        if (backgroundDurationMs >= BACKGROUND_LOCK_TIMEOUT_MS || backgroundDurationMs < 0) {
            lockSession();
        }

        backgroundedAt = null;
        readSensorType();
        resumeSession();
    }

    /** Returns a function for when the UI unmounts. It locks the session, because Android can keep the process for the next launch. */
    function startSession() {
        backgroundedAt = null;
        resumeSession();

        return combineCleanups(
            appLifecycle.subscribe(handleLifecycleChange),
            connection.status.subscribe((status) => status === 'online' && tokenManager.flushRevocations()),
            lockSession,
        );
    }

    return {
        state,
        /** @type {(listener: (sessionEnd: SessionEnd) => void) => (() => void)} */
        subscribeToSessionEnd: sessionEnds.subscribe,
        getCredentials: tokenManager.getCredentials,
        refreshCredentials: tokenManager.refreshCredentials,
        getInstallationId: storage.getInstallationId,
        startSession,
        restoreSession,
        signIn,
        async signOut() {
            await Promise.all([preferences.setPreference('lastEmail', ''), endSession('signedOut')]);
        },
        forgetUser,
        unlockSession,
        setBiometricEnabled,
    };
}
