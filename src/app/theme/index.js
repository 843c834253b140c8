export {createUseStyles} from './createUseStyles';
export {LayoutProvider, useFontScale, useIsCompactLayout, useIsWideLayout} from './LayoutProvider';
export {ThemeProvider, useTheme} from './ThemeProvider';
export {RADII, SIZES, SPACING, TONES, TRANSITION_DURATION_MS, TYPOGRAPHY} from './tokens';
