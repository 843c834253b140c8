import {createContext, useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

const COMPACT_LAYOUT_MAX_WIDTH = 340;
const WIDE_LAYOUT_MIN_WIDTH = 768;

const LayoutContext = createContext(null);

/** Subscribes to the window's size once, in place of each row of a list. */
export function LayoutProvider({children}) {
    const {width, fontScale} = useWindowDimensions();
    const isCompact = width / fontScale < COMPACT_LAYOUT_MAX_WIDTH;
    const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
    const layout = useMemo(() => ({isCompact, isWide, fontScale}), [isCompact, isWide, fontScale]);

    return <LayoutContext value={layout}>{children}</LayoutContext>;
}

/** True on a narrow phone, and on any phone whose text size leaves a row as little room. */
export function useIsCompactLayout() {
    return useContext(LayoutContext).isCompact;
}

export function useIsWideLayout() {
    return useContext(LayoutContext).isWide;
}

export function useFontScale() {
    return useContext(LayoutContext).fontScale;
}
