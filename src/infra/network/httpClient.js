import {retryUnauthorized} from 'core/api/retryUnauthorized';
import axios from 'axios';
import {ApiError, createResponseError} from 'core/api/ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
// Android reports the exception's message. iOS reports the error's localizedDescription, in one of the app's languages.
// Conscrypt also mentions SSL for a handshake that timed out or lost its connection.
const TLS_FAILURE_PATTERN =
    /certif|tanúsítvány|chain validation|not verified|handshake failed|\b(SSL|TLS)\b(?!=| handshake (timed out|aborted))/i;
// Both platforms quote the host name, except in Android's "connect to <host>" and "end of stream on <url>".
const HOST_NAME_PATTERN = /["“„].*?["”]|(connect to|stream on) \S+/g;

/** React Native's XMLHttpRequest has no error code. It stores the platform's message as the response text of a failed request. */
function isTlsFailure({request}) {
    return TLS_FAILURE_PATTERN.test(String(request?.responseText).replace(HOST_NAME_PATTERN, ''));
}

function convertError(error, {method, path}) {
    if (axios.isCancel(error)) {
        return new ApiError({code: 'timeout', message: `${method} ${path} timed out after ${REQUEST_TIMEOUT_MS} ms`});
    }

    return error instanceof ApiError
        ? error
        : new ApiError({
              code: 'network_unavailable',
              message: `${method} ${path} received no response: ${error.message}`,
              details: {isTlsFailure: isTlsFailure(error)},
          });
}

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {CredentialSource} [options.credentialSource] Not needed for anonymous requests.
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
            const {
                status,
                data,
                request: nativeRequest,
            } = await client.request({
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

            return {status, body: data, url: nativeRequest?.responseURL};
        } catch (error) {
            throw convertError(error, request);
        } finally {
            clearTimeout(timer);
        }
    }

    return {sendRequest};
}
