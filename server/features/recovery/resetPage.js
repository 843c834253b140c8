import {passwordResetSchema} from '@vitrina/contract';
import {enablePages, getTextField, PAGE_ROUTE_OPTIONS, parseForm, redirectToPage, sendPage} from '../../platform/pages/pages.js';
import {RESET_LINK} from '../auth/linkTypes.js';
import {findUserLink} from '../auth/userLinks.js';
import {MESSAGES} from './messages.js';
import {createPasswordResetter} from './passwordReset.js';

const COMPLETE_PATH = `${RESET_LINK.path}/complete`;
const formSchema = passwordResetSchema.pick({newPassword: true});

export async function registerResetPage(app, context) {
    const resetPassword = createPasswordResetter(context);

    /** Sends the page of an expired link instead, when the token does not work. */
    async function sendForm({query}, reply, errors) {
        const link = await findUserLink(context.database, RESET_LINK, getTextField(query, 'token'), context.clock.now());

        if (!link) {
            return sendPage(reply, 404, (locale) => ({...MESSAGES[locale].expired, icon: 'expired'}));
        }

        return sendPage(reply, errors ? 400 : 200, (locale) => {
            const {title, formatDescription, label, submit} = MESSAGES[locale].form;

            return {
                title,
                description: formatDescription(link.email),
                form: {fields: {newPassword: 'newPassword'}, labels: {newPassword: label}, submit, errors},
            };
        });
    }

    await enablePages(app);

    app.get(RESET_LINK.path, PAGE_ROUTE_OPTIONS, (request, reply) => sendForm(request, reply));
    app.get(COMPLETE_PATH, PAGE_ROUTE_OPTIONS, (_request, reply) =>
        sendPage(reply, 200, (locale) => ({...MESSAGES[locale].complete, icon: 'success'})),
    );

    app.post(RESET_LINK.path, PAGE_ROUTE_OPTIONS, async (request, reply) => {
        const {data, errors} = parseForm(request, formSchema);

        if (errors) {
            return sendForm(request, reply, errors);
        }

        try {
            await resetPassword(request, {...data, token: getTextField(request.query, 'token')});
        } catch (error) {
            if (error.code !== 'reset_token_invalid') {
                throw error;
            }

            return sendForm(request, reply);
        }

        return redirectToPage(reply, COMPLETE_PATH);
    });
}
