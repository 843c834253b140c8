import {countCodePoints} from '@vitrina/contract';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {TYPOGRAPHY} from 'app/theme';
import {truncateMiddle} from 'core/primitives/names';
import {MAX_FONT_SCALE, Text} from './Text';

const MIN_LENGTH = 10;
const SHRINK_FACTOR = 0.92;
const LINE_COUNT_TOLERANCE = 0.25;

function FittedText({name, numberOfLines, lineHeight, ...textProps}) {
    const textRef = useRef(null);
    const [maxLength, setMaxLength] = useState(() => countCodePoints(name));
    const visibleName = truncateMiddle(name, maxLength);

    const truncateOverflow = useCallback(() => {
        const lineCount = maxLength > MIN_LENGTH ? textRef.current?.offsetHeight / lineHeight : 0;

        if (lineCount > numberOfLines + LINE_COUNT_TOLERANCE) {
            // The last line may be almost empty, so only the full lines bound the length.
            const factor = Math.min(SHRINK_FACTOR, numberOfLines / (lineCount - 1));

            setMaxLength(Math.max(MIN_LENGTH, Math.floor(maxLength * factor)));
        }
    }, [lineHeight, maxLength, numberOfLines]);

    useLayoutEffect(truncateOverflow, [truncateOverflow]);

    return (
        <Text {...(visibleName !== name && {'aria-label': name})} {...textProps} ref={textRef} onLayout={truncateOverflow}>
            {visibleName}
        </Text>
    );
}

/**
 * A Text for the string `children` that omits its middle beyond `numberOfLines`, since names often differ only at the end.
 * `ellipsizeMode="middle"` cannot do this: Android supports it for a single line only.
 */
export function NameText({children, numberOfLines = 2, ...textProps}) {
    const {width, fontScale} = useWindowDimensions();
    const {variant = 'body', maxFontSizeMultiplier = MAX_FONT_SCALE} = textProps;
    const lineHeight = TYPOGRAPHY[variant].lineHeight * Math.min(fontScale, maxFontSizeMultiplier);
    const name = children ?? '';

    return (
        <FittedText
            key={`${width}:${lineHeight}:${numberOfLines}:${name}`}
            {...textProps}
            name={name}
            numberOfLines={numberOfLines}
            lineHeight={lineHeight}
        />
    );
}
