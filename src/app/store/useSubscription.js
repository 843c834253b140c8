import {useEffect, useEffectEvent} from 'react';

/** Passes each event of `subscribe` to the latest `listener`. */
export function useSubscription(subscribe, listener) {
    const handleEvent = useEffectEvent(listener);

    useEffect(() => subscribe((event) => handleEvent(event)), [subscribe]);
}
