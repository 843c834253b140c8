import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from 'app/__tests__/interactions';
import {buildMedia, buildPlayRecord, buildScreen} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

const operatingHours = {days: [1, 2, 3, 4, 5, 6, 7], startTime: '08:00', endTime: '18:00'};
const screens = ['Bar', 'Door', 'Terrace'].map((name) => buildScreen({name, timeZone: 'Europe/Bucharest', operatingHours}));
const [bar, , terrace] = screens;
const media = buildMedia({name: 'Ofertă'});
const buildOutage = ({id}, type, start, end) => ({screenId: id, type, startMs: Date.parse(start), endMs: end && Date.parse(end)});
const outages = [
    buildOutage(bar, 'failing', '2027-03-08T10:00Z', '2027-03-08T10:09Z'),
    buildOutage(terrace, 'offline', '2027-03-09T15:00Z', '2027-03-10T07:00Z'),
    buildOutage(terrace, 'offline', '2027-03-12T11:30Z', null),
];
const plays = [
    {...buildPlayRecord({date: '2027-03-08', screen: bar, media, plays: 40}), replacedAt: '2027-03-09T08:00:00.000Z'},
    {...buildPlayRecord({date: '2027-03-10', screen: bar, media, plays: 2}), fileRevision: 3},
];

beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-12T12:00Z'), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']}));
afterEach(() => jest.useRealTimers());

const listElements = (testID) => screen.getAllByTestId(testID);

async function openReports(data) {
    const {services} = await renderApp({data: {screens, media: [media], ...data}});

    await runAndFlush(() => fireEvent.press(screen.getByText('Reports')));

    return services.adapters.fileSharer;
}

test("Uptime ranks the screens with outages, lists one screen's in its local time, and exports them", async () => {
    const fileSharer = await openReports({outages});

    await pressControl('report-view-uptime');
    expect(screen.getByTestId('uptime-online-value')).toHaveTextContent('98.7%');
    expect(screen.getByTestId('uptime-outages-value')).toHaveTextContent('2 of 3');
    expect(listElements(/^uptime-row-/)[0]).toHaveTextContent(/Terrace.*2 outages · 2 h 30 min/);
    expect(listElements(/^uptime-row-/)[1]).toHaveTextContent(/Bar.*Not playing for 9 min/);
    expect(screen.getByTestId('uptime-notes')).toHaveTextContent(/The record begins/);

    await pressControl(`uptime-row-${terrace.id}`);
    expect(listElements('uptime-outage')[0]).toHaveTextContent(/12 Mar, 13:30 – now.*30 min/);
    expect(listElements('uptime-outage')[1]).toHaveTextContent(/9 Mar, 17:00 – 10 Mar, 09:00.*2 h/);

    await pressControl('report-export');
    await pressControl('action-outages');
    expect(fileSharer.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({
            fileName: 'vitrina-outages_terrace_2027-03-06_2027-03-12.csv',
            content: expect.stringContaining('Terrace'),
        }),
    );
});

test("a replaced file's report shows the plays of each version, and shares its proof", async () => {
    const fileSharer = await openReports({plays});

    expect(screen.getByTestId(`report-row-${media.id}`)).toHaveTextContent(/Earlier versions: 40 plays/);
    await pressControl(`report-row-${media.id}`);
    expect(screen.getByTestId('report-version-3')).toHaveTextContent(/Current file.*10 Mar · 20 s/);
    expect(screen.getByTestId('report-version-0')).toHaveTextContent(/Replaced file.*40/);

    await pressControl('report-proof');
    expect(fileSharer.shareFile).toHaveBeenCalledWith({
        fileName: 'proof-of-play_oferta_2027-03-06_2027-03-12.pdf',
        mimeType: 'application/pdf',
        encoding: 'base64',
        content: btoa('%PDF-1.3'),
    });
});
