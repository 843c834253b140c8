import {createContext, useContext, useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {PALETTES} from './tokens';

const ThemeContext = createContext(null);

/** @param {{appearance: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({appearance, children}) {
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
    const isReducedMotion = useReducedMotion();
    const theme = useMemo(() => ({colorScheme, colors: PALETTES[colorScheme], isReducedMotion}), [colorScheme, isReducedMotion]);

    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
            {children}
        </ThemeContext>
    );
}

/** @returns {{colorScheme: 'light' | 'dark', colors: Object<string, string>, isReducedMotion: boolean}} */
export function useTheme() {
    return useContext(ThemeContext);
}
