import {loginRequestSchema} from '@vitrina/contract';
import {ApiError} from '../../platform/http/apiError.js';
import {enablePages, PAGE_ROUTE_OPTIONS, parseForm, redirectToPage, sendPage} from '../../platform/pages/pages.js';
import {readUser} from '../accounts/users.js';
import {createAuthenticator} from '../auth/credentials.js';
import {ACCOUNT_DELETION, runDeletion, USER_DELETION} from './deletions.js';
import {MESSAGES} from './messages.js';

const FIELDS = {email: 'email', password: 'password'};
const formSchema = loginRequestSchema.pick({email: true, password: true});

const PAGES = [
    {path: '/delete-user', subject: 'user', deletion: USER_DELETION},
    {path: '/delete-account', subject: 'account', deletion: ACCOUNT_DELETION},
];

function sendForm(reply, statusCode, {subject, values, errors}) {
    const otherPage = PAGES.find((page) => page.subject !== subject);

    return sendPage(reply, statusCode, (locale) => {
        const messages = MESSAGES[locale];
        const {title, description, consequences, submit} = messages[subject];

        return {
            title,
            description,
            sections: [{items: consequences}],
            form: {fields: FIELDS, submit, isDestructive: true, values, errors, errorMessages: messages.errors},
            links: [{label: messages[otherPage.subject].title, url: `${otherPage.path}?lang=${locale}`}],
        };
    });
}

/** For someone who no longer has the app. */
export async function registerDeletionPages(app, {context}) {
    const {database} = context;
    const authenticateUser = createAuthenticator(database);

    async function authenticateActor(request, credentials) {
        const {id: userId, accountId} = (await authenticateUser(request, credentials)) ?? {};
        const user = userId && (await readUser(database, userId));

        if (!user) {
            throw new ApiError('invalid_credentials', 'email or password is incorrect');
        }

        return {type: 'user', accountId, userId, role: user.role, isOwner: user.isOwner, groupIds: user.groupIds};
    }

    await enablePages(app);

    for (const {path, subject, deletion} of PAGES) {
        app.get(path, PAGE_ROUTE_OPTIONS, (_request, reply) => sendForm(reply, 200, {subject}));

        app.get(`${path}/complete`, PAGE_ROUTE_OPTIONS, (_request, reply) =>
            sendPage(reply, 200, (locale) => ({...MESSAGES[locale][subject].complete, icon: 'success'})),
        );

        app.post(path, PAGE_ROUTE_OPTIONS, async (request, reply) => {
            const {values, data, errors} = parseForm(request, formSchema);

            if (errors) {
                return sendForm(reply, 400, {subject, values, errors});
            }

            try {
                await runDeletion(context, await authenticateActor(request, data), deletion);
            } catch (error) {
                if (!(error instanceof ApiError)) {
                    throw error;
                }

                // `unauthorized` means that the first submit of a double tap has deleted the user meanwhile.
                if (error.code !== 'unauthorized') {
                    return sendForm(reply, error.statusCode, {subject, values, errors: {form: error.code}});
                }
            }

            return redirectToPage(reply, `${path}/complete`);
        });
    }
}
