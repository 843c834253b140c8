import {Readable} from 'node:stream';
import {stringify as formatCsv} from 'csv-stringify/sync';
import {getPlayRecordSortKey, readPlayRecords} from './reportQueries.js';

const ROWS_PER_QUERY = 2_000;
const CSV_OPTIONS = {
    columns: ['date', 'screenName', 'mediaName', 'plays', 'secondsPlayed', 'screenId', 'mediaId'],
    record_delimiter: 'windows',
    escape_formulas: true,
    // Romanian and Hungarian spreadsheets also split cells at a semicolon.
    quoted_match: ';',
};

async function* generateCsvChunks(database, filter) {
    let afterKey;

    do {
        const records = await readPlayRecords(database, filter, {afterKey, rowCount: ROWS_PER_QUERY});

        // Excel reads a file as UTF-8 only when it starts with a byte order mark.
        yield formatCsv(records, {...CSV_OPTIONS, bom: !afterKey, header: !afterKey});
        afterKey = records.length === ROWS_PER_QUERY && getPlayRecordSortKey(records.at(-1));
    } while (afterKey);
}

/** Streams the PlayRecords of `filter`. It queries page by page, so a slow download holds no database connection. */
export function createCsvStream(database, filter) {
    return Readable.from(generateCsvChunks(database, filter), {objectMode: false});
}
