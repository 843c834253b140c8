import {randomUUID} from 'node:crypto';
import {insertMediaRow, insertScreens} from '../../../server/testing/testRecords.js';

export async function captureActivity({openApp, harness: {server}}) {
    const {database} = server;
    const user = await server.createOperator();
    const otherUser = await server.addUser(user, 'operator');
    const screenIds = await insertScreens(database, {accountId: user.accountId, count: 12});
    const items = [{mediaId: await insertMediaRow(database, user)}];
    const everyday = await user.post('/playlists', {name: 'Everyday', items, screenIds});
    const winter = await user.post('/playlists', {name: 'Winter menu', items});
    const activityId = randomUUID();

    await otherUser.patch(`/screens/${screenIds[0]}`, {rotation: 90});
    await user.patch(`/playlists/${winter.id}`, {screenIds}, {headers: {'activity-id': activityId}});
    await otherUser.patch(`/screens/${screenIds[1]}`, {playlistId: everyday.id});

    const app = await openApp({user, path: '/activity'});

    await app.captureState('activity', `activity-${activityId}`);
    await app.pressControls(`activity-undo-${activityId}`, 'dialog-confirm');
    await app.captureState('activity-undone', 'toast');

    await app.relaunchApp('/screens');
    await app.pressControls('screens-select', 'screens-select-all', 'screens-bulk-playlist', `option-${winter.id}`);
    await app.captureState('large-change', 'replaced-values');
}
