import {CONFIRMATION_LINK} from '../auth/linkTypes.js';
import {createUserLink} from '../auth/userLinks.js';
import {MESSAGES} from './messages.js';

export function addEmailMailTypes(context) {
    const {database, mailer} = context;

    // The recipient can be a stranger, so the mail holds no text that the user typed.
    mailer.addMailType('emailConfirmation', async ({userId}) => {
        const user = await database.queryRow(
            `SELECT coalesce(pending_email, email) AS email, locale FROM users
             WHERE id = $1 AND (pending_email IS NOT NULL OR NOT is_email_confirmed)`,
            [userId],
        );

        if (!user) {
            return null;
        }

        const {url} = await createUserLink(context, database, CONFIRMATION_LINK, {...user, userId});
        const {confirmationMail, submit} = MESSAGES[user.locale];

        return {...confirmationMail, to: user.email, locale: user.locale, action: {label: submit, url}};
    });

    mailer.addMailType('emailChanged', async ({to, locale, email}) => ({...MESSAGES[locale].formatChangeMail(email), to, locale}));
}
