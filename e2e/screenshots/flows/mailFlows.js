import {createSignedInClient} from '../../../server/testing/apiClient.js';

const submitForm = (page) => Promise.all([page.waitForEvent('load'), page.locator('button.button').click()]);

export async function captureRecovery({openApp, harness, mailbox, locale}) {
    const {email} = (await harness.server.createOperator({locale})).credentials;
    const app = await openApp();
    const {page, capturePage} = app;

    await app.pressControls('sign-in-forgot');
    await app.getByTestId('forgot-email').fill(email);
    await app.captureState('forgot');
    await app.pressControls('forgot-submit');
    await app.captureState('forgot-sent');

    const {html, link} = await mailbox.waitForMessage(email);

    await page.goto(link);
    await page.locator('#newPassword').fill('a long password');
    await page.locator('button.reveal').click();
    await capturePage('reset-password');
    await submitForm(page);
    await capturePage('reset-complete');
    await page.setContent(html);
    await capturePage('reset-mail');
}

export async function captureProfile({openApp, harness, mailbox, locale}) {
    const user = await harness.server.createOperator({locale});
    const email = `new-${user.credentials.email}`;
    const app = await openApp({user, path: '/alerts'});

    await createSignedInClient(harness.server.url, {...user.credentials, deviceName: 'Samsung SM-S911B'});
    await app.captureState('alert-mail-offer');
    await app.pressControls('alert-mail-accept', 'page-back', 'open-settings', 'settings-email');
    await app.getByTestId('email-new').fill(email);
    await app.getByTestId('email-password').fill(user.credentials.password);
    await app.captureState('change-email', 'email-sheet');
    await app.pressControls('email-submit');
    await app.captureState('email-pending', 'settings-confirm-email');
    await app.captureOverlay('email-actions', 'settings-confirm-email');
    await app.pressControls('settings-phones');
    await app.captureState('phones', 'phone-current');
    await app.page.goto((await mailbox.waitForMessage(email)).link);
    await app.capturePage('confirm-email');
}
