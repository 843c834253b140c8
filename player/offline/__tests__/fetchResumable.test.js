import {fetchResumable} from '../fetchResumable.js';

/** Each call of fetch gets the next of `replies`. After its `text`, a reply closes, fails or stays idle until it is aborted. */
function mockReplies(replies) {
    return jest.spyOn(global, 'fetch').mockImplementation(async (_, {signal}) => {
        const {status, headers, text = '', ending = 'close'} = replies.shift() ?? {ending: 'fail'};
        const endings = {
            close: async () => {},
            fail: () => Promise.reject(new TypeError('Network error')),
            idle: () => new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
        };

        async function* generateBody() {
            if (text) {
                yield new TextEncoder().encode(text);
            }

            await endings[ending]();
        }

        return status ? new Response(generateBody(), {status, headers: {'Content-Type': 'video/mp4', ...headers}}) : endings[ending]();
    });
}

async function downloadText({signal} = new AbortController()) {
    const resultPromise = fetchResumable('/files/a.mp4', {signal})
        .then(async (blob) => `${blob.type} ${await blob.text()}`)
        .catch(({message}) => message);

    await jest.runAllTimersAsync();

    return resultPromise;
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}));
afterEach(() => jest.restoreAllMocks());

test('continues from the last byte after a failed connection, an idle one and a server error', async () => {
    const fetchMock = mockReplies([
        {status: 200, text: 'ab', ending: 'fail'},
        {ending: 'idle'},
        {status: 206, text: 'cd', ending: 'idle'},
        {status: 502},
        {status: 206, text: 'ef'},
    ]);

    expect(await downloadText()).toBe('video/mp4 abcdef');
    expect(fetchMock.mock.calls.map(([, {headers}]) => headers.Range)).toEqual([undefined, 'bytes=2-', 'bytes=2-', 'bytes=4-', 'bytes=4-']);
});

test('continues a body that closes before its Content-Length', async () => {
    mockReplies([
        {status: 200, text: 'ab', headers: {'Content-Length': '4'}},
        {status: 206, text: 'cd'},
    ]);

    expect(await downloadText()).toBe('video/mp4 abcd');
});

test.each([
    ['the file is missing', [{status: 404}], /status 404/],
    ['a portal responds with its page', [{status: 200, text: 'Sign in', headers: {'Content-Type': 'text/html'}}], /and type text\/html/],
    ['the body is empty', [{status: 200}], /Network error/],
    ['the body exceeds its Content-Length', [{status: 200, text: 'abc', headers: {'Content-Length': '2'}}], /more than its Content-Length/],
    ['the first request gets no response', [{ending: 'idle'}], /Aborted/],
    [
        'a proxy ignores the range',
        [
            {status: 200, text: 'ab', ending: 'fail'},
            {status: 200, text: 'abcd'},
        ],
        /expected 206/,
    ],
    ['the network stays down', [{status: 200, text: 'ab', ending: 'fail'}], /Network error/],
])('fails when %s', async (_, replies, expectedMessage) => {
    mockReplies(replies);

    expect(await downloadText()).toMatch(expectedMessage);
});

test.each(['idle', 'fail'])('sends no request after an abort that follows the ending "%s"', async (ending) => {
    const controller = new AbortController();
    const fetchMock = mockReplies([{status: 200, text: 'ab', ending}]);

    setTimeout(() => controller.abort(), 100);

    expect(await downloadText(controller)).toMatch(/Aborted|Network error/);
    expect(fetchMock).toHaveBeenCalledTimes(1);
});
