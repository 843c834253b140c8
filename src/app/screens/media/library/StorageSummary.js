import {isStorageLow} from '@vitrina/contract';
import {Card, ProgressBar, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useResource} from 'app/store';

export function StorageSummary() {
    const {t} = useTranslation();
    const {formatBytes, formatUsedBytes} = useFormatters();
    const {data: user} = useResource('me');

    if (!user) {
        return null;
    }

    const label = t('media.storageUsed', {
        used: formatUsedBytes(user.storageUsedBytes, user.storageQuotaBytes),
        quota: formatBytes(user.storageQuotaBytes),
    });

    return (
        <Card testID="media-storage">
            <Text variant="bodyStrong">{label}</Text>
            <ProgressBar
                label={label}
                ratio={user.storageUsedBytes / user.storageQuotaBytes}
                color={isStorageLow(user) ? 'warningFill' : 'accent'}
            />
        </Card>
    );
}
