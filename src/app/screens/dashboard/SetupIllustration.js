import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'app/theme';

function Poster({colors}) {
    return (
        <>
            <Rect width={160} height={90} rx={4} fill={colors.accent} />
            <Circle cx={120} cy={45} r={25} fill={colors.onAccent} opacity={0.2} />
            <Circle cx={120} cy={45} r={16} fill={colors.warningFill} />
            <G fill={colors.onAccent}>
                <Rect x={16} y={28} width={62} height={10} rx={5} />
                <Rect x={16} y={46} width={48} height={5} rx={2.5} opacity={0.7} />
                <Rect x={16} y={57} width={34} height={5} rx={2.5} opacity={0.7} />
            </G>
        </>
    );
}

/** A phone that sends a poster to a TV. */
export function SetupIllustration({height}) {
    const {colors} = useTheme();

    return (
        <View aria-hidden style={{backgroundColor: colors.accentSubtle}}>
            <Svg width="100%" height={height} viewBox="0 0 320 140">
                <Rect x={28} y={42} width={48} height={82} rx={9} fill={colors.bezel} stroke={colors.controlBorder} />
                <Rect x={32} y={46} width={40} height={74} rx={6} fill={colors.surface} />
                <G transform="translate(36 58) scale(0.2)">
                    <Poster colors={colors} />
                </G>
                <Rect x={36} y={82} width={22} height={3} rx={1.5} fill={colors.border} />
                <Rect x={36} y={106} width={32} height={8} rx={3} fill={colors.accent} />
                <Path
                    d="M85 74q12-20 32-18"
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeDasharray="0.1 7"
                />
                <Rect x={184} y={119} width={50} height={5} rx={2.5} fill={colors.controlBorder} />
                <Rect x={124} y={16} width={170} height={100} rx={8} fill={colors.bezel} stroke={colors.controlBorder} />
                <G transform="translate(129 21)">
                    <Poster colors={colors} />
                </G>
            </Svg>
        </View>
    );
}
