import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from 'app/i18n';
import {RADII, SIZES, SPACING} from 'app/theme';
import {Row} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Button} from '../controls/Button';
import {OverlayFrame, useDismissOverlay} from './OverlayFrame';

/**
 * The root of a centred overlay with a cancel button and a confirm button.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {object} props.confirmAction The props of the confirm Button.
 * @param {?string} [props.cancelLabel] Null hides the cancel button.
 * @param {boolean} [props.isDirty] The backdrop and Android's back action ask before they dismiss.
 */
export function Dialog({title, message, confirmAction, cancelLabel, isDirty, children}) {
    const {t} = useTranslation();
    const insets = useSafeAreaInsets();
    const dismiss = useDismissOverlay(isDirty);
    const cancel = useDismissOverlay(false);
    const containerStyle = {paddingHorizontal: SPACING.lg, paddingTop: insets.top + SPACING.lg, paddingBottom: insets.bottom + SPACING.lg};

    return (
        <OverlayFrame label={title} onDismiss={dismiss} containerStyle={containerStyle} panelStyle={styles.panel} testID="dialog">
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Text variant="title" headingLevel={2}>
                    {title}
                </Text>
                {message ? <Text color="textSecondary">{message}</Text> : null}
                {children}
            </ScrollView>
            {/* The padding is outside the Row, because Yoga resolves a Button's percentage minWidth against the Row's parent. */}
            <View style={styles.buttons}>
                <Row wrap gap="sm" align="stretch">
                    {cancelLabel !== null && (
                        <Button fill variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={cancel} testID="dialog-cancel" />
                    )}
                    <Button fill {...confirmAction} testID="dialog-confirm" />
                </Row>
            </View>
        </OverlayFrame>
    );
}

const styles = StyleSheet.create({
    panel: {maxWidth: SIZES.dialogWidth, borderRadius: RADII.sheet},
    content: {padding: SPACING.xl, paddingBottom: SPACING.md, gap: SPACING.md},
    buttons: {padding: SPACING.xl, paddingTop: SPACING.md},
});
