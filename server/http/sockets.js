const MAX_BUFFERED_BYTES = 1_000_000;

/** Sends a JSON text frame. A peer that has stopped reading is disconnected instead, and catches up when it reconnects. */
export function sendText(socket, text, {isFinal = true, extraBufferedBytes = 0} = {}) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES + extraBufferedBytes) {
        socket.terminate();
    } else {
        socket.send(text, {binary: false, fin: isFinal});
    }
}

/** Returns the parsed message, or undefined when `data` is not JSON that matches `schema`. */
export function parseMessage(data, schema) {
    try {
        return schema.parse(JSON.parse(data));
    } catch {
        return undefined;
    }
}
