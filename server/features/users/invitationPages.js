import {invitationAcceptanceSchema} from '@vitrina/contract';
import {ApiError} from '../../platform/http/apiError.js';
import {
    enablePages,
    getPageLocale,
    getTextField,
    PAGE_ROUTE_OPTIONS,
    parseForm,
    redirectToPage,
    sendPage,
} from '../../platform/pages/pages.js';
import {createAuthenticator} from '../auth/credentials.js';
import {INVITATION_MESSAGES} from './invitationMessages.js';
import {acceptInvitation, findOpenInvitation} from './invitations.js';

const FIELDS = {displayName: 'name', email: 'email', password: 'newPassword'};
const formSchema = invitationAcceptanceSchema.pick({displayName: true, email: true, password: true});

function sendClosedPage(reply) {
    return sendPage(reply, 404, (locale) => ({...INVITATION_MESSAGES[locale].closed, icon: 'expired'}));
}

export async function registerInvitationPages(app, {context}) {
    const {database, clock, getPublicUrl} = context;
    const authenticateUser = createAuthenticator(database);

    async function sendForm(reply, statusCode, {values, errors} = {}) {
        const invitation = await findOpenInvitation(database, getTextField(reply.request.query, 'token'), clock.now());

        if (!invitation) {
            return sendClosedPage(reply);
        }

        return sendPage(reply, statusCode, (locale) => {
            const {formatTitle, roles, submit, footnote, errors: errorMessages} = INVITATION_MESSAGES[locale];

            return {
                title: formatTitle(invitation.inviterName),
                description: roles[invitation.role],
                form: {fields: FIELDS, submit, values, errors, errorMessages},
                footnote,
            };
        });
    }

    await enablePages(app);

    app.get('/invitation', PAGE_ROUTE_OPTIONS, (_request, reply) => sendForm(reply, 200));

    app.get('/invitation/complete', PAGE_ROUTE_OPTIONS, (_request, reply) =>
        sendPage(reply, 200, (locale) => {
            const {complete, listSteps, openApp} = INVITATION_MESSAGES[locale];

            return {
                ...complete,
                icon: 'success',
                sections: [{steps: listSteps(new URL(getPublicUrl()).host)}],
                action: {label: openApp, url: 'vitrina://'},
            };
        }),
    );

    app.post('/invitation', PAGE_ROUTE_OPTIONS, async (request, reply) => {
        const {values, data, errors} = parseForm(request, formSchema);

        if (errors) {
            return sendForm(reply, 400, {values, errors});
        }

        try {
            await acceptInvitation(context, {...data, token: getTextField(request.query, 'token'), locale: getPageLocale(request)});
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw error;
            }

            // A double tap submits twice and shows the second response.
            const isRepeat = error.code === 'invitation_invalid' && (await authenticateUser(request, data).catch(() => null));

            if (!isRepeat) {
                return sendForm(reply, error.statusCode, {values, errors: {[error.code === 'email_taken' ? 'email' : 'form']: error.code}});
            }
        }

        return redirectToPage(reply, '/invitation/complete');
    });
}
