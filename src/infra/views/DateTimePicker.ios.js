import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {createPickerOptions} from './pickerOptions';

// The app shows 24-hour times in every language, and UIDatePicker takes its hour cycle from the locale.
const TIME_LOCALE = 'en-GB';

/** @param {DateTimePickerProps} props */
export function DateTimePicker(props) {
    const {mode, locale, colorScheme, disabled, accessibilityLabel, testID} = props;

    return (
        <NativeDateTimePicker
            {...createPickerOptions(props)}
            display="compact"
            locale={mode === 'time' ? TIME_LOCALE : locale}
            themeVariant={colorScheme}
            disabled={disabled}
            accessibilityLabel={accessibilityLabel}
            testID={testID}
        />
    );
}
