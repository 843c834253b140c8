import {listScheduleWindows, scheduleSchema} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {useState} from 'react';
import {Button, Row, Sheet, Stack, Text} from 'app/components';
import {getFieldErrors, useTranslation} from 'app/i18n';
import {buildSchedule} from 'core/schedule/scheduleWindows';
import {DEFAULT_SCHEDULE, isUnrestrictedSchedule, UNRESTRICTED_SCHEDULE} from 'core/schedule/weeklySchedule';
import {DatesField} from './ScheduleFields';
import {formatInactiveReason, useInactiveReason, useScheduleSentence} from './useScheduleText';
import {WeekDiagram} from './WeekDiagram';
import {WindowsField} from './WindowsField';

// The footer does not scroll, and the sheet lists every window.
const MAX_WINDOW_LIST_LINES = 3;

function ScheduleSentence({schedule, purpose}) {
    const {t} = useTranslation();
    const sentence = useScheduleSentence(schedule, purpose);
    const inactiveReason = useInactiveReason(schedule);

    return (
        <Text
            variant="bodyStrong"
            color={inactiveReason ? 'warningText' : 'textPrimary'}
            numberOfLines={schedule.additionalWindows && !inactiveReason ? MAX_WINDOW_LIST_LINES : undefined}
            aria-live="polite"
            testID="schedule-sentence">
            {inactiveReason ? formatInactiveReason(t, inactiveReason, purpose) : sentence}
        </Text>
    );
}

/** `children` are further fields. `isDirty` is true when they have edits, and `onEdit` is called on each edit of the schedule. */
export function ScheduleEditor({schedule: savedSchedule, purpose, subtitle, isDirty, onEdit, onClose, children}) {
    const {t} = useTranslation();
    const initialSchedule = savedSchedule ?? (purpose === 'operatingHours' ? DEFAULT_SCHEDULE : UNRESTRICTED_SCHEDULE);
    const [schedule, setSchedule] = useState(initialSchedule);
    const parseResult = scheduleSchema.safeParse(schedule);
    const errors = getFieldErrors(t, parseResult);

    function editSchedule(nextSchedule) {
        setSchedule(nextSchedule);
        onEdit?.();
    }

    const footer = (
        <>
            {parseResult.success ? (
                <ScheduleSentence schedule={schedule} purpose={purpose} />
            ) : (
                <Text variant="bodyStrong" color="error">
                    {t(`schedule.editor.invalid.${parseResult.error.issues[0].path.at(-1)}`)}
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
            subtitle={subtitle}
            isDirty={isDirty || !isEqual(schedule, initialSchedule)}
            footer={footer}
            testID="schedule-editor">
            <Stack gap="lg">
                {children}
                <WeekDiagram schedule={schedule} />
                <WindowsField
                    windows={listScheduleWindows(schedule)}
                    hint={t(`schedule.${purpose}.hint`)}
                    onChange={(windows) => editSchedule(buildSchedule(schedule, windows))}
                />
                <DatesField
                    schedule={schedule}
                    error={errors.startDate ?? errors.endDate}
                    onChange={(dates) => editSchedule({...schedule, ...dates})}
                />
            </Stack>
        </Sheet>
    );
}
