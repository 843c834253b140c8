import {createContext, useCallback, useContext, useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {createNotificationBatcher} from 'core/primitives/notificationBatcher';

const BATCH_INTERVAL_MS = 1_000;

const BatcherContext = createContext(createNotificationBatcher(BATCH_INTERVAL_MS));

/** While `isEnabled`, the record hooks in `children` render changes once a second. For a page that only a back gesture can reveal. */
export function BatchedRecordUpdates({isEnabled, children}) {
    const [batcher] = useState(() => createNotificationBatcher(BATCH_INTERVAL_MS));

    useLayoutEffect(() => (isEnabled ? batcher.startBatching() : undefined), [batcher, isEnabled]);

    return <BatcherContext value={batcher}>{children}</BatcherContext>;
}

/** A `useSyncExternalStore` that obeys the enclosing BatchedRecordUpdates. */
export function useRecordSubscription(subscribe, getSnapshot) {
    const {connectListener} = useContext(BatcherContext);
    const subscribeInBatches = useCallback((listener) => connectListener(subscribe, listener), [connectListener, subscribe]);

    return useSyncExternalStore(subscribeInBatches, getSnapshot);
}
