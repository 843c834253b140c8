import {scheduleSchema} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {useState} from 'react';
import {Button, Row, Sheet, Stack, Text} from 'app/components';
import {getFieldErrors, useTranslation} from 'app/i18n';
import {ALL_DAY_TIMES, DEFAULT_SCHEDULE, isUnrestrictedSchedule} from 'core/schedule/weeklySchedule';
import {DatesField, HoursField} from './ScheduleFields';
import {formatInactiveReason, useInactiveReason, useScheduleSentence} from './useScheduleText';
import {WeekdayField} from './WeekdayField';
import {WeekDiagram} from './WeekDiagram';

const NEW_SCHEDULES = {playlist: {...DEFAULT_SCHEDULE, ...ALL_DAY_TIMES}, operatingHours: DEFAULT_SCHEDULE};

function ScheduleSentence({schedule, purpose}) {
    const {t} = useTranslation();
    const sentence = useScheduleSentence(schedule, purpose);
    const inactiveReason = useInactiveReason(schedule);

    return (
        <Text variant="bodyStrong" color={inactiveReason ? 'warningText' : 'textPrimary'} aria-live="polite" testID="schedule-sentence">
            {inactiveReason ? formatInactiveReason(t, inactiveReason, purpose) : sentence}
        </Text>
    );
}

export function ScheduleEditor({schedule: savedSchedule, purpose, onClose}) {
    const {t} = useTranslation();
    const initialSchedule = savedSchedule ?? NEW_SCHEDULES[purpose];
    const [schedule, setSchedule] = useState(initialSchedule);
    const parseResult = scheduleSchema.safeParse(schedule);
    const errors = getFieldErrors(t, parseResult);
    const applyChanges = (changes) => setSchedule((current) => ({...current, ...changes}));

    const footer = (
        <>
            {parseResult.success ? (
                <ScheduleSentence schedule={schedule} purpose={purpose} />
            ) : (
                <Text variant="bodyStrong" color="error">
                    {t(`schedule.editor.invalid.${Object.keys(errors)[0]}`)}
                </Text>
            )}
            <Row wrap gap="sm" align="stretch">
                {savedSchedule && (
                    <Button
                        fill
                        variant="outline"
                        label={t(`schedule.${purpose}.remove`)}
                        onPress={() => onClose(null)}
                        testID="schedule-remove"
                    />
                )}
                <Button
                    fill
                    label={t('common.done')}
                    disabled={!parseResult.success}
                    onPress={() => onClose(isUnrestrictedSchedule(schedule) ? null : parseResult.data)}
                    testID="schedule-done"
                />
            </Row>
        </>
    );

    return (
        <Sheet
            title={t(`schedule.${purpose}.title`)}
            isDirty={!isEqual(schedule, initialSchedule)}
            footer={footer}
            testID="schedule-editor">
            <Stack gap="lg">
                <WeekDiagram schedule={schedule} />
                <WeekdayField days={schedule.days} error={errors.days} onChange={(days) => applyChanges({days})} />
                <HoursField schedule={schedule} error={errors.endTime} hint={t(`schedule.${purpose}.hint`)} onChange={applyChanges} />
                <DatesField schedule={schedule} error={errors.startDate ?? errors.endDate} onChange={applyChanges} />
            </Stack>
        </Sheet>
    );
}
