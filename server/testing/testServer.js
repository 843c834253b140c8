import assert from 'node:assert/strict';
import {parseConfig} from '../config.js';
import {startServer} from '../startServer.js';
import {createApiClient} from './apiClient.js';
import {createAccountFactory} from './testAccounts.js';
import {createTestStorage} from './testStorage.js';

/** Follows the system clock until `setTime` or `advanceTime` fixes it. */
function createTestClock() {
    let fixedTimeMs = null;
    const getTimeMs = () => fixedTimeMs ?? Date.now();

    return {
        now: () => new Date(getTimeMs()),
        setTime: (instant) => (fixedTimeMs = new Date(instant).getTime()),
        advanceTime: (durationMs) => (fixedTimeMs = getTimeMs() + durationMs),
        resetTime: () => (fixedTimeMs = null),
    };
}

/** Turns a response with a missing, mistyped or undeclared field into a 500. */
async function validateResponse(request, reply, payload) {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];

    if (schema?.parse) {
        const body = JSON.parse(JSON.stringify(payload));

        assert.deepEqual(body, schema.parse(body));
    }
}

/** Starts the real server in this process, on its own database, media directory and port. `environment` overrides its variables. */
export async function startTestServer(environment = {}) {
    const storage = await createTestStorage();
    const clock = createTestClock();
    let routes;
    let server;

    async function startInstance(overrides) {
        routes = [];
        server = await startServer({
            config: parseConfig({
                ...storage.environment,
                LOG_LEVEL: 'error',
                CHROMIUM_PATH: process.env.CHROMIUM_PATH,
                ...environment,
                ...overrides,
            }),
            clock,
            configureApp(app) {
                app.addHook('onRoute', (route) => {
                    routes.push(route);
                });
                app.addHook('preSerialization', validateResponse);
            },
        });
    }

    await startInstance();

    const {url} = server;

    return {
        ...createAccountFactory(storage.database, url),
        url,
        clock,
        storage,
        routes,
        database: storage.database,
        anonymous: createApiClient(url),
        get context() {
            return server.context;
        },

        /** Restarts on the same port and data. `whileStopped` runs in between. */
        async restart(whileStopped) {
            await server.stop();
            await whileStopped?.();
            await startInstance({PORT: new URL(url).port});
        },

        async stop() {
            await server.stop();
            await storage.destroy();
        },
    };
}
