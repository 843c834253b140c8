import {computeOnlineRatio} from '@vitrina/contract';
import {ListRow, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {Timeline} from './Timeline';

export function useOnlinePercent(totals) {
    return `${useFormatters().formatNumber(computeOnlineRatio(totals) * 100)}%`;
}

export function UptimeRow({item, onSelect}) {
    const {screenId, name, outageCount, offlineSec, failureCount, failingSec, timeline} = item;
    const {t} = useTranslation();
    const {formatRoundedDuration} = useFormatters();
    const details = [
        outageCount > 0 && `${t('reports.uptime.outageCount', {count: outageCount})} · ${formatRoundedDuration(offlineSec)}`,
        failureCount > 0 && t('reports.uptime.failingTime', {duration: formatRoundedDuration(failingSec)}),
    ];

    return (
        <ListRow
            strong
            label={name}
            numberOfLines={2}
            value={useOnlinePercent(item)}
            chevron="none"
            accessibilityHint={onSelect && t('reports.uptime.showOutages')}
            onPress={onSelect && (() => onSelect(screenId))}
            testID={`uptime-row-${screenId}`}>
            <Timeline segments={timeline} />
            <Text variant="caption" color="textSecondary">
                {details.filter(Boolean).join(' · ')}
            </Text>
        </ListRow>
    );
}
