import {useCallback, useState} from 'react';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {FilterPicker} from './FilterPicker';

/** Collects the names of deleted records from each summary that the page shows, since a filtered summary omits the others. */
function useDeletedNames({idField, summaryField}, summary) {
    const [state, setState] = useState({summary: null, nameById: new Map()});

    if (summary && summary !== state.summary) {
        const entries = summary[summaryField].filter(({deleted}) => deleted).map((row) => [row[idField], row.name]);

        setState({summary, nameById: new Map([...state.nameById, ...entries])});
    }

    return state.nameById;
}

/** Returns the filter of one Dimension: `{dimension, selectedId, selectedName, selectId, openPicker}`. `selectId(null)` clears it. */
export function useReportFilter(dimension, {query, summary, onChangeFilters}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const selectedId = query[dimension.idField] ?? null;
    const record = useRecord(dimension.name, selectedId);
    const deletedNameById = useDeletedNames(dimension, summary);
    const selectedName = selectedId && (record?.name ?? deletedNameById.get(selectedId) ?? t(`reports.${dimension.name}.selected`));
    const selectId = useCallback((id) => onChangeFilters({[dimension.idField]: id ?? undefined}), [dimension, onChangeFilters]);

    async function openPicker() {
        const id = await showOverlay(FilterPicker, {dimension, deletedNameById, groupId: query.groupId, selectedValue: selectedId});

        if (id !== undefined) {
            selectId(id);
        }
    }

    return {dimension, selectedId, selectedName, selectId, openPicker};
}
