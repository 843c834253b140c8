import {Pressable, StyleSheet} from 'react-native';
import {useControlDenialReason, useIsDisabled} from 'app/hooks/useIsDisabled';
import {useOverlays} from 'app/hooks/useOverlays';
import {useTranslation} from 'app/i18n';

/** Takes a press only to show the reason. */
function DeniedPressable({denialReason, ...pressableProps}) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const message = t(`errors.denials.${denialReason}`);

    return <Pressable {...pressableProps} accessibilityHint={message} onPress={() => showToast({message})} onLongPress={undefined} />;
}

/**
 * The base of every control: a Pressable with a role and pressed feedback. Also takes Pressable's props.
 *
 * @param {object} props
 * @param {() => void} props.onPress Called with no arguments.
 * @param {boolean} [props.isWrite] Disables the control while the device is offline, and for a user without its permission.
 * @param {?Permission} [props.permission] Replaces that of WritePermissionContext, and also applies without `isWrite`. Null permits any user.
 * @param {object} [props.pressedStyle] Replaces the default, which dims the control.
 */
export function Touchable({
    role = 'button',
    onPress,
    disabled,
    isWrite,
    permission,
    style,
    pressedStyle = styles.pressed,
    ...pressableProps
}) {
    const isDisabled = useIsDisabled({disabled, isWrite, permission});
    const denialReason = useControlDenialReason({isWrite, permission});

    if (denialReason) {
        return <DeniedPressable {...pressableProps} role={role} denialReason={denialReason} style={style} />;
    }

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
