import {useCallback, useContext, useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createUseStyles, SPACING} from 'app/theme';
import {Stack} from '../basics/Stack';
import {LoadFallback} from '../feedback/LoadFallback';
import {ToastInsetContext} from '../overlays/Toast';
import {PageHeader} from './PageHeader';
import {
    BottomInsetContext,
    IsPageFocusedContext,
    IsWidePageContext,
    ScrollToTopContext,
    useContentStyle,
    useScrollContentStyle,
} from './pageLayout';
import {PullToRefresh} from './PullToRefresh';

function PageToolbar({children}) {
    return <Stack style={[useContentStyle(), useStyles().toolbar]}>{children}</Stack>;
}

function ScrollBody({loadState, skeleton = 'cards', testID, children}) {
    const styles = useStyles();
    const scrollViewRef = useRef(null);
    const scrollToTop = useCallback(() => scrollViewRef.current.scrollTo({y: 0, animated: false}), []);

    return (
        <ScrollView
            ref={scrollViewRef}
            refreshControl={loadState && <PullToRefresh loadState={loadState} />}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[useScrollContentStyle(), styles.scrollContent]}
            testID={testID}>
            <ScrollToTopContext value={scrollToTop}>
                {loadState?.hasData === false ? <LoadFallback loadState={loadState} variant={skeleton} /> : children}
            </ScrollToTopContext>
        </ScrollView>
    );
}

function PageFooter({children}) {
    const styles = useStyles();
    const contentStyle = useContentStyle();
    const insets = useSafeAreaInsets();
    const isFocused = useContext(IsPageFocusedContext);
    const reserveFooterHeight = useContext(ToastInsetContext);
    const [height, setHeight] = useState(0);

    useEffect(() => (isFocused ? reserveFooterHeight(height) : undefined), [isFocused, height, reserveFooterHeight]);

    return (
        <View
            onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
            style={[styles.footer, {paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.md)}]}>
            <Stack gap="sm" style={contentStyle}>
                {children}
            </Stack>
        </View>
    );
}

/**
 * The root of every screen: header, connection banner, body and footer.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} [props.largeTitle]
 * @param {() => void} [props.onBack] Shows the back button, `page-back`.
 * @param {() => void} [props.onCancel] Replaces it, and Android's back action, with `page-cancel`. For a mode such as selection.
 * @param {ReactNode} [props.actions] IconButtons and link Buttons at the end of the header.
 * @param {ReactNode} [props.toolbar] Stays above the body, such as a SearchField and a ChipGroup.
 * @param {ReactNode} [props.footer] Stays above the keyboard and the home indicator.
 * @param {boolean} [props.wide] Raises the maximum content width, for grids.
 * @param {boolean} [props.wideFooter] Raises that of the footer.
 * @param {boolean} [props.scrollable] True scrolls the children, 12 apart. Pass false when the child is a List.
 * @param {LoadState & Refresh} [props.loadState] Gives a scrollable page pull-to-refresh, and a skeleton or an error until it has data.
 * @param {string} [props.skeleton] A Skeleton variant.
 * @param {string} props.testID The scroll view's is `<testID>-scroll`.
 */
export function Page({
    toolbar,
    footer,
    wide = false,
    wideFooter = false,
    scrollable = true,
    loadState,
    skeleton,
    testID,
    children,
    ...headerProps
}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <IsWidePageContext value={wide}>
            <View testID={testID} style={[styles.page, {paddingTop: insets.top}]}>
                <PageHeader {...headerProps} />
                {toolbar && <PageToolbar>{toolbar}</PageToolbar>}
                <BottomInsetContext value={footer ? 0 : insets.bottom}>
                    <View style={styles.body}>
                        {scrollable ? (
                            <ScrollBody loadState={loadState} skeleton={skeleton} testID={`${testID}-scroll`}>
                                {children}
                            </ScrollBody>
                        ) : (
                            children
                        )}
                    </View>
                </BottomInsetContext>
                {footer && (
                    <IsWidePageContext value={wideFooter}>
                        <PageFooter>{footer}</PageFooter>
                    </IsWidePageContext>
                )}
            </View>
        </IsWidePageContext>
    );
}

const useStyles = createUseStyles((colors) => ({
    page: {flex: 1, backgroundColor: colors.background},
    toolbar: {paddingBottom: SPACING.md},
    body: {flex: 1},
    scrollContent: {gap: SPACING.md},
    footer: {paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
