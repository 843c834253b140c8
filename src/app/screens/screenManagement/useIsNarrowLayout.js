import {useWindowDimensions} from 'react-native';

const NARROW_LAYOUT_MAX_WIDTH = 350;

/** True on a small phone, and on any phone whose text size leaves a row as little room. */
export function useIsNarrowLayout() {
    const {width, fontScale} = useWindowDimensions();

    return width / fontScale <= NARROW_LAYOUT_MAX_WIDTH;
}
