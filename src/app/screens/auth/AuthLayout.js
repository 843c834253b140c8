import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {BrandMark, Stack, Text} from 'app/components';
import {createUseStyles, SIZES, SPACING} from 'app/theme';

/** The brand, a title and a message above a narrow centred column. */
export function AuthLayout({title, titleVariant = 'figure', message, banner, testID, children}) {
    const styles = useStyles();

    return (
        <SafeAreaView edges={['top', 'bottom']} testID={testID} style={styles.page}>
            {banner}
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Stack gap="lg" align="center">
                    <BrandMark size={72} />
                    <Stack gap="xs">
                        <Text variant={titleVariant} align="center" headingLevel={1}>
                            {title}
                        </Text>
                        <Text color="textSecondary" align="center">
                            {message}
                        </Text>
                    </Stack>
                </Stack>
                {children}
            </ScrollView>
        </SafeAreaView>
    );
}

const useStyles = createUseStyles((colors) => ({
    page: {flex: 1, backgroundColor: colors.background},
    content: {
        flexGrow: 1,
        width: '100%',
        maxWidth: SIZES.dialogWidth,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: SPACING.xxl,
        padding: SPACING.xl,
    },
}));
