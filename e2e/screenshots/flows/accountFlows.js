export async function captureSignIn({openApp, users, harness}) {
    const app = await openApp();
    const {credentials} = await harness.server.createOperator();

    await app.captureState('sign-in');
    await app.getByTestId('sign-in-email').fill(credentials.email);
    await app.getByTestId('sign-in-password').fill('incorrect');
    await app.pressControls('sign-in-submit');
    await app.captureState('sign-in-error');
    await app.signIn(credentials, {biometricOffer: 'ignore'});
    await app.captureState('biometric-offer', 'dialog');

    const lockedApp = await openApp({user: users.operator, biometricEnabled: true, controls: {biometricResult: 'pending'}});

    await lockedApp.captureState('lock');
    await lockedApp.pressControls('lock-use-password');
    await lockedApp.captureState('lock-sign-in', 'sign-in-unlock');
}

export async function captureSignUp({openApp, harness}) {
    const app = await openApp();
    const {page, capturePage} = app;
    const signUpUrl = `${harness.server.url}/signup`;

    await app.pressControls('sign-in-server');
    await app.getByTestId('server-address').fill('ana@example.com');
    await app.pressControls('server-submit');
    await app.captureState('server');
    await app.pressControls('server-back', 'sign-up-link');
    await app.captureState('sign-up-app', 'sign-up');
    await page.goto(`${harness.server.url}/privacy`);
    await capturePage('privacy');
    await page.goto(signUpUrl);
    await capturePage('sign-up');

    // A blank name passes the browser's validation and fails the server's.
    for (const [name, value] of Object.entries({displayName: ' ', email: 'ioana@cafe.example', password: 'a long password'})) {
        await page.locator(`#${name}`).fill(value);
    }

    await Promise.all([page.waitForEvent('load'), page.locator('button.button').click()]);
    await capturePage('sign-up-error');
    await page.goto(`${signUpUrl}/complete`);
    await capturePage('sign-up-complete');
}

export async function captureDashboard({openApp, users}) {
    const app = await openApp({user: users.operator});

    await app.captureState('dashboard');
    await app.pressControls('open-alerts');
    await app.captureState('alerts');

    const lowStorageApp = await openApp({user: users.lowStorage});

    await lowStorageApp.captureState('dashboard-low-storage', 'dashboard');
    await lowStorageApp.pressControls('dashboard-storage');
    await lowStorageApp.captureState('media-storage');
}

export async function captureSettings({openApp, users}) {
    const app = await openApp({user: users.operator, path: '/settings', controls: {deniedPermissions: ['notifications']}});

    await app.captureState('settings', 'settings-account');
    await app.captureScrollEnd('settings-end', 'settings-scroll');
    await app.captureOverlay('change-password', 'settings-password');
    await app.captureOverlay('language-picker', 'settings-language');
    await app.captureOverlay('sign-out', 'sign-out');
    await app.pressControls('settings-licenses');
    await app.captureState('licenses');
    await app.captureOverlay('license', 'license-Manrope');
}
