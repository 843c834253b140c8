import {postFinalPlayBatch, postPlayBatch, postRegistration, postScreenshot} from '../http.js';

const REQUESTS = {
    postPlayBatch: () => postPlayBatch('token', {batchId: '1', plays: []}),
    postFinalPlayBatch: () => postFinalPlayBatch('token', {batchId: '1', plays: []}),
    postScreenshot: () => postScreenshot('token', new Blob([], {type: 'image/jpeg'})),
};

function mockResponse(body, status) {
    jest.spyOn(global, 'fetch').mockResolvedValue(new Response(body, {status}));
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}));
afterEach(() => jest.useRealTimers());

test.each(Object.keys(REQUESTS))("%s does not take a captive portal's page for the server's confirmation", async (name) => {
    mockResponse('<h1>Hotel Wi-Fi</h1>', 200);
    await expect(REQUESTS[name]()).rejects.toMatchObject({status: 200});

    mockResponse(null, 204);
    await expect(REQUESTS[name]()).resolves.toBe('');
});

test('postRegistration resolves to the registration', async () => {
    mockResponse('{"pairingCode": "ABC234"}', 201);
    await expect(postRegistration({})).resolves.toEqual({pairingCode: 'ABC234'});
});
