import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {createUseStyles, RADII} from 'app/theme';

export const BEZEL_WIDTH = 5;

/** A TV's bezel around a black panel, which `panelStyle` sizes. Both styles may be animated. A power light marks the bottom edge. */
export function TvFrame({style, panelStyle, hasPowerLight, testID, children}) {
    const styles = useStyles();

    return (
        <Animated.View style={[styles.bezel, style]}>
            <Animated.View testID={testID} style={[styles.panel, panelStyle]}>
                {children}
            </Animated.View>
            {hasPowerLight && <View style={styles.powerLight} />}
        </Animated.View>
    );
}

/** Returns the space that `bounds` leaves for a panel inside its bezel. */
export function getPanelBounds({width, height}) {
    return {width: Math.max(width - 2 * BEZEL_WIDTH, 1), height: Math.max(height - 2 * BEZEL_WIDTH, 1)};
}

const useStyles = createUseStyles((colors) => ({
    bezel: {
        alignItems: 'center',
        padding: BEZEL_WIDTH,
        borderRadius: RADII.thumbnail,
        backgroundColor: colors.bezel,
        boxShadow: `0 0 0 0.5px ${colors.controlBorder}`,
    },
    panel: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.panel, overflow: 'hidden'},
    powerLight: {position: 'absolute', bottom: 1.5, width: 14, height: 2, borderRadius: RADII.pill, backgroundColor: colors.controlBorder},
}));
