import {normalizeSearchText} from '@vitrina/contract';

const MAX_SLUG_LENGTH = 40;

/** XMLHttpRequest can drop the byte order mark when it decodes a response. Without one, Excel does not read the file as UTF-8. */
export async function downloadPlaysCsv(api, query) {
    return (await api.getPlaysCsv({...query, bounded: true})).replace(/^\ufeff?/, '\ufeff');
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
