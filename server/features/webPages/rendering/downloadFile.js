import {ConversionError} from '../../media/index.js';
import {assertPageLoaded, trackNavigations} from './capturePage.js';

const CHUNK_BYTES = 1_048_576;
const NOT_MODIFIED_STATUS = 304;
const INTERCEPTION_PATTERNS = ['Request', 'Response'].map((requestStage) => ({resourceType: 'Document', requestStage}));

/**
 * Identifies one version of a file.
 *
 * @typedef {{url: string, etag: ?string, lastModified: ?string}} Validators `url` is the one that the redirects led to.
 *
 * @typedef {object} FileResponse
 * @property {Validators} validators
 * @property {number} declaredBytes 0 when the response does not state its size.
 * @property {AsyncIterable<Buffer>} chunks
 */

/** Validators apply to one URL only: a redirect can lead to another file, which may be older. */
function buildRequestHeaders({url, headers}, validators) {
    const conditions = validators?.url === url && {'If-None-Match': validators.etag, 'If-Modified-Since': validators.lastModified};

    return Object.entries({...headers, ...conditions}).flatMap(([name, value]) => (value === null ? [] : {name, value}));
}

/** Resolves to the event of the first response with status 200 or 304, whose body Chromium then holds back. */
function interceptResponse(session, validators) {
    return new Promise((resolve, reject) => {
        session.on('Fetch.requestPaused', (event) => {
            const {requestId, request, responseStatusCode, responseErrorReason} = event;
            const headers = responseStatusCode || responseErrorReason ? undefined : buildRequestHeaders(request, validators);

            if ([200, NOT_MODIFIED_STATUS].includes(responseStatusCode)) {
                resolve(event);
            } else {
                session.send('Fetch.continueRequest', {requestId, headers}).catch(reject);
            }
        });
    });
}

async function* readBody(session, requestId, declaredBytes) {
    const {stream: handle} = await session.send('Fetch.takeResponseBodyAsStream', {requestId});
    let receivedBytes = 0;

    for (let isEnded = false; !isEnded;) {
        const {data, base64Encoded, eof} = await session.send('IO.read', {handle, size: CHUNK_BYTES});
        const chunk = Buffer.from(data, base64Encoded ? 'base64' : 'utf8');

        receivedBytes += chunk.length;
        isEnded = eof;
        yield chunk;
    }

    // The stream also ends without an error when the connection breaks.
    if (receivedBytes < declaredBytes) {
        throw new ConversionError('page_unreachable', `The response ended after ${receivedBytes} of ${declaredBytes} bytes`);
    }
}

/**
 * Requests `url` in the blank `page`, so that a file has the address rule, the certificates and the failure codes of a page.
 *
 * @param {?Validators} options.validators Make the request conditional.
 * @param {(response: FileResponse) => Promise<object>} options.receiveFile
 * @returns {Promise<?object>} The result of `receiveFile`, or null when the file is not modified.
 */
export async function downloadFile(page, {url, validators, receiveFile, blockedHosts}) {
    const navigations = trackNavigations(page);
    const session = await page.context().newCDPSession(page);

    async function throwNavigationError() {
        await Promise.allSettled([page.goto(url, {waitUntil: 'commit'})]);
        await Promise.all(navigations.slice(-1).map((request) => assertPageLoaded(request, blockedHosts)));
        throw new ConversionError('page_unreachable', 'url does not lead to a response with status 200');
    }

    await session.send('Fetch.enable', {patterns: INTERCEPTION_PATTERNS});

    const event = await Promise.race([interceptResponse(session, validators), throwNavigationError()]);

    if (event.responseStatusCode === NOT_MODIFIED_STATUS) {
        return null;
    }

    const getHeader = (headerName) => event.responseHeaders.find(({name}) => name.toLowerCase() === headerName)?.value ?? null;
    const declaredBytes = (!getHeader('content-encoding') && Number(getHeader('content-length'))) || 0;

    return receiveFile({
        validators: {url: event.request.url, etag: getHeader('etag'), lastModified: getHeader('last-modified')},
        declaredBytes,
        chunks: readBody(session, event.requestId, declaredBytes),
    });
}
