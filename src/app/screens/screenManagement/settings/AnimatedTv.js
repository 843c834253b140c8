import {computeContentRect, computeViewportSize} from '@vitrina/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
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
    const viewportSize = fitSize(computeViewportSize(layout.panelSize, rotation), getPanelBounds(bounds));
    const panelSize = computeViewportSize(viewportSize, rotation);
    const viewportStyle = [useAnimatedSize(viewportSize), useAnimatedRotation(angle)];

    if (angle !== previousAngle) {
        setPreviousAngle(angle);
    }

    return (
        <TvFrame hasPowerLight style={useAnimatedRotation(-angle)} panelStyle={useAnimatedSize(panelSize)} testID="preview-panel">
            <Animated.View style={viewportStyle}>
                <AnimatedContent key={contentKey} rect={computeContentRect({...layout, panelSize})} picture={picture} />
            </Animated.View>
        </TvFrame>
    );
}

const styles = StyleSheet.create({content: {position: 'absolute'}});
