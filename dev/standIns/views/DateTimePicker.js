import {View} from 'react-native';

/** Lays a transparent browser input over the app's own field. */
export function DateTimePicker({mode, value, onChange, maximumDate, locale, colorScheme, disabled, accessibilityLabel, testID, children}) {
    function reportChange({target}) {
        // A native picker cannot produce an empty or out-of-range value.
        if (target.validity.valid) {
            onChange(target.value);
        }
    }

    return (
        <View>
            {children}
            <input
                className="native-view"
                style={{colorScheme}}
                type={mode}
                lang={locale}
                value={value}
                min={mode === 'date' ? '1970-01-01' : undefined}
                max={maximumDate}
                required
                disabled={disabled}
                aria-label={accessibilityLabel}
                data-testid={testID}
                onClick={({target}) => target.showPicker()}
                onChange={reportChange}
            />
        </View>
    );
}
