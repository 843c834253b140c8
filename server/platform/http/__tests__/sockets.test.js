import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import WebSocket, {WebSocketServer} from 'ws';
import {createTextFrame, sendFrame, sendText} from '../sockets.js';

test('a frame arrives whole and in order at each boundary of its length field, and is not sent after a close', async (context) => {
    const server = new WebSocketServer({host: '127.0.0.1', port: 0});

    context.after(() => server.close());
    await once(server, 'listening');

    const [actualTexts, expectedTexts] = [[], []];
    const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`).on('message', (data, isBinary) =>
        actualTexts.push(isBinary ? data : String(data)),
    );
    const [socket, {socket: tcpSocket}] = await once(server, 'connection');
    const prefixText = 'ș😀';

    for (const payloadBytes of [6, 125, 126, 127, 65_535, 65_536, 200_000]) {
        const sharedBuffer = Buffer.alloc(payloadBytes - Buffer.byteLength(prefixText), 'a');

        sendText(socket, String(payloadBytes));
        sendFrame(socket, tcpSocket, createTextFrame(prefixText, sharedBuffer));
        expectedTexts.push(String(payloadBytes), prefixText + sharedBuffer);
    }

    socket.close();

    const {bytesWritten} = tcpSocket;

    sendFrame(socket, tcpSocket, createTextFrame(prefixText, Buffer.from('a')));
    assert.equal(tcpSocket.bytesWritten, bytesWritten);
    await once(client, 'close');
    assert.deepEqual(actualTexts, expectedTexts);
});
