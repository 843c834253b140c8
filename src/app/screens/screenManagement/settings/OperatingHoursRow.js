import {ListRow, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {OpeningHoursEditor} from 'app/screens/schedule/OpeningHoursEditor';
import {useScheduleText} from 'app/screens/schedule/useScheduleText';

/** Edits `operatingHours` and `closedBehavior` in `draft`, a result of `useSettingsDraft`. */
export function OperatingHoursRow({draft: {values, getFieldProps}}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const {operatingHours, closedBehavior} = values;
    const scheduleText = useScheduleText(operatingHours);
    const hoursText = operatingHours === undefined ? t('screens.bulk.mixed') : scheduleText;
    const isDark = closedBehavior === 'black' && operatingHours !== null;

    async function editHours() {
        const changes = await showOverlay(OpeningHoursEditor, {operatingHours, closedBehavior});

        Object.entries(changes ?? {}).forEach(([field, value]) => getFieldProps(field).onChange(value));
    }

    return (
        <ListRow
            isWrite
            label={t('screenSettings.fields.operatingHours')}
            value={isDark ? t('schedule.closed.dark') : hoursText}
            onPress={editHours}
            testID="setting-operating-hours">
            {isDark && (
                <Text variant="caption" color="textSecondary">
                    {hoursText}
                </Text>
            )}
        </ListRow>
    );
}
