import {createSessionEndedError} from 'core/api/ApiError';
import {createTaskQueue, ignoreError} from 'core/primitives/tasks';

const EPOCH_LIMIT_KEY = 'writeEpochLimit';
const RESERVED_EPOCH_COUNT = 1_000;

/** A counter that rises across launches without a clock: it stores the end of a range before using it, and the next launch starts there. */
function createEpochCounter(keyValueStore) {
    const enqueueTask = createTaskQueue();
    let epoch = 0;
    let epochLimit = 0;

    async function reserveEpoch() {
        if (epoch >= epochLimit) {
            const [storedLimit] = await keyValueStore.readValues([EPOCH_LIMIT_KEY]).catch(() => []);

            epoch = Math.max(epoch, Number(storedLimit) || 0);
            epochLimit = epoch + RESERVED_EPOCH_COUNT;
            await keyValueStore.writeEntries([[EPOCH_LIMIT_KEY, String(epochLimit)]]).catch(ignoreError);
        }

        return epoch;
    }

    return {
        getEpoch: () => enqueueTask(reserveEpoch),
        raiseEpoch() {
            epoch += 1;
        },
        /** The server is ahead only if the stored limit was lost. The range of the launch that sent `serverEpoch` is then skipped. */
        synchronizeEpoch(serverEpoch) {
            epoch = serverEpoch > epoch ? serverEpoch + RESERVED_EPOCH_COUNT : epoch;
        },
    };
}

/**
 * Adds the fencing token Write-Epoch to each write of a session, so that the server refuses a request that arrives after a later write.
 * The epoch also rises after a success: the platform repeats a request whose connection was cut, and the first copy can still arrive.
 *
 * @param {{httpClient: HttpClient, credentialSource: CredentialSource, keyValueStore: KeyValueStore}} options
 * @returns {HttpClient}
 */
export function createFencedClient({httpClient, credentialSource, keyValueStore}) {
    const {getEpoch, raiseEpoch, synchronizeEpoch} = createEpochCounter(keyValueStore);
    const getUserId = () => credentialSource.getCredentials()?.userId;

    async function sendWrite(request, userId) {
        const epoch = await getEpoch();

        // A request of one user is never sent with the token of the next.
        if (getUserId() !== userId) {
            throw createSessionEndedError();
        }

        try {
            return await httpClient.sendRequest({...request, headers: {...request.headers, 'Write-Epoch': String(epoch)}});
        } catch (error) {
            if (error.code === 'write_epoch_stale' && error.details.currentEpoch > epoch) {
                synchronizeEpoch(error.details.currentEpoch);

                return sendWrite(request, userId);
            }

            throw error;
        }
    }

    return {
        sendRequest: (request) =>
            request.method === 'GET' || request.isReadOnly || request.isAnonymous
                ? httpClient.sendRequest(request)
                : sendWrite(request, getUserId()).finally(raiseEpoch),
    };
}
