const MAX_BUFFERED_BYTES = 1_000_000;
// RFC 6455, section 5.2.
const FINAL_TEXT_FRAME = 0x81;
const LENGTH_MARKER_16_BITS = 126;
const LENGTH_MARKER_64_BITS = 127;

/** Returns whether `socket` accepts a message. A peer that has stopped reading is disconnected, and catches up when it reconnects. */
function prepareSocket(socket, extraBufferedBytes = 0) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES + extraBufferedBytes) {
        socket.terminate();
    }

    return socket.readyState === socket.OPEN;
}

export function sendText(socket, text, {extraBufferedBytes} = {}) {
    if (prepareSocket(socket, extraBufferedBytes)) {
        socket.send(text);
    }
}

function createFrameHeader(payloadBytes) {
    if (payloadBytes < LENGTH_MARKER_16_BITS) {
        return [FINAL_TEXT_FRAME, payloadBytes];
    }

    const getLengthByte = (byteIndex) => Math.floor(payloadBytes / 256 ** byteIndex) % 256;

    return payloadBytes < 2 ** 16
        ? [FINAL_TEXT_FRAME, LENGTH_MARKER_16_BITS, getLengthByte(1), getLengthByte(0)]
        : [FINAL_TEXT_FRAME, LENGTH_MARKER_64_BITS, ...[7, 6, 5, 4, 3, 2, 1, 0].map(getLengthByte)];
}

/**
 * Returns the chunks of one text frame that holds `prefixText` and then `sharedBuffer`, which is not copied. ws can share a buffer between
 * different messages only as a second fragment, and those take a quarter longer to deliver.
 */
export function createTextFrame(prefixText, sharedBuffer) {
    const prefixBytes = Buffer.byteLength(prefixText);
    const header = createFrameHeader(prefixBytes + sharedBuffer.length);
    const firstChunk = Buffer.allocUnsafe(header.length + prefixBytes);

    firstChunk.set(header);
    firstChunk.write(prefixText, header.length);

    return [firstChunk, sharedBuffer];
}

/** Sends the result of createTextFrame. Without compression ws writes its own frames synchronously, so messages stay in order. */
export function sendFrame(socket, tcpSocket, frame, {extraBufferedBytes} = {}) {
    if (prepareSocket(socket, extraBufferedBytes)) {
        tcpSocket.cork();
        frame.forEach((chunk) => tcpSocket.write(chunk));
        tcpSocket.uncork();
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
