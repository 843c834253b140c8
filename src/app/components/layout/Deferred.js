import {useDeferredValue} from 'react';

/** Mounts and updates `children` after the rest of the page. For content that is outside a phone's first viewport. */
export function Deferred({children}) {
    return useDeferredValue(children, null);
}
