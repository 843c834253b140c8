import {z} from 'zod';
import {runWithCommitGuard} from '../../platform/database/commitGuard.js';
import {ApiError} from '../../platform/http/apiError.js';
import {isSessionWrite} from './accessControl.js';
import {raiseWriteEpoch} from './sessions.js';

const writeEpochSchema = z
    .string()
    .regex(/^\d{1,15}$/, 'must be a non-negative integer of at most 15 digits')
    .optional()
    .describe('A fencing token. The write is refused if the session has committed one with a higher value.');

async function assertCurrentEpoch(transaction, sessionId, epoch) {
    const currentEpoch = await raiseWriteEpoch(transaction, sessionId, epoch);

    if (currentEpoch === undefined) {
        throw new ApiError('unauthorized', 'The session of accessToken was revoked');
    }

    if (currentEpoch > epoch) {
        throw new ApiError('write_epoch_stale', `Write-Epoch must be at least ${currentEpoch}, got ${epoch}`, {currentEpoch});
    }
}

/**
 * Checks the Write-Epoch header in each transaction of a session's write. The check locks the session's row until the commit, so a lower
 * epoch cannot commit after a higher one. That lock is taken last, so it cannot deadlock with a transaction that revokes sessions.
 */
export function registerWriteFencing(app) {
    app.addHook('onRoute', (route) => {
        if (!isSessionWrite(route)) {
            return;
        }

        const {handler, schema} = route;

        route.schema = {...schema, headers: (schema.headers ?? z.looseObject({})).extend({'write-epoch': writeEpochSchema})};
        route.handler = (request, reply) => {
            const epoch = request.headers['write-epoch'];

            // An upload outlasts later writes, and a refusal would discard the whole transfer.
            if (route.config?.action || epoch === undefined || request.isMultipart?.()) {
                return handler(request, reply);
            }

            return runWithCommitGuard(
                (transaction) => assertCurrentEpoch(transaction, request.session.id, Number(epoch)),
                () => handler(request, reply),
            );
        };
    });
}
