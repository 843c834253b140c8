import {memo, useDeferredValue} from 'react';

/** Mounts and updates `children` after the rest of the page. For content that is outside a phone's first viewport. */
export function Deferred({children}) {
    return useDeferredValue(children, null);
}

const UpdateBoundary = memo(
    ({children}) => children,
    (_, nextProps) => nextProps.shouldSkipUpdate,
);

/** While `isEnabled`, renders changes of `children` at low priority, so that urgent updates come first and a burst renders once. */
export function DeferredUpdates({isEnabled, children}) {
    const isUrgentRender = useDeferredValue(children) !== children;

    // Not the deferred value itself, which can be older than the displayed children when `isEnabled` becomes true.
    return <UpdateBoundary shouldSkipUpdate={isEnabled && isUrgentRender}>{children}</UpdateBoundary>;
}
