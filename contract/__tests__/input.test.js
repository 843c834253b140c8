import {
    createNameSortKey,
    createSearchMatcher,
    emailSchema,
    getItemDurationRange,
    isPlayerOutdated,
    isStorageLow,
    nameSchema,
    newEmailSchema,
    normalizeSearchText,
    pairingCodeSchema,
    reportQuerySchema,
    resolveLocale,
    scheduleSchema,
    timeZoneSchema,
    webUrlSchema,
} from '../index.js';

const SCHEMAS = {
    emailSchema,
    nameSchema,
    newEmailSchema,
    pairingCodeSchema,
    reportQuerySchema,
    scheduleSchema,
    timeZoneSchema,
    webUrlSchema,
};
const SCHEDULE = {days: [1], startTime: '08:00', endTime: '20:00'};

test.each([
    ['pairingCodeSchema', ' ab12 ', 'AB12'],
    ['emailSchema', ' Ana@Example.COM ', 'ana@example.com'],
    ['emailSchema', 'ana@example,com', 'ana@example,com'],
    ['newEmailSchema', " Ana.O'Neil+tv@Mail.Example.COM ", "ana.o'neil+tv@mail.example.com"],
    ['newEmailSchema', 'Ștefan@kávézó.hu', 'ștefan@kávézó.hu'],
    ['nameSchema', ' Cafe\u0301\nmenu 🍰 ', 'Café menu 🍰'],
    ['nameSchema', '🍰'.repeat(120), '🍰'.repeat(120)],
    ['timeZoneSchema', ' europe/bucharest', 'Europe/Bucharest'],
    ['timeZoneSchema', 'Europe/Kyiv', 'Europe/Kyiv'],
    ['webUrlSchema', 'Example.com/menu ', 'https://example.com/menu'],
    ['webUrlSchema', 'HTTPS://Example.com:8443/Daily Menu?Day=1', 'https://example.com:8443/Daily%20Menu?Day=1'],
    ['webUrlSchema', 'example.com:8443', 'https://example.com:8443'],
    ['webUrlSchema', 'kávézó.hu/étlap', 'https://kávézó.hu/étlap'],
    ['webUrlSchema', 'https://intranet/menu', 'https://intranet/menu'],
    ['scheduleSchema', {...SCHEDULE, days: [5, 1, 5]}, {...SCHEDULE, days: [1, 5], startDate: null, endDate: null}],
    ['reportQuerySchema', {from: '2027-01-01', to: '2028-01-01'}, {from: '2027-01-01', to: '2028-01-01'}],
])('%s normalizes %j', (schemaName, input, expected) => {
    expect(SCHEMAS[schemaName].parse(input)).toEqual(expected);
});

test.each([
    ['pairingCodeSchema', 'ab1', 'pairing_code_format'],
    ['pairingCodeSchema', 'ab-1', 'pairing_code_format'],
    ['emailSchema', 'ana', 'email_invalid'],
    ...[
        'ana',
        'ana@example',
        'ana@example,com',
        'ana@mail.example,com',
        'ana@example.',
        'ana@.com',
        'ana@example..com',
        'ana,pop@example.com',
        'mailto:ana@example.com',
        '<ana@example.com>',
        '\u200bana@example.com',
    ].map((email) => ['newEmailSchema', email, 'email_invalid']),
    ['nameSchema', '  ', 'name_required'],
    ['nameSchema', 'a'.repeat(121), 'name_too_long'],
    ['nameSchema', 'a\u0000', 'invalid_characters'],
    ['nameSchema', 'a\ud800', 'invalid_characters'],
    ['timeZoneSchema', 'Europe/Atlantis', 'time_zone_unknown'],
    ['webUrlSchema', 'http://example.com', 'url_not_https'],
    ['webUrlSchema', 'file:///menu.html', 'url_not_https'],
    ['webUrlSchema', 'menu', 'url_invalid'],
    ['webUrlSchema', 'https://ana:secret@example.com', 'url_invalid'],
    ['webUrlSchema', 'https://example.com/'.padEnd(2049, 'a'), 'url_too_long'],
    ['scheduleSchema', {...SCHEDULE, days: []}, 'days_required'],
    ['scheduleSchema', {...SCHEDULE, endTime: '08:00'}, 'end_time_equals_start'],
    ['scheduleSchema', {...SCHEDULE, startDate: '2027-01-02', endDate: '2027-01-01'}, 'end_date_before_start'],
    ['reportQuerySchema', {from: '2027-01-01', to: '2028-01-02'}, 'range_too_long'],
])('%s refuses case %#', (schemaName, input, expectedReason) => {
    expect(SCHEMAS[schemaName].safeParse(input).error.issues[0].params.reason).toBe(expectedReason);
});

test('search ignores case, accents and word order', () => {
    const matchesQuery = createSearchMatcher(' ORA  sedinta');

    expect(['Ședință óra', 'Ședință'].map((name) => matchesQuery(normalizeSearchText(name)))).toEqual([true, false]);
});

test('sort keys order names naturally', () => {
    const sortKeys = ['bar', 'Étterem', 'Lobby', 'Till 2', 'till 10'].map(createNameSortKey);

    expect([...sortKeys].sort()).toEqual(sortKeys);
});

test('resolveLocale falls back to English', () => {
    expect(['ro-MD', 'HU_hu', 'de-DE', undefined].map((languageTag) => resolveLocale(languageTag))).toEqual(['ro', 'hu', 'en', 'en']);
});

test('isPlayerOutdated compares by semver', () => {
    expect(['1.9.0', '1.10.0', '2.0', 'unknown'].map((version) => isPlayerOutdated(version, '1.10.0'))).toEqual([true, false, false, true]);
});

test('storage is low from exactly 90 %', () => {
    expect([899, 900].map((storageUsedBytes) => isStorageLow({storageUsedBytes, storageQuotaBytes: 1000}))).toEqual([false, true]);
});

test('item durations depend on the media type', () => {
    expect(getItemDurationRange({type: 'video', durationSec: 2.2})).toEqual({minSec: 1, maxSec: 3, defaultSec: 3});
    expect(getItemDurationRange({type: 'image', durationSec: null})).toEqual({minSec: 1, maxSec: 3600, defaultSec: 10});
});
