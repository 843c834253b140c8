import {View} from 'react-native';
import {createUseStyles, useIsWideLayout} from 'app/theme';
import {IsSidePaneContext} from './pageLayout';

/**
 * Two Pages side by side in a wide layout. A narrow one shows `detail` alone when there is one, so turning a tablet keeps its state.
 *
 * @param {{list: object, detail: ?object, placeholder: ?object, listWidth?: string}} props `placeholder` fills the pane without a detail.
 *     With neither, the list takes the whole width.
 */
export function SplitView({list, detail, placeholder, listWidth = '40%'}) {
    const styles = useStyles();
    const isWideLayout = useIsWideLayout();
    const isSplit = isWideLayout && Boolean(detail ?? placeholder);

    return (
        <View style={styles.container}>
            {(isSplit || !detail) && <View style={isSplit ? [styles.listPane, {width: listWidth}] : styles.pane}>{list}</View>}
            {(isSplit || detail) && (
                <View style={styles.pane} testID="detail-pane">
                    <IsSidePaneContext value={isSplit}>{detail ?? placeholder}</IsSidePaneContext>
                </View>
            )}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    container: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
    listPane: {minWidth: 360, borderRightWidth: 1, borderColor: colors.border},
    pane: {flex: 1},
}));
