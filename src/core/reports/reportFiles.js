import {normalizeSearchText} from '@vitrina/contract';

const MAX_SLUG_LENGTH = 40;

/**
 * Resolves to `{extension, mimeType, encoding, content}`.
 *
 * @param {'plays' | 'uptime' | 'outages' | 'proof'} exportName
 */
export async function downloadReportFile(api, exportName, query) {
    if (exportName === 'proof') {
        const encoding = 'base64';

        return {
            extension: 'pdf',
            mimeType: 'application/pdf',
            encoding,
            content: await api.getReportFile('proof.pdf', {...query, encoding}),
        };
    }

    const text = await api.getReportFile(`${exportName}.csv`, exportName === 'plays' ? {...query, bounded: true} : query);

    // XMLHttpRequest can drop the byte order mark when it decodes a response. Without one, Excel does not read the file as UTF-8.
    return {extension: 'csv', mimeType: 'text/csv', encoding: 'utf8', content: text.replace(/^\ufeff?/, '\ufeff')};
}

function createSlug(name) {
    return normalizeSearchText(name)
        .replace(/[^a-z0-9]+/g, '-')
        .slice(0, MAX_SLUG_LENGTH)
        .replace(/^-|-$/g, '');
}

/** Returns an ASCII name such as "vitrina-plays_lobby_2027-01-01_2027-01-07.csv". */
export function createReportFileName(names, {from, to}, extension) {
    return `${[...names.map(createSlug), from, to !== from && to].filter(Boolean).join('_')}.${extension}`;
}
