import {useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/**
 * A View that takes each touch at once, so that the sheet around it does not scroll.
 *
 * @param {object} props Also takes View's props.
 * @param {(point: {x: number, y: number}) => (offset: {dx: number, dy: number}) => void} props.onDragStart
 *     Returns the function that receives the distance from `point` for the rest of the drag.
 */
export function DragArea({onDragStart, testID, ...viewProps}) {
    const moveHandlerRef = useRef(null);
    const gesture = Gesture.Pan()
        .withTestId(testID)
        .minDistance(0)
        .maxPointers(1)
        .runOnJS(true)
        .onBegin(({x, y}) => {
            moveHandlerRef.current = onDragStart({x, y});
        })
        .onUpdate(({translationX, translationY}) => moveHandlerRef.current({dx: translationX, dy: translationY}));

    return (
        <GestureDetector gesture={gesture}>
            <View {...viewProps} collapsable={false} testID={testID} />
        </GestureDetector>
    );
}
