import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, TextInput, View} from 'react-native';
import {useTheme} from 'app/theme';
import {Icon} from '../basics/Icon';
import {MAX_FONT_SCALE} from '../basics/Text';
import {Field, useFieldStyles} from './Field';
import {IconButton} from './IconButton';

/**
 * Also takes Field's and TextInput's props, `ref` included.
 *
 * @param {object} props
 * @param {boolean} [props.isInvalid] Marks an input whose error an enclosing Field shows.
 * @param {object} [props.action] The props of a trailing IconButton.
 * @param {IconDefinition} [props.insetIcon] Gives the grey look of a search field, with this icon in front.
 */
export function TextField({
    label,
    optional,
    error,
    isInvalid = Boolean(error),
    warning,
    hint,
    action,
    insetIcon,
    onFocus,
    onBlur,
    style,
    testID,
    ref,
    ...inputProps
}) {
    const styles = useFieldStyles();
    const {colors, colorScheme} = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const inputRef = useRef(null);
    // iOS applies selectTextOnFocus in its focus command, which autoFocus bypasses.
    const isSelectionPendingRef = useRef(Platform.OS === 'ios' && inputProps.autoFocus && inputProps.selectTextOnFocus);

    useImperativeHandle(ref, () => inputRef.current, []);

    function handleFocus(event) {
        if (isSelectionPendingRef.current) {
            isSelectionPendingRef.current = false;
            inputRef.current.setSelection(0, inputProps.value.length);
        }

        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <Field label={label} optional={optional} error={error} warning={warning} hint={hint} style={style} testID={testID}>
            <View style={[styles.box, insetIcon && styles.inset, isFocused && styles.focused, isInvalid && styles.invalid]}>
                {insetIcon && <Icon icon={insetIcon} size={16} />}
                <TextInput
                    aria-label={label}
                    aria-invalid={isInvalid}
                    placeholderTextColor={colors.textSecondary}
                    cursorColor={colors.accent}
                    keyboardAppearance={colorScheme}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    {...inputProps}
                    ref={inputRef}
                    testID={testID}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[styles.input, inputProps.multiline && styles.multilineInput]}
                />
                {action && <IconButton color="textSecondary" size={18} {...action} />}
            </View>
        </Field>
    );
}
