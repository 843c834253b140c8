import {createNotificationBatcher} from 'core/primitives/notificationBatcher';
import {createEmitter} from 'core/primitives/observable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createConnectedListener() {
    const {connectListener, startBatching} = createNotificationBatcher(1_000);
    const {emit, subscribe} = createEmitter();
    const listener = jest.fn();

    return {emit, listener, startBatching, disconnect: connectListener(subscribe, listener)};
}

test('while batching, a stream of notifications is delivered once per interval', () => {
    const {emit, listener, startBatching} = createConnectedListener();

    startBatching();

    for (let elapsedMs = 0; elapsedMs < 3_000; elapsedMs += 100) {
        emit();
        jest.advanceTimersByTime(100);
    }

    expect(listener).toHaveBeenCalledTimes(3);
});

test('stopping delivers the pending notification, and later ones at once', () => {
    const {emit, listener, startBatching} = createConnectedListener();
    const stopBatching = startBatching();

    emit();
    expect(listener).not.toHaveBeenCalled();

    stopBatching();
    expect(listener).toHaveBeenCalledTimes(1);

    emit();
    expect(listener).toHaveBeenCalledTimes(2);
    expect(jest.getTimerCount()).toBe(0);
});

test('a disconnected listener gets no pending notification', () => {
    const {emit, listener, startBatching, disconnect} = createConnectedListener();
    const stopBatching = startBatching();

    emit();
    disconnect();
    stopBatching();
    emit();
    expect(listener).not.toHaveBeenCalled();
});
