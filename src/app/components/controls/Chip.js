import {View} from 'react-native';
import {useIsDisabled} from 'app/hooks/useIsDisabled';
import {createUseStyles, RADII, SIZES, SPACING, TONES} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Dot} from '../feedback/Status';
import {getChoiceProps, Touchable} from './Touchable';

/**
 * Also takes Touchable's props.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.selected] Makes it a radio button. Add `role="checkbox"` where several can be selected.
 * @param {'success' | 'warning' | 'error' | 'info'} [props.tone] Colours the label and puts a dot before it.
 * @param {IconDefinition} [props.icon]
 * @param {IconDefinition} [props.trailingIcon]
 */
export function Chip({label, selected, tone, icon, trailingIcon, disabled, isWrite, permission, style, ...touchableProps}) {
    const styles = useStyles();
    const isDisabled = useIsDisabled({disabled, isWrite, permission});
    const color = selected ? 'textInverse' : (TONES[tone]?.color ?? 'textPrimary');

    return (
        <Touchable
            {...getChoiceProps(selected)}
            {...touchableProps}
            disabled={isDisabled}
            isWrite={isWrite}
            permission={permission}
            style={[styles.target, isDisabled && styles.disabled, style]}>
            <View style={[styles.pill, selected && styles.selected]}>
                {tone && <Dot color={color} />}
                {icon && <Icon icon={icon} size={13} color={color} />}
                <Text variant="captionStrong" color={color} numberOfLines={1}>
                    {label}
                </Text>
                {trailingIcon && <Icon icon={trailingIcon} size={11} color={color} />}
            </View>
        </Touchable>
    );
}

/** A wrapping row of Chips. `label` names the group for screen readers. */
export function ChipGroup({label, style, children}) {
    const styles = useStyles();

    return (
        <View role="group" aria-label={label} style={[styles.group, style]}>
            {children}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: -SPACING.xs},
    target: {minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, maxWidth: '100%', paddingVertical: SPACING.xs},
    pill: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.surfaceInverse, backgroundColor: colors.surfaceInverse},
    disabled: {opacity: 0.5},
}));
