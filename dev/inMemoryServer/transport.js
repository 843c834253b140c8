import {HttpError} from './httpError.js';
import {getRoute} from './router.js';

/** The network between a client and `handleRequest`, with the faults that a test injects. A `route` is such as "PATCH /screens/:id". */
export function createTransport({handleRequest, isReachable}) {
    const requests = [];
    const rules = [];

    function addRule(route, count, interceptRequest) {
        const rule = {route, count, interceptRequest};

        rules.push(rule);

        return () => {
            rule.count = 0;
        };
    }

    async function deliverRequest(request) {
        const route = getRoute(request);
        const rule = rules.find((other) => other.route === route && other.count > 0);
        // The copy keeps the client from sharing objects with the server.
        const getResponse = () => JSON.parse(JSON.stringify(handleRequest(request)));

        if (!isReachable()) {
            throw new Error('Server is unreachable');
        }

        requests.push({...request, route});

        if (!rule) {
            return getResponse();
        }

        rule.count -= 1;

        return rule.interceptRequest(getResponse);
    }

    /** Resolves to the response. Rejects on a network failure, or when `signal` aborts. */
    function sendRequest(request, signal) {
        const headers = Object.fromEntries(Object.entries(request.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]));

        return new Promise((resolve, reject) => {
            signal?.addEventListener('abort', () => reject(new Error('Request was aborted')));
            deliverRequest({...request, headers}).then(resolve, reject);
        });
    }

    function addHold(route, interceptRequest) {
        let releaseHold;
        const release = new Promise((resolve) => (releaseHold = resolve));

        addRule(route, 1, (getResponse) => interceptRequest(getResponse, release));

        return releaseHold;
    }

    async function axiosAdapter(config) {
        const queryEntries = Object.entries(config.params ?? {}).filter(([, value]) => value !== null && value !== undefined);
        const request = {
            method: config.method.toUpperCase(),
            path: config.url,
            query: Object.fromEntries(queryEntries.map(([name, value]) => [name, String(value)])),
            headers: config.headers.toJSON(),
            body: config.data && JSON.parse(config.data),
        };
        const {status, headers, body} = await sendRequest(request, config.signal);
        const response = {status, headers, data: body, config};

        if (!config.validateStatus(status)) {
            throw Object.assign(new Error(`Request failed with status ${status}`), {config, response});
        }

        return response;
    }

    return {
        sendRequest,
        axiosAdapter,
        /** Returns the requests received so far, as `{route, method, path, query, headers, body}`; all of them without `route`. */
        listRequests: (route) => requests.filter((request) => !route || request.route === route),
        /** Responds to the next `count` requests with the error `code`, or without it fails them on the network. Returns a function that ends it. */
        failRequest: (route, {code, details, count = 1} = {}) =>
            addRule(route, count, () => (code ? new HttpError(code, details).response : Promise.reject(new Error('Connection was reset')))),
        /** Handles the next request, and then fails it on the network. */
        dropResponse: (route) =>
            addRule(route, 1, (getResponse) => {
                getResponse();
                throw new Error('Response was lost');
            }),
        /** Delays the handling of the next request until the returned function is called. */
        holdRequest: (route) => addHold(route, (getResponse, release) => release.then(getResponse)),
        /** Handles the next request at once, and delays its response until the returned function is called. */
        holdResponse: (route) =>
            addHold(route, (getResponse, release) => {
                const response = getResponse();

                return release.then(() => response);
            }),
    };
}
