import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {LIMITS, scheduleSchema} from '@vitrina/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton, ListRow, Row, RowGroup} from 'app/components';
import {getFieldErrors, useTranslation} from 'app/i18n';
import {SPACING} from 'app/theme';
import {addWindow, replaceWindow, splitWindowAtBreak} from 'core/schedule/scheduleWindows';
import {isAllDaySchedule} from 'core/schedule/weeklySchedule';
import {HoursField} from './ScheduleFields';
import {useScheduleText} from './useScheduleText';
import {WeekdayField} from './WeekdayField';

const getWindowErrors = (t, timeWindow) => getFieldErrors(t, scheduleSchema.safeParse(timeWindow));

function WindowRow({timeWindow, isSelected, onSelect, onRemove, testID}) {
    const {t} = useTranslation();
    const label = useScheduleText(timeWindow);
    const [error] = Object.values(getWindowErrors(t, timeWindow));

    return (
        <ListRow
            label={label}
            description={!isSelected && error}
            color={error ? 'error' : 'textPrimary'}
            strong={isSelected}
            highlighted={isSelected}
            chevron="none"
            onPress={onSelect}
            testID={testID}
            actions={
                <IconButton
                    icon={faXmark}
                    size={16}
                    color="textSecondary"
                    label={t('schedule.editor.removeWindow', {hours: label})}
                    onPress={onRemove}
                    testID={`${testID}-remove`}
                />
            }
        />
    );
}

/** The days and hours of one of `windows`. Where there are several, a list above the fields selects the one to edit. */
export function WindowsField({windows, hint, onChange}) {
    const {t} = useTranslation();
    const [selectedIndex, setSelectedIndex] = useState(0);
    const selectedWindow = windows[selectedIndex];
    const errors = getWindowErrors(t, selectedWindow);
    const breakWindows = !isAllDaySchedule(selectedWindow) && splitWindowAtBreak(selectedWindow);
    const editWindow = (changes) => onChange(replaceWindow(windows, selectedIndex, [{...selectedWindow, ...changes}]));

    function setWindows(nextWindows, nextIndex) {
        onChange(nextWindows);
        setSelectedIndex(nextIndex);
    }

    function removeWindow(index) {
        setWindows(replaceWindow(windows, index, []), index <= selectedIndex ? Math.max(selectedIndex - 1, 0) : selectedIndex);
    }

    return (
        <>
            {windows.length > 1 && (
                <RowGroup>
                    {windows.map((timeWindow, index) => (
                        <WindowRow
                            key={index}
                            timeWindow={timeWindow}
                            isSelected={index === selectedIndex}
                            onSelect={() => setSelectedIndex(index)}
                            onRemove={() => removeWindow(index)}
                            testID={`schedule-window-${index}`}
                        />
                    ))}
                </RowGroup>
            )}
            <WeekdayField days={selectedWindow.days} error={errors.days} onChange={(days) => editWindow({days})} />
            <HoursField key={selectedIndex} schedule={selectedWindow} error={errors.endTime} hint={hint} onChange={editWindow} />
            {windows.length <= LIMITS.additionalWindows && (
                <Row wrap gap="none" style={styles.actions}>
                    {breakWindows && (
                        <Button
                            small
                            variant="link"
                            icon={faPlus}
                            label={t('schedule.editor.addBreak')}
                            onPress={() => setWindows(replaceWindow(windows, selectedIndex, breakWindows), selectedIndex + 1)}
                            testID="schedule-add-break"
                        />
                    )}
                    <Button
                        small
                        variant="link"
                        icon={faPlus}
                        label={t('schedule.editor.addWindow')}
                        onPress={() => setWindows(addWindow(windows), windows.length)}
                        testID="schedule-add-window"
                    />
                </Row>
            )}
        </>
    );
}

const styles = StyleSheet.create({actions: {margin: -SPACING.sm, marginTop: -SPACING.md}});
