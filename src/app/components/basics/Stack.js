import {StyleSheet, View} from 'react-native';
import {SPACING} from 'app/theme';

function renderStack({gap = 'md', align, justify, fill, wrap, style, ...viewProps}, directionStyle) {
    const layoutStyles = [gapStyles[gap], alignStyles[align], justifyStyles[justify], fill && styles.fill, wrap && styles.wrap];

    return <View {...viewProps} style={[directionStyle, layoutStyles, style]} />;
}

/**
 * A column. Also takes View's props.
 *
 * @param {object} props
 * @param {'none' | 'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl'} [props.gap]
 * @param {'center' | 'stretch'} [props.align]
 * @param {'center' | 'flex-end' | 'space-between'} [props.justify]
 * @param {boolean} [props.fill] Takes the free space of its parent.
 */
export function Stack(props) {
    return renderStack(props);
}

/** A horizontal Stack with centred items. With `wrap`, items that do not fit move to the next line. */
export function Row(props) {
    return renderStack(props, styles.row);
}

const styles = StyleSheet.create({row: {flexDirection: 'row', alignItems: 'center'}, wrap: {flexWrap: 'wrap'}, fill: {flex: 1}});
const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, {gap}])));
const alignStyles = StyleSheet.create({center: {alignItems: 'center'}, stretch: {alignItems: 'stretch'}});
const justifyStyles = StyleSheet.create({
    center: {justifyContent: 'center'},
    'flex-end': {justifyContent: 'flex-end'},
    'space-between': {justifyContent: 'space-between'},
});
