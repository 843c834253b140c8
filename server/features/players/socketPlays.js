/** Passes a `plays` message to the reports, and acknowledges it once stored. Ignores one that arrives before the previous one is done. */
export async function receivePlays({localEvents, logger}, connection, batch) {
    if (connection.isStoringPlays || !connection.screenId) {
        return;
    }

    connection.isStoringPlays = true;

    try {
        const [isStored] = await localEvents.emitEvent('playsReceived', {tokenHash: Buffer.from(connection.tokenHash, 'hex'), batch});

        if (isStored) {
            connection.sendMessage({type: 'playsAck', batchId: batch.batchId});
        }
    } catch (error) {
        logger.warn({err: error}, 'Could not store plays');
    }

    connection.isStoringPlays = false;
}
