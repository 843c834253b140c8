import {deduplicateActions} from 'core/actions/deduplicateActions';
import {createRecordWriter, refetchUnlessLive} from 'core/actions/recordWriter';
import {applyEditsOnRetry} from 'core/actions/retryAttempts';

export function createGroupActions(store) {
    const writer = createRecordWriter(store, 'groups');

    return {
        updateGroup: (id, changes) => writer.updateRecord(id, changes),
        ...deduplicateActions({
            createGroup: applyEditsOnRetry(writer.createRecord, {updateRecord: writer.updateRecord, fields: ['name']}),
            async deleteGroup(id) {
                await writer.deleteRecord(id);
                refetchUnlessLive(store, 'screens', 'playlists');
            },
        }),
    };
}
