import {useWindowDimensions} from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 768;

export function useIsWideLayout() {
    return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
