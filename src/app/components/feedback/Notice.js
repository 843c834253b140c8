import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {RADII, SPACING, TONES, useTheme} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';

const ICONS = {info: faCircleInfo, success: faCircleCheck, warning: faTriangleExclamation, error: faCircleExclamation};

/**
 * @param {object} props
 * @param {'info' | 'success' | 'warning' | 'error'} [props.tone]
 * @param {string} [props.title]
 * @param {string} props.message
 * @param {IconDefinition} [props.icon] Replaces the tone's icon.
 * @param {object} [props.action] The props of a link Button.
 * @param {object} [props.dismissAction] The props of an IconButton that closes the notice.
 */
export function Notice({tone = 'info', title, message, icon = ICONS[tone], action, dismissAction, testID}) {
    const {colors} = useTheme();
    const {color, backgroundColor} = TONES[tone];
    const isError = tone === 'error';

    useAnnouncement(isError ? message : null);

    return (
        <View role={isError ? 'alert' : undefined} testID={testID} style={[styles.notice, {backgroundColor: colors[backgroundColor]}]}>
            <View style={styles.icon}>
                <Icon icon={icon} size={17} color={color} />
            </View>
            <Stack fill gap="xs">
                {title ? <Text variant="bodyStrong">{title}</Text> : null}
                <Text>{message}</Text>
                {action && <Button variant="link" color={color} {...action} style={styles.action} />}
            </Stack>
            {dismissAction && <IconButton icon={faXmark} size={16} color="textSecondary" {...dismissAction} style={styles.dismiss} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADII.card},
    icon: {paddingTop: 2},
    action: {alignSelf: 'flex-start', margin: -SPACING.sm},
    dismiss: {margin: -SPACING.md},
});
