import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card, Chip, Grid, NameText, Row, Stat, Text, Touchable} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useRecordsById} from 'app/store';
import {RADII, SIZES, SPACING, useIsWideLayout} from 'app/theme';
import {ScreenThumbnail} from '../screenManagement/ScreenThumbnail';

const PHONE_COLUMN_COUNT = 4;
const THREE_COLUMN_MIN_WIDTH = 960;

function HealthChips({dashboard: {screensTotal, screensOnline, screensOffline, screensFailing}, onOpenScreens}) {
    const {t} = useTranslation();

    return (
        <Row wrap gap="sm" style={styles.chips}>
            {screensFailing > 0 && (
                <Chip
                    tone="warning"
                    label={t('dashboard.failingCount', {count: screensFailing})}
                    onPress={onOpenScreens}
                    testID="dashboard-failing"
                />
            )}
            {screensOffline > 0 && (
                <Chip
                    tone="error"
                    label={t('dashboard.offlineCount', {value: screensOffline})}
                    onPress={() => onOpenScreens('offline')}
                    testID="dashboard-offline"
                />
            )}
            {screensOnline === screensTotal && screensFailing === 0 && (
                <Chip tone="success" label={t('dashboard.allOnline')} onPress={onOpenScreens} />
            )}
        </Row>
    );
}

/** One row of screenshots on a phone, and all of the summary's screenshots with their names on a tablet. */
function ScreenshotGrid({dashboard, onOpenScreens, onOpenScreen}) {
    const {t} = useTranslation();
    const isWideLayout = useIsWideLayout();
    const tabletColumnCount = useWindowDimensions().width < THREE_COLUMN_MIN_WIDTH ? 2 : 3;
    const columnCount = isWideLayout ? tabletColumnCount : PHONE_COLUMN_COUNT;
    const screenIds = dashboard.screens.map(({id}) => id);
    const screens = useRecordsById('screens', screenIds).slice(0, isWideLayout ? undefined : columnCount);
    const remainingCount = dashboard.screensTotal - screens.length;

    return (
        <Grid columnCount={columnCount} gap={isWideLayout ? 'md' : 'sm'}>
            {screens.map((screen) => (
                <Touchable
                    key={screen.id}
                    aria-label={screen.name}
                    onPress={() => onOpenScreen(screen.id)}
                    testID={`dashboard-screen-${screen.id}`}
                    style={styles.screen}>
                    <ScreenThumbnail screen={screen} size="fill" />
                    {isWideLayout && <NameText variant="caption">{screen.name}</NameText>}
                </Touchable>
            ))}
            {remainingCount > 0 && screens.length % columnCount > 0 && (
                <Card inset padded={false} onPress={onOpenScreens} style={styles.remainder}>
                    <Text variant="bodyStrong" color="accent">
                        {t('dashboard.moreScreens', {value: remainingCount})}
                    </Text>
                </Card>
            )}
        </Grid>
    );
}

/** @param {{dashboard: Dashboard, onOpenScreens: (filter?: 'offline') => void, onOpenScreen: (screenId: string) => void}} props */
export function ScreensCard({dashboard, onOpenScreens, onOpenScreen}) {
    const {t} = useTranslation();
    const {formatNumber} = useFormatters();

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
                <HealthChips dashboard={dashboard} onOpenScreens={onOpenScreens} />
            </Row>
            <ScreenshotGrid dashboard={dashboard} onOpenScreens={onOpenScreens} onOpenScreen={onOpenScreen} />
        </Card>
    );
}

const styles = StyleSheet.create({
    chips: {maxWidth: '100%'},
    figure: {flexGrow: 1, maxWidth: '100%'},
    remainder: {aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.thumbnail},
    screen: {minHeight: SIZES.touchTarget, justifyContent: 'center', gap: SPACING.xs},
});
