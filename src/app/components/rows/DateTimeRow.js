import {View} from 'react-native';
import {useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {createUseStyles, RADII, SIZES, SPACING, useTheme} from 'app/theme';
import {Text} from '../basics/Text';
import {ListRow} from './ListRow';

/**
 * A row that opens the system's date or time picker. Also takes `onChange`, `maximumDate`, `disabled` and `testID` of DateTimePickerProps.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {'date' | 'time'} props.mode
 * @param {string} props.value "YYYY-MM-DD" or "HH:mm".
 * @param {ReactNode} [props.actions] Controls after the value, such as a button that clears it.
 */
export function DateTimeRow({label, mode, value, actions, ...pickerProps}) {
    const styles = useStyles();
    const {DateTimePicker} = useAdapters().views;
    const {locale} = useTranslation();
    const {colorScheme} = useTheme();
    const {formatCalendarDate} = useFormatters();

    return (
        <ListRow
            label={label}
            actions={
                <View style={styles.controls}>
                    <DateTimePicker
                        {...pickerProps}
                        mode={mode}
                        value={value}
                        locale={locale}
                        colorScheme={colorScheme}
                        accessibilityLabel={label}>
                        <View style={styles.value}>
                            <Text
                                variant="bodyStrong"
                                color={pickerProps.disabled ? 'textDisabled' : 'textPrimary'}
                                maxFontSizeMultiplier={1.3}>
                                {mode === 'date' ? formatCalendarDate(value) : value}
                            </Text>
                        </View>
                    </DateTimePicker>
                    {actions}
                </View>
            }
        />
    );
}

const useStyles = createUseStyles((colors) => ({
    controls: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', justifyContent: 'flex-end', paddingVertical: SPACING.xs},
    value: {
        minHeight: SIZES.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceInset,
    },
}));
