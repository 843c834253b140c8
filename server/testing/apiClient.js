import assert from 'node:assert/strict';

/**
 * An HTTP client for tests. `request` resolves to `{status, headers, body}` for any status. `get`, `post`, `put`, `patch` and `delete`
 * resolve to the body and fail on an error status. A plain object or array is sent as JSON, and any other body as it is.
 */
export function createApiClient(baseUrl, token) {
    const client = {
        baseUrl,
        token,

        async request(method, path, body, {headers, signal} = {}) {
            const isJson = Array.isArray(body) || body?.constructor === Object;
            const response = await fetch(new URL(path, client.baseUrl), {
                method,
                signal,
                duplex: 'half',
                redirect: 'manual',
                headers: {
                    ...(client.token && {authorization: `Bearer ${client.token}`}),
                    ...(isJson && {'content-type': 'application/json'}),
                    ...headers,
                },
                body: isJson ? JSON.stringify(body) : body,
            });
            const bytes = Buffer.from(await response.arrayBuffer());
            const hasJson = bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');

            return {status: response.status, headers: response.headers, body: hasJson ? JSON.parse(bytes) : bytes};
        },

        /** Resolves to the items of every page of a list. */
        async listAll(path, limit = 1_000) {
            const url = new URL(path, client.baseUrl);
            const items = [];
            let page;

            url.searchParams.set('limit', limit);

            do {
                page = await client.get(url.href);
                items.push(...page.items);
                url.searchParams.set('cursor', page.nextCursor);
            } while (page.nextCursor);

            return items;
        },
    };

    for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
        client[method.toLowerCase()] = async (path, ...args) => {
            const {status, body} = await client.request(method, path, ...args);

            if (status >= 400) {
                assert.fail(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
            }

            return body;
        };
    }

    return client;
}

/** Resolves to a client with the fields `credentials` and `session`, and `signIn()` to replace an expired token. */
export async function createSignedInClient(baseUrl, credentials) {
    const client = Object.assign(createApiClient(baseUrl), {
        credentials,

        async signIn() {
            client.session = await client.post('/auth/login', credentials);
            client.token = client.session.accessToken;

            return client;
        },
    });

    return client.signIn();
}

export function assertApiError(response, expectedStatus, expectedCode) {
    assert.deepEqual({status: response.status, code: response.body.error?.code}, {status: expectedStatus, code: expectedCode});
}
