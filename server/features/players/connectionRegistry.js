/** This process's player connections, indexed by token hash and by screen id. Several tabs of one browser share both. */
export function createConnectionRegistry() {
    const connections = new Set();
    const connectionsByKey = new Map();
    const findConnections = (key) => connectionsByKey.get(key) ?? [];

    return {
        connections,
        findConnections,

        /** Ignores a connection that has closed. */
        indexConnection(connection, key) {
            if (connections.has(connection)) {
                connectionsByKey.set(key, findConnections(key).concat(connection));
            }
        },

        removeConnection(connection) {
            connections.delete(connection);

            for (const key of [connection.tokenHash, connection.screenId]) {
                const otherConnections = findConnections(key).filter((other) => other !== connection);

                if (otherConnections.length > 0) {
                    connectionsByKey.set(key, otherConnections);
                } else {
                    connectionsByKey.delete(key);
                }
            }
        },
    };
}
