import {StyleSheet} from 'react-native';
import {SPACING, useIsCompactLayout} from 'app/theme';
import {Grid} from '../basics/Grid';
import {Tile} from './Tile';

const MAX_COMPACT_COLUMN_COUNT = 3;

/** The footer of a selection mode. `actions` holds the props of one Tile each, and `disabled` applies to all of them. */
export function SelectionBar({actions, disabled}) {
    const rowCount = useIsCompactLayout() && actions.length > MAX_COMPACT_COLUMN_COUNT ? 2 : 1;

    return (
        <Grid columnCount={Math.ceil(actions.length / rowCount)} gap="sm">
            {actions.map((action) => (
                <Tile
                    key={action.testID}
                    isWrite
                    {...action}
                    disabled={disabled || action.disabled}
                    style={rowCount > 1 && styles.flatTile}
                />
            ))}
        </Grid>
    );
}

const styles = StyleSheet.create({flatTile: {flexDirection: 'row', justifyContent: 'center', paddingHorizontal: SPACING.sm}});
