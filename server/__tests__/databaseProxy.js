import {once} from 'node:events';
import net from 'node:net';
import pg from 'pg';

/** Starts a TCP proxy on loopback in front of the test database. `url` connects through it. */
export async function startDatabaseProxy(databaseUrl) {
    const {host, port} = new pg.Client(databaseUrl);
    const upstreamAddress = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
    const links = [];
    let stallTrigger = null;
    let isStalled = false;

    const server = net.createServer({noDelay: true}, (clientSocket) => {
        const sockets = [clientSocket, net.connect({...upstreamAddress, noDelay: true})];
        const link = {sockets, isStalled};

        links.push(link);
        sockets.forEach((socket, index) => {
            socket.on('data', (bytes) => link.isStalled || sockets[1 - index].write(bytes));
            socket.on('close', () => link.isStalled || sockets[1 - index].destroy());
            // An error is followed by `close`.
            socket.on('error', () => {});
        });
        clientSocket.on('data', (bytes) => {
            if (stallTrigger && bytes.includes(stallTrigger)) {
                stallTrigger = null;
                isStalled = true;
                links.forEach((other) => (other.isStalled = true));
            }
        });
    });
    const url = new URL(databaseUrl);

    await once(server.listen(0, '127.0.0.1'), 'listening');
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', server.address().port);

    return {
        url: url.href,

        /** Once a statement that contains `text` has been forwarded, neither data nor a close crosses the proxy. */
        stallAfter: (text) => (stallTrigger = text),

        /** Lets new connections work. The stalled ones stay open and forward no data. */
        acceptConnections: () => (isStalled = false),

        stop() {
            server.close();
            links.flatMap(({sockets}) => sockets).forEach((socket) => socket.destroy());
        },
    };
}
