import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {enablePages, getTextField, PAGE_ROUTE_OPTIONS, sendPage} from '../../platform/pages/pages.js';
import {CONFIRMATION_LINK} from '../auth/linkTypes.js';
import {findUserLink} from '../auth/userLinks.js';
import {confirmEmail} from './emailChanges.js';
import {MESSAGES} from './messages.js';

/** Only the POST confirms, because mail scanners open every link. */
export async function registerConfirmationPage(app, context) {
    const findLink = ({query}) => findUserLink(context.database, CONFIRMATION_LINK, getTextField(query, 'token'), context.clock.now());

    async function sendStatePage(request, reply) {
        const link = await findLink(request);

        if (!link) {
            return sendPage(reply, 404, (locale) => ({...MESSAGES[locale].expired, icon: 'expired'}));
        }

        return sendPage(reply, 200, (locale) => {
            const {formatComplete, formatForm, submit} = MESSAGES[locale];

            return link.isCurrentEmail && link.isEmailConfirmed
                ? {...formatComplete(link.email), icon: 'success'}
                : {...formatForm(link.email), icon: 'mail', form: {submit}};
        });
    }

    await enablePages(app);

    app.get(CONFIRMATION_LINK.path, PAGE_ROUTE_OPTIONS, sendStatePage);

    app.post(CONFIRMATION_LINK.path, PAGE_ROUTE_OPTIONS, async (request, reply) => {
        const link = await findLink(request);

        try {
            if (link) {
                await runCommand(context, {actor: createSystemActor(link.accountId), action: 'me.confirmEmail'}, (command) =>
                    confirmEmail(command, request.query.token),
                );
            }
        } catch (error) {
            if (error.code !== 'email_taken') {
                throw error;
            }

            return sendPage(reply, 409, (locale) => ({...MESSAGES[locale].taken, icon: 'locked'}));
        }

        return sendStatePage(request, reply);
    });
}
