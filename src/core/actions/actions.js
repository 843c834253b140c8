import {createActivityActions} from 'core/actions/activityActions';
import {createAlertActions} from 'core/actions/alertActions';
import {createGroupActions} from 'core/actions/groupActions';
import {createMediaActions} from 'core/actions/mediaActions';
import {createPeopleActions} from 'core/actions/peopleActions';
import {createPlaylistActions} from 'core/actions/playlistActions';
import {createScreenActions} from 'core/actions/screenActions';
import {createSignActions} from 'core/actions/signActions';
import {createUserActions} from 'core/actions/userActions';
import {downloadReportFile} from 'core/reports/reportFiles';

/** Every write of the app, bound to one user's store. `useActions` documents them. */
export function createActions({store, pushService}) {
    return {
        ...createScreenActions(store),
        ...createGroupActions(store),
        ...createPlaylistActions(store),
        ...createMediaActions(store),
        ...createSignActions(store),
        ...createActivityActions(store),
        ...createAlertActions(store),
        ...createPeopleActions(store),
        ...createUserActions(store, pushService),
        downloadReportFile: (exportName, query) => downloadReportFile(store.api, exportName, query),
    };
}
