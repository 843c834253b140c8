import {countCodePoints} from '@vitrina/contract';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {TYPOGRAPHY} from 'app/theme';
import {truncateMiddle} from 'core/primitives/names';
import {MAX_FONT_SCALE, Text} from './Text';

const MIN_LENGTH = 10;
const SHRINK_FACTOR = 0.92;
const LINE_COUNT_TOLERANCE = 0.25;

/**
 * A Text for the string `children` that omits its middle beyond `numberOfLines`, since names often differ only at the end.
 * `ellipsizeMode="middle"` cannot do this: Android supports it for a single line only.
 */
export function NameText({children, numberOfLines = 2, ...textProps}) {
    const {width, fontScale} = useWindowDimensions();
    const {variant = 'body', maxFontSizeMultiplier = MAX_FONT_SCALE} = textProps;
    const lineHeight = TYPOGRAPHY[variant].lineHeight * Math.min(fontScale, maxFontSizeMultiplier);
    const name = children ?? '';
    const nameLength = countCodePoints(name);
    const textRef = useRef(null);
    // A truncation applies only while its `layoutKey` is current, so a recycled row shows another name without mounting a new Text.
    const layoutKey = `${width}:${lineHeight}:${numberOfLines}:${name}`;
    const [truncation, setTruncation] = useState(null);
    const maxLength = truncation?.layoutKey === layoutKey ? truncation.maxLength : nameLength;
    const visibleName = truncateMiddle(name, maxLength);
    // Every name is measured when it renders. Only a long one is also measured when its container resizes, which costs an event per Text.
    const observesLayout = nameLength * fontScale > MIN_LENGTH * numberOfLines;

    const truncateOverflow = useCallback(() => {
        const lineCount = maxLength > MIN_LENGTH ? textRef.current?.offsetHeight / lineHeight : 0;

        if (lineCount > numberOfLines + LINE_COUNT_TOLERANCE) {
            // The last line may be almost empty, so only the full lines bound the length.
            const factor = Math.min(SHRINK_FACTOR, numberOfLines / (lineCount - 1));

            setTruncation({layoutKey, maxLength: Math.max(MIN_LENGTH, Math.floor(maxLength * factor))});
        }
    }, [layoutKey, lineHeight, maxLength, numberOfLines]);

    useLayoutEffect(truncateOverflow, [truncateOverflow]);

    return (
        <Text
            // react-native-web observes only an element that has `onLayout` when it mounts.
            key={observesLayout}
            {...(visibleName !== name && {'aria-label': name})}
            {...textProps}
            ref={textRef}
            onLayout={observesLayout ? truncateOverflow : undefined}>
            {visibleName}
        </Text>
    );
}
