import {useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {TRANSITION_DURATION_MS} from 'app/theme';

function selectOpenEntries(entries) {
    return entries.filter(({isOpen}) => isOpen);
}

/** Holds the overlays, lowest first. A closed one stays until its transition ends or another one opens. */
export function useOverlayStack() {
    const [entries, setEntries] = useState([]);
    const [closeFunctions] = useState(() => new Set());
    const entryCountRef = useRef(0);

    const showOverlay = useCallback(
        (Component, props) =>
            new Promise((resolve) => {
                const id = ++entryCountRef.current;

                function closeOverlay(result) {
                    if (closeFunctions.delete(closeOverlay)) {
                        Keyboard.dismiss();
                        setEntries((current) => current.map((entry) => (entry.id === id ? {...entry, isOpen: false} : entry)));
                        resolve(result);
                    }
                }

                Keyboard.dismiss();
                closeFunctions.add(closeOverlay);
                setEntries((current) => [
                    ...selectOpenEntries(current),
                    {id, isOpen: true, closeOverlay, element: <Component {...props} onClose={closeOverlay} />},
                ]);
            }),
        [closeFunctions],
    );

    const closeAllOverlays = useCallback(() => closeFunctions.forEach((closeOverlay) => closeOverlay()), [closeFunctions]);

    useEffect(() => {
        if (entries.every(({isOpen}) => isOpen)) {
            return undefined;
        }

        const removalTimer = setTimeout(() => setEntries(selectOpenEntries), TRANSITION_DURATION_MS);

        return () => clearTimeout(removalTimer);
    }, [entries]);

    return {entries, showOverlay, closeAllOverlays};
}
