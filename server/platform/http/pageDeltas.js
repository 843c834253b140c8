import {createHash} from 'node:crypto';
import {COLLECTION_SCHEMAS, createPageDelta, KNOWN_DIGESTS_HEADER} from '@vitrina/contract';

const hashText = (text) => createHash('sha1').update(text).digest('base64url');

async function reducePage({headers}, reply, payload) {
    const knownDigests = headers[KNOWN_DIGESTS_HEADER];

    return knownDigests && reply.statusCode === 200 ? createPageDelta(payload, knownDigests, hashText) : payload;
}

/** An onRoute hook that makes the list of each collection honour the header Known-Digests. */
export function enablePageDeltas(route) {
    if (route.method === 'GET' && Object.hasOwn(COLLECTION_SCHEMAS, route.url.slice(1))) {
        route.preSerialization = [route.preSerialization ?? [], reducePage].flat();
    }
}
