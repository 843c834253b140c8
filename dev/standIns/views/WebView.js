import {StyleSheet, View} from 'react-native';

/**
 * A page cannot run `injectedScript` in a frame of another origin. The script is exposed as an attribute, so that a test can evaluate it
 * in the frame. A frame reports no load errors.
 */
export function WebView({url, injectedScript, onLoad, accessibilityLabel, style, testID}) {
    return (
        <View style={[styles.container, style]}>
            <iframe
                key={injectedScript}
                className="native-view"
                src={url}
                title={accessibilityLabel}
                sandbox="allow-scripts allow-same-origin"
                data-injected-script={injectedScript}
                data-testid={testID}
                onLoad={() => onLoad?.()}
            />
        </View>
    );
}

const styles = StyleSheet.create({container: {flexGrow: 1}});
