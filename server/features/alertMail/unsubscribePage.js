import {createSystemActor} from '../../platform/commands/actors.js';
import {runCommand} from '../../platform/commands/runCommand.js';
import {enablePages, getTextField, PAGE_ROUTE_OPTIONS, sendPage} from '../../platform/pages/pages.js';
import {updateUser} from '../accounts/users.js';
import {UNSUBSCRIBE_LINK} from '../auth/linkTypes.js';
import {findUserLink} from '../auth/userLinks.js';
import {MESSAGES} from './messages.js';

const sendExpiredPage = (reply) => sendPage(reply, 404, (locale) => ({...MESSAGES[locale].expired, icon: 'expired'}));

/** The POST is also the one-click unsubscription of RFC 8058. The GET changes nothing, because mail scanners open every link. */
export async function registerUnsubscribePage(app, context) {
    const findLink = ({query}) => findUserLink(context.database, UNSUBSCRIBE_LINK, getTextField(query, 'token'), context.clock.now());

    await enablePages(app);
    // RFC 8058 prefers this type. The body carries nothing that is needed.
    app.addContentTypeParser('multipart/form-data', {parseAs: 'buffer'}, async () => ({}));

    app.get(UNSUBSCRIBE_LINK.path, PAGE_ROUTE_OPTIONS, async (request, reply) => {
        if (!(await findLink(request))) {
            return sendExpiredPage(reply);
        }

        return sendPage(reply, 200, (locale) => {
            const {submit, ...texts} = MESSAGES[locale].form;

            return {...texts, icon: 'mail', form: {submit}};
        });
    });

    app.post(UNSUBSCRIBE_LINK.path, PAGE_ROUTE_OPTIONS, async (request, reply) => {
        const link = await findLink(request);

        if (!link) {
            return sendExpiredPage(reply);
        }

        await runCommand(context, {actor: createSystemActor(link.accountId), action: 'me.update', locksAccount: false}, (command) =>
            updateUser(command, link.userId, {isAlertMailEnabled: false}),
        );

        return sendPage(reply, 200, (locale) => ({...MESSAGES[locale].complete, icon: 'success'}));
    });
}
