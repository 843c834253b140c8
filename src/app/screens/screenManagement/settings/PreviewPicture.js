import {computeContentRect, computeViewport, ZERO_INSETS} from '@vitrina/contract';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {Picture} from 'app/components';
import {useTheme} from 'app/theme';
import {fitSize, TEST_PATTERN_SIZE} from 'core/screens/previewGeometry';

const BAR_COLORS = ['#E8E6DF', '#F2C94C', '#56CCE0', '#3DB874', '#C86DD7', '#EB5757', '#3F6FE8'];

/** The circle shows distortion, the bars show cropping and the arrow shows which way is up. */
function TestPattern() {
    const {colors} = useTheme();
    const {width, height} = TEST_PATTERN_SIZE;

    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
                {BAR_COLORS.map((color, index) => (
                    <Rect key={color} x={(index * width) / BAR_COLORS.length} width={width} height={height} fill={color} />
                ))}
                <Circle cx={width / 2} cy={height / 2} r={120} fill={colors.bezel} stroke={colors.onMedia} strokeWidth={10} />
                <Path d="M200 75L260 150H220V220H180V150H140Z" fill={colors.onMedia} />
            </Svg>
        </View>
    );
}

/** Fills its parent with the `picture` of `createPreview`, or with the test pattern when that is null. */
export function PreviewPicture({picture, isSmall}) {
    return picture ? (
        <Picture uri={isSmall ? picture.thumbnailUri : picture.uri} placeholderUri={picture.thumbnailUri} resizeMode="stretch" />
    ) : (
        <TestPattern />
    );
}

/** Fills its parent with the `backdrop` of `createPreview`, or with black when there is none. */
export function PreviewBackdrop({backdrop}) {
    const {colors} = useTheme();

    return (
        <View style={[StyleSheet.absoluteFill, {backgroundColor: backdrop?.color ?? colors.panel}]} testID="preview-backdrop">
            {backdrop?.url && <Picture uri={backdrop.url} resizeMode="cover" />}
        </View>
    );
}

/** A small, upright and static picture of the viewport of `preview`, the result of `createPreview`. */
export function ViewportPreview({preview: {picture, backdrop, layout}, bounds}) {
    const viewportSize = fitSize(computeViewport(layout), bounds);
    const {x, y, ...size} = computeContentRect({...layout, panelSize: viewportSize, rotation: 0, insets: ZERO_INSETS});

    return (
        <View style={[styles.viewport, viewportSize]}>
            <PreviewBackdrop backdrop={backdrop} />
            <View style={[styles.content, size, {left: x, top: y}]}>
                <PreviewPicture key={picture?.uri} isSmall picture={picture} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({viewport: {borderRadius: 3, overflow: 'hidden'}, content: {position: 'absolute'}});
