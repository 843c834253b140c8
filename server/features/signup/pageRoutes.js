import {signupFieldsSchema} from '@vitrina/contract';
import {ApiError} from '../../platform/http/apiError.js';
import {enablePages, getPageLocale, PAGE_ROUTE_OPTIONS, parseForm, redirectToPage, sendPage} from '../../platform/pages/pages.js';
import {MESSAGES} from './messages.js';

const FIELDS = {displayName: 'name', email: 'email', password: 'newPassword'};

export async function registerSignupPages(app, context, signUpUser) {
    const {isSignupEnabled, privacyUrl, supportUrl} = context.config;

    const listLinks = (locale) => [
        {label: MESSAGES[locale].privacy, url: privacyUrl ?? `/privacy?lang=${locale}`},
        ...(supportUrl ? [{label: MESSAGES[locale].support, url: supportUrl}] : []),
    ];

    function sendForm(reply, statusCode, {values, errors} = {}) {
        return sendPage(reply, statusCode, (locale) => {
            const {form, submit, signInHint, errors: errorMessages} = MESSAGES[locale];

            return {...form, form: {fields: FIELDS, submit, values, errors, errorMessages}, footnote: signInHint, links: listLinks(locale)};
        });
    }

    function sendClosedPage(reply, statusCode) {
        return sendPage(reply, statusCode, (locale) => ({...MESSAGES[locale].closed, icon: 'locked', links: listLinks(locale)}));
    }

    await enablePages(app);

    app.get('/signup', PAGE_ROUTE_OPTIONS, (_request, reply) => (isSignupEnabled ? sendForm(reply, 200) : sendClosedPage(reply, 200)));

    app.get('/signup/complete', PAGE_ROUTE_OPTIONS, (_request, reply) =>
        isSignupEnabled ? sendPage(reply, 200, (locale) => ({...MESSAGES[locale].complete, icon: 'success'})) : sendClosedPage(reply, 200),
    );

    app.post('/signup', PAGE_ROUTE_OPTIONS, async (request, reply) => {
        if (!isSignupEnabled) {
            return sendClosedPage(reply, 403);
        }

        const {values, data, errors} = parseForm(request, signupFieldsSchema);

        if (errors) {
            return sendForm(reply, 400, {values, errors});
        }

        try {
            await signUpUser(request, {...data, locale: getPageLocale(request)});
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw error;
            }

            return sendForm(reply, error.statusCode, {values, errors: {[error.code === 'email_taken' ? 'email' : 'form']: error.code}});
        }

        return redirectToPage(reply, '/signup/complete');
    });
}
