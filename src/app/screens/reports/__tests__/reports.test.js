import {fireEvent, screen, within} from '@testing-library/react-native';
import {LIMITS} from '@vitrina/contract';
import {enterText, pressControl} from 'app/__tests__/interactions';
import {buildMedia, buildPlayRecord, buildScreen} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
const screens = Array.from({length: 10}, (_, index) => buildScreen({name: `Till ${index + 1}`, timeZone}));
const menu = buildMedia({name: 'Menu'});
const deletedMedia = buildMedia({name: 'Ofertă veche'});
const deletedScreen = buildScreen({name: 'Old bar'});
const plays = [
    buildPlayRecord({date: '2027-03-01', screen: screens[0], media: menu, plays: 1_000}),
    buildPlayRecord({date: '2027-03-10', screen: deletedScreen, media: deletedMedia, plays: 1_234_512, secondsPlayed: 3_733_375}),
    ...screens.map((record, index) => buildPlayRecord({date: '2027-03-12', screen: record, media: menu, plays: 10 - index})),
];

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 2, 12, 23, 58), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']}));
afterEach(() => jest.useRealTimers());

const launchApp = () => renderApp({data: {screens, media: [menu], plays}});
const expectText = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text);
const expectPlays = (text) => expectText('report-plays-value', text);
const enterDate = (testID, date) => runAndFlush(() => fireEvent(screen.getByTestId(testID), 'change', date));
const navigateToReports = () => runAndFlush(() => fireEvent.press(screen.getByText('Reports')));

async function openReports() {
    const app = await launchApp();

    await navigateToReports();

    return app;
}

async function choosePreset(preset) {
    await pressControl('report-range');
    await pressControl(`range-${preset}`);
}

test('shows the last 7 days with exact totals, and gives a screen reader the value of each bar', async () => {
    await openReports();
    await runAndFlush(() => fireEvent(screen.getByTestId('chart'), 'layout', {nativeEvent: {layout: {width: 324}}}));

    expectText('report-range', 'Last 7 days6–12 Mar');
    expectPlays('1,234,567');
    expectText('report-time', 'Time on screen1,037 hand 12 min 5 s');
    expect(screen.getAllByTestId('chart-bar')).toHaveLength(7);
    expect(screen.getByRole('img', {name: 'Thursday, 11 Mar, 0 plays, 0 s'})).toBeTruthy();
    expect(screen.getByRole('img', {name: 'Friday, 12 Mar, 55 plays, 9 min 10 s'})).toBeTruthy();
});

test('a custom range shows its error inline, and applies at up to 366 days', async () => {
    await openReports();
    await pressControl('report-range');

    await enterDate('range-from', '2027-03-13');
    expectText('range-error', 'The end date must be on or after the start date.');
    await enterDate('range-from', '2026-03-11');
    expectText('range-error', 'Choose a range of at most 366 days.');
    expect(screen.getByTestId('range-apply')).toBeDisabled();

    await enterDate('range-from', '2026-03-12');
    await pressControl('range-apply');
    expectText('report-range', 'Custom range12 Mar 2026 – 12 Mar 2027');
    expectPlays('1,235,567');
});

test('the previous figures stay, marked as pending, until those of the new range arrive', async () => {
    const {server} = await openReports();
    const releaseRequest = server.holdRequest('GET /reports/summary');

    await choosePreset('today');
    expectText('report-pending', 'Updating the report…');
    expect(screen.queryByTestId('report-plays')).toBeNull();
    expect(screen.getByTestId('report-plays', {includeHiddenElements: true})).toBeTruthy();

    await runAndFlush(releaseRequest);
    expect(screen.queryByTestId('report-pending')).toBeNull();
    expectPlays('55');
});

test('a range that fails to load shows Retry in place of the previous figures', async () => {
    const {server} = await openReports();

    server.failRequest('GET /reports/summary', {code: 'internal_error'});
    await choosePreset('today');
    expect(screen.queryByTestId('report-plays', {includeHiddenElements: true})).toBeNull();

    await pressControl('retry');
    expectPlays('55');
});

test('filters by deleted screens and media, from a row or the picker, and clears each filter', async () => {
    await openReports();

    await pressControl(`report-row-${menu.id}`);
    expectPlays('55');
    await pressControl('report-filter-screens');
    await enterText('picker-search', 'old');
    await pressControl(`option-${deletedScreen.id}`);
    expectText('report-filter-screens', 'Old bar');
    expectText('empty-state', /Clear a filter or choose other dates\./);

    await pressControl('report-filter-media');
    await pressControl(`report-row-${deletedMedia.id}`);
    await pressControl('report-filter-screens');
    expectPlays('1,234,512');
    await choosePreset('today');
    expectText('report-filter-media', 'Ofertă veche');
});

test('"See all" searches every screen, and a press filters by it', async () => {
    await openReports();
    expect(within(screen.getByTestId('report-ranking-screens')).getAllByTestId(/^report-row/)).toHaveLength(5);

    await pressControl('report-all-screens');
    await enterText('picker-search', 'till 9');
    await pressControl(`report-row-${screens[8].id}`);
    expectPlays('2');
});

test.each([
    ['within 15 s', () => runAndFlush(() => jest.advanceTimersByTimeAsync(15_000))],
    ['at an export', () => pressControl('report-export')],
])('an open report shows new plays %s', async (_, triggerUpdate) => {
    const {server} = await openReports();

    server.plays.push(buildPlayRecord({date: '2027-03-12', screen: deletedScreen, media: menu, plays: 13}));
    await triggerUpdate();
    await runAndFlush();
    expectPlays('1,234,580');
});

test("presets include today on a screen whose date is ahead of the phone's", async () => {
    const nextDateScreen = buildScreen({timeZone: 'Pacific/Kiritimati'});
    const nextDatePlay = buildPlayRecord({date: '2027-03-13', screen: nextDateScreen, media: menu, plays: 100});

    await renderApp({data: {screens: [...screens, nextDateScreen], media: [menu], plays: [...plays, nextDatePlay]}});
    await navigateToReports();
    expectText('report-range', 'Last 7 days7–13 Mar');
    await choosePreset('today');
    expectPlays('155');
    await pressControl(`report-row-${nextDateScreen.id}`);
    expectText('report-range', 'Today13 Mar');
    expectPlays('100');
});

test('the default report moves to the new date at midnight', async () => {
    const {server} = await openReports();

    server.plays.push(buildPlayRecord({date: '2027-03-13', screen: screens[0], media: menu}));
    await runAndFlush(() => jest.advanceTimersByTimeAsync(120_000));
    await runAndFlush();
    expectText('report-range', 'Last 7 days7–13 Mar');
    expectPlays('1,234,568');
});

test.each([
    [12, 'Last 7 days6–12 Mar'],
    [14, 'Saved report6–12 Mar'],
])('the default report opens offline on %d March without having been opened before', async (dayOfMonth, expectedRangeText) => {
    const {device, relaunchApp} = await launchApp();

    await relaunchApp(() => {
        jest.setSystemTime(new Date(2027, 2, dayOfMonth, 23, 59));
        device.setConnected(false);
    });
    await navigateToReports();

    expectText('report-range', expectedRangeText);
    expectText('report-outdated', /23:58/);
    expectPlays('1,234,567');
    expect(screen.getByTestId('report-export')).toBeDisabled();
});

test('exports the filtered rows under a name with the filter and the range', async () => {
    const {services} = await openReports();

    await pressControl(`report-row-${deletedMedia.id}`);
    await pressControl('report-export');
    expect(services.adapters.fileSharer.shareFile).toHaveBeenCalledWith({
        fileName: 'vitrina-plays_oferta-veche_2027-03-06_2027-03-12.csv',
        mimeType: 'text/csv',
        encoding: 'utf8',
        content: expect.stringMatching(/^\ufeff.*\r\n.*Ofertă veche.*$/),
    });
});

test.each([
    ['times out says so', () => runAndFlush(() => jest.advanceTimersByTime(15_000)), 'The export took too long'],
    ['outlives the page is discarded', () => pressControl('page-back'), 'Vitrina'],
])('an export that %s', async (_, interruptExport, expectedText) => {
    const {server, services} = await openReports();
    const releaseResponse = server.holdResponse('GET /reports/plays.csv');

    await pressControl('report-export');
    await interruptExport();
    await runAndFlush(releaseResponse);

    expect(screen.getByText(expectedText)).toBeTruthy();
    expect(services.adapters.fileSharer.shareFile).not.toHaveBeenCalled();
});

test('an export over the row limit says how to narrow it', async () => {
    const {server, services} = await openReports();

    Array.from({length: LIMITS.reportExportRows}).forEach(() => server.plays.push(plays[1]));
    await pressControl('report-export');
    expect(screen.getByText(/up to 100,000 rows.*Choose fewer days/)).toBeTruthy();
    expect(services.adapters.fileSharer.shareFile).not.toHaveBeenCalled();

    await pressControl('dialog-confirm');
    expect(screen.getByTestId('range-sheet')).toBeTruthy();
});
