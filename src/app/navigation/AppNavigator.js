import {DarkTheme, DefaultTheme, NavigationContainer, useIsFocused} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useContext, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ErrorBoundary, IsPageFocusedContext} from 'app/components';
import {WritePermissionContext} from 'app/hooks';
import {BatchedRecordUpdates, useSession} from 'app/store';
import {useTheme} from 'app/theme';
import {LINKING} from './linking';
import {SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES} from './routes';
import {SignedInEffects} from './SignedInEffects';

const Stack = createNativeStackNavigator();

function RouteLayout({navigation, route, children}) {
    const isFocused = useIsFocused();
    const defaultPermission = useContext(WritePermissionContext);
    const {writePermission = defaultPermission} = SIGNED_IN_ROUTES.find(({name}) => name === route.name) ?? {};

    return (
        <IsPageFocusedContext value={isFocused}>
            <BatchedRecordUpdates isEnabled={!isFocused}>
                <SafeAreaView edges={['left', 'right']} style={styles.route}>
                    <ErrorBoundary onRecover={() => navigation.canGoBack() && navigation.popToTop()}>
                        <WritePermissionContext value={writePermission}>{children}</WritePermissionContext>
                    </ErrorBoundary>
                </SafeAreaView>
            </BatchedRecordUpdates>
        </IsPageFocusedContext>
    );
}

function renderRouteLayout(props) {
    return <RouteLayout {...props} />;
}

/** @param {{initialState?: object}} props `initialState` takes precedence over the link that launched the app. */
export function AppNavigator({initialState}) {
    const {colorScheme, colors, isReducedMotion} = useTheme();
    const hasUser = useSession().userId !== null;

    const navigationTheme = useMemo(() => {
        const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

        return {...baseTheme, colors: {...baseTheme.colors, background: colors.background}};
    }, [colorScheme, colors]);

    return (
        <NavigationContainer initialState={initialState} linking={LINKING} theme={navigationTheme} documentTitle={{enabled: false}}>
            <Stack.Navigator
                screenLayout={renderRouteLayout}
                screenOptions={{headerShown: false, animation: isReducedMotion ? 'fade' : 'default'}}>
                {(hasUser ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES).map(({name, component}) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
            {hasUser && <SignedInEffects />}
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({route: {flex: 1}});
