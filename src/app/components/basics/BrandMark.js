import {BRAND_MARK_PATH} from '@vitrina/contract';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'app/theme';

/** The Vitrina mark on an accent square, as in the app icon. */
export function BrandMark({size = 64}) {
    const {colors} = useTheme();

    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="-25 -25 150 150">
                <Rect x={-25} y={-25} width={150} height={150} rx={34} fill={colors.accent} />
                <Path d={BRAND_MARK_PATH} fillRule="evenodd" fill={colors.onAccent} />
            </Svg>
        </View>
    );
}
