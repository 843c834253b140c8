import {computeContentRect, computeDisplayRect, computeViewportSize, rotateInsets} from '@vitrina/contract';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useDerivedValue, useSharedValue, withTiming} from 'react-native-reanimated';
import {fitSize, getNearestAngle} from 'core/screens/previewGeometry';
import {getPanelBounds, TvFrame} from '../TvFrame';
import {PreviewBackdrop, PreviewPicture} from './PreviewPicture';

const TIMING = {duration: 320};
const FADE_TIMING = {duration: 600};

function useAnimatedSize({width, height}) {
    return useAnimatedStyle(() => ({width: withTiming(width, TIMING), height: withTiming(height, TIMING)}));
}

function useAnimatedRotation(angle) {
    return useAnimatedStyle(() => ({transform: [{rotate: withTiming(`${angle}deg`, TIMING)}]}));
}

/** Rotates a panel, and shrinks it at the angles in between, where its corners would leave `maxHeight`. */
function useContainedRotation(angle, {width, height}, maxHeight) {
    const animatedAngle = useDerivedValue(() => withTiming(angle, TIMING));
    const animatedWidth = useDerivedValue(() => withTiming(width, TIMING));
    const animatedHeight = useDerivedValue(() => withTiming(height, TIMING));

    return useAnimatedStyle(() => {
        const radians = (animatedAngle.get() * Math.PI) / 180;
        const rotatedHeight = Math.abs(animatedWidth.get() * Math.sin(radians)) + Math.abs(animatedHeight.get() * Math.cos(radians));

        return {transform: [{rotate: `${animatedAngle.get()}deg`}, {scale: Math.min(maxHeight / rotatedHeight, 1)}]};
    });
}

function useAnimatedRect({x, y, ...size}) {
    return [styles.positioned, useAnimatedStyle(() => ({left: withTiming(x, TIMING), top: withTiming(y, TIMING)})), useAnimatedSize(size)];
}

function AnimatedLayer({preview: {picture, backdrop, layout}, panelSize, fadesIn}) {
    const opacity = useSharedValue(fadesIn ? 0 : 1);
    const opacityStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

    useEffect(() => opacity.set(withTiming(1, FADE_TIMING)), [opacity]);

    return (
        <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
            <PreviewBackdrop backdrop={backdrop} />
            <Animated.View style={useAnimatedRect(computeContentRect({...layout, panelSize}))}>
                <PreviewPicture picture={picture} />
            </Animated.View>
        </Animated.View>
    );
}

/**
 * The TV as its viewer sees it. The player turns the viewport clockwise on the panel, so a TV that is mounted to match is turned by the
 * same angle the other way, and the content stays upright.
 *
 * @param {{layers: Array<{id: string, preview: object}>, bounds: object}} props A second layer fades in over the first.
 */
export function AnimatedTv({layers, bounds}) {
    const {layout} = layers[0].preview;
    const {rotation} = layout;
    const [previousAngle, setPreviousAngle] = useState(rotation);
    const angle = getNearestAngle(previousAngle, rotation);
    const panelBounds = getPanelBounds(bounds);
    const viewportSize = fitSize(computeViewportSize(layout.panelSize, rotation), panelBounds);
    const panelSize = computeViewportSize(viewportSize, rotation);
    const frameStyle = useContainedRotation(-angle, panelSize, panelBounds.height);
    const viewportStyle = [useAnimatedSize(viewportSize), useAnimatedRotation(angle)];
    const displayAreaStyle = useAnimatedRect(computeDisplayRect({panelSize: viewportSize, insets: rotateInsets(layout.insets, rotation)}));

    if (angle !== previousAngle) {
        setPreviousAngle(angle);
    }

    return (
        <TvFrame hasPowerLight style={frameStyle} panelStyle={useAnimatedSize(panelSize)} testID="preview-panel">
            <Animated.View style={viewportStyle}>
                <Animated.View style={displayAreaStyle}>
                    {layers.map(({id, preview}, index) => (
                        <AnimatedLayer key={id} preview={preview} panelSize={panelSize} fadesIn={index > 0} />
                    ))}
                </Animated.View>
            </Animated.View>
        </TvFrame>
    );
}

const styles = StyleSheet.create({positioned: {position: 'absolute', overflow: 'hidden'}});
