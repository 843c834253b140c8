import {composeAlertMail, enqueueAlertMails} from './alertMails.js';
import {registerUnsubscribePage} from './unsubscribePage.js';

export const alertMailFeature = {
    async register(app, context) {
        context.mailer.addMailType('alerts', (payload) => composeAlertMail(context, payload));
        await registerUnsubscribePage(app, context);
    },
    reactToChanges: enqueueAlertMails,
};
