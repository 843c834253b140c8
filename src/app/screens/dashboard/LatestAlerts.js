import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {IconTile, ListRow, RowGroup, SectionHeader} from 'app/components';
import {useNow} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {AlertRow} from '../alerts/AlertRow';

export function LatestAlerts({alerts, onOpenAlert, onOpenAlerts}) {
    const {t} = useTranslation();
    const {formatRelativeTime} = useFormatters();
    const nowMs = useNow();

    return (
        <>
            <SectionHeader
                title={t('dashboard.latestAlerts')}
                action={alerts.length > 0 && {label: t('dashboard.seeAll'), onPress: onOpenAlerts, testID: 'dashboard-all-alerts'}}
            />
            <RowGroup testID="dashboard-alerts">
                {alerts.map((alert) => (
                    <AlertRow key={alert.id} alert={alert} timeText={formatRelativeTime(alert.createdAt, nowMs)} onOpen={onOpenAlert} />
                ))}
                {alerts.length === 0 && (
                    <ListRow
                        strong
                        label={t('alerts.empty.title')}
                        description={t('alerts.empty.message')}
                        leading={<IconTile icon={faCheck} tone="success" />}
                    />
                )}
            </RowGroup>
        </>
    );
}
