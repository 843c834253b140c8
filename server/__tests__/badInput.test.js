import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {errorResponseSchema, UNAUTHORIZED_CLOSE_CODE} from '@vitrina/contract';
import fc from 'fast-check';
import {assertApiError} from '../testing/apiClient.js';
import {openSocket} from '../testing/socketClient.js';
import {pairTestPlayer, waitForScreen} from '../testing/testPlayer.js';
import {createAccountFixture, createRouteExamples, listFields, replaceField, sendRequest, startRouteServer} from './routeExamples.js';

const SEED = 8;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const OUT_OF_RANGE_NUMBERS = [2 ** 31, 2 ** 63, 1e308, -1e308];
const IMPOSSIBLE_DATES = ['2025-02-29', '2025-13-01', '0000-01-01', '275761-01-01'];
// Compared or hashed, never stored, so any string is well-formed.
const OPAQUE_FIELDS = new Set(['password', 'currentPassword', 'newPassword', 'refreshToken', 'after']);
const SIGN_TEXT_FIELDS = ['headline', 'body', 'price', 'label', 'soldOutLabel'];
const FREE_TEXT_FIELDS = new Set([
    ...SIGN_TEXT_FIELDS,
    'name',
    'displayName',
    'deviceName',
    'token',
    'installationId',
    'batchId',
    'playerVersion',
]);

const textArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom('\0', '😀', '\ud800', "'", '"', '\\', '%', '$1', '{', ',', 'NULL', '../', ' ', '\n', '\u0301')}),
    fc.date({noInvalidDate: true}).map((date) => date.toISOString()),
    fc.uuid(),
);
const valueArbitrary = fc.oneof(
    textArbitrary,
    fc.jsonValue({maxDepth: 2}),
    fc.constantFrom(undefined, null, 0, -1, 0.5, [], {}, ...OUT_OF_RANGE_NUMBERS),
);
// A cursor is base64url JSON.
const cursorArbitrary = fc
    .array(valueArbitrary, {minLength: 2, maxLength: 3})
    .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const server = await startRouteServer();

after(() => server.stop());
server.clock.setTime(new Date());

// Refused requests change nothing, so one account serves them all.
const sharedFixture = await createAccountFixture(server);

function assertProperty(arbitrary, numRuns, checkValue) {
    return fc.assert(fc.asyncProperty(arbitrary, checkValue), {seed: SEED, numRuns, endOnFailure: true});
}

/** Returns values that are invalid in place of the valid `value`. */
function listInvalidValues({path, value}) {
    const fieldName = path.at(-1);
    const getType = (other) => Object.prototype.toString.call(other);
    const wrongTypeValues = ['7', 7, true, [[]], {a: 1}].filter((other) => getType(other) !== getType(value));

    return [
        ...(path[0] === 'body' ? wrongTypeValues : []),
        ...(OPAQUE_FIELDS.has(fieldName) ? [] : [`${value}\0`, ...(FREE_TEXT_FIELDS.has(fieldName) ? [] : ['😀'])]),
        ...(typeof value === 'number' ? OUT_OF_RANGE_NUMBERS : []),
        ...(/^\d{4}-\d\d-\d\d/.test(value) ? IMPOSSIBLE_DATES.map((date) => date + value.slice(10)) : []),
    ];
}

function assertFieldRefused({status, body}, [part, ...fieldPath], value) {
    const field = fieldPath.join('.');
    const description = `${field} = ${JSON.stringify(value)} returned ${status}: ${JSON.stringify(body.error)}`;

    assert.equal(status, part === 'params' ? 404 : 400, description);

    if (part === 'form') {
        assert.match(String(body), new RegExp(`<input id="${field}"[^>]* aria-invalid`));
    } else if (part !== 'params') {
        assert.ok(body.error.message.includes(`${field}: `), description);
    }
}

for (const [routeName, {client, requests}] of createRouteExamples(sharedFixture)) {
    if (requests.flatMap(listFields).length > 0) {
        test(`${routeName} names each invalid field`, async () => {
            for (const request of requests) {
                for (const field of listFields(request)) {
                    for (const value of listInvalidValues(field)) {
                        assertFieldRefused(await sendRequest(client, replaceField(request, field.path, value)), field.path, value);
                    }
                }
            }
        });

        test(`${routeName} has no server error for any value of a field`, async () => {
            const fixture =
                requests.some(({body}) => body) || routeName.startsWith('DELETE ') ? await createAccountFixture(server) : sharedFixture;
            const example = createRouteExamples(fixture).get(routeName);
            const arbitraries = example.requests.flatMap((request) =>
                listFields(request).map(({path}) =>
                    (path[0] === 'body' ? valueArbitrary : fc.oneof(textArbitrary, cursorArbitrary)).map((value) =>
                        replaceField(request, path, value),
                    ),
                ),
            );

            await assertProperty(fc.oneof(...arbitraries), arbitraries.length * 8, async (request) => {
                const {status, body} = await sendRequest(example.client, request);

                assert.ok(status < 500, JSON.stringify(body));

                if (status >= 400 && !request.form && !routeName.startsWith('HEAD ')) {
                    errorResponseSchema.parse(body);
                }
            });
        });
    }

    if (server.routesByName.get(routeName).schema?.headers?.shape['idempotency-key']) {
        test(`${routeName} names an invalid Idempotency-Key, and has no server error for any other`, async () => {
            const example = createRouteExamples(await createAccountFixture(server)).get(routeName);
            const [request] = example.requests;
            const sendWithKey = (key) => sendRequest(example.client, {...request, headers: {...request.headers, 'idempotency-key': key}});
            // A header value can hold only Latin-1 characters, and no NUL.
            const keyArbitrary = fc.string({unit: fc.constantFrom("'", '"', '\\', '%', '$1', '../', '\x80', '\xff'), minLength: 1});

            for (const key of ['', 'a'.repeat(256)]) {
                assertFieldRefused(await sendWithKey(key), ['headers', 'idempotency-key'], key);
            }

            assert.ok((await sendWithKey('a'.repeat(255))).status < 300);
            await assertProperty(keyArbitrary, 5, async (key) => (await sendWithKey(key)).status < 500);
        });
    }

    if (!/^(GET|HEAD|OPTIONS) /.test(routeName)) {
        test(`${routeName} refuses an oversize body and names the limit`, async () => {
            const {bodyLimit = 1_000_000} = server.routesByName.get(routeName);
            const [{params, form}] = requests;
            const response = await sendRequest(client, {routeName, params, [form ? 'form' : 'body']: {name: 'a'.repeat(bodyLimit)}});

            assertApiError(response, 413, 'body_too_large');
            assert.equal(response.body.error.message, `body must have at most ${bodyLimit} bytes`);
        });
    }
}

test('a body that is not a JSON object is refused', async () => {
    for (const {client, requests} of createRouteExamples(sharedFixture).values()) {
        for (const body of requests[0].body
            ? ['{', '[]', '7', '"text"', '{"__proto__": {}}', '['.repeat(50_000) + ']'.repeat(50_000)]
            : []) {
            assertApiError(
                await sendRequest(client, {...requests[0], body, headers: {'content-type': 'application/json'}}),
                400,
                'validation_failed',
            );
        }
    }
});

test('overlong text is refused without normalization, which takes minutes on a megabyte of combining marks', async ({mock}) => {
    const text = '\u0301\u0316'.repeat(5_000);
    const normalizeSpy = mock.method(String.prototype, 'normalize');

    assertApiError(await server.anonymous.request('POST', '/auth/login', {email: text, password: text}), 400, 'validation_failed');
    assertApiError(await sharedFixture.operator.request('POST', '/folders', {name: text}), 400, 'validation_failed');
    assert.ok(normalizeSpy.mock.calls.every((call) => call.this.length < text.length));
});

test('an invalid first message closes either socket', async () => {
    const hello = {type: 'hello', playerToken: 'unknown', playerVersion: '1.0.0', resolution: '1920x1080', accessToken: 'unknown'};
    const messageArbitrary = fc.oneof(
        fc.uint8Array(),
        fc.json(),
        fc
            .tuple(fc.constantFrom(...Object.keys(hello)), valueArbitrary)
            .map(([field, value]) => JSON.stringify({...hello, [field]: value})),
    );

    await assertProperty(messageArbitrary, 40, async (message) => {
        const sockets = await Promise.all(['/events', '/player/socket'].map((path) => openSocket(server.url, path)));

        sockets.forEach(({socket}) => socket.send(message));
        assert.equal(await sockets[0].waitForClose(), UNAUTHORIZED_CLOSE_CODE);
        assert.ok([UNAUTHORIZED_CLOSE_CODE, POLICY_VIOLATION_CLOSE_CODE].includes(await sockets[1].waitForClose()));
    });
});

test('an oversize message closes either socket', async () => {
    for (const path of ['/events', '/player/socket']) {
        const {socket, waitForClose} = await openSocket(server.url, path);

        socket.send('a'.repeat(4_097));
        assert.equal(await waitForClose(), 1009);
    }
});

test("no message of a paired player closes its socket or blocks the storing of players' reports", async () => {
    const {operator} = sharedFixture;
    const player = await pairTestPlayer(operator);
    const status = {type: 'status', resolution: '800x600', soundBlocked: true, offlineCapable: true};
    const messageArbitrary = fc.oneof(
        fc.jsonValue(),
        valueArbitrary.map((configVersion) => ({type: 'configApplied', configVersion})),
        ...Object.keys(status).map((field) => valueArbitrary.map((value) => ({...status, [field]: value}))),
    );

    await assertProperty(messageArbitrary, 150, async (message) => {
        player.sendMessage(message);
        await player.sendHeartbeat();
    });

    player.sendMessage({...status, resolution: '640x480'});
    await waitForScreen(operator, player.screen.id, ({resolution}) => resolution === '640x480');
});
