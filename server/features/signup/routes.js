import {localeSchema, signupFieldsSchema} from '@vitrina/contract';
import {ApiError} from '../../platform/http/apiError.js';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {registerSignupPages} from './pageRoutes.js';
import {createSignupHandler} from './signUpUser.js';

const bodySchema = signupFieldsSchema.extend({locale: localeSchema.default('en')});

export async function registerSignupRoutes(app, context) {
    const signUpUser = createSignupHandler(context);

    app.post(
        '/auth/signup',
        {config: {access: 'public'}, schema: {summary: 'Create an account and its owner', body: bodySchema, response: NO_CONTENT_RESPONSE}},
        async (request, reply) => {
            if (!context.config.isSignupEnabled) {
                throw new ApiError('forbidden', 'SIGNUP_ENABLED is false', {reason: 'signup_closed'});
            }

            await signUpUser(request, request.body);

            return reply.code(204).send();
        },
    );

    app.register(async (pageApp) => registerSignupPages(pageApp, context, signUpUser));
}
