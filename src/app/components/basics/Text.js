import {Text as NativeText, StyleSheet} from 'react-native';
import {createUseStyles, TYPOGRAPHY} from 'app/theme';

export const MAX_FONT_SCALE = 2;

/**
 * Also takes the props of React Native's Text.
 *
 * @param {object} props
 * @param {'caption' | 'captionStrong' | 'body' | 'bodyStrong' | 'title' | 'figure' | 'display'} [props.variant]
 * @param {string} [props.color] A colour name of the theme.
 * @param {'center' | 'right'} [props.align]
 * @param {1 | 2 | 3} [props.headingLevel]
 */
export function Text({variant = 'body', color = 'textPrimary', align, headingLevel, style, ...textProps}) {
    const colorStyles = useColorStyles();

    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...(headingLevel && {role: 'heading', 'aria-level': headingLevel})}
            {...textProps}
            style={[styles.text, styles[variant], colorStyles[color], styles[align], style]}
        />
    );
}

const styles = StyleSheet.create({...TYPOGRAPHY, text: {flexShrink: 1}, center: {textAlign: 'center'}, right: {textAlign: 'right'}});
const useColorStyles = createUseStyles((colors) => Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, {color}])));
