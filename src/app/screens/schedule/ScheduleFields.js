import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {addCalendarDays, getZonedTime} from '@vitrina/contract';
import {useRef} from 'react';
import {DateTimeRow, Field, IconButton, ListRow, RowGroup, SwitchRow} from 'app/components';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {ALL_DAY_TIMES, DEFAULT_TIMES, isAllDaySchedule} from 'core/schedule/weeklySchedule';

// A range of 7 dates contains every weekday.
const DEFAULT_END_DATE_OFFSET_DAYS = 6;

export function HoursField({schedule, error, hint, onChange}) {
    const {t} = useTranslation();
    const {startTime, endTime} = schedule;
    const previousTimesRef = useRef(DEFAULT_TIMES);
    const isAllDay = isAllDaySchedule(schedule);

    function toggleAllDay() {
        onChange(isAllDay ? previousTimesRef.current : ALL_DAY_TIMES);
        previousTimesRef.current = isAllDay ? DEFAULT_TIMES : {startTime, endTime};
    }

    return (
        <Field label={t('schedule.editor.hours')} error={error} hint={hint} testID="schedule-hours">
            <RowGroup>
                <SwitchRow label={t('schedule.presets.allDay')} checked={isAllDay} onChange={toggleAllDay} testID="schedule-all-day" />
                {!isAllDay &&
                    ['startTime', 'endTime'].map((name) => (
                        <DateTimeRow
                            key={name}
                            mode="time"
                            label={t(`schedule.editor.${name}`)}
                            // A time picker has no 24:00.
                            value={schedule[name].replace('24:00', '00:00')}
                            onChange={(time) => onChange({[name]: time})}
                            testID={`schedule-${name}`}
                        />
                    ))}
            </RowGroup>
        </Field>
    );
}

export function OptionalDateRow({name, value, defaultValue, onChange}) {
    const {t} = useTranslation();
    const label = t(`schedule.editor.${name}.label`);
    const setDate = (date) => onChange({[name]: date});

    if (!value) {
        return (
            <ListRow
                label={label}
                value={t(`schedule.editor.${name}.none`)}
                onPress={() => setDate(defaultValue)}
                testID={`schedule-${name}-add`}
            />
        );
    }

    return (
        <DateTimeRow
            mode="date"
            label={label}
            value={value}
            onChange={setDate}
            testID={`schedule-${name}`}
            actions={
                <IconButton
                    icon={faXmark}
                    size={16}
                    color="textSecondary"
                    label={t(`schedule.editor.${name}.clear`)}
                    onPress={() => setDate(null)}
                    testID={`schedule-${name}-clear`}
                />
            }
        />
    );
}

export function DatesField({schedule: {startDate, endDate}, error, onChange}) {
    const {t} = useTranslation();
    const today = getZonedTime(useNow(), useAdapters().deviceInfo.getTimeZone()).date;
    const defaultEndDate = addCalendarDays(startDate > today ? startDate : today, DEFAULT_END_DATE_OFFSET_DAYS);

    return (
        <Field optional label={t('schedule.editor.dates')} error={error} testID="schedule-dates">
            <RowGroup>
                <OptionalDateRow name="startDate" value={startDate} defaultValue={today} onChange={onChange} />
                <OptionalDateRow name="endDate" value={endDate} defaultValue={defaultEndDate} onChange={onChange} />
            </RowGroup>
        </Field>
    );
}
