import {createI18n} from '../createI18n';
import {createFormatters} from '../useFormatters';

// Local times, so that the results do not depend on the time zone.
const NOW = '2027-01-07T22:30';

test.each([
    ['en', 'formatNumber', [48_210], '48,210'],
    ['ro', 'formatNumber', [48_210], '48.210'],
    ['en', 'formatCompactNumber', [950], '950'],
    ['en', 'formatCompactNumber', [1_240], '1.2k'],
    ['en', 'formatCompactNumber', [31_400], '31k'],
    ['en', 'formatCompactNumber', [999_600], '1M'],
    ['en', 'formatPercent', [0.684], '68%'],
    ['en', 'formatBytes', [0], '0\u00a0B'],
    ['en', 'formatBytes', [500_000_000], '500\u00a0MB'],
    ['en', 'formatBytes', [999_999_999], '1\u00a0GB'],
    ['hu', 'formatBytes', [4_600_000_000], '4,6\u00a0GB'],
    ['en', 'formatDuration', [0], '0 s'],
    ['en', 'formatDuration', [64], '1 min 4 s'],
    ['en', 'formatDuration', [3_599.6], '1 h'],
    ['hu', 'formatDuration', [3_664], '1 ó 1 p 4 mp'],
    ['en', 'formatRoundedDuration', [20], '20 s'],
    ['en', 'formatRoundedDuration', [7_510], '2 h 5 min'],
    ['en', 'formatRoundedDuration', [3_733_900], '1,037 h'],
    ['en', 'formatClockDuration', [24], '0:24'],
    ['en', 'formatClockDuration', [3_723], '1:02:03'],
    ['en', 'formatTimestamp', ['2027-01-07T00:05', NOW], '00:05'],
    ['en', 'formatTimestamp', ['2027-01-06T23:59', NOW], '6 Jan, 23:59'],
    ['hu', 'formatDate', ['2026-12-30T12:00', NOW], '2026. dec. 30.'],
    ['ro', 'formatDay', ['2027-01-06T23:59', NOW], 'Ieri'],
    ['en', 'formatRelativeTime', ['2027-01-07T22:35', NOW], 'just now'],
    ['en', 'formatRelativeTime', ['2027-01-07T22:22', NOW], '8 min ago'],
    ['ro', 'formatRelativeTime', ['2027-01-07T20:00', NOW], 'acum 2 ore'],
    ['ro', 'formatRelativeTime', ['2027-01-07T02:00', NOW], 'acum 20 de ore'],
    ['en', 'formatRelativeTime', ['2027-01-06T23:00', NOW], 'yesterday'],
    ['hu', 'formatRelativeTime', ['2027-01-04T23:00', NOW], '3 napja'],
    ['en', 'formatCalendarDate', ['2027-01-01', NOW], '1 Jan'],
    ['en', 'formatCalendarRange', ['2027-01-07', '2027-01-07', NOW], '7 Jan'],
    ['en', 'formatCalendarRange', ['2027-01-01', '2027-01-07', NOW], '1–7 Jan'],
    ['hu', 'formatCalendarRange', ['2027-01-01', '2027-01-07', NOW], 'jan. 1–7.'],
    ['en', 'formatCalendarRange', ['2027-01-28', '2027-02-03', NOW], '28 Jan – 3 Feb'],
    ['en', 'formatCalendarRange', ['2026-12-28', '2027-01-03', NOW], '28 Dec 2026 – 3 Jan 2027'],
    ['en', 'formatWeekday', [7], 'Sun'],
    ['ro', 'formatWeekday', [2, 'wide'], 'marți'],
])('%s %s%j is "%s"', (locale, formatterName, args, expectedText) => {
    expect(createFormatters({locale, t: createI18n(locale).t})[formatterName](...args)).toBe(expectedText);
});
