import {computeFreeBytes, isStorageLow} from '@vitrina/contract';
import {View} from 'react-native';
import {Card, ProgressBar, Stat, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {createUseStyles, SPACING} from 'app/theme';

const SPARKLINE_HEIGHT = 32;
const MIN_BAR_HEIGHT = 2;

function Sparkline({values}) {
    const styles = useStyles();
    const maxValue = Math.max(1, ...values);

    return (
        <View aria-hidden style={styles.sparkline}>
            {values.map((value, index) => (
                <View key={index} style={[styles.bar, value === 0 && styles.emptyBar, {height: (value / maxValue) * SPARKLINE_HEIGHT}]} />
            ))}
        </View>
    );
}

export function PlaysCard({dashboard: {playsLast24h, playsPerHour}, onPress}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {formatNumber, formatCompactNumber} = useFormatters();
    const formatPlays = playsLast24h < 1_000_000 ? formatNumber : formatCompactNumber;

    return (
        <Card onPress={onPress} testID="dashboard-plays" style={styles.card}>
            <Stat label={t('dashboard.playsLast24h')} value={formatPlays(playsLast24h)} testID="dashboard-plays-value" />
            <Sparkline values={playsPerHour} />
        </Card>
    );
}

export function StorageCard({dashboard, onPress}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {formatBytes, formatPartialBytes} = useFormatters();
    const isLow = isStorageLow(dashboard);
    const freeBytes = computeFreeBytes(dashboard);
    const [quotaValue, quotaUnit] = formatBytes(dashboard.storageQuotaBytes).split(/\s/);
    const warningText = freeBytes > 0 ? t('dashboard.storageAlmostFull') : t('dashboard.storageFull');

    return (
        <Card onPress={onPress} testID="dashboard-storage" style={styles.card}>
            <Stat
                label={t('dashboard.storage')}
                value={formatPartialBytes(dashboard.storageUsedBytes, dashboard.storageQuotaBytes)}
                suffix={t('dashboard.storageQuota', {value: quotaValue, unit: quotaUnit})}
                testID="dashboard-storage-value"
            />
            <View>
                <ProgressBar
                    label={t('dashboard.storage')}
                    ratio={dashboard.storageUsedBytes / dashboard.storageQuotaBytes}
                    color={isLow ? 'warningFill' : 'accent'}
                    height={8}
                    testID="dashboard-storage-bar"
                />
                <Text variant={isLow ? 'captionStrong' : 'caption'} color={isLow ? 'warningText' : 'textSecondary'}>
                    {isLow ? warningText : t('dashboard.storageFree', {size: formatBytes(freeBytes, Math.floor)})}
                </Text>
            </View>
        </Card>
    );
}

const useStyles = createUseStyles((colors) => ({
    card: {flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs},
    sparkline: {height: SPARKLINE_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2},
    bar: {flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 1, backgroundColor: colors.accent},
    emptyBar: {backgroundColor: colors.border},
}));
