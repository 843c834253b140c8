import {LIMITS, normalizeSearchText} from '@vitrina/contract';

const BYTE_ORDER_MARK = '\ufeff';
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

/** Resolves to the CSV text of `query`, or to null when it has more than LIMITS.reportExportRows rows. */
export async function downloadPlaysCsv(api, query) {
    const {days} = await api.countPlayRecords(query);

    if (days.reduce((total, {rowCount}) => total + rowCount, 0) > LIMITS.reportExportRows) {
        return null;
    }

    const [firstRange, ...otherRanges] = splitIntoRanges(days);
    const firstPart = await api.getPlaysCsv({...query, ...firstRange});
    // XMLHttpRequest drops the byte order mark when it decodes the response. Without one, Excel does not read the file as UTF-8.
    const parts = firstPart.startsWith(BYTE_ORDER_MARK) ? [firstPart] : [BYTE_ORDER_MARK, firstPart];

    for (const range of otherRanges) {
        const text = await api.getPlaysCsv({...query, ...range});
        const headerLength = text.indexOf('\n') + 1;

        parts.push(text.slice(headerLength));
    }

    return parts.join('');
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
