import {useActivityUsers} from 'app/screens/activity/useActivityUsers';
import {useRecord, useResource} from 'app/store';

/** Returns the name of the other user who last changed the playlist. It is undefined without `playlistId`, and until it has loaded. */
export function useOtherUserName(playlistId) {
    const updatedBy = useRecord('playlists', playlistId)?.updatedBy;
    const ownUserId = useResource('me').data?.id;
    const userId = updatedBy !== ownUserId && updatedBy;

    return useActivityUsers(userId).find(({id}) => id === userId)?.name;
}
