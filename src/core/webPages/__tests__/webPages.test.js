import {nameSchema, normalizeWebUrl} from '@vitrina/contract';
import fc from 'fast-check';
import {describeDisplay} from '../describeDisplay';
import {suggestPageName} from '../suggestPageName';

test.each([
    ['Example.com/menu ', 'Menu – example.com'],
    ['https://www.example.com:8443/?day=1#top', 'example.com'],
    ['example.com/lunch-menu_2027.html?ref=a/b', 'Lunch menu 2027 – example.com'],
    ['example.com/%C8%99edin%C8%9Be/hu/', 'Ședințe – example.com'],
    ['example.com/étlap/index.php', 'Étlap – example.com'],
    ['example.com/events/3f9a77c1d2', 'Events – example.com'],
    ['example.com/50%', 'example.com'],
    ['http://example.com', ''],
    ['exam', ''],
])('suggestPageName(%j) is %j', (address, expectedName) => {
    expect(suggestPageName(address)).toBe(expectedName);
});

test('suggests a valid name exactly for a valid address', () => {
    const addresses = fc.oneof(
        fc.webUrl({withQueryParameters: true, withFragments: true, authoritySettings: {withIPv6: true, withPort: true}}),
        fc.string({size: 'large'}).map((text) => `example.com${text}`),
    );

    fc.assert(
        fc.property(addresses, (address) => nameSchema.safeParse(suggestPageName(address)).success === 'url' in normalizeWebUrl(address)),
        {seed: 1, numRuns: 500},
    );
});

test.each([
    [{status: 'failed'}, null],
    [{status: 'processing'}, {mode: 'preparing', reason: 'preparing'}],
    [{updatePending: true}, {mode: 'preparing', reason: 'preparing'}],
    [{displayMode: 'live'}, {mode: 'live', reason: 'live'}],
    [{}, {mode: 'snapshot', reason: 'framingRefused'}],
    [{hideOverlays: true}, {mode: 'snapshot', reason: 'overlaysHidden'}],
    [{failureCode: 'page_timeout'}, {mode: 'snapshot', reason: 'outdated'}],
])('describeDisplay with %j is %j', (fields, expectedDisplay) => {
    expect(describeDisplay({status: 'ready', displayMode: 'snapshot', ...fields})).toEqual(expectedDisplay);
});
