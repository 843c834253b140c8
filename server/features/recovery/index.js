import {RESET_LINK} from '../auth/linkTypes.js';
import {createUserLink} from '../auth/userLinks.js';
import {MESSAGES} from './messages.js';
import {registerResetPage} from './resetPage.js';
import {registerRecoveryRoutes} from './routes.js';
import {revokeUnauthorizedLinks} from './sharedLinks.js';

async function composeResetMail(context, {email}) {
    const user = await context.database.queryRow('SELECT id AS "userId", email, locale FROM users WHERE email = $1', [email]);

    if (!user) {
        return null;
    }

    const {url} = await createUserLink(context, context.database, RESET_LINK, user);
    const {mail, form} = MESSAGES[user.locale];

    return {...mail, to: email, locale: user.locale, action: {label: form.title, url}};
}

export const recoveryFeature = {
    async register(app, context) {
        context.mailer.addMailType('passwordReset', (payload) => composeResetMail(context, payload));
        registerRecoveryRoutes(app, context);
        app.register(registerResetPage, context);
    },
    reactToChanges: revokeUnauthorizedLinks,
};
