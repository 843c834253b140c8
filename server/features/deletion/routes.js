import {deletionRequestSchema} from '@vitrina/contract';
import {NO_CONTENT_RESPONSE} from '../../platform/http/schemas.js';
import {createPasswordCheck} from '../accounts/passwordCheck.js';
import {ACCOUNT_DELETION, runDeletion, USER_DELETION} from './deletions.js';

const ROUTES = [
    {url: '/me/delete', deletion: USER_DELETION, summary: 'Delete the signed-in user'},
    {url: '/account/delete', deletion: ACCOUNT_DELETION, summary: 'Delete the account with all of its data and files'},
];

export function registerDeletionRoutes(app, context) {
    const assertOwnPassword = createPasswordCheck(context.database);

    for (const {url, deletion, summary} of ROUTES) {
        app.post(
            url,
            {config: {action: deletion.action}, schema: {summary, body: deletionRequestSchema, response: NO_CONTENT_RESPONSE}},
            async (request, reply) => {
                await assertOwnPassword(request, 'password');
                await runDeletion(context, request.session, deletion);

                return reply.code(204).send();
            },
        );
    }
}
