import {ActivityIndicator, View} from 'react-native';
import {useIsDisabled} from 'app/hooks/useIsDisabled';
import {useSingleFlight} from 'app/hooks/useSingleFlight';
import {createUseStyles, RADII, SIZES, SPACING, useTheme} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from './Touchable';

const MAX_BADGE_COUNT = 99;

/**
 * Also takes Touchable's props.
 *
 * @param {object} props
 * @param {IconDefinition} props.icon
 * @param {string} props.label Read by screen readers, followed by the badge.
 * @param {() => (void | Promise)} props.onPress Further presses are ignored until a returned promise settles.
 * @param {string} [props.color] A colour name of the theme.
 * @param {number} [props.size] The icon's size. The touch target is always 44.
 * @param {number} [props.badgeCount] Hidden at 0.
 * @param {boolean} [props.busy]
 */
export function IconButton({
    icon,
    label,
    onPress,
    color = 'accent',
    size = 20,
    badgeCount,
    busy,
    disabled,
    isWrite,
    permission,
    style,
    ...touchableProps
}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const isDisabled = useIsDisabled({disabled, isWrite, permission});
    const handlePress = useSingleFlight(onPress);
    const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;

    return (
        <Touchable
            {...touchableProps}
            aria-label={badgeCount > 0 ? `${label}, ${badgeText}` : label}
            aria-busy={busy}
            disabled={isDisabled || busy}
            isWrite={isWrite}
            permission={permission}
            onPress={handlePress}
            style={[styles.button, style]}>
            {busy ? (
                <ActivityIndicator aria-hidden color={colors[color]} />
            ) : (
                <Icon icon={icon} size={size} color={isDisabled ? 'textDisabled' : color} />
            )}
            {badgeCount > 0 && (
                <View aria-hidden style={styles.badge}>
                    <Text variant="captionStrong" color="onAccent" allowFontScaling={false} style={styles.badgeText}>
                        {badgeText}
                    </Text>
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createUseStyles((colors) => ({
    button: {width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center'},
    badge: {
        position: 'absolute',
        top: 2,
        right: 0,
        minWidth: 20,
        alignItems: 'center',
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.pill,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.error,
    },
    badgeText: {fontSize: 11, lineHeight: 16},
}));
