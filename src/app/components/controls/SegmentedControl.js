import {View} from 'react-native';
import {useIsDisabled} from 'app/hooks/useIsDisabled';
import {createUseStyles, RADII, SIZES, SPACING} from 'app/theme';
import {Text} from '../basics/Text';
import {getChoiceProps, Touchable} from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {Array<{value: *, label: string}>} props.options Each segment's testID is `<testID>-<value>`.
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export function SegmentedControl({label, options, value, onChange, disabled, isWrite, permission, testID}) {
    const styles = useStyles();
    const isDisabled = useIsDisabled({disabled, isWrite, permission});

    return (
        <View role="radiogroup" aria-label={label} testID={testID} style={[styles.track, isDisabled && styles.disabled]}>
            {options.map((option) => (
                <Touchable
                    key={option.value}
                    {...getChoiceProps(option.value === value)}
                    onPress={() => onChange(option.value)}
                    disabled={isDisabled}
                    isWrite={isWrite}
                    permission={permission}
                    testID={`${testID}-${option.value}`}
                    style={[styles.segment, option.value === value && styles.selected]}>
                    <Text variant="captionStrong" color={option.value === value ? 'textPrimary' : 'textSecondary'} align="center">
                        {option.label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    track: {flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: RADII.card, backgroundColor: colors.surfaceInset},
    segment: {
        flexGrow: 1,
        minHeight: SIZES.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: colors.surfaceInset,
    },
    selected: {borderColor: colors.controlBorder, backgroundColor: colors.surface},
    disabled: {opacity: 0.5},
}));
