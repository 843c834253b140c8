import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {createPickerOptions} from './pickerOptions';

/** @param {DateTimePickerProps} props */
export function DateTimePicker({mode, value, maximumDate, onChange, disabled, accessibilityLabel, testID, children}) {
    const isOpenRef = useRef(false);

    // The dialog is outside the view tree, so it would otherwise stay open over the lock screen.
    useEffect(
        () => () => {
            if (isOpenRef.current) {
                DateTimePickerAndroid.dismiss(mode);
            }
        },
        [mode],
    );

    function markClosed() {
        isOpenRef.current = false;
    }

    function handleChange(selectedValue) {
        markClosed();
        onChange(selectedValue);
    }

    function openDialog() {
        isOpenRef.current = true;
        DateTimePickerAndroid.open({
            ...createPickerOptions({mode, value, maximumDate, onChange: handleChange}),
            is24Hour: true,
            onDismiss: markClosed,
            onError: markClosed,
        });
    }

    return (
        <Pressable
            accessibilityRole="button"
            accessibilityLabel={accessibilityLabel}
            accessibilityValue={{text: value}}
            disabled={disabled}
            onPress={openDialog}
            style={({pressed}) => pressed && styles.pressed}
            testID={testID}>
            {children}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.6},
});
