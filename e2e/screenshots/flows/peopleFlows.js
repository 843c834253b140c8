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

export async function captureViewer({openApp, users: {viewer}}) {
    const [{id: playlistId}] = await viewer.listAll('/playlists');
    const app = await openApp({user: viewer, path: `/playlists/${playlistId}`});

    await app.captureState('viewer-playlist', 'denial');
}

export async function captureDeletion({openApp, harness}) {
    const app = await openApp({user: await harness.server.createOperator(), path: '/settings'});

    await app.captureOverlay('last-owner', 'settings-delete-user');
    await app.captureOverlay('delete-account', 'settings-delete-account');
    await app.page.goto(`${harness.server.url}/delete-account`);
    await app.capturePage('delete-account-page');
}
