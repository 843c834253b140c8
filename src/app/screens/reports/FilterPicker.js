import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {useMemo} from 'react';
import {OptionPicker, Thumbnail} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useRecordGetter, useRecordIds} from 'app/store';
import {DimensionThumbnail} from './reportDimensions';

/** Lists "All", the records of `dimension` and then the deleted ones. Also takes OptionPicker's props. */
export function FilterPicker({dimension, deletedNameById, ...pickerProps}) {
    const {t} = useTranslation();
    const recordIds = useRecordIds(dimension.name);
    const getRecord = useRecordGetter();

    const options = useMemo(
        () => [
            {value: null, label: t(`reports.${dimension.name}.all`)},
            ...recordIds.filter((id) => !deletedNameById.has(id)).map((id) => ({value: id, label: getRecord(dimension.name, id).name})),
            ...Array.from(deletedNameById, ([id, name]) => ({value: id, label: name, description: t(`reports.${dimension.name}.deleted`)})),
        ],
        [deletedNameById, dimension, getRecord, recordIds, t],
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
