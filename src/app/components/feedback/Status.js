import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RADII, TONES, TYPOGRAPHY, useTheme} from 'app/theme';
import {Icon} from '../basics/Icon';
import {MAX_FONT_SCALE, Text} from '../basics/Text';

/** Decorative. `color` is a colour name of the theme. */
export function Dot({color = 'accent'}) {
    const {colors} = useTheme();

    return <View style={[styles.dot, {backgroundColor: colors[color]}]} />;
}

/**
 * A status in colour and in words.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {'neutral' | 'info' | 'success' | 'warning' | 'error'} props.tone
 * @param {object} [props.icon] Replaces the dot.
 * @param {boolean} [props.muted] Grey words, for a status that needs no attention.
 * @param {string} [props.variant] A Text variant.
 */
export function Status({label, tone, icon, muted, variant = 'caption', testID}) {
    const {color} = TONES[tone];
    // The mark stays beside the first line of a label that wraps.
    const lineHeight = TYPOGRAPHY[variant].lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

    return (
        <View style={styles.status} testID={testID}>
            <View style={[styles.mark, {height: lineHeight}]}>
                {icon ? <Icon icon={icon} size={13} color={color} /> : <Dot color={color} />}
            </View>
            <Text variant={variant} color={muted ? 'textSecondary' : color}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    status: {flexDirection: 'row', gap: 6, flexShrink: 1},
    mark: {justifyContent: 'center'},
    dot: {width: 8, height: 8, borderRadius: RADII.pill},
});
