import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {createContext, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {createUseStyles, RADII, SIZES, SPACING, TRANSITION_DURATION_MS} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Button} from '../controls/Button';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;

/** Holds `reserveFooterHeight(height)`, which keeps toasts above a footer until the function that it returns is called. */
export const ToastInsetContext = createContext(null);

/** Shows above `footerHeight` or, with `isAtTop`, below the status bar. Touches outside its action reach the content beneath it. */
export function Toast({message, isError, action, secondaryAction, isAtTop, footerHeight, onDismiss}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const opacity = useSharedValue(0);
    const transition = useAnimatedStyle(() => ({opacity: opacity.get()}));
    const durationMs = action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const position = isAtTop ? {top: insets.top + SPACING.md} : {bottom: Math.max(footerHeight, insets.bottom) + SPACING.md};

    useEffect(() => {
        const dismissTimer = setTimeout(onDismiss, durationMs);

        opacity.set(withTiming(1, {duration: TRANSITION_DURATION_MS}));

        return () => clearTimeout(dismissTimer);
    }, [durationMs, onDismiss, opacity]);

    useAnnouncement(message);

    function renderAction({onPress, ...buttonProps}, testID) {
        function handlePress() {
            onDismiss();
            onPress();
        }

        return <Button variant="link" color="accentInverse" {...buttonProps} onPress={handlePress} testID={testID} style={styles.action} />;
    }

    return (
        <View style={[styles.container, position]}>
            <Animated.View role="status" testID="toast" style={[styles.toast, secondaryAction && styles.wrappedToast, transition]}>
                <View style={[styles.message, secondaryAction && styles.fullWidthMessage]}>
                    {isError && <Icon icon={faCircleExclamation} color="errorInverse" />}
                    <Text color="textInverse">{message}</Text>
                </View>
                {secondaryAction && renderAction(secondaryAction, 'toast-secondary-action')}
                {action && renderAction(action, 'toast-action')}
            </Animated.View>
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    container: {position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'box-none'},
    toast: {
        width: '100%',
        maxWidth: SIZES.sheetWidth,
        minHeight: SIZES.control,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACING.sm,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceInverse,
        pointerEvents: 'box-none',
    },
    message: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.md,
        pointerEvents: 'none',
    },
    wrappedToast: {flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm},
    fullWidthMessage: {flexBasis: '100%', paddingBottom: 0},
    action: {maxWidth: '50%'},
}));
