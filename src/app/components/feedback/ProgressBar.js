import {clampValue} from '@vitrina/contract';
import {View} from 'react-native';
import {createUseStyles, RADII, SPACING, useTheme} from 'app/theme';

/**
 * @param {object} props
 * @param {number} props.ratio From 0 to 1; other values are clamped.
 * @param {string} props.label Read by screen readers.
 * @param {'accent' | 'warningFill' | 'error' | 'success'} [props.color]
 * @param {number} [props.height]
 */
export function ProgressBar({ratio, label, color = 'accent', height = 6, testID}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const percent = clampValue(ratio || 0, 0, 1) * 100;

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            testID={testID}
            style={styles.track}>
            <View style={[styles.fill, {width: `${percent}%`, height, backgroundColor: colors[color]}]} />
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    track: {marginVertical: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.surfaceInset, overflow: 'hidden'},
    fill: {borderRadius: RADII.pill},
}));
