import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, useFontScale} from 'app/theme';

const LARGE_FONT_SCALE = 1.3;

/**
 * Equal columns for a few items; List virtualizes many. Large text halves the column count. Also takes View's props.
 *
 * @param {{columnCount: number, gap?: 'xs' | 'sm' | 'md' | 'lg'}} props A child with `flexGrow: 1` takes the height of its row.
 */
export function Grid({columnCount, gap = 'md', children, ...viewProps}) {
    const fontScale = useFontScale();
    const fittedColumnCount = fontScale > LARGE_FONT_SCALE ? Math.ceil(columnCount / 2) : columnCount;
    const padding = SPACING[gap] / 2;
    // Rounded down, because widths that sum to slightly over 100 % wrap the last column.
    const width = `${Math.floor(10_000 / fittedColumnCount) / 100}%`;

    return (
        <View {...viewProps} style={[styles.grid, {margin: -padding}]}>
            {Children.map(children, (child) => child && <View style={{width, padding}}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({grid: {flexDirection: 'row', flexWrap: 'wrap'}});
