export async function capturePeople({openApp, harness}) {
    const {server} = harness;
    const owner = await server.createOperator();
    const {id: groupId} = await owner.post('/groups', {name: 'Cluj'});
    const member = await server.addUser(owner, 'editor', [groupId]);
    const {url} = await owner.post('/invitations', {role: 'editor', label: 'Weekend help'});
    const app = await openApp({user: owner, path: '/settings/people'});
    const {page, capturePage} = app;

    await app.captureState('people', `user-${member.session.userId}`);
    await app.captureOverlay('user', `user-${member.session.userId}`);
    await app.pressControls('people-invite');
    await app.captureState('invite', 'invite-sheet');
    await app.pressControls('invite-submit');
    await app.captureState('invitation-link', 'link-sheet');

    await page.goto(url);
    await capturePage('invitation-page');
    await page.goto(`${server.url}/invitation/complete`);
    await capturePage('invitation-complete');
    await page.goto(`${server.url}/invitation`);
    await capturePage('invitation-closed');
}

export async function captureViewer({openApp, users: {viewer}, ids}) {
    const [{id: playlistId}] = await viewer.listAll('/playlists');
    const app = await openApp({user: viewer, path: `/playlists/${playlistId}`});

    await app.captureState('viewer-playlist', 'denial');
    await app.relaunchApp('/');
    await app.captureState('viewer-dashboard', 'dashboard');
    await app.relaunchApp(`/screens?selectedId=${ids.screens['Café counter']}`);
    await app.captureState('viewer-screen', 'screen-detail');
    await app.captureScrollEnd('viewer-screen-end', 'screen-detail-scroll');
    await app.relaunchApp(`/media?selectedId=${ids.media['Happy hour']}`);
    await app.captureState('viewer-media', 'media-detail');
    await app.captureScrollEnd('viewer-media-end', 'media-detail-scroll');
}

export async function captureLimitedUsers({openApp, users, ids}) {
    const screenId = ids.screens['Café counter'];
    const editorApp = await openApp({user: users.editor, path: `/screens?selectedId=${screenId}`});

    await editorApp.captureState('editor-screen', 'screen-detail');
    await editorApp.relaunchApp(`/screens/${screenId}/settings`);
    await editorApp.captureState('editor-screen-settings', 'screen-settings');
    await editorApp.captureScrollEnd('editor-screen-settings-end', 'screen-settings-scroll');

    const limitedApp = await openApp({user: users.limited});

    await limitedApp.captureState('limited-dashboard', 'dashboard');
    await limitedApp.relaunchApp(`/media?selectedId=${ids.media['Happy hour']}`);
    await limitedApp.captureState('limited-media', 'media-detail');
}

export async function captureDeletion({openApp, harness}) {
    const app = await openApp({user: await harness.server.createOperator(), path: '/settings'});

    await app.captureOverlay('last-owner', 'settings-delete-user');
    await app.captureOverlay('delete-account', 'settings-delete-account');
    await app.page.goto(`${harness.server.url}/delete-account`);
    await app.capturePage('delete-account-page');
}
