import {isStorageLow} from '@vitrina/contract';
import {useTranslation} from 'react-i18next';
import {Card, Page, ProgressBar, Stat} from 'app/components';
import {useFormatters} from 'app/i18n';

export function DashboardScreen({dashboard, loadState}) {
    const {t} = useTranslation();
    const {formatBytes, formatNumber} = useFormatters();

    return (
        <Page largeTitle title={t('common.appName')} loadState={loadState} testID="dashboard">
            {dashboard && (
                <>
                    <Card>
                        <Stat
                            large
                            label={t('dashboard.screensOnline')}
                            value={formatNumber(dashboard.screensOnline)}
                            suffix={`/ ${formatNumber(dashboard.screensTotal)}`}
                        />
                    </Card>
                    <Card>
                        <Stat label={t('dashboard.playsLast24h')} value={formatNumber(dashboard.playsLast24h)} />
                    </Card>
                    <Card>
                        <Stat
                            label={t('dashboard.storage')}
                            value={formatBytes(dashboard.storageUsedBytes)}
                            suffix={t('dashboard.storageQuota', {quota: formatBytes(dashboard.storageQuotaBytes)})}
                        />
                        <ProgressBar
                            label={t('dashboard.storage')}
                            ratio={dashboard.storageUsedBytes / dashboard.storageQuotaBytes}
                            color={isStorageLow(dashboard) ? 'warningFill' : 'accent'}
                        />
                    </Card>
                </>
            )}
        </Page>
    );
}
