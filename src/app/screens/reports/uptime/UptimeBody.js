import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {StyleSheet} from 'react-native';
import {EmptyState, Row, RowGroup, Stack, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {hasOutages, sumUptime} from 'core/reports/uptimeTotals';
import {TotalCard} from '../ReportTotals';
import {OutageList} from './OutageList';
import {UptimeRanking} from './UptimeRanking';
import {UptimeRow, useOnlinePercent} from './UptimeRow';

function UptimeTotals({totals, items, affectedCount}) {
    const {t} = useTranslation();
    const {formatRoundedDuration} = useFormatters();
    const secondCard = items[0].outages
        ? {label: t('reports.uptime.offlineTime'), value: formatRoundedDuration(totals.offlineSec)}
        : {label: t('reports.uptime.affectedScreens'), value: t('reports.uptime.countOfTotal', {affectedCount, total: items.length})};

    return (
        <Row align="stretch" style={styles.totals}>
            <TotalCard isHalfWidth label={t('reports.uptime.online')} value={useOnlinePercent(totals)} testID="uptime-online" />
            <TotalCard isHalfWidth {...secondCard} testID="uptime-outages" />
        </Row>
    );
}

/** An item has `outages` when the report is for its screen alone. */
export function UptimeBody({report: {items, recordedSince}, onSelectScreen, onPickRange}) {
    const {t} = useTranslation();
    const {formatDateTime, formatRoundedDuration} = useFormatters();
    const totals = sumUptime(items);
    const affectedItems = items.filter(hasOutages);
    const recordNote = recordedSince && t('reports.uptime.recordStart', {time: formatDateTime(Date.parse(recordedSince))});

    if (totals.openSec === 0) {
        return (
            <EmptyState
                icon={faClock}
                title={t('reports.uptime.unrecorded')}
                message={recordNote ? `${recordNote} ${t('reports.uptime.scope')}` : t('reports.uptime.noScreens')}
                action={recordNote ? {label: t('reports.range.change'), variant: 'subtle', onPress: onPickRange} : undefined}
            />
        );
    }

    const [firstItem] = items;
    const downtimeNote =
        totals.serverDownSec > 0 && t('reports.uptime.serverDown', {duration: formatRoundedDuration(totals.serverDownSec)});

    return (
        <Stack>
            <UptimeTotals totals={totals} items={items} affectedCount={affectedItems.length} />
            {affectedItems.length === 0 && (
                <EmptyState icon={faCircleCheck} title={t('reports.uptime.noOutages')} message={t('reports.uptime.noOutagesMessage')} />
            )}
            {affectedItems.length > 0 && !firstItem.outages && <UptimeRanking items={affectedItems} onSelect={onSelectScreen} />}
            {firstItem.outages?.length > 0 && (
                <>
                    <RowGroup>
                        <UptimeRow item={firstItem} />
                    </RowGroup>
                    <OutageList item={firstItem} />
                </>
            )}
            <Text variant="caption" color="textSecondary" testID="uptime-notes">
                {[t('reports.uptime.scope'), downtimeNote, recordNote].filter(Boolean).join(' ')}
            </Text>
        </Stack>
    );
}

const styles = StyleSheet.create({totals: {flexWrap: 'wrap'}});
