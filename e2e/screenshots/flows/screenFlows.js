export async function captureScreens({openApp, users, ids}) {
    const app = await openApp({user: users.operator, path: '/screens'});

    await app.captureState('screens');
    await app.pressControls('screens-select');
    await app.captureState('screens-no-selection', 'page-cancel');
    await app.pressControls(`screen-row-${ids.screens.Terrace}`, `screen-row-${ids.screens['Breakfast room']}`);
    await app.captureState('screens-selection', 'page-cancel');
    await app.captureOverlay('bulk-settings', 'screens-bulk-settings');
    await app.captureOverlay('bulk-restart', 'screens-bulk-restart');
    await app.pressControls('page-cancel');
    await app.getByTestId('screens-search').fill('Garage');
    await app.captureState('no-search-results');
    await app.pressControls('screens-search-clear', `screen-row-${ids.screens.Terrace}`);
    await app.captureState('screen-offline');
}

export async function captureScreenDetail({openApp, users, ids}) {
    const app = await openApp({user: users.operator, path: `/screens?selectedId=${ids.screens['Café counter']}`});

    await app.captureState('screen-detail');
    await app.captureOverlay('playlist-picker', 'screen-playlist');
    await app.captureOverlay('full-screenshot', 'screenshot');
    await app.captureScrollEnd('screen-detail-end', 'screen-detail-scroll');
    await app.pressControls('screen-open-settings', 'rotation-90');
    await app.captureState('screen-settings');
    await app.captureScrollEnd('screen-settings-end', 'screen-settings-scroll');
    await app.captureOverlay('rename-screen', 'setting-name');
    await app.captureOverlay('time-zone-picker', 'setting-time-zone');
    await app.captureOverlay('opening-hours', 'setting-operating-hours');
    await app.captureOverlay('unpair-screen', 'unpair-screen');
    await app.captureOverlay('discard-changes', 'page-back');
    await app.pressControls('replace-player');
    await app.captureState('replace-player', 'pair-screen');
}

export async function captureScreenProblems({openApp, users, ids}) {
    const formatPath = (screenName) => `/screens?selectedId=${ids.screens[screenName]}`;
    const app = await openApp({user: users.operator, path: formatPath('Conference foyer')});

    await app.captureState('not-playing', 'playback-problem');
    await app.relaunchApp(formatPath('Restaurant'));
    await app.captureState('downloading', 'screen-files');
    await app.relaunchApp(formatPath('Wine bar'));
    await app.captureState('tv-storage-full', 'playback-problem');
    await app.getByTestId('screen-storage').evaluate((element) => element.scrollIntoView({block: 'center'}));
    await app.captureState('tv-details', 'screen-storage');
    await app.relaunchApp(formatPath('Lift lobby'));
    await app.getByTestId('resolve-clone').scrollIntoViewIfNeeded();
    await app.captureState('screen-cloned');
    await app.captureOverlay('clone-actions', 'resolve-clone');
}

export async function capturePairing({openApp, openPlayer, harness}) {
    const user = await harness.server.createOperator();
    const app = await openApp({user, path: '/screens/pair'});
    const player = await openPlayer();

    await player.captureState('pairing-code', 'pairing-code');
    await app.captureState('pair-screen');

    const code = await player.readPairingCode();

    await app.getByTestId('pair-code').fill(code === 'AB34' ? 'AB35' : 'AB34');
    await app.pressControls('pair-submit');
    await app.captureState('pair-code-error');
    await app.getByTestId('pair-code').fill(code);
    await app.pressControls('pair-submit');
    await player.captureState('idle', 'idle-screen');
    await app.captureState('newly-paired', 'orientation-offer');
    await app.pressControls('orientation-offer');
    await player.captureState('identify', 'identify-screen');
    await app.captureState('orientation-sheet');
    await app.pressControls(/^edge-mark-/);
    await app.captureState('undo-toast', 'toast');
    await player.page.getByTestId('identify-screen').waitFor({state: 'hidden'});
    await player.captureState('idle-rotated', 'idle-screen');
}
