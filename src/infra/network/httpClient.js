import {retryUnauthorized} from 'core/api/retryUnauthorized';
import axios from 'axios';
import {ApiError, createResponseError} from 'core/api/ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

function convertError(error, {method, path}) {
    if (axios.isCancel(error)) {
        return new ApiError({code: 'timeout', message: `${method} ${path} timed out after ${REQUEST_TIMEOUT_MS} ms`});
    }

    return error instanceof ApiError
        ? error
        : new ApiError({code: 'network_unavailable', message: `${method} ${path} received no response: ${error.message}`});
}

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {CredentialSource} options.credentialSource
 * @param {Function} [options.adapter] An axios adapter. Defaults to the platform's.
 * @returns {HttpClient}
 */
export function createHttpClient({baseUrl, credentialSource, adapter}) {
    const client = axios.create({baseURL: baseUrl, adapter, validateStatus: () => true});

    client.interceptors.request.use((config) => {
        if (config.sessionCredentials) {
            config.headers.setAuthorization(`Bearer ${config.sessionCredentials.accessToken}`);
        }

        return config;
    });

    client.interceptors.response.use((response) =>
        retryUnauthorized(response, {
            credentials: response.config.isRetry ? null : response.config.sessionCredentials,
            credentialSource,
            resendRequest: (sessionCredentials) => client.request({...response.config, sessionCredentials, isRetry: true}),
        }),
    );

    async function sendRequest(request) {
        // The `timeout` option of axios is indistinguishable from a network error on Android.
        const abortController = new AbortController();
        const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);

        try {
            const {status, data} = await client.request({
                method: request.method,
                url: request.path,
                params: request.query,
                data: request.body,
                headers: request.headers,
                responseType: request.responseType,
                signal: abortController.signal,
                sessionCredentials: request.isAnonymous ? null : credentialSource.getCredentials(),
            });

            if (status >= 300) {
                throw createResponseError(status, data);
            }

            return {status, body: data};
        } catch (error) {
            throw convertError(error, request);
        } finally {
            clearTimeout(timer);
        }
    }

    return {sendRequest};
}
