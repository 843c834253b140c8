import {View} from 'react-native';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {Touchable} from '../controls/Touchable';

/**
 * With `onPress` it is one button, takes Touchable's props and must hold no other control.
 *
 * @param {{padded?: boolean, inset?: boolean, onPress?: Function, style?: object}} props `inset` gives a grey well with no border.
 */
export function Card({padded = true, inset, style, ...containerProps}) {
    const styles = useStyles();
    const Container = containerProps.onPress ? Touchable : View;

    return <Container {...containerProps} style={[styles.card, padded && styles.padded, inset && styles.inset, style]} />;
}

const useStyles = createUseStyles((colors) => ({
    card: {backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden'},
    padded: {padding: SPACING.lg, gap: SPACING.sm},
    inset: {backgroundColor: colors.surfaceInset, borderColor: colors.surfaceInset},
}));
