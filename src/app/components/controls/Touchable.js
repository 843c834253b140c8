import {Pressable, StyleSheet} from 'react-native';
import {useIsDisabled} from 'app/hooks/useIsDisabled';

/**
 * The base of every control: a Pressable with a role and pressed feedback. Also takes Pressable's props.
 *
 * @param {object} props
 * @param {() => void} props.onPress Called with no arguments.
 * @param {boolean} [props.isWrite] Disables the control while the device is offline.
 * @param {object} [props.pressedStyle] Replaces the default, which dims the control.
 */
export function Touchable({role = 'button', onPress, disabled, isWrite, style, pressedStyle = styles.pressed, ...pressableProps}) {
    const isDisabled = useIsDisabled({disabled, isWrite});

    return (
        <Pressable
            {...pressableProps}
            role={role}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({pressed}) => [style, pressed && pressedStyle]}
        />
    );
}

/** Returns the role and state of a control that is a radio button when `selected` is defined, and a plain button otherwise. */
export function getChoiceProps(selected) {
    return selected === undefined ? {} : {role: 'radio', 'aria-checked': selected};
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
