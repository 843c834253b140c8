import isEqual from 'fast-deep-equal/es6';
import {useLayoutEffect, useRef, useState} from 'react';
import {pickChangedFields} from 'core/screens/screenChanges';

/**
 * Holds only the operator's edits, so every other field follows `savedValues`, which is undefined once the screen is unpaired.
 * `conflictingFields` are the edited fields whose saved value has changed since the operator saw it.
 */
export function useSettingsDraft(savedValues) {
    const [edits, setEdits] = useState({});
    const [baseValues, setBaseValues] = useState({});
    const editCountRef = useRef(0);
    // A failed request can still reach the server, so the next save sends its fields even if they equal `savedValues` again.
    const failedFieldsRef = useRef([]);
    // A ref keeps `editField` stable, so that a change of the screen does not render every control.
    const savedValuesRef = useRef(savedValues);
    const changes = savedValues ? pickChangedFields(savedValues, edits) : {};
    const values = {...savedValues, ...changes};

    useLayoutEffect(() => {
        savedValuesRef.current = savedValues;
    }, [savedValues]);

    function discardEdit(field) {
        setEdits((currentEdits) => Object.fromEntries(Object.entries(currentEdits).filter(([name]) => name !== field)));
    }

    /** `seenValues` are the saved values at the start of the edit, which an overlay can outlast. */
    function editField(field, value, seenValues) {
        const fieldChanges = pickChangedFields(savedValuesRef.current, {[field]: value});
        const baseValue = (seenValues ?? savedValuesRef.current)[field];

        editCountRef.current += 1;
        discardEdit(field);
        setEdits((currentEdits) => ({...currentEdits, ...fieldChanges}));
        setBaseValues((currentValues) => ({...currentValues, [field]: baseValue}));
    }

    /** Resolves to true when nothing is left to save: `saveChanges` resolved to true, and no edit was made meanwhile. */
    async function saveDraft(saveChanges, extraChanges) {
        const editCount = editCountRef.current;
        // A field on which several screens differ has no value to send.
        const fields = [...new Set([...failedFieldsRef.current, ...Object.keys(changes)])].filter((field) => field in values);
        const request = {...Object.fromEntries(fields.map((field) => [field, values[field]])), ...extraChanges};
        const isSaved = Object.keys(request).length === 0 || (await saveChanges(request));

        failedFieldsRef.current = isSaved ? [] : fields;

        return isSaved && editCount === editCountRef.current;
    }

    return {
        values,
        changes,
        isDirty: Object.keys(changes).length > 0,
        conflictingFields: Object.keys(changes).filter((field) => !isEqual(baseValues[field], savedValues[field])),
        getFieldProps: (field) => ({value: values[field], onChange: (value) => editField(field, value, savedValues)}),
        editField,
        discardEdit,
        saveDraft,
    };
}
