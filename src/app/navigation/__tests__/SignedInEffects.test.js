import {screen} from '@testing-library/react-native';
import {renderApp, runAndFlush} from '../../../../dev/testing/renderApp';

afterEach(() => jest.useRealTimers());

test('a request that gets no response in 15 s shows a toast, which closes by itself', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});

    const {server, relaunchApp} = await renderApp();

    await relaunchApp(() => server.holdRequest('GET /dashboard'));
    await runAndFlush(() => jest.advanceTimersByTime(15_000));
    expect(screen.getByTestId('toast')).toHaveTextContent('The server took too long to answer. Try again.');

    await runAndFlush(() => jest.advanceTimersByTime(10_000));
    expect(screen.queryByTestId('toast')).toBeNull();
});
