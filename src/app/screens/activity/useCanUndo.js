import {getRecordDenialReason, getRevertDenialReason} from '@vitrina/contract';
import {useRecord, useResource} from 'app/store';

const LIBRARY_RESOURCES = ['media', 'playlists', 'folders'];
const PLACEMENT_FIELDS = ['groupIds', 'folderId', 'parentId'];

/** Returns the entry's creation or edit of a library record. A change of only its groups or its folder needs no access to the record. */
function findLibraryChange({changes}) {
    return changes.find(
        ({resource, before, after}) =>
            LIBRARY_RESOURCES.includes(resource) &&
            after &&
            (!before || Object.keys(after).some((field) => !PLACEMENT_FIELDS.includes(field))),
    );
}

/** True when the activity entry is revertible and the user may revert it. */
export function useCanUndo(entry) {
    const user = useResource('me').data;
    const {resource = 'media', targetIds = [], before} = findLibraryChange(entry) ?? {};
    const record = useRecord(resource, targetIds[0]);

    if (!entry.isRevertible || !user || getRevertDenialReason(user, entry)) {
        return false;
    }

    return !record || !getRecordDenialReason(user, `${resource}.${before ? 'update' : 'delete'}`, record);
}
