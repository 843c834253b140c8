import {GROUPS} from './hotel.js';

/** Creates each of GROUPS with its playlist. Resolves to them with their `id` and `playlistId`. */
export function seedGroups(client, playlists) {
    return Promise.all(
        GROUPS.map(async (group) => {
            const {id} = await client.post('/groups', {name: group.name});
            const playlistId = playlists.find(({name}) => name === group.playlistName)?.id;

            if (playlistId) {
                await client.patch(`/playlists/${playlistId}`, {groupIds: [id]});
            }

            return {...group, id, playlistId};
        }),
    );
}
