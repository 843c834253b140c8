import {parseArgs} from 'node:util';
import {LOCALES} from '@vitrina/contract';
import {FLOWS} from './flows/index.js';

export const HEIGHT_BY_WIDTH = {320: 640, 390: 844, 1024: 768};

const VALUES_BY_FILTER = {flow: Object.keys(FLOWS), width: Object.keys(HEIGHT_BY_WIDTH), locale: LOCALES, scheme: ['light', 'dark']};

export const USAGE = [
    'Usage: npm run screenshots -- [options]',
    '',
    'Writes pictures and contact sheets to screenshots/. Each filter takes a comma-separated list, and defaults to every value.',
    ...Object.entries(VALUES_BY_FILTER).map(([name, values]) => `  --${name.padEnd(13)}${values.join(',')}`),
    '  --skip-checks  Do not look for horizontal overflow and axe-core violations.',
    '  --readme       Only rewrite the README pictures in docs/images/.',
].join('\n');

function parseFilter(name, text) {
    const allowedValues = VALUES_BY_FILTER[name];
    const values = text?.split(',') ?? allowedValues;
    const unknownValue = values.find((value) => !allowedValues.includes(value));

    if (unknownValue !== undefined) {
        throw new Error(`--${name} must be any of ${allowedValues.join(', ')}, got "${unknownValue}"`);
    }

    return values;
}

/** Throws on an unknown option or filter value. */
export function parseOptions() {
    const {values} = parseArgs({
        options: {
            ...Object.fromEntries(Object.keys(VALUES_BY_FILTER).map((name) => [name, {type: 'string'}])),
            'skip-checks': {type: 'boolean'},
            readme: {type: 'boolean'},
            help: {type: 'boolean'},
        },
    });

    return {
        flowNames: parseFilter('flow', values.flow),
        widths: parseFilter('width', values.width).map(Number),
        locales: parseFilter('locale', values.locale),
        colorSchemes: parseFilter('scheme', values.scheme),
        skipsChecks: values['skip-checks'],
        writesReadmeStrips: values.readme,
        showsHelp: values.help,
    };
}
