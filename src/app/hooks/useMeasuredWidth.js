import {useLayoutEffect, useRef, useState} from 'react';

/** Returns `[width, viewProps]`. The first width of the View that gets `viewProps` is known before it is painted, and 0 until then. */
export function useMeasuredWidth() {
    const viewRef = useRef(null);
    const [width, setWidth] = useState(0);

    useLayoutEffect(() => setWidth(viewRef.current.offsetWidth), []);

    // offsetWidth is rounded.
    return [width, {ref: viewRef, onLayout: ({nativeEvent}) => setWidth(Math.round(nativeEvent.layout.width))}];
}
