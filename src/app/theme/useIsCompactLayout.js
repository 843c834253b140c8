import {useWindowDimensions} from 'react-native';

const COMPACT_LAYOUT_MAX_WIDTH = 340;

/** True on a narrow phone, and on any phone whose text size leaves a row as little room. */
export function useIsCompactLayout() {
    const {width, fontScale} = useWindowDimensions();

    return width / fontScale < COMPACT_LAYOUT_MAX_WIDTH;
}
