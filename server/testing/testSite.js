import {createHash, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import selfsigned from 'selfsigned';
import {findChromium} from '../features/webPages/rendering/findChromium.js';

/** Returns an HTML document with a lime background, or a blue one when it is laid out in portrait. */
export function createTestPage(body = '') {
    return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Test page</title>
        <style>body {margin: 0; background: lime} @media (orientation: portrait) {body {background: blue}}</style>
        <body>${body}</body></html>`;
}

/**
 * Starts an https site on loopback with a certificate of its own. `environment` holds the server's variables for rendering it: its address
 * is allowed, and CHROMIUM_PATH is a script that passes `trustArgument`, which makes Chromium trust that one key.
 */
export async function startTestSite() {
    const {private: key, cert} = await selfsigned.generate([{name: 'commonName', value: 'Test site'}], {
        keyType: 'ec',
        algorithm: 'sha256',
    });
    const publicKey = new X509Certificate(cert).publicKey.export({type: 'spki', format: 'der'});
    const trustArgument = `--ignore-certificate-errors-spki-list=${createHash('sha256').update(publicKey).digest('base64')}`;
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-site-'));
    const chromiumPath = path.join(directory, 'chromium');
    const responses = new Map();
    const requests = [];
    let connectionCount = 0;

    const server = https.createServer({key, cert}, async (request, response) => {
        requests.push({path: request.url, headers: request.headers});

        const {status = 200, headers, body = createTestPage()} = (await responses.get(request.url)) ?? {status: 404};

        response.writeHead(status, {'content-type': 'text/html', ...headers}).end(body);
    });

    server.on('connection', () => connectionCount++);
    // Many containers cannot start Chromium's sandbox, and this Chromium loads only the test's own pages.
    await fs.writeFile(chromiumPath, `#!/bin/sh\nexec "${findChromium(process.env.CHROMIUM_PATH)}" ${trustArgument} --no-sandbox "$@"\n`, {
        mode: 0o755,
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const {port} = server.address();

    return {
        port,
        trustArgument,
        environment: {CHROMIUM_PATH: chromiumPath, WEB_PAGE_ALLOWED_HOSTS: '127.0.0.1'},
        listRequests: (requestPath) => requests.filter((request) => request.path === requestPath),
        getConnectionCount: () => connectionCount,

        /** Responds to `pagePath` with `{status, headers, body}`, or with what a promise resolves to. Returns the page's URL. */
        servePage(pagePath, response = {}) {
            responses.set(pagePath, response);

            return `https://127.0.0.1:${port}${pagePath}`;
        },

        async stop() {
            server.close();
            server.closeAllConnections();
            await fs.rm(directory, {recursive: true});
        },
    };
}
