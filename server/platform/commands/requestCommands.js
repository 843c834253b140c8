import {randomUUID} from 'node:crypto';
import {v5 as deriveUuid} from 'uuid';

export function deriveCommandId(accountId, routeUrl, idempotencyKey) {
    return deriveUuid(`${routeUrl} ${idempotencyKey}`, accountId);
}

/**
 * Returns the CommandOptions of a request whose route has `config.action`. Idempotency-Key applies only where the route's schema has it.
 *
 * @param {Partial<import('./runCommand.js').CommandOptions>} [overrides]
 */
export function createCommandOptions(request, overrides) {
    const {session, headers, routeOptions} = request;
    const idempotencyKey = routeOptions.schema.headers.shape['idempotency-key'] && headers['idempotency-key'];
    // An upload outlasts later writes, and a refusal would discard the whole transfer.
    const hasEpoch = headers['write-epoch'] !== undefined && !request.isMultipart?.();

    return {
        actor: session,
        action: routeOptions.config.action,
        id: idempotencyKey ? deriveCommandId(session.accountId, routeOptions.url, idempotencyKey) : randomUUID(),
        isIdempotent: Boolean(idempotencyKey),
        writeEpoch: hasEpoch ? Number(headers['write-epoch']) : undefined,
        activityId: headers['activity-id'],
        ...overrides,
    };
}
