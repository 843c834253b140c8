import {useCallback} from 'react';
import {useOverlays} from 'app/hooks';
import {ScheduleEditor} from './ScheduleEditor';

/**
 * Returns `editSchedule({schedule, purpose})`, where `purpose` is 'playlist' or 'item'. It saves nothing, and resolves to a valid
 * Schedule, to null for no schedule, or to undefined when the editor is dismissed.
 */
export function useScheduleEditor() {
    const {showOverlay} = useOverlays();

    return useCallback((options) => showOverlay(ScheduleEditor, options), [showOverlay]);
}
