import {z} from 'zod';
import {isTransientError} from 'core/api/ApiError';
import {deduplicateCalls} from 'core/primitives/tasks';

const ENTRY_NAME = 'pendingAlertReads';

/** The alerts that the user has opened and the server has yet to mark. They show as read meanwhile, also after a relaunch. */
export function createAlertReadQueue({alerts, api, cache}) {
    const revertById = new Map();
    const serializeEntry = () => [[ENTRY_NAME, JSON.stringify([...revertById.keys()])]];

    function enqueueRead(id) {
        if (!revertById.has(id)) {
            revertById.set(id, alerts.recordSet.applyOptimisticChanges([id], {read: true}));
            cache.scheduleWrite(serializeEntry);
        }
    }

    const sendRead = deduplicateCalls(async (id) => {
        try {
            alerts.recordSet.mergeWritten([await api.updateRecord('alerts', id, {read: true})]);
        } catch (error) {
            if (isTransientError(error)) {
                return;
            }
        }

        revertById.get(id)();
        revertById.delete(id);
        cache.scheduleWrite(serializeEntry);
    });

    /** Never rejects: after a transient error the alert stays queued. */
    function markRead(id) {
        enqueueRead(id);

        return sendRead(id);
    }

    return {
        markRead,
        flushReads: () => [...revertById.keys()].forEach((id) => sendRead(id)),
        hydrateFromCache: async () => (await cache.readEntry(ENTRY_NAME, z.array(z.string())))?.forEach(markRead),
    };
}
