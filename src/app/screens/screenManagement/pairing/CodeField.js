import {PAIRING_CODE_LENGTH} from '@vitrina/contract';
import {useState} from 'react';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {Field, Row, Text} from 'app/components';
import {useFieldStyles} from 'app/components/controls/Field';
import {useTheme} from 'app/theme';
import {normalizePairingCode} from 'core/screens/pairing';

/** One box per character, drawn beneath a single invisible input, so that typing, pasting and screen readers work as in any field. */
export function CodeField({label, hint, error, value, onChangeText, testID, ...inputProps}) {
    const fieldStyles = useFieldStyles();
    const {colorScheme} = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const focusedIndex = isFocused ? Math.min(value.length, PAIRING_CODE_LENGTH - 1) : null;

    return (
        <Field label={label} hint={hint} error={error} testID={testID}>
            <View>
                <Row aria-hidden>
                    {Array.from({length: PAIRING_CODE_LENGTH}, (_, index) => (
                        <View
                            key={index}
                            style={[
                                fieldStyles.box,
                                styles.box,
                                index === focusedIndex && fieldStyles.focused,
                                error && fieldStyles.invalid,
                            ]}>
                            <Text variant="figure">{value[index]}</Text>
                        </View>
                    ))}
                </Row>
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    keyboardAppearance={colorScheme}
                    // Android's text keyboards compose words, which repeats characters when the value is rewritten.
                    keyboardType={Platform.select({ios: 'ascii-capable', android: 'visible-password'})}
                    {...inputProps}
                    value={value}
                    onChangeText={(text) => onChangeText(normalizePairingCode(text, value))}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    testID={testID}
                    style={[StyleSheet.absoluteFill, styles.input]}
                />
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    box: {flex: 1, maxWidth: 96, minHeight: 64, justifyContent: 'center'},
    // iOS sends no touches to a view whose opacity is 0.01 or less. The small font puts the caret at the end wherever the field is tapped.
    // The opacity also hides the caret, because `caretHidden` disables Android's Paste menu.
    input: {opacity: 0.02, color: 'transparent', fontSize: 1},
});
