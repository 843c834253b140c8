import {useState} from 'react';
import {useRecordsById} from 'app/store';
import {pickChangedFields} from 'core/screens/screenChanges';

/** Holds only the operator's edits, so every other field follows `savedValues`, which is undefined once the screen is unpaired. */
export function useSettingsDraft(savedValues) {
    const [edits, setEdits] = useState({});
    // A playlist that is deleted after it was added to the draft would make the server refuse the save.
    const additionalPlaylistIds = useRecordsById('playlists', edits.additionalPlaylistIds ?? []).map(({id}) => id);
    const changes = savedValues
        ? pickChangedFields(savedValues, edits.additionalPlaylistIds ? {...edits, additionalPlaylistIds} : edits)
        : {};
    const values = {...savedValues, ...changes};

    return {
        values,
        changes,
        isDirty: Object.keys(changes).length > 0,
        getFieldProps: (field) => ({
            value: values[field],
            onChange: (value) => setEdits((currentEdits) => pickChangedFields(savedValues, {...currentEdits, [field]: value})),
        }),
        discardEdit: (field) =>
            setEdits((currentEdits) => Object.fromEntries(Object.entries(currentEdits).filter(([name]) => name !== field))),
    };
}
