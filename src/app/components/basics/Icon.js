import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, useTheme} from 'app/theme';

/**
 * Decorative: the control or text beside it carries the label.
 *
 * @param {{icon: IconDefinition, size?: number, color?: string}} props `color` is a colour name of the theme.
 */
export const Icon = memo(function ThemedIcon({icon, size = 18, color = 'textSecondary', style}) {
    const {colors} = useTheme();

    return <FontAwesomeIcon icon={icon} size={size} color={colors[color]} style={[styles.icon, style]} />;
});

/**
 * An icon on a tinted square.
 *
 * @param {{icon: IconDefinition, size?: number, tone?: 'neutral' | 'info' | 'success' | 'warning' | 'error'}} props
 */
export function IconTile({icon, size = 40, tone = 'info'}) {
    const {colors} = useTheme();
    const {color, backgroundColor} = TONES[tone];

    return (
        <View style={[styles.tile, {width: size, height: size, borderRadius: size / 4, backgroundColor: colors[backgroundColor]}]}>
            <Icon icon={icon} size={Math.round(size * 0.45)} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({icon: {position: 'relative', flexShrink: 0}, tile: {alignItems: 'center', justifyContent: 'center'}});
