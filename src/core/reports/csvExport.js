import {LIMITS, normalizeSearchText} from '@vitrina/contract';

const BYTE_ORDER_MARK = '\ufeff';
const BYTE_ORDER_MARK_PATTERN = /^\ufeff/;
const HEADER_LINE_PATTERN = /^.*\r\n/;
// About 650 kB, which a 0.5 Mbit/s connection delivers within the request timeout.
const MAX_ROWS_PER_REQUEST = 5_000;
const MAX_SLUG_LENGTH = 40;

/** Groups consecutive dates into ranges of at most MAX_ROWS_PER_REQUEST rows. A date with more rows gets a range of its own. */
function splitIntoRanges(days) {
    const ranges = [];
    let rangeRowCount = Infinity;

    for (const {date, rowCount} of days) {
        if (rangeRowCount + rowCount > MAX_ROWS_PER_REQUEST) {
            ranges.push({from: date});
            rangeRowCount = 0;
        }

        ranges[ranges.length - 1].to = date;
        rangeRowCount += rowCount;
    }

    return ranges;
}

async function downloadParts(api, query, signal) {
    const {days} = await api.countPlayRecords(query);

    if (days.reduce((total, {rowCount}) => total + rowCount, 0) > LIMITS.reportExportRows) {
        return {status: 'tooLarge'};
    }

    const ranges = days.length > 0 ? splitIntoRanges(days) : [query];
    // XMLHttpRequest can drop the byte order mark when it decodes a response. Without one, Excel does not read the file as UTF-8.
    const parts = [BYTE_ORDER_MARK];

    for (let rangeIndex = 0; rangeIndex < ranges.length && !signal.aborted; rangeIndex += 1) {
        const text = await api.getPlaysCsv({...query, ...ranges[rangeIndex]});

        parts.push(text.replace(rangeIndex === 0 ? BYTE_ORDER_MARK_PATTERN : HEADER_LINE_PATTERN, ''));
    }

    return {status: 'downloaded', text: parts.join('')};
}

/**
 * Downloads the CSV of `query`. `tooLarge` means more than LIMITS.reportExportRows rows. Rejects with any ApiError other than a timeout.
 *
 * @returns {Promise<{status: 'downloaded', text: string} | {status: 'tooLarge' | 'timeout' | 'aborted'}>}
 */
export async function downloadPlaysCsv(api, query, signal) {
    const [{value, reason: error}] = await Promise.allSettled([downloadParts(api, query, signal)]);

    if (signal.aborted) {
        return {status: 'aborted'};
    }

    if (error && error.code !== 'timeout') {
        throw error;
    }

    return value ?? {status: 'timeout'};
}

function createSlug(name) {
    return normalizeSearchText(name)
        .replace(/[^a-z0-9]+/g, '-')
        .slice(0, MAX_SLUG_LENGTH)
        .replace(/^-|-$/g, '');
}

/** Returns an ASCII name such as "vitrina-plays_lobby_2027-01-01_2027-01-07.csv". */
export function createCsvFileName(names, {from, to}) {
    return `${[...names.map(createSlug), from, to !== from && to].filter(Boolean).join('_')}.csv`;
}
