const MAX_BUFFERED_BYTES = 1_000_000;

/** `text` is a string or its Buffer. A peer that has stopped reading is disconnected instead, and resynchronizes when it reconnects. */
export function sendText(socket, text, {extraBufferedBytes = 0} = {}) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES + extraBufferedBytes) {
        socket.terminate();
    } else if (socket.readyState === socket.OPEN) {
        socket.send(text, {binary: false});
    }
}

/** Replaces the library's automatic pongs, which accumulate without limit for a peer that pings but does not read. */
export function respondToPings(socket) {
    socket.on('ping', (data) => socket.bufferedAmount <= MAX_BUFFERED_BYTES && socket.pong(data));
}

/** Returns the result of `schema.safeParse`. A frame that is not JSON is validated as a string. */
export function parseMessage(data, schema) {
    try {
        return schema.safeParse(JSON.parse(data));
    } catch {
        return schema.safeParse(String(data));
    }
}
