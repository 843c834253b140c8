import {createRecordWriter} from 'core/actions/recordWriter';
import {deduplicateCalls} from 'core/primitives/tasks';

export function createAlertActions(store) {
    const {alerts} = store.collections;
    const writer = createRecordWriter(store, 'alerts');

    const markAllRead = deduplicateCalls(async () => {
        const unreadIds = alerts.recordSet.getIds().filter((id) => !alerts.recordSet.getRecord(id).read);

        async function sendRequest() {
            await store.api.markAllAlertsRead();

            return unreadIds
                .filter(alerts.recordSet.getConfirmedRecord)
                .map((id) => ({...alerts.recordSet.getConfirmedRecord(id), read: true}));
        }

        await writer.writeRecords(unreadIds, sendRequest, {read: true});
        // The unread count includes alerts that are not loaded.
        store.resources.dashboard.loader.invalidateData();
    });

    return {markAlertRead: store.alertReadQueue.markRead, markAllAlertsRead: () => markAllRead()};
}
