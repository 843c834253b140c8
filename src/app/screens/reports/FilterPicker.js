import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {useCallback, useMemo} from 'react';
import {OptionPicker, Thumbnail} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useDerivedValue} from 'app/store';
import {filterByGroup} from 'core/groups/membership';
import {sortByKeys} from 'core/primitives/sortByKeys';
import {getNameSortKey} from 'core/sync/recordKeys';
import {DimensionThumbnail, SCREEN_DIMENSION} from './reportDimensions';

const selectNames = (records) => records.map(({id, name}) => ({id, name}));

/** Lists "All", the records of `dimension` and then the deleted ones. Also takes OptionPicker's props. */
export function FilterPicker({dimension, deletedNameById, groupId, ...pickerProps}) {
    const {t} = useTranslation();
    const records = useDerivedValue(
        dimension.name,
        useCallback(
            (allRecords) => selectNames(dimension === SCREEN_DIMENSION ? filterByGroup(allRecords, groupId) : allRecords),
            [dimension, groupId],
        ),
    );

    const options = useMemo(
        () => [
            {value: null, label: t(`reports.${dimension.name}.all`)},
            ...sortByKeys(records, records.map(getNameSortKey))
                .filter(({id}) => !deletedNameById.has(id))
                .map(({id, name}) => ({value: id, label: name})),
            ...Array.from(deletedNameById, ([id, name]) => ({value: id, label: name, description: t(`reports.${dimension.name}.deleted`)})),
        ],
        [deletedNameById, dimension, records, t],
    );

    return (
        <OptionPicker
            {...pickerProps}
            title={t(`reports.${dimension.name}.filter`)}
            options={options}
            getRowProps={({value}) => ({
                leading: value ? (
                    <DimensionThumbnail dimension={dimension} id={value} isDeleted={deletedNameById.has(value)} />
                ) : (
                    <Thumbnail size="small" fallbackIcon={faLayerGroup} />
                ),
            })}
        />
    );
}
