import {computeContentRect, computeViewportSize} from '@vitrina/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useDerivedValue, withTiming} from 'react-native-reanimated';
import {fitSize, getNearestAngle} from 'core/screens/previewGeometry';
import {getPanelBounds, TvFrame} from '../TvFrame';
import {PreviewPicture} from './PreviewPicture';

const TIMING = {duration: 320};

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

function AnimatedContent({rect, picture}) {
    const {x, y} = rect;
    const position = useAnimatedStyle(() => ({left: withTiming(x, TIMING), top: withTiming(y, TIMING)}));

    return (
        <Animated.View style={[styles.content, position, useAnimatedSize(rect)]}>
            <PreviewPicture picture={picture} />
        </Animated.View>
    );
}

/**
 * The TV as its viewer sees it. The player turns the viewport clockwise on the panel, so a TV that is mounted to match is turned by the
 * same angle the other way, and the content stays upright.
 *
 * @param {{preview: object, bounds: object, contentKey: ?string}} props A new `contentKey` replaces the picture without an animation.
 */
export function AnimatedTv({preview: {picture, layout}, bounds, contentKey}) {
    const {rotation} = layout;
    const [previousAngle, setPreviousAngle] = useState(rotation);
    const angle = getNearestAngle(previousAngle, rotation);
    const panelBounds = getPanelBounds(bounds);
    const viewportSize = fitSize(computeViewportSize(layout.panelSize, rotation), panelBounds);
    const panelSize = computeViewportSize(viewportSize, rotation);
    const frameStyle = useContainedRotation(-angle, panelSize, panelBounds.height);
    const viewportStyle = [useAnimatedSize(viewportSize), useAnimatedRotation(angle)];

    if (angle !== previousAngle) {
        setPreviousAngle(angle);
    }

    return (
        <TvFrame hasPowerLight style={frameStyle} panelStyle={useAnimatedSize(panelSize)} testID="preview-panel">
            <Animated.View style={viewportStyle}>
                <AnimatedContent key={contentKey} rect={computeContentRect({...layout, panelSize})} picture={picture} />
            </Animated.View>
        </TvFrame>
    );
}

const styles = StyleSheet.create({content: {position: 'absolute'}});
