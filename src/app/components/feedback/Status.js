import {StyleSheet, View} from 'react-native';
import {RADII, TONES, TYPOGRAPHY, useFontScale, useTheme} from 'app/theme';
import {Icon} from '../basics/Icon';
import {MAX_FONT_SCALE, Text} from '../basics/Text';

const DOT_SIZE = 8;
const ICON_SIZE = 13;

/** Decorative. `color` is a colour name of the theme. */
export function Dot({color = 'accent', style}) {
    const {colors} = useTheme();

    return <View style={[styles.dot, {backgroundColor: colors[color]}, style]} />;
}

/**
 * A status in colour and in words.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {'neutral' | 'info' | 'success' | 'warning' | 'error'} props.tone
 * @param {IconDefinition} [props.icon] Replaces the dot.
 * @param {boolean} [props.muted] Grey words, for a status that needs no attention.
 * @param {string} [props.variant] A Text variant.
 */
export function Status({label, tone, icon, muted, variant = 'caption', testID}) {
    const {color} = TONES[tone];
    const lineHeight = TYPOGRAPHY[variant].lineHeight * Math.min(useFontScale(), MAX_FONT_SCALE);
    // The mark stays beside the first line of a label that wraps.
    const markStyle = {marginTop: (lineHeight - (icon ? ICON_SIZE : DOT_SIZE)) / 2};

    return (
        <View style={styles.status} testID={testID}>
            {icon ? <Icon icon={icon} size={ICON_SIZE} color={color} style={markStyle} /> : <Dot color={color} style={markStyle} />}
            <Text variant={variant} color={muted ? 'textSecondary' : color}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    status: {flexDirection: 'row', gap: 6, flexShrink: 1},
    dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill},
});
