import {createResponseError, isTransientError} from 'core/api/ApiError';

const error = {code: 'quota_exceeded', message: 'Quota exceeded', details: {freeBytes: 5}};

test.each([{error}, JSON.stringify({error})])('reads the error body %p', (body) => {
    expect(createResponseError(409, body)).toMatchObject({...error, status: 409});
});

test.each([
    [401, 'unauthorized', false],
    [403, 'forbidden', false],
    [404, 'invalid_response', true],
    [413, 'body_too_large', false],
    [429, 'rate_limited', true],
    [502, 'service_unavailable', true],
])("a proxy's page with status %d becomes %s", (status, code, isTransient) => {
    const apiError = createResponseError(status, '<html></html>');

    expect([apiError.code, isTransientError(apiError)]).toEqual([code, isTransient]);
});
