import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Chip, Grid, Row, Stat, Text, Touchable} from 'app/components';
import {useFormatters} from 'app/i18n';
import {SIZES, SPACING, useIsWideLayout} from 'app/theme';
import {ScreenThumbnail} from '../screenManagement/ScreenThumbnail';

const COLUMN_COUNT = 4;

function HealthChip({dashboard: {screensTotal, screensOnline, screensOffline}, onOpenScreens}) {
    const {t} = useTranslation();

    if (screensOffline > 0) {
        return (
            <Chip
                tone="error"
                label={t('dashboard.offlineCount', {value: screensOffline})}
                onPress={() => onOpenScreens('offline')}
                testID="dashboard-offline"
            />
        );
    }

    return screensOnline === screensTotal && <Chip tone="success" label={t('dashboard.allOnline')} onPress={onOpenScreens} />;
}

/** @param {{dashboard: object, onOpenScreens: (filter?: 'offline') => void, onOpenScreen: (screenId: string) => void}} props */
export function ScreensCard({dashboard, onOpenScreens, onOpenScreen}) {
    const {t} = useTranslation();
    const {formatNumber} = useFormatters();
    const isWideLayout = useIsWideLayout();
    const screens = isWideLayout ? dashboard.screens : dashboard.screens.slice(0, COLUMN_COUNT);

    return (
        <Card>
            <Row wrap gap="sm">
                <Touchable onPress={onOpenScreens} testID="dashboard-screens" style={styles.figure}>
                    <Stat
                        large
                        label={t('dashboard.screensOnline')}
                        value={formatNumber(dashboard.screensOnline)}
                        suffix={`/ ${formatNumber(dashboard.screensTotal)}`}
                        testID="dashboard-screens-value"
                    />
                </Touchable>
                <HealthChip dashboard={dashboard} onOpenScreens={onOpenScreens} />
            </Row>
            <Grid columnCount={COLUMN_COUNT} gap={isWideLayout ? 'md' : 'sm'}>
                {screens.map((screen) => (
                    <Touchable
                        key={screen.id}
                        aria-label={screen.name}
                        onPress={() => onOpenScreen(screen.id)}
                        testID={`dashboard-screen-${screen.id}`}
                        style={styles.screen}>
                        <ScreenThumbnail screen={screen} size="fill" />
                        {isWideLayout && (
                            <Text variant="caption" numberOfLines={1}>
                                {screen.name}
                            </Text>
                        )}
                    </Touchable>
                ))}
            </Grid>
        </Card>
    );
}

const styles = StyleSheet.create({
    figure: {flexGrow: 1, maxWidth: '100%'},
    screen: {minHeight: SIZES.touchTarget, justifyContent: 'center', gap: SPACING.xs},
});
