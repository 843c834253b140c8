import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {ScrollView, View} from 'react-native';
import {Directions, Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SIZES, SPACING, useIsWideLayout} from 'app/theme';
import {Row, Stack} from '../basics/Stack';
import {NameText} from '../basics/NameText';
import {Text} from '../basics/Text';
import {IconButton} from '../controls/IconButton';
import {OverlayFrame, useDismissOverlay} from './OverlayFrame';

const MAX_CENTERED_HEIGHT = 720;

/**
 * The root of an overlay that rises from the bottom edge, and is centred on a tablet.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.tall] Takes the full height, and its children scroll by themselves, as a List does. Otherwise it is as high as
 *     its children and scrolls them.
 * @param {boolean} [props.padded] False for rows that run from edge to edge. A tall sheet has no padding.
 * @param {ReactNode} [props.toolbar] Stays below the title, such as a SearchField.
 * @param {ReactNode} [props.footer] Stays above the keyboard and the home indicator.
 * @param {boolean} [props.isDirty] Dismissing asks first.
 */
export function Sheet({title, subtitle, tall, padded = true, toolbar, footer, isDirty, testID = 'sheet', children}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const insets = useSafeAreaInsets();
    const isCentered = useIsWideLayout();
    const dismiss = useDismissOverlay(isDirty);
    const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(dismiss);

    return (
        <OverlayFrame
            label={title}
            slides={!isCentered}
            onDismiss={dismiss}
            testID={testID}
            containerStyle={[
                {paddingTop: insets.top + SPACING.lg},
                isCentered ? {paddingBottom: insets.bottom + SPACING.lg} : styles.bottomContainer,
            ]}
            panelStyle={[isCentered ? styles.centeredPanel : [styles.bottomPanel, {paddingBottom: insets.bottom}], tall && styles.fill]}>
            <GestureDetector gesture={swipeDown}>
                <View collapsable={false} style={styles.header}>
                    {!isCentered && <View style={styles.handle} />}
                    <Row>
                        <Stack fill gap="none" style={styles.titles}>
                            <NameText variant="title" headingLevel={2}>
                                {title}
                            </NameText>
                            {subtitle ? (
                                <Text variant="caption" color="textSecondary">
                                    {subtitle}
                                </Text>
                            ) : null}
                        </Stack>
                        <IconButton icon={faXmark} color="textSecondary" label={t('common.close')} onPress={dismiss} testID="sheet-close" />
                    </Row>
                </View>
            </GestureDetector>
            {toolbar && <Stack style={styles.toolbar}>{toolbar}</Stack>}
            {tall ? (
                <View style={styles.fill}>{children}</View>
            ) : (
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, padded && styles.padded]}>
                    {children}
                </ScrollView>
            )}
            {footer && (
                <Stack gap="sm" style={styles.footer}>
                    {footer}
                </Stack>
            )}
        </OverlayFrame>
    );
}

const useStyles = createUseStyles((colors) => ({
    bottomContainer: {justifyContent: 'flex-end'},
    bottomPanel: {maxWidth: SIZES.sheetWidth, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet},
    centeredPanel: {maxWidth: SIZES.sheetWidth, maxHeight: MAX_CENTERED_HEIGHT, paddingTop: SPACING.sm, borderRadius: RADII.sheet},
    fill: {flex: 1},
    header: {padding: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs, gap: SPACING.xs},
    handle: {alignSelf: 'center', width: 36, height: 4, marginRight: SPACING.md, borderRadius: RADII.pill, backgroundColor: colors.border},
    titles: {paddingVertical: SPACING.sm},
    toolbar: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
    content: {paddingBottom: SPACING.lg},
    padded: {paddingHorizontal: SPACING.lg, gap: SPACING.lg},
    footer: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderTopWidth: 1, borderColor: colors.border},
}));
