import {StyleSheet} from 'react-native';
import {useTheme} from './ThemeProvider';

/** Returns a hook that gives the style sheet of the current colour scheme. `defineStyles(colors)` runs once per scheme. */
export function createUseStyles(defineStyles) {
    const styleSheets = {};

    return function useStyles() {
        const {colorScheme, colors} = useTheme();

        styleSheets[colorScheme] ??= StyleSheet.create(defineStyles(colors));

        return styleSheets[colorScheme];
    };
}
