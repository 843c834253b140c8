import {once} from 'node:events';
import net from 'node:net';
import {promisify} from 'node:util';
import {waitUntil} from './waitUntil.js';

const PREAMBLE = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n';
const CLOSING_DELIMITER = '\r\n--boundary--\r\n';
const ZERO_BLOCK = Buffer.alloc(1_000_000);

/** Starts `POST /media` on a plain socket, so that a test decides when each byte is sent. The body is chunked unless `fileBytes` is given. */
export async function startRawUpload(client, {fileBytes, idempotencyKey} = {}) {
    const {hostname, port} = new URL(client.baseUrl);
    const socket = net.connect(port, hostname).setEncoding('utf8');
    const writeToSocket = promisify(socket.write.bind(socket));
    const sendBytes = (bytes) =>
        writeToSocket(
            fileBytes ? bytes : Buffer.concat([`${bytes.length.toString(16)}\r\n`, bytes, '\r\n'].map((part) => Buffer.from(part))),
        );
    const headerLines = [
        'POST /media HTTP/1.1',
        `Host: ${hostname}`,
        'Connection: close',
        `Authorization: Bearer ${client.token}`,
        'Content-Type: multipart/form-data; boundary=boundary',
        fileBytes ? `Content-Length: ${PREAMBLE.length + fileBytes + CLOSING_DELIMITER.length}` : 'Transfer-Encoding: chunked',
        idempotencyKey && `Idempotency-Key: ${idempotencyKey}`,
    ];
    let responseText = '';

    socket.on('data', (text) => (responseText += text));
    // A write that fails rejects by itself.
    socket.on('error', () => {});
    await once(socket, 'connect');
    await writeToSocket(`${headerLines.filter(Boolean).join('\r\n')}\r\n\r\n`);
    await sendBytes(PREAMBLE);

    return {
        sendBytes,
        abort: () => socket.destroy(),

        async sendZeros(byteCount) {
            for (let sentBytes = 0; sentBytes < byteCount; sentBytes += ZERO_BLOCK.length) {
                await sendBytes(ZERO_BLOCK.subarray(0, byteCount - sentBytes));
            }
        },

        async end() {
            await sendBytes(CLOSING_DELIMITER);

            if (!fileBytes) {
                await sendBytes('');
            }
        },

        async readResponse() {
            await waitUntil(() => responseText.endsWith('}'));

            return {status: Number(responseText.split(' ')[1]), body: JSON.parse(responseText.split('\r\n\r\n')[1])};
        },
    };
}
