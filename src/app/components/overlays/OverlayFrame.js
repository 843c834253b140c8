import {createContext, useContext, useEffect, useState} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {Easing, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useAndroidBack} from 'app/hooks/useAndroidBack';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {useConfirmDiscard} from 'app/hooks/useConfirmDiscard';
import {useSingleFlight} from 'app/hooks/useSingleFlight';
import {createUseStyles, TRANSITION_DURATION_MS} from 'app/theme';

const FADE_OFFSET = 12;
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** The `isOpen` state and the `closeOverlay` function of the overlay that contains the consumer. */
export const OverlayEntryContext = createContext(null);

/** Returns a function that closes the surrounding overlay with no result, after a confirmation when `isDirty`. */
export function useDismissOverlay(isDirty) {
    const {closeOverlay} = useContext(OverlayEntryContext);
    const confirmDiscard = useConfirmDiscard();

    return useSingleFlight(async () => {
        if (!isDirty || (await confirmDiscard())) {
            closeOverlay();
        }
    });
}

/** The backdrop, the transition and the ways to dismiss that all overlays share. The panel fades in or, with `slides`, slides up. */
export function OverlayFrame({label, slides, onDismiss, containerStyle, panelStyle, testID, children}) {
    const styles = useStyles();
    const {isOpen} = useContext(OverlayEntryContext);
    const {height} = useWindowDimensions();
    const [openedAtMs] = useState(() => Date.now());
    const progress = useSharedValue(0);
    const backdropTransition = useAnimatedStyle(() => ({opacity: progress.get()}));
    const panelTransition = useAnimatedStyle(() => ({
        opacity: slides ? 1 : progress.get(),
        transform: [{translateY: (1 - progress.get()) * (slides ? height : FADE_OFFSET)}],
    }));

    useEffect(() => {
        progress.set(
            withTiming(isOpen ? 1 : 0, {duration: TRANSITION_DURATION_MS, easing: isOpen ? Easing.out(Easing.cubic) : Easing.quad}),
        );
    }, [isOpen, progress]);

    useAndroidBack(onDismiss, isOpen);
    useAnnouncement(label);

    // The second tap of a double tap on the control that opens an overlay hits the backdrop.
    function handleBackdropPress() {
        if (Date.now() - openedAtMs >= DOUBLE_TAP_TIMEOUT_MS) {
            onDismiss();
        }
    }

    return (
        <View onAccessibilityEscape={onDismiss} style={[styles.container, containerStyle]}>
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropTransition]}>
                <Pressable tabIndex={-1} onPress={handleBackdropPress} testID="overlay-backdrop" style={styles.backdrop} />
            </Animated.View>
            <Animated.View role="dialog" aria-label={label} testID={testID} style={[styles.panel, panelStyle, panelTransition]}>
                {children}
            </Animated.View>
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    container: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
    backdrop: {flex: 1, backgroundColor: colors.backdrop},
    panel: {width: '100%', flexShrink: 1, backgroundColor: colors.surface, overflow: 'hidden'},
}));
