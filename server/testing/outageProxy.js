import {once} from 'node:events';
import net from 'node:net';

/** Starts a TCP proxy to `targetPort` on the loopback interface. */
export async function startOutageProxy(targetPort) {
    const sockets = new Set();
    let mode = 'forward';

    function forwardData(source, destination) {
        sockets.add(source);
        source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
        source.on('error', () => destination.destroy());
        source.on('close', () => {
            sockets.delete(source);
            destination.end();
        });
    }

    const resetConnections = () => sockets.forEach((socket) => socket.destroy());
    const server = net.createServer({noDelay: true}, (clientSocket) => {
        if (mode === 'reset') {
            clientSocket.destroy();

            return;
        }

        const targetSocket = net.connect({host: '127.0.0.1', port: targetPort, noDelay: true});

        forwardData(clientSocket, targetSocket);
        forwardData(targetSocket, clientSocket);
    });

    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        port: server.address().port,

        /** @param {'reset' | 'stall'} outageMode Until `operation` settles, connections are closed, or stay open and transfer nothing. */
        async runDuringOutage(outageMode, operation) {
            mode = outageMode;

            if (mode === 'reset') {
                resetConnections();
            }

            try {
                return await operation();
            } finally {
                resetConnections();
                mode = 'forward';
            }
        },

        stop() {
            resetConnections();
            server.close();
        },
    };
}
