/** @type {EventSocketFactory} */
export function createEventSocket({baseUrl, accessToken, onMessage, onClose, WebSocketClass = WebSocket}) {
    const socket = new WebSocketClass(`${baseUrl.replace(/^http/i, 'ws')}/events`);

    socket.onopen = () => socket.send(JSON.stringify({accessToken}));
    socket.onmessage = ({data}) => onMessage(data);
    // An error event is always followed by a close event.
    socket.onclose = ({code}) => onClose(code);

    return {
        close() {
            socket.onopen = null;
            socket.onmessage = null;
            socket.onclose = null;
            socket.close();
        },
    };
}
