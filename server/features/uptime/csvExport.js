import {Readable} from 'node:stream';
import {computeOnlineRatio, formatTimeOfDay, getZonedTime} from '@vitrina/contract';
import {stringify as formatCsv} from 'csv-stringify/sync';
import {iterateInTimeSlices} from '../../platform/iterateInTimeSlices.js';
import {createCsvOptions, SCREEN_HEADINGS} from '../reports/csvExport.js';

const UPTIME_HEADINGS = {
    screenName: SCREEN_HEADINGS.screenName,
    onlinePercent: {en: 'Online when open (%)', ro: 'Online în program (%)', hu: 'Online nyitvatartáskor (%)'},
    openSec: {en: 'Seconds open', ro: 'Secunde de program', hu: 'Nyitva (mp)'},
    offlineSec: {en: 'Seconds offline', ro: 'Secunde offline', hu: 'Offline (mp)'},
    outageCount: {en: 'Outages', ro: 'Întreruperi', hu: 'Kimaradások'},
    failingSec: {en: 'Seconds not playing', ro: 'Secunde fără redare', hu: 'Lejátszás nélkül (mp)'},
    recordedSince: {en: 'Recorded since', ro: 'Înregistrat din', hu: 'Mérés kezdete'},
    screenId: SCREEN_HEADINGS.screenId,
};
const OUTAGE_HEADINGS = {
    screenName: SCREEN_HEADINGS.screenName,
    type: {en: 'Problem', ro: 'Problemă', hu: 'Hiba'},
    startedAt: {en: 'Start', ro: 'Început', hu: 'Kezdet'},
    endedAt: {en: 'End', ro: 'Sfârșit', hu: 'Vége'},
    durationSec: {en: 'Seconds in opening hours', ro: 'Secunde în program', hu: 'Nyitvatartási időben (mp)'},
    screenId: SCREEN_HEADINGS.screenId,
};
const TYPE_NAMES = {
    offline: {en: 'Offline', ro: 'Offline', hu: 'Offline'},
    failing: {en: 'Not playing', ro: 'Nu redă', hu: 'Nem játszik le'},
};

/** With a `locale`, returns the wall-clock time in `timeZone`, in the form that spreadsheets read as a date. */
function formatInstant(instant, timeZone, locale) {
    if (!instant || !locale) {
        return instant;
    }

    const {date, minuteOfDay} = getZonedTime(Date.parse(instant), timeZone);

    return `${date} ${formatTimeOfDay(minuteOfDay)}`;
}

async function* generateCsvChunks(items, listRows, options) {
    yield formatCsv([], {...options, bom: true, header: true});

    for await (const item of iterateInTimeSlices(items)) {
        yield formatCsv(listRows(item), options);
    }
}

const createCsvStream = (items, listRows, options) => Readable.from(generateCsvChunks(items, listRows, options), {objectMode: false});

/** Streams one row for each of the uptime report's `items`. */
export function createUptimeCsvStream(items, locale) {
    const percentFormat = new Intl.NumberFormat(locale ?? 'en', {maximumFractionDigits: 1});
    const createRow = (item) => ({
        ...item,
        screenName: item.name,
        onlinePercent: item.openSec > 0 ? percentFormat.format(computeOnlineRatio(item) * 100) : null,
        recordedSince: formatInstant(item.recordedSince, item.timeZone, locale),
    });

    return createCsvStream(items, (item) => [createRow(item)], createCsvOptions(UPTIME_HEADINGS, locale));
}

/** Streams one row for each outage of the uptime report's `items`. */
export function createOutageCsvStream(items, locale) {
    const listRows = ({screenId, name, timeZone, outages}) =>
        outages.map(({type, startedAt, endedAt, durationSec}) => ({
            screenName: name,
            type: locale ? TYPE_NAMES[type][locale] : type,
            startedAt: formatInstant(startedAt, timeZone, locale),
            endedAt: formatInstant(endedAt, timeZone, locale),
            durationSec,
            screenId,
        }));

    return createCsvStream(items, listRows, createCsvOptions(OUTAGE_HEADINGS, locale));
}
