export {createUseStyles} from './createUseStyles';
export {ThemeProvider, useTheme} from './ThemeProvider';
export {RADII, SIZES, SPACING, TONES, TRANSITION_DURATION_MS, TYPOGRAPHY} from './tokens';
export {useIsCompactLayout} from './useIsCompactLayout';
export {useIsWideLayout} from './useIsWideLayout';
