import isEqual from 'fast-deep-equal/es6';
import {useState} from 'react';
import {RowGroup, SwitchRow} from 'app/components';
import {useTranslation} from 'app/i18n';
import {ScheduleEditor} from './ScheduleEditor';

/** Closes with those of `operatingHours` and `closedBehavior` that it changed. An undefined prop stands for screens that differ. */
export function OpeningHoursEditor({operatingHours, closedBehavior: savedBehavior, onClose}) {
    const {t} = useTranslation();
    const [closedBehavior, setClosedBehavior] = useState(savedBehavior);
    const [areHoursEdited, setAreHoursEdited] = useState(false);
    const isBehaviorChanged = closedBehavior !== savedBehavior;
    const keepsOwnHours = operatingHours === undefined && !areHoursEdited;

    function handleClose(schedule) {
        const areHoursChanged = !isEqual(schedule, operatingHours) && !(keepsOwnHours && schedule);

        onClose({...(areHoursChanged && {operatingHours: schedule}), ...(isBehaviorChanged && {closedBehavior})});
    }

    return (
        <ScheduleEditor
            schedule={operatingHours ?? null}
            purpose="operatingHours"
            subtitle={operatingHours === undefined && t('schedule.operatingHours.mixed')}
            isDirty={isBehaviorChanged}
            onEdit={() => setAreHoursEdited(true)}
            onClose={handleClose}>
            <RowGroup>
                <SwitchRow
                    label={t('schedule.closed.dark')}
                    description={closedBehavior ? t('schedule.closed.darkHint') : t('screens.bulk.mixed')}
                    checked={closedBehavior === 'black'}
                    onChange={(isDark) => setClosedBehavior(isDark ? 'black' : 'play')}
                    testID="dark-when-closed"
                />
            </RowGroup>
        </ScheduleEditor>
    );
}
