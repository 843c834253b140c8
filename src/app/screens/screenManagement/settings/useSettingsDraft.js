import {useLayoutEffect, useRef, useState} from 'react';
import {useRecordsById} from 'app/store';
import {pickChangedFields} from 'core/screens/screenChanges';

/** Holds only the operator's edits, so every other field follows `savedValues`, which is undefined once the screen is unpaired. */
export function useSettingsDraft(savedValues) {
    const [edits, setEdits] = useState({});
    const editCountRef = useRef(0);
    // A failed request can still reach the server, so the next save sends its fields even if they equal `savedValues` again.
    const failedFieldsRef = useRef([]);
    // A ref keeps `editField` stable, so that a change of the screen does not render every control.
    const savedValuesRef = useRef(savedValues);
    // A playlist that is deleted after it was added to the draft would make the server refuse the save.
    const additionalPlaylistIds = useRecordsById('playlists', edits.additionalPlaylistIds ?? []).map(({id}) => id);
    const changes = savedValues
        ? pickChangedFields(savedValues, edits.additionalPlaylistIds ? {...edits, additionalPlaylistIds} : edits)
        : {};
    const values = {...savedValues, ...changes};
    const isDirty = Object.keys(changes).length > 0;

    useLayoutEffect(() => {
        savedValuesRef.current = savedValues;
    }, [savedValues]);

    function discardEdit(field) {
        setEdits((currentEdits) => Object.fromEntries(Object.entries(currentEdits).filter(([name]) => name !== field)));
    }

    function editField(field, value) {
        const fieldChanges = pickChangedFields(savedValuesRef.current, {[field]: value});

        editCountRef.current += 1;
        discardEdit(field);
        setEdits((currentEdits) => ({...currentEdits, ...fieldChanges}));
    }

    /** Resolves to true when nothing is left to save: `saveChanges` resolved to true, and no edit was made meanwhile. */
    async function saveDraft(saveChanges) {
        const editCount = editCountRef.current;
        const fields = [...new Set([...failedFieldsRef.current, ...Object.keys(changes)])];
        const isSaved = fields.length === 0 || (await saveChanges(Object.fromEntries(fields.map((field) => [field, values[field]]))));

        failedFieldsRef.current = isSaved ? [] : fields;

        return isSaved && editCount === editCountRef.current;
    }

    return {
        values,
        isDirty,
        editField,
        discardEdit,
        saveDraft,
    };
}
