import {formatTimeOfDay, getZonedTime} from '@vitrina/contract';
import {ListRow, RowGroup, SectionHeader, Stack, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';

function OutageRow({outage: {type, startedAt, endedAt, durationSec}, timeZone}) {
    const {t} = useTranslation();
    const {formatCalendarDate, formatRoundedDuration} = useFormatters();
    const [start, end] = [startedAt, endedAt].map((instant) => instant && getZonedTime(Date.parse(instant), timeZone));
    const formatLocalTime = ({date, minuteOfDay}) => `${formatCalendarDate(date)}, ${formatTimeOfDay(minuteOfDay)}`;
    const endText = end && (end.date === start.date ? formatTimeOfDay(end.minuteOfDay) : formatLocalTime(end));

    return (
        <ListRow
            label={`${formatLocalTime(start)} – ${endText ?? t('reports.uptime.now')}`}
            description={t([`reports.uptime.types.${type}`, 'common.unknownValue'])}
            value={formatRoundedDuration(durationSec)}
            testID="uptime-outage"
        />
    );
}

/** The outages of one uptime item, in its screen's local time. */
export function OutageList({item: {outages, outageCount, failureCount, timeZone}}) {
    const {t} = useTranslation();

    return (
        <Stack>
            <SectionHeader title={t('reports.uptime.outages')} />
            <RowGroup>
                {outages.map((outage) => (
                    <OutageRow key={outage.type + outage.startedAt} outage={outage} timeZone={timeZone} />
                ))}
            </RowGroup>
            {outageCount + failureCount > outages.length && (
                <Text variant="caption" color="textSecondary">
                    {t('reports.uptime.truncated')}
                </Text>
            )}
        </Stack>
    );
}
