import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useActions, useRecordGetter} from 'app/store';
import {createUndoUpdates} from 'core/screens/screenChanges';

/**
 * Returns `[saveChanges, isSaving]`. `saveChanges(screenIds, changes, message)` shows the changes at once and resolves to true when the
 * server accepts them. With `message` it then offers Undo in a toast.
 */
export function useScreenUpdates() {
    const {showToast} = useOverlays();
    const {updateScreen, updateScreens} = useActions();
    const getRecord = useRecordGetter();
    const createUndoAction = useUndoAction();

    const [sendUpdates, isSaving] = useWriteAction(
        async (updates) => {
            for (const {screenIds, changes} of updates) {
                await (screenIds.length === 1 ? updateScreen(screenIds[0], changes) : updateScreens(screenIds, changes));
            }
        },
        {allowsOverlap: true},
    );

    async function saveChanges(screenIds, changes, message) {
        const previousScreens = screenIds.map((id) => getRecord('screens', id)).filter(Boolean);
        const isSaved = await sendUpdates([{screenIds, changes}]);

        if (isSaved && message) {
            // The server refuses a whole request for one screen that was unpaired meanwhile.
            const isPaired = ({id}) => Boolean(getRecord('screens', id));
            const undoChanges = () => sendUpdates(createUndoUpdates(previousScreens.filter(isPaired), changes));

            showToast({message, action: createUndoAction(undoChanges)});
        }

        return isSaved;
    }

    return [saveChanges, isSaving];
}
