export async function captureDisplaySettings({openApp, users, ids}) {
    const app = await openApp({user: users.operator, path: `/screens/${ids.screens['Café counter']}/settings`});

    await app.pressControls('rotation-90', 'resize-mode-fill');
    await app.getByTestId('preview-focal-point').scrollIntoViewIfNeeded();
    await app.captureState('crop-warning', 'preview-never-crop');
    await app.pressControls('preview-focal-point');
    await app.getByTestId('focal-point-picture').click({position: {x: 40, y: 60}});
    await app.captureState('focal-point-sheet');
    await app.pressControls('sheet-close', 'dialog-confirm', 'resize-mode-fit', 'setting-background', 'setting-insets');
    await app.captureState('insets-sheet');
    await app.pressControls('inset-frame-3', 'inset-right-increase');
    await app.captureState('insets-edges', 'inset-right');
    await app.pressControls('insets-mode');
    await app.getByTestId('inset-pixels-y').fill('4000');
    await app.captureState('insets-pixels', 'inset-pixels-y-error');
    await app.pressControls('inset-frame-3', 'insets-done', 'setting-playback', 'setting-transition', 'setting-syncEnabled');
    await app.captureState('playback-sheet');
    await app.pressControls('playback-done');
    await app.getByTestId('display-preview').scrollIntoViewIfNeeded();
    await app.captureState('edited-settings', 'display-preview');
    await app.captureOverlay('copy-settings', 'copy-settings');
}
