// Each row takes `value` and `onChange`. An undefined `value` stands for several screens that differ.

import {formatTimeOfDay, getZonedTime, normalizeTimeZone} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {ListRow} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useRecordsGetter} from 'app/store';
import {findRecordByName} from 'core/primitives/names';
import {getTimeZoneCity, listTimeZoneOptions} from 'core/screens/timeZones';

/** `requestValue` opens an overlay and resolves to the new value, or to undefined when it is dismissed. */
export function SettingRow({value, valueText, requestValue, onChange, ...rowProps}) {
    const {t} = useTranslation();

    async function editValue() {
        const newValue = await requestValue();

        // An overlay that is confirmed untouched must not revert a value that was saved elsewhere while it was open.
        if (newValue !== undefined && !isEqual(newValue, value)) {
            onChange(newValue);
        }
    }

    return <ListRow isWrite {...rowProps} value={value === undefined ? t('screens.bulk.mixed') : valueText} onPress={editValue} />;
}

export function NameRow({screenId, ...fieldProps}) {
    const {t} = useTranslation();
    const {prompt} = useOverlays();
    const getRecords = useRecordsGetter();
    const getWarning = (name) =>
        findRecordByName(getRecords('screens').records, name, screenId) && t('screenSettings.settings.duplicateName');

    return (
        <SettingRow
            {...fieldProps}
            label={t('common.name')}
            valueText={fieldProps.value}
            requestValue={() =>
                prompt({
                    title: t('screenSettings.settings.nameTitle'),
                    initialValue: fieldProps.value,
                    confirmLabel: t('common.done'),
                    getWarning,
                })
            }
            testID="setting-name"
        />
    );
}

/** Shows a zone's current time, unless the zone is newer than the device's time zone data. */
function getTimeZoneRowProps({value: timeZone}) {
    return {value: normalizeTimeZone(timeZone) && formatTimeOfDay(getZonedTime(Date.now(), timeZone).minuteOfDay)};
}

export function TimeZoneRow(fieldProps) {
    const {t, locale} = useTranslation();
    const {pickOption} = useOverlays();
    const {deviceInfo} = useAdapters();

    function pickTimeZone() {
        return pickOption({
            title: t('screenSettings.fields.timeZone'),
            subtitle: t('screenSettings.settings.timeZoneHint'),
            searchPlaceholder: t('screenSettings.settings.timeZoneSearch'),
            options: listTimeZoneOptions([fieldProps.value, deviceInfo.getTimeZone()].filter(Boolean), locale),
            selectedValue: fieldProps.value,
            getRowProps: getTimeZoneRowProps,
        });
    }

    return (
        <SettingRow
            {...fieldProps}
            label={t('screenSettings.fields.timeZone')}
            valueText={fieldProps.value && getTimeZoneCity(fieldProps.value, locale)}
            requestValue={pickTimeZone}
            testID="setting-time-zone"
        />
    );
}
