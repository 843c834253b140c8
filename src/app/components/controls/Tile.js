import {ActivityIndicator} from 'react-native';
import {useDisabledColor} from 'app/hooks/useIsDisabled';
import {createUseStyles, SPACING, useTheme} from 'app/theme';
import {Card} from '../basics/Card';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {getChoiceProps} from './Touchable';

/**
 * A picture above a label, for a shortcut or a choice. Lay tiles out with Grid. Also takes Touchable's props.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {IconDefinition} [props.icon]
 * @param {string} [props.color] A colour name for the icon and the label, such as `error`.
 * @param {boolean} [props.busy] Shows a spinner in place of `icon`.
 * @param {ReactNode} [props.children] A drawing in place of `icon`.
 * @param {boolean} [props.selected] Makes it a radio button.
 */
export function Tile({label, icon, color, busy, selected, disabled, isWrite, permission, style, children, ...touchableProps}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const disabledColor = useDisabledColor({disabled, isWrite, permission});

    return (
        <Card
            {...getChoiceProps(selected)}
            {...touchableProps}
            padded={false}
            disabled={disabled}
            isWrite={isWrite}
            permission={permission}
            style={[styles.tile, selected && styles.selected, disabledColor === 'textDisabled' && styles.disabled, style]}>
            {busy && <ActivityIndicator aria-hidden color={colors.textPrimary} />}
            {icon && !busy && <Icon icon={icon} size={20} color={disabledColor ? 'textSecondary' : (color ?? 'accent')} />}
            {children}
            <Text variant="captionStrong" color={color ?? (selected ? 'accent' : 'textPrimary')} align="center">
                {label}
            </Text>
        </Card>
    );
}

const useStyles = createUseStyles((colors) => ({
    tile: {flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs},
    selected: {borderColor: colors.accent, backgroundColor: colors.accentSubtle, boxShadow: `inset 0 0 0 1px ${colors.accent}`},
    disabled: {opacity: 0.5},
}));
