import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {View} from 'react-native';
import {useControlDenialReason, useIsDisabled} from 'app/hooks/useIsDisabled';
import {createUseStyles, SIZES, SPACING} from 'app/theme';
import {Icon} from '../basics/Icon';
import {NameText} from '../basics/NameText';
import {Text} from '../basics/Text';
import {Touchable} from '../controls/Touchable';

const CHEVRONS = {right: faChevronRight, down: faChevronDown};

function renderCaption(text, numberOfLines) {
    return text ? (
        <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
            {text}
        </Text>
    ) : null;
}

/**
 * A row of a RowGroup, List or Sheet. With `onPress` it also takes Touchable's props.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.strong] A bold label.
 * @param {string} [props.color] The label's colour name.
 * @param {string} [props.overline] A caption above the label.
 * @param {string} [props.description] A caption below the label.
 * @param {number} [props.numberOfLines] Truncates the description, and makes the label a two-line NameText. Both otherwise wrap.
 * @param {ReactNode} [props.children] Further lines below the description, such as a Status or a ProgressBar.
 * @param {string} [props.value] At the end of the row, or below the label when both do not fit.
 * @param {ReactNode} [props.leading] A Thumbnail, Icon or IconTile.
 * @param {ReactNode} [props.trailing] Content before the chevron that is not a control.
 * @param {ReactNode} [props.actions] Controls at the end, outside the row's own touch target.
 * @param {'right' | 'down' | 'none'} [props.chevron] Shown only with `onPress`.
 * @param {boolean} [props.highlighted] Marks the row whose detail is open beside the list.
 */
export function ListRow({
    label,
    strong,
    color = 'textPrimary',
    overline,
    description,
    numberOfLines,
    value,
    leading,
    trailing,
    actions,
    chevron = 'right',
    highlighted,
    disabled,
    isWrite,
    permission,
    children,
    ...containerProps
}) {
    const styles = useStyles();
    const isDisabled = useIsDisabled({disabled, isWrite, permission});
    const isDenied = useControlDenialReason({isWrite, permission}) !== null;
    // A disabled row still informs, so it keeps its contrast.
    const labelColor = isDisabled ? 'textSecondary' : color;
    const isPressable = Boolean(containerProps.onPress);
    const Container = isPressable ? Touchable : View;
    const Label = numberOfLines ? NameText : Text;

    const labels = (
        <>
            {renderCaption(overline)}
            <Label variant={strong ? 'bodyStrong' : 'body'} color={labelColor}>
                {label}
            </Label>
            {renderCaption(description, numberOfLines)}
        </>
    );

    const texts = value ? (
        <View style={[styles.texts, styles.textsWithValue]}>
            <View style={styles.labels}>{labels}</View>
            <Text color="textSecondary" style={styles.labels}>
                {value}
            </Text>
            {children && <View style={styles.extraLines}>{children}</View>}
        </View>
    ) : (
        <View style={styles.texts}>
            {labels}
            {children}
        </View>
    );

    const highlightStyle = highlighted && styles.highlighted;
    const content = (
        <Container
            {...containerProps}
            {...(isPressable && {disabled: isDisabled, isWrite, permission, pressedStyle: styles.pressed, 'aria-current': highlighted})}
            style={[styles.content, actions ? styles.contentBeforeActions : highlightStyle]}>
            {leading}
            {texts}
            {trailing}
            {isPressable && !isDenied && CHEVRONS[chevron] && <Icon icon={CHEVRONS[chevron]} size={13} />}
        </Container>
    );

    return actions ? (
        <View style={[styles.rowWithActions, highlightStyle]}>
            {content}
            {actions}
        </View>
    ) : (
        content
    );
}

const useStyles = createUseStyles((colors) => ({
    rowWithActions: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm},
    highlighted: {backgroundColor: colors.accentSubtle},
    content: {
        minHeight: SIZES.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    contentBeforeActions: {flex: 1, minWidth: '50%', paddingRight: SPACING.xs},
    pressed: {backgroundColor: colors.surfaceInset},
    texts: {flex: 1},
    textsWithValue: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.md},
    labels: {maxWidth: '100%'},
    extraLines: {width: '100%'},
}));
