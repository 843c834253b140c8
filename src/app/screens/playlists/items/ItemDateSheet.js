import {addCalendarDays, getIsoWeekday, getZonedTime, isScheduleLimitedToDaysOrHours, scheduleSchema} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {useState} from 'react';
import {Button, Chip, ChipGroup, Field, ListRow, RowGroup, Sheet} from 'app/components';
import {useNow} from 'app/hooks';
import {getFieldErrors, useFormatters, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {OptionalDateRow} from 'app/screens/schedule/ScheduleFields';
import {useScheduleEditor} from 'app/screens/schedule/useScheduleEditor';
import {capitalizeText, formatInactiveReason, useInactiveReason, useScheduleText} from 'app/screens/schedule/useScheduleText';
import {ISO_WEEKDAYS, isUnrestrictedSchedule, UNRESTRICTED_SCHEDULE} from 'core/schedule/weeklySchedule';

const DATE_FIELD_NAMES = ['startDate', 'endDate'];

/**
 * Edits one date of an item's schedule, and leads to its days and hours. Closes with the Schedule, or with null for none.
 *
 * @param {{fieldName: 'startDate' | 'endDate', itemName: string, schedule: ?Schedule}} props
 */
export function ItemDateSheet({fieldName, itemName, schedule: savedSchedule, onClose}) {
    const {t} = useTranslation();
    const {formatWeekday} = useFormatters();
    const editSchedule = useScheduleEditor();
    const today = getZonedTime(useNow(), useAdapters().deviceInfo.getTimeZone()).date;
    const tomorrow = addCalendarDays(today, 1);
    const initialSchedule = savedSchedule ?? UNRESTRICTED_SCHEDULE;
    const [schedule, setSchedule] = useState(initialSchedule);
    const [error] = Object.values(getFieldErrors(t, scheduleSchema.safeParse(schedule)));
    const inactiveReason = useInactiveReason(schedule);
    const hoursText = useScheduleText(isScheduleLimitedToDaysOrHours(schedule) ? {...schedule, startDate: null, endDate: null} : null);
    const weekDates = ISO_WEEKDAYS.map((_, offset) => addCalendarDays(today, offset)).slice(fieldName === 'startDate' ? 1 : 0);
    const relativeLabels = {[today]: t('common.time.today'), [tomorrow]: t('schedule.item.tomorrow')};
    const setDates = (dates) => setSchedule({...schedule, ...dates});

    async function editDaysAndHours() {
        const result = await editSchedule({
            schedule: isUnrestrictedSchedule(schedule) ? null : schedule,
            purpose: 'item',
            subtitle: itemName,
        });

        if (result !== undefined) {
            onClose(result);
        }
    }

    return (
        <Sheet
            title={t(`schedule.item.${fieldName}`)}
            subtitle={itemName}
            isDirty={!isEqual(schedule, initialSchedule)}
            testID="item-date-sheet"
            footer={
                <Button
                    label={t('common.done')}
                    disabled={Boolean(error)}
                    onPress={() => onClose(isUnrestrictedSchedule(schedule) ? null : schedule)}
                    testID="item-date-done"
                />
            }>
            <ChipGroup label={t('schedule.editor.presets')}>
                {weekDates.map((date) => (
                    <Chip
                        key={date}
                        label={relativeLabels[date] ?? capitalizeText(formatWeekday(getIsoWeekday(date), 'wide'))}
                        selected={date === schedule[fieldName]}
                        onPress={() => setDates({[fieldName]: date})}
                        testID={`item-date-weekday-${getIsoWeekday(date)}`}
                    />
                ))}
            </ChipGroup>
            <Field
                error={error}
                warning={inactiveReason && formatInactiveReason(t, inactiveReason, 'item')}
                hint={t(`schedule.item.${fieldName}Hint`)}
                testID="item-dates">
                <RowGroup>
                    {DATE_FIELD_NAMES.filter((name) => name === fieldName || initialSchedule[name]).map((name) => (
                        <OptionalDateRow
                            key={name}
                            name={name}
                            value={schedule[name]}
                            defaultValue={schedule.startDate > tomorrow ? schedule.startDate : tomorrow}
                            onChange={setDates}
                        />
                    ))}
                    <ListRow label={t('schedule.item.title')} value={hoursText} onPress={editDaysAndHours} testID="item-days-and-hours" />
                </RowGroup>
            </Field>
        </Sheet>
    );
}
