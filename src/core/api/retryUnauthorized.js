/**
 * Resolves to `response`, unless its status is 401: it then refreshes the credentials and resolves to the response of one more request.
 *
 * @param {{status: number}} response
 * @param {object} options
 * @param {?Credentials} options.credentials Those of the first request. A request without credentials is not repeated.
 * @param {CredentialSource} options.credentialSource
 * @param {(credentials: Credentials) => Promise<{status: number}>} options.resendRequest
 */
export async function retryUnauthorized(response, {credentials, credentialSource, resendRequest}) {
    return response.status === 401 && credentials ? resendRequest(await credentialSource.refreshCredentials(credentials)) : response;
}
