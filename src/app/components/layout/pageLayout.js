import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from 'app/theme';

/** False for a page that another route covers. */
export const IsPageFocusedContext = createContext(true);

/** True for a page beside a list, whose own page already shows the connection state. */
export const IsSidePaneContext = createContext(false);

export const IsWidePageContext = createContext(false);

/** Holds a function that scrolls the enclosing Page or List to its top. */
export const ScrollToTopContext = createContext(null);

/** The part of the bottom safe area that no footer or sheet covers. */
export const BottomInsetContext = createContext(0);

/** Returns the style that gives content its page's edge padding and maximum width. */
export function useContentStyle() {
    return useContext(IsWidePageContext) ? styles.wide : styles.readable;
}

/** Returns the `contentContainerStyle` of a scroll view or list that is the body of a Page or a tall Sheet. */
export function useScrollContentStyle() {
    return StyleSheet.flatten([useContentStyle(), {flexGrow: 1, paddingBottom: useContext(BottomInsetContext) + SPACING.xl}]);
}

const CONTENT_STYLE = {width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg};

const styles = StyleSheet.create({
    readable: {...CONTENT_STYLE, maxWidth: SIZES.readableWidth},
    wide: {...CONTENT_STYLE, maxWidth: SIZES.wideWidth},
});
