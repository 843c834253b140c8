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

                function close(result) {
                    if (closeFunctions.delete(close)) {
                        Keyboard.dismiss();
                        setEntries((current) => current.map((entry) => (entry.id === id ? {...entry, isOpen: false} : entry)));
                        resolve(result);
                    }
                }

                Keyboard.dismiss();
                closeFunctions.add(close);
                setEntries((current) => [
                    ...selectOpenEntries(current),
                    {id, isOpen: true, close, element: <Component {...props} onClose={close} />},
                ]);
            }),
        [closeFunctions],
    );

    const closeAllOverlays = useCallback(() => closeFunctions.forEach((close) => close()), [closeFunctions]);

    useEffect(() => {
        if (entries.every(({isOpen}) => isOpen)) {
            return undefined;
        }

        const removalTimer = setTimeout(() => setEntries(selectOpenEntries), TRANSITION_DURATION_MS);

        return () => clearTimeout(removalTimer);
    }, [entries]);

    return {entries, showOverlay, closeAllOverlays};
}
