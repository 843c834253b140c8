import {ERROR_STATUSES, LOCALES, MEDIA_FAILURE_CODES, webPageRequestSchema} from '@vitrina/contract';
import {createI18n} from '../createI18n';
import {getErrorMessage, getFieldErrors, getMediaFailureMessage} from '../errorMessages';

const {t} = createI18n('en');

test.each([
    [{code: 'forbidden', status: 403, message: 'role must be operator'}, "You don't have permission for this."],
    [{code: 'plan_expired', status: 402, message: 'Your {{plan}} has expired.'}, 'Your {{plan}} has expired.'],
    [new TypeError('undefined is not a function'), 'Something went wrong. Try again.'],
    [{code: 'rate_limited', details: {retryAfterSec: 61}}, 'Too many attempts. Try again in 2 min.'],
    [{code: 'file_too_large'}, 'This file is over the limit of 500\u00a0MB.'],
    [{code: 'limit_exceeded', details: {limitName: 'folderDepth', limit: 10}}, 'Folders can be nested up to 10 levels deep.'],
    [{code: 'limit_exceeded', details: {limitName: 'unknownLimit', limit: 5000}}, "You've reached the limit of 5,000."],
    [{code: 'quota_exceeded', details: {freeBytes: 9_990_000}}, expect.stringContaining('9.9\u00a0MB free')],
])('getErrorMessage translates %j', (error, expectedMessage) => {
    expect(getErrorMessage(t, error)).toEqual(expectedMessage);
});

test.each(LOCALES)('no %s error message has an unfilled placeholder', (locale) => {
    const i18n = createI18n(locale);
    const messages = [
        ...Object.keys(ERROR_STATUSES).map((code) => getErrorMessage(i18n.t, {code, details: {limit: 1}})),
        ...[...MEDIA_FAILURE_CODES, 'unknown_code'].map((code) => getMediaFailureMessage(i18n.t, code)),
    ];

    expect(messages.filter((message) => /{{|NaN|undefined|errors\./.test(message))).toEqual([]);
});

test('getFieldErrors gives one message per invalid field', () => {
    const parseResult = webPageRequestSchema.safeParse({type: 'image', url: 'http://example.com', name: 'a'.repeat(121)});

    expect(getFieldErrors(t, parseResult)).toEqual({
        type: 'Check this value.',
        url: 'Only addresses that start with https:// can be shown.',
        name: 'Use at most 120 characters.',
    });
});
