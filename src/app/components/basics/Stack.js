import {StyleSheet, View} from 'react-native';
import {SPACING} from 'app/theme';

/**
 * A column. Also takes View's props.
 *
 * @param {object} props
 * @param {'none' | 'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl'} [props.gap]
 * @param {string} [props.align] An `alignItems` value.
 * @param {string} [props.justify] A `justifyContent` value.
 * @param {boolean} [props.fill] Takes the free space of its parent.
 */
export function Stack({gap = 'md', align, justify, fill, style, ...viewProps}) {
    return <View {...viewProps} style={[{gap: SPACING[gap], alignItems: align, justifyContent: justify}, fill && styles.fill, style]} />;
}

/** A horizontal Stack with centred items. With `wrap`, items that do not fit move to the next line. */
export function Row({align = 'center', wrap, style, ...stackProps}) {
    return <Stack {...stackProps} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}, wrap: {flexWrap: 'wrap'}, fill: {flex: 1}});
