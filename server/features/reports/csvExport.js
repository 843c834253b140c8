import {Readable} from 'node:stream';
import {stringify as formatCsv} from 'csv-stringify/sync';
import {getPlayRecordSortKey, readPlayRecords} from './reportQueries.js';

const ROWS_PER_QUERY = 2_000;
// Excel splits a CSV file at its region's list separator.
const DELIMITERS = {en: ',', ro: ';', hu: ';'};

export const SCREEN_HEADINGS = {
    screenName: {en: 'Screen', ro: 'Ecran', hu: 'Kijelző'},
    screenId: {en: 'Screen ID', ro: 'ID ecran', hu: 'Kijelző azonosítója'},
};

const PLAY_HEADINGS = {
    date: {en: 'Date', ro: 'Data', hu: 'Dátum'},
    screenName: SCREEN_HEADINGS.screenName,
    mediaName: {en: 'Media', ro: 'Fișier media', hu: 'Médiafájl'},
    plays: {en: 'Plays', ro: 'Redări', hu: 'Lejátszások'},
    secondsPlayed: {en: 'Seconds on screen', ro: 'Secunde pe ecran', hu: 'Lejátszási idő (mp)'},
    screenId: SCREEN_HEADINGS.screenId,
    mediaId: {en: 'Media ID', ro: 'ID fișier media', hu: 'Médiafájl azonosítója'},
};

export function createCsvOptions(headingsByField, locale) {
    return {
        columns: Object.entries(headingsByField).map(([key, headings]) => ({key, header: locale ? headings[locale] : key})),
        delimiter: DELIMITERS[locale ?? 'en'],
        record_delimiter: 'windows',
        escape_formulas: true,
        // A spreadsheet from another region splits at the other delimiter, even inside quotes, so a formula can also start there.
        cast: {string: (text) => text.replace(/[,;](?="*[=+@-])/g, "$&'")},
        quoted_match: /[,;]/,
    };
}

async function* generateCsvChunks(database, filter, options) {
    let afterKey;

    do {
        const records = await readPlayRecords(database, filter, {afterKey, rowCount: ROWS_PER_QUERY});

        // Excel reads a file as UTF-8 only when it starts with a byte order mark.
        yield formatCsv(records, {...options, bom: !afterKey, header: !afterKey});
        afterKey = records.length === ROWS_PER_QUERY && getPlayRecordSortKey(records.at(-1));
    } while (afterKey);
}

/** Streams the PlayRecords of `filter`. It queries page by page, so a slow download holds no database connection. */
export function createCsvStream(database, filter, locale) {
    return Readable.from(generateCsvChunks(database, filter, createCsvOptions(PLAY_HEADINGS, locale)), {objectMode: false});
}
