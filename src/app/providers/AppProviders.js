import {useLayoutEffect} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {IsOfflineContext} from 'app/hooks/useIsDisabled';
import {LocaleProvider} from 'app/i18n';
import {useConnection, useLanguage, usePreference} from 'app/store';
import {createUseStyles, LayoutProvider, ThemeProvider} from 'app/theme';
import {useAdapters} from './ServicesProvider';
import {UserAccessProvider} from './UserAccessProvider';

/** Ends above the keyboard, which keeps every footer, overlay and toast above it. The bottom inset is then 0. */
function Viewport({children}) {
    const styles = useStyles();

    return (
        <GestureHandlerRootView>
            <KeyboardAvoidingView behavior="padding" role="main" style={styles.viewport}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
            </KeyboardAvoidingView>
        </GestureHandlerRootView>
    );
}

/** Provides what every component needs: theme, language, connection state, the user's access and safe areas. */
export function AppProviders({children}) {
    const [appearance] = usePreference('appearance');
    const locale = useLanguage();
    const {status} = useConnection();
    const {systemAppearance} = useAdapters();

    useLayoutEffect(() => {
        systemAppearance.setAppearance(appearance);
    }, [systemAppearance, appearance]);

    return (
        <ThemeProvider appearance={appearance}>
            <LocaleProvider locale={locale}>
                <IsOfflineContext value={status === 'offline'}>
                    <LayoutProvider>
                        <UserAccessProvider>
                            <Viewport>{children}</Viewport>
                        </UserAccessProvider>
                    </LayoutProvider>
                </IsOfflineContext>
            </LocaleProvider>
        </ThemeProvider>
    );
}

const useStyles = createUseStyles((colors) => ({viewport: {flex: 1, backgroundColor: colors.background}}));
