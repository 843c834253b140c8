import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {View} from 'react-native';
import {createUseStyles, RADII, SPACING, useIsCompactLayout} from 'app/theme';
import {Icon} from './Icon';
import {Picture} from './Picture';
import {Text} from './Text';

const WIDTHS = {small: 56, medium: 96, fill: '100%'};
const COMPACT_WIDTHS = {...WIDTHS, small: 48, medium: 64};
const ICON_SIZES = {small: 14, medium: 20, fill: 24};

/**
 * A 16:9 tile that contains the whole picture.
 *
 * @param {object} props
 * @param {?string} props.uri
 * @param {?string} [props.placeholderUri] A smaller version that shows first.
 * @param {'small' | 'medium' | 'fill'} [props.size] 56 wide, 96 wide (less on a narrow phone or with large text), or the parent's width.
 * @param {IconDefinition} [props.fallbackIcon]
 * @param {boolean} [props.dimmed] For a picture that is out of date, such as an offline screen's.
 * @param {{icon?: IconDefinition, label?: string}} [props.badge] Shown in the lower right corner.
 * @param {string} [props.label] Without it, screen readers skip the picture.
 * @param {ReactNode} [props.children] Drawn over the picture.
 */
export function Thumbnail({uri, placeholderUri, size = 'medium', fallbackIcon = faImage, dimmed, badge, label, style, testID, children}) {
    const styles = useStyles();
    const widths = useIsCompactLayout() ? COMPACT_WIDTHS : WIDTHS;

    return (
        <View
            {...(label && {accessible: true, role: 'img', 'aria-label': label})}
            testID={testID}
            style={[styles.tile, {width: widths[size]}, dimmed && styles.dimmed, style]}>
            <Picture uri={uri} placeholderUri={placeholderUri} fallback={<Icon icon={fallbackIcon} size={ICON_SIZES[size]} />} />
            {badge && (
                <View style={styles.badge}>
                    {badge.icon && <Icon icon={badge.icon} size={11} color="onMedia" />}
                    {badge.label ? (
                        <Text variant="captionStrong" color="onMedia" maxFontSizeMultiplier={1.3}>
                            {badge.label}
                        </Text>
                    ) : null}
                </View>
            )}
            {children}
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    tile: {
        aspectRatio: 16 / 9,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.thumbnail,
        backgroundColor: colors.surfaceInset,
        overflow: 'hidden',
    },
    dimmed: {opacity: 0.55, filter: 'grayscale(1)'},
    badge: {
        position: 'absolute',
        right: SPACING.xs,
        bottom: SPACING.xs,
        minHeight: 18,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: 6,
        borderRadius: RADII.thumbnail,
        backgroundColor: colors.mediaScrim,
    },
}));
