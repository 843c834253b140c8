import {randomUUID} from 'node:crypto';

/** Sends a write with an Activity-Id, and resolves to that id. */
export async function sendLoggedWrite(client, [method, path, body], activityId = randomUUID()) {
    await client[method](path, body, {headers: {'activity-id': activityId}});

    return activityId;
}

export const updateScreens = (client, screenIds, changes, activityId) =>
    sendLoggedWrite(client, ['patch', '/screens', {screenIds, changes}], activityId);

/** Resolves to `[revertedCount, skippedCount]`. */
export async function revertEntry(client, id, options) {
    const {revertedCount, skippedCount} = await client.post(`/activity/${id}/revert`, undefined, options);

    return [revertedCount, skippedCount];
}

export async function readEntry(client, id) {
    return (await client.listAll('/activity')).find((entry) => entry.id === id);
}

export function readScreenField(client, screenIds, field) {
    return Promise.all(screenIds.map(async (id) => (await client.get(`/screens/${id}`))[field]));
}

export const readUserId = async (client) => (await client.get('/me')).id;
