import {once} from 'node:events';
import fs from 'node:fs/promises';
import http2 from 'node:http2';
import os from 'node:os';
import path from 'node:path';
import {json as readJson} from 'node:stream/consumers';
import selfsigned from 'selfsigned';

/**
 * Starts an HTTP/2 server on loopback that records APNs requests as `{token, headers, payload}`. Pass its `environment` to
 * startServerProcess. `getRejection(request)` may return `{status, reason}` to refuse one.
 */
export async function startApnsMock(getRejection = () => undefined) {
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'vitrina-apns-'));
    const [keyPath, certificatePath] = ['key.p8', 'certificate.pem'].map((name) => path.join(directory, name));
    // One P-256 key serves both for TLS and as the provider's signing key.
    const {private: key, cert} = await selfsigned.generate([{name: 'commonName', value: 'APNs mock'}], {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip: '127.0.0.1'}]}],
    });
    const requests = [];
    const server = http2.createSecureServer({key, cert}, async (request, response) => {
        const payload = await readJson(request);

        requests.push({token: request.url.replace('/3/device/', ''), headers: request.headers, payload});

        const rejection = getRejection(requests.at(-1));

        response.writeHead(rejection?.status ?? 200).end(rejection && JSON.stringify({reason: rejection.reason}));
    });

    await Promise.all([fs.writeFile(keyPath, key), fs.writeFile(certificatePath, cert), once(server.listen(0, '127.0.0.1'), 'listening')]);

    return {
        requests,
        environment: {
            APNS_URL: `https://127.0.0.1:${server.address().port}`,
            APNS_KEY_PATH: keyPath,
            APNS_KEY_ID: 'KEY0000000',
            APNS_TEAM_ID: 'TEAM000000',
            APNS_TOPIC: '',
            NODE_EXTRA_CA_CERTS: certificatePath,
        },

        async stop() {
            server.close();
            await fs.rm(directory, {recursive: true});
        },
    };
}
