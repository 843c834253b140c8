import {ActivityIndicator, StyleSheet} from 'react-native';
import {useDisabledColor} from 'app/hooks/useIsDisabled';
import {useSingleFlight} from 'app/hooks/useSingleFlight';
import {RADII, SIZES, SPACING, useTheme} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from './Touchable';

const VARIANTS = {
    primary: {content: 'onAccent', fill: 'accent'},
    subtle: {content: 'accent', fill: 'accentSubtle'},
    outline: {content: 'textPrimary', fill: 'surface', border: 'border'},
    destructive: {content: 'onAccent', fill: 'error'},
    link: {content: 'accent'},
};

/**
 * Also takes Touchable's props.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => (void | Promise)} props.onPress Further presses are ignored until a returned promise settles.
 * @param {'primary' | 'subtle' | 'outline' | 'destructive' | 'link'} [props.variant]
 * @param {string} [props.color] A colour name that replaces the variant's text colour, such as `error` on an outline button.
 * @param {IconDefinition} [props.icon]
 * @param {boolean} [props.busy] Shows a spinner and ignores presses.
 * @param {boolean} [props.small] Caption-sized text, for use inside a row.
 * @param {boolean} [props.fill] Shares a `<Row wrap>` equally with its siblings, and takes a whole line when the row is narrow.
 */
export function Button({
    label,
    onPress,
    variant = 'primary',
    color,
    icon,
    busy,
    small,
    fill,
    disabled,
    isWrite,
    permission,
    style,
    ...touchableProps
}) {
    const {colors} = useTheme();
    const disabledColor = useDisabledColor({disabled, isWrite, permission});
    const handlePress = useSingleFlight(onPress);
    const palette = disabledColor ? {content: disabledColor, fill: 'surfaceInset'} : {...VARIANTS[variant], ...(color && {content: color})};
    const shapeStyle =
        variant === 'link'
            ? styles.link
            : [styles.box, {backgroundColor: colors[palette.fill], borderColor: colors[palette.border ?? palette.fill]}];

    return (
        <Touchable
            {...touchableProps}
            onPress={handlePress}
            disabled={disabled || busy}
            isWrite={isWrite}
            permission={permission}
            aria-busy={busy}
            style={[styles.button, shapeStyle, fill && styles.fill, style]}>
            {busy && <ActivityIndicator aria-hidden color={colors[palette.content]} />}
            {icon && !busy && <Icon icon={icon} size={small ? 13 : 16} color={palette.content} />}
            <Text variant={small ? 'captionStrong' : 'bodyStrong'} color={palette.content} align="center">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, maxWidth: '100%'},
    box: {
        minHeight: SIZES.control,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.control,
        borderWidth: 1,
    },
    link: {minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.sm, flexShrink: 1},
    fill: {flexGrow: 1, minWidth: '47%'},
});
