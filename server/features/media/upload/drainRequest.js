import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';

/**
 * An onSend hook for a response that can precede the end of its request. The response is sent in full at once, but the connection stays
 * open while the rest of the request is discarded. Many clients read nothing until they have sent everything, and would otherwise see a
 * stalled or reset connection instead of the response.
 */
export async function drainRequest({raw: requestStream}, reply, payload) {
    if (!payload || requestStream.readableEnded || requestStream.destroyed) {
        return payload;
    }

    async function* streamPayload() {
        yield payload;
        await Promise.allSettled([finished(requestStream.unpipe().resume())]);
    }

    reply.header('content-length', Buffer.byteLength(payload));

    return Readable.from(streamPayload());
}
