import {once} from 'node:events';
import http from 'node:http';
import {pipeline} from 'node:stream';
import {RequestFilteringHttpAgent} from 'request-filtering-agent';
import {isAddressAllowed} from './addressRule.js';

const HTTPS_PORT = 443;

/** Nothing is fetched without TLS. A site that redirects through an http URL gets its https equivalent. */
function respondToPlainRequest(request, response) {
    // After a certificate error, Chromium probes for a captive portal. The probe is handled here, so that it reaches no third party.
    if (request.url.endsWith('/generate_204')) {
        response.writeHead(204).end();
    } else {
        response.writeHead(307, {location: request.url.replace(/^http:/, 'https:')}).end();
    }
}

/**
 * Starts a loopback HTTP proxy for one render. It checks the address that it then connects to, so a second DNS answer cannot evade the
 * rule. `blockedHosts` collects the hosts that it refused, in the form of `URL.hostname`.
 */
export async function startFilteringProxy(allowedHosts) {
    const blockedHosts = new Set();
    const sockets = new Set();
    const server = http.createServer(respondToPlainRequest);

    function openTunnel(request, clientSocket, head) {
        const targetUrl = URL.parse(`https://${request.url}`);

        if (!targetUrl) {
            clientSocket.destroy();

            return;
        }

        function filterAddress(address) {
            const isAllowed = isAddressAllowed({host: targetUrl.hostname, address}, allowedHosts);

            if (!isAllowed) {
                blockedHosts.add(targetUrl.hostname);
            }

            return isAllowed;
        }

        // The filter replaces the agent's own rule for private addresses, which has no exceptions by name.
        const agent = new RequestFilteringHttpAgent({allowPrivateIPAddress: true, filter: filterAddress});
        const targetSocket = agent.createConnection({
            host: targetUrl.hostname.replace(/[[\]]/g, ''),
            port: Number(targetUrl.port || HTTPS_PORT),
        });

        targetSocket.once('connect', () => clientSocket.write('HTTP/1.1 200 Connection Established\r\n\r\n'));
        clientSocket.unshift(head);
        pipeline(clientSocket, targetSocket, () => {});
        pipeline(targetSocket, clientSocket, () => targetSocket.destroy());
    }

    server.on('connect', openTunnel);
    server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        blockedHosts,

        stop() {
            server.close();
            sockets.forEach((socket) => socket.destroy());
        },
    };
}
