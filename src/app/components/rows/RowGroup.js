import {Children} from 'react';
import {View} from 'react-native';
import {createUseStyles, RADII} from 'app/theme';

/** One row's part of a card, for virtualized lists, where no view surrounds the rows. */
export function CardSegment({isFirst, isLast, children}) {
    const styles = useStyles();

    return <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

/** A card with a divider between its children. Also takes View's props. */
export function RowGroup({children, ...viewProps}) {
    const rows = Children.toArray(children);

    return (
        <View {...viewProps}>
            {rows.map((row, index) => (
                <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
                    {row}
                </CardSegment>
            ))}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    segment: {borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface},
    first: {borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card, overflow: 'hidden'},
    last: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card, overflow: 'hidden'},
}));
