import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {Chip, ChipGroup} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useDerivedValue} from 'app/store';
import {sortByKeys} from 'core/primitives/sortByKeys';
import {getNameSortKey} from 'core/sync/recordKeys';

const selectNames = (records) => records.map(({id, name}) => ({id, name}));

function FilterChip({name, records, selectedId, onSelect}) {
    const {t} = useTranslation();
    const {pickOption} = useOverlays();
    const allLabel = t(`activity.filters.${name}.all`);

    async function pickRecord() {
        const options = sortByKeys(records, records.map(getNameSortKey)).map((record) => ({value: record.id, label: record.name}));
        const id = await pickOption({
            title: t(`activity.filters.${name}.title`),
            options: [{value: null, label: allLabel}, ...options],
            selectedValue: selectedId ?? null,
        });

        if (id !== undefined) {
            onSelect(id ?? undefined);
        }
    }

    return (
        <Chip
            label={selectedId ? (records.find(({id}) => id === selectedId)?.name ?? t('common.unknownValue')) : allLabel}
            selected={Boolean(selectedId)}
            role="button"
            aria-checked={undefined}
            trailingIcon={faChevronDown}
            onPress={pickRecord}
            testID={`activity-filter-${name}`}
        />
    );
}

export function ActivityFilters({query, users, onChange}) {
    const {t} = useTranslation();
    const screens = useDerivedValue('screens', selectNames);

    return (
        <ChipGroup label={t('activity.filters.label')}>
            {(users.length > 1 || query.userId) && (
                <FilterChip name="users" records={users} selectedId={query.userId} onSelect={(userId) => onChange({userId})} />
            )}
            <FilterChip name="screens" records={screens} selectedId={query.screenId} onSelect={(screenId) => onChange({screenId})} />
        </ChipGroup>
    );
}
