import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet} from 'react-native';
import {Chip, ChipGroup, Icon, SelectField, Stack} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {GroupFilterChip} from 'app/screens/groups/GroupFilterChip';
import {useIsWideLayout} from 'app/theme';

/** Opens the picker, or clears the filter when one is set. */
function FilterChip({filter: {dimension, selectedId, selectedName, selectId, openPicker}}) {
    const {t} = useTranslation();
    const testID = `report-filter-${dimension.name}`;

    return selectedId ? (
        <Chip
            selected
            role="button"
            aria-checked={undefined}
            aria-label={t('reports.filters.clearOne', {name: selectedName})}
            label={selectedName}
            trailingIcon={faXmark}
            onPress={() => selectId(null)}
            testID={testID}
        />
    ) : (
        <Chip label={t(`reports.${dimension.name}.all`)} trailingIcon={faChevronDown} onPress={openPicker} testID={testID} />
    );
}

export function ReportControls({rangeName, range, filters, groupId, onChangeGroup, onPickRange}) {
    const {t} = useTranslation();
    const {formatCalendarRange} = useFormatters();
    const isWideLayout = useIsWideLayout();

    return (
        <Stack style={isWideLayout && styles.row}>
            <SelectField
                strong
                value={rangeName}
                detail={formatCalendarRange(range.from, range.to)}
                leading={<Icon icon={faCalendarDays} size={16} color="accent" />}
                onPress={onPickRange}
                style={isWideLayout && styles.column}
                testID="report-range"
            />
            <ChipGroup label={t('reports.filters.title')} style={isWideLayout && styles.column}>
                <GroupFilterChip groupId={groupId} onChange={onChangeGroup} />
                {filters.map((filter) => (
                    <FilterChip key={filter.dimension.name} filter={filter} />
                ))}
            </ChipGroup>
        </Stack>
    );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', alignItems: 'center'}, column: {flex: 1}});
