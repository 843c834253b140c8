import {startTransition, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Layer} from 'app/components/layout/Layer';
import {ActionSheet} from 'app/components/overlays/ActionSheet';
import {ConfirmDialog} from 'app/components/overlays/ConfirmDialog';
import {MultiOptionPicker, OptionPicker} from 'app/components/overlays/OptionPicker';
import {OverlayEntryContext} from 'app/components/overlays/OverlayFrame';
import {PromptDialog} from 'app/components/overlays/PromptDialog';
import {Toast, ToastInsetContext} from 'app/components/overlays/Toast';
import {OverlaysContext} from 'app/hooks/useOverlays';
import {useOverlayStack} from './useOverlayStack';

function useFooterHeight() {
    const [reservations, setReservations] = useState([]);

    const reserveFooterHeight = useCallback((height) => {
        const reservation = {height};

        setReservations((current) => [...current, reservation]);

        return () => setReservations((current) => current.filter((other) => other !== reservation));
    }, []);

    return [Math.max(0, ...reservations.map(({height}) => height)), reserveFooterHeight];
}

/**
 * Renders dialogs, sheets and toasts above `children` and provides `useOverlays()`. It uses no Modal, because on iOS a Modal that
 * closes also dismisses a camera presented from it. A change of `resetKey` closes everything.
 */
export function OverlayProvider({resetKey, children}) {
    const {entries, showOverlay, closeAllOverlays} = useOverlayStack();
    const [footerHeight, reserveFooterHeight] = useFooterHeight();
    const [toast, setToast] = useState(null);
    const toastCountRef = useRef(0);
    const dismissToast = useCallback(() => setToast(null), []);
    const topEntry = entries.findLast(({isOpen}) => isOpen);

    const overlays = useMemo(
        () => ({
            showOverlay,
            closeAllOverlays,
            confirm: async (props) => Boolean(await showOverlay(ConfirmDialog, props)),
            prompt: (props) => showOverlay(PromptDialog, props),
            showActionSheet: (props) => showOverlay(ActionSheet, props),
            pickOption: (props) => showOverlay(OptionPicker, props),
            pickOptions: (props) => showOverlay(MultiOptionPicker, props),
            // At low priority, so that the change that a toast reports is painted first.
            showToast: (props, Component = Toast) => startTransition(() => setToast({id: ++toastCountRef.current, props, Component})),
        }),
        [showOverlay, closeAllOverlays],
    );

    // Above an overlay a toast moves to the top, where its action would cover a sheet's close button.
    useEffect(() => {
        if (topEntry) {
            setToast((current) => (current?.props.action ? null : current));
        }
    }, [topEntry]);

    useEffect(
        () => () => {
            closeAllOverlays();
            dismissToast();
        },
        [resetKey, closeAllOverlays, dismissToast],
    );

    return (
        <OverlaysContext value={overlays}>
            <ToastInsetContext value={reserveFooterHeight}>
                <Layer isCovered={Boolean(topEntry)}>{children}</Layer>
                {entries.map((entry) => (
                    <Layer key={entry.id} isCovered={entry !== topEntry}>
                        <OverlayEntryContext value={entry}>{entry.element}</OverlayEntryContext>
                    </Layer>
                ))}
                {/* While an overlay closes, this takes the second tap of a double tap, which would press a control beneath it. */}
                {entries.some(({isOpen}) => !isOpen) && <Layer />}
                {toast && (
                    <toast.Component
                        key={toast.id}
                        {...toast.props}
                        isAtTop={Boolean(topEntry)}
                        footerHeight={footerHeight}
                        onDismiss={dismissToast}
                    />
                )}
            </ToastInsetContext>
        </OverlaysContext>
    );
}
