import {StyleSheet, View} from 'react-native';

/** Fills its parent. While `isCovered` it stays mounted but is out of reach of touch, focus and screen readers. */
export function Layer({isCovered = false, children}) {
    return (
        <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={[StyleSheet.absoluteFill, isCovered && styles.covered]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({covered: {pointerEvents: 'none'}});
