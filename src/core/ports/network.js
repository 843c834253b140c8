/**
 * @typedef {object} Credentials
 * @property {string} accessToken
 * @property {string} userId
 */

/**
 * @typedef {object} CredentialSource
 * @property {() => ?Credentials} getCredentials Null when no session is stored.
 * @property {(rejectedCredentials: Credentials) => Promise<Credentials>} refreshCredentials Call it after a 401. Concurrent calls share one
 *     request. Rejects with `unauthorized` when the session of `rejectedCredentials` has ended.
 */

/**
 * @typedef {object} HttpRequest
 * @property {string} method
 * @property {string} path
 * @property {object} [query] Null and undefined values are omitted.
 * @property {object} [body]
 * @property {Object<string, string | undefined>} [headers]
 * @property {boolean} [isAnonymous] Adds no access token, and a 401 triggers no refresh.
 * @property {boolean} [isReadOnly] A POST that changes nothing, and so has no Write-Epoch.
 * @property {'json' | 'text'} [responseType]
 */

/**
 * @typedef {object} HttpClient
 * @property {(request: HttpRequest) => Promise<{status: number, body: *, url?: string}>} sendRequest Resolves for 2xx; `url` is the address
 *     after redirects. Rejects with an ApiError otherwise.
 */

/** @typedef {(options: {baseUrl: string, credentialSource: CredentialSource}) => HttpClient} HttpClientFactory */

/**
 * Opens one connection to `/events`. No callback runs after `close`.
 *
 * @callback EventSocketFactory
 * @param {object} options
 * @param {string} options.baseUrl The server's http or https address.
 * @param {string} options.accessToken
 * @param {(text: string) => void} options.onMessage
 * @param {(closeCode: number) => void} options.onClose
 * @returns {{close: () => void}}
 */
