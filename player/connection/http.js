const REQUEST_TIMEOUT_MS = 30_000;

/** The timeout also covers reading the response body. */
export function fetchWithTimeout(url, options) {
    const controller = new AbortController();

    setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

    return fetch(url, {...options, signal: controller.signal});
}

/**
 * Resolves to the response text. Rejects with an error that has `status` at any status but `expectedStatus`, because a captive portal
 * responds with 200 to a request that never reached the server.
 */
async function postRequest(path, {playerToken, contentType = 'application/json', body, expectedStatus = 204}) {
    const headers = {'Content-Type': contentType, ...(playerToken && {Authorization: `Bearer ${playerToken}`})};
    const response = await fetchWithTimeout(path, {method: 'POST', headers, body});
    const text = await response.text();

    if (response.status !== expectedStatus) {
        throw Object.assign(new Error(`POST ${path} responded with status ${response.status}: ${text}`), {status: response.status});
    }

    return text;
}

export async function postRegistration(playerInfo) {
    return JSON.parse(await postRequest('/player/register', {body: JSON.stringify(playerInfo), expectedStatus: 201}));
}

export function postPlayBatch(playerToken, batch) {
    return postRequest('/player/plays', {playerToken, body: JSON.stringify(batch)});
}

export function postFinalPlayBatch(playerToken, batch) {
    return postRequest('/player/final-plays', {body: JSON.stringify({...batch, playerToken})});
}

export function postScreenshot(playerToken, jpegBlob) {
    return postRequest('/player/screenshot', {playerToken, contentType: jpegBlob.type, body: jpegBlob});
}
