import {randomUUID} from 'node:crypto';
import {MS_PER_DAY, MS_PER_MINUTE} from '@vitrina/contract';

const SETUP_AGE_MS = 31 * MS_PER_DAY;

/**
 * Dates the account's setup a month back, and adds changes of the last days. Each is a pair of writes that ends where it began, so the
 * screens and the library stay as they were seeded.
 */
export async function seedActivity({database, client, now}) {
    const screens = (await client.listAll('/screens')).filter(({playlistId, contentOverride}) => playlistId && !contentOverride);
    const sign = (await client.listAll('/media')).find((item) => item.sign?.price);
    const [{id: screenId, soundEnabled}] = screens;

    async function sendWrite(method, path, body, ageMinutes) {
        const id = randomUUID();

        await client[method](path, body, {headers: {'activity-id': id}});
        await database.query('UPDATE activity_entries SET created_at = $2 WHERE id = $1', [id, new Date(now - ageMinutes * MS_PER_MINUTE)]);

        return id;
    }

    await database.query('UPDATE activity_entries SET created_at = $2 WHERE account_id = $1', [
        client.accountId,
        new Date(now - SETUP_AGE_MS),
    ]);
    await sendWrite('patch', `/media/${sign.id}`, {sign: {...sign.sign, price: '11 lei'}}, 4_500);
    await sendWrite('patch', `/screens/${screenId}`, {soundEnabled: !soundEnabled}, 3_000);

    const screenIds = screens.slice(0, 4).map(({id}) => id);
    const mistakeId = await sendWrite('patch', '/screens', {screenIds, changes: {playlistId: screens.at(-1).playlistId}}, 1_560);

    await sendWrite('post', `/activity/${mistakeId}/revert`, {}, 1_555);
    await sendWrite('patch', `/screens/${screenId}`, {soundEnabled}, 190);
    await sendWrite('patch', `/media/${sign.id}`, {sign: sign.sign}, 45);
}
