// Pictures of a TV and labels on top of media look the same in both colour schemes.
const MEDIA_COLORS = {panel: '#000000', bezel: '#2A2D35', mediaScrim: '#000000C7', onMedia: '#FFFFFF'};

export const PALETTES = {
    light: {
        ...MEDIA_COLORS,
        background: '#F5F4F0',
        surface: '#FFFFFF',
        surfaceInset: '#ECEAE4',
        border: '#DEDBD3',
        controlBorder: '#858A96',
        textPrimary: '#15171C',
        textSecondary: '#5C606B',
        textDisabled: '#8B8E97',
        accent: '#1D4AD1',
        accentSubtle: '#E6ECFD',
        onAccent: '#FFFFFF',
        success: '#14713D',
        successSubtle: '#E2F3E8',
        warningText: '#8F5400',
        warningFill: '#D98A00',
        warningSubtle: '#FCF0D9',
        error: '#BC2626',
        errorSubtle: '#FBE9E7',
        surfaceInverse: '#15171C',
        textInverse: '#F1F1EE',
        accentInverse: '#8AABFF',
        errorInverse: '#FF8478',
        backdrop: '#0A0B0E80',
    },
    dark: {
        ...MEDIA_COLORS,
        background: '#101216',
        surface: '#1A1D23',
        surfaceInset: '#262A32',
        border: '#30343D',
        controlBorder: '#737987',
        textPrimary: '#F1F1EE',
        textSecondary: '#A0A5B1',
        textDisabled: '#6F7480',
        accent: '#8AABFF',
        accentSubtle: '#1E2A4A',
        onAccent: '#0B1530',
        success: '#52D08A',
        successSubtle: '#163024',
        warningText: '#F5B547',
        warningFill: '#F5B547',
        warningSubtle: '#352A14',
        error: '#FF8478',
        errorSubtle: '#3A1F1F',
        surfaceInverse: '#F1F1EE',
        textInverse: '#15171C',
        accentInverse: '#1D4AD1',
        errorInverse: '#BC2626',
        backdrop: '#000000A6',
    },
};

/** The foreground and background colour names of each tone. */
export const TONES = {
    neutral: {color: 'textSecondary', backgroundColor: 'surfaceInset'},
    info: {color: 'accent', backgroundColor: 'accentSubtle'},
    success: {color: 'success', backgroundColor: 'successSubtle'},
    warning: {color: 'warningText', backgroundColor: 'warningSubtle'},
    error: {color: 'error', backgroundColor: 'errorSubtle'},
};

export const SPACING = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADII = {thumbnail: 6, control: 10, card: 12, sheet: 20, pill: 999};
export const SIZES = {touchTarget: 44, control: 48, header: 60, dialogWidth: 400, sheetWidth: 560, readableWidth: 680, wideWidth: 1120};
export const TRANSITION_DURATION_MS = 180;

// Each weight is its own family, because Android ignores fontWeight for fonts in assets.
const MEDIUM = 'Manrope-Medium';
const BOLD = 'Manrope-Bold';
const EXTRA_BOLD = 'Manrope-ExtraBold';

export const TYPOGRAPHY = {
    caption: {fontFamily: MEDIUM, fontSize: 13, lineHeight: 18},
    captionStrong: {fontFamily: BOLD, fontSize: 13, lineHeight: 18},
    body: {fontFamily: MEDIUM, fontSize: 15, lineHeight: 21},
    bodyStrong: {fontFamily: BOLD, fontSize: 15, lineHeight: 21},
    title: {fontFamily: BOLD, fontSize: 18, lineHeight: 24},
    figure: {fontFamily: EXTRA_BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.3},
    display: {fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.5},
};
