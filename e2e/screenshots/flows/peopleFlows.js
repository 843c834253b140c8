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
