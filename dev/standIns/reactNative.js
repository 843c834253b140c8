import {createContext, useContext} from 'react';
import {StyleSheet, Text as WebText, TextInput as WebTextInput, useWindowDimensions as useWebWindowDimensions} from 'react-native-web';
import {getControls} from './controls.js';

// The preview resolves `react-native` to this module. It adds the system's text size, which react-native-web fixes at 1.
export * from 'react-native-web';

const {fontScale} = getControls();
const MaxScaleContext = createContext(Infinity);

function addFontScaling(Component) {
    return function ScaledText({allowFontScaling = true, maxFontSizeMultiplier, style, ...props}) {
        const inheritedMaxScale = useContext(MaxScaleContext);
        const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? inheritedMaxScale) : 1;
        const {fontSize, lineHeight} = StyleSheet.flatten(style);
        const scaledStyle = {fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale};

        return (
            <MaxScaleContext value={scale}>
                <Component {...props} style={[style, scaledStyle]} />
            </MaxScaleContext>
        );
    };
}

function useScaledWindowDimensions() {
    return {...useWebWindowDimensions(), fontScale};
}

export const [Text, TextInput, useWindowDimensions] =
    fontScale === 1
        ? [WebText, WebTextInput, useWebWindowDimensions]
        : [addFontScaling(WebText), addFontScaling(WebTextInput), useScaledWindowDimensions];
