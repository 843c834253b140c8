import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ERROR_STATUSES, LOCALES, MEDIA_FAILURE_CODES, ROLES_BY_ACTION} from '@vitrina/contract';
import {TRANSLATIONS} from '../translations';

const ROOT_DIRECTORY = path.join(__dirname, '../../../..');
const CLIENT_ERROR_CODES = ['timeout', 'network_unavailable', 'invalid_response'];
const PLURAL_SUFFIX = /_(one|few|other)$/;

function flattenEntries(value, key) {
    return typeof value === 'string'
        ? [[key, value]]
        : Object.entries(value).flatMap(([name, child]) => flattenEntries(child, `${key}.${name}`));
}

function listEntries(locale) {
    return Object.entries(TRANSLATIONS).flatMap(([area, translations]) => flattenEntries(translations[locale], area));
}

/** Omits `count`, which a plural form may spell out as a word. */
function listPlaceholders(text) {
    const names = Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => name);

    return [...new Set(names)].filter((name) => name !== 'count').sort();
}

/** Returns the first capture group of each match of `pattern` in the shipped modules under `directory`. */
function findInSources(directory, pattern) {
    return readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true})
        .filter((filePath) => filePath.endsWith('.js') && !/__tests__|node_modules/.test(filePath))
        .flatMap((filePath) => [...readFileSync(path.join(ROOT_DIRECTORY, directory, filePath), 'utf8').matchAll(pattern)])
        .map(([, capture]) => capture);
}

const allKeys = LOCALES.flatMap(listEntries).map(([key]) => key);
const englishTexts = new Map(listEntries('en'));

function findUndefinedKeys(keys) {
    expect(keys).not.toHaveLength(0);

    return keys.filter((key) => !englishTexts.has(key) && !englishTexts.has(`${key}_other`));
}

describe.each(LOCALES)('%s', (locale) => {
    const entries = listEntries(locale);

    test('defines every key and plural form', () => {
        const {pluralCategories} = new Intl.PluralRules(locale).resolvedOptions();
        const texts = new Map(entries);
        const expectedKeys = new Set(
            allKeys.flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))),
        );

        expect([...expectedKeys].filter((key) => !texts.get(key))).toEqual([]);
    });

    test('has the placeholders of the English text', () => {
        const mismatchedEntries = entries.filter(([key, text]) => {
            const englishText = englishTexts.get(key.replace(/_few$/, '_other')) ?? text;

            return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
        });

        expect(mismatchedEntries).toEqual([]);
    });

    test('has no cedilla, no substitute for ő or ű and no typographic apostrophe', () => {
        expect(entries.filter(([, text]) => /[şţõôû’]/i.test(text))).toEqual([]);
    });
});

test('every literal key in src/ is defined', () => {
    const calledKeys = findInSources('src', /\bt\(\s*'([^']+)'/g);
    const quotedKeys = findInSources('src/app', new RegExp(`'((?:${Object.keys(TRANSLATIONS).join('|')})(?:\\.\\w+)+)'`, 'g'));

    expect(findUndefinedKeys([...calledKeys, ...quotedKeys.filter((key) => !(key in ROLES_BY_ACTION))])).toEqual([]);
});

test('every key matches a literal or a template in src/app/', () => {
    const keyPatterns = findInSources('src/app', /['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)['`]/g).map(
        (template) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+')}$`),
    );
    const keys = [...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));

    expect(keys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('every error code and media failure code is translated', () => {
    expect(findUndefinedKeys([...Object.keys(ERROR_STATUSES), ...CLIENT_ERROR_CODES].map((code) => `errors.codes.${code}`))).toEqual([]);
    expect(findUndefinedKeys(MEDIA_FAILURE_CODES.map((code) => `errors.mediaFailures.${code}`))).toEqual([]);
});

test('every validation reason in contract/ is translated', () => {
    const reasons = findInSources('contract', /(?:describeIssue\(\s*|reason: )'(\w+)'/g);

    expect(findUndefinedKeys(reasons.map((reason) => `errors.validation.${reason}`))).toEqual([]);
});

test.each(LOCALES)('the common texts, such as Cancel and Undo, differ in %s wherever they differ in English', (locale) => {
    const entries = listEntries(locale).filter(([key]) => key.startsWith('common.') && !PLURAL_SUFFIX.test(key));
    const collisions = entries.filter(([key, text]) =>
        entries.some(([otherKey, otherText]) => text === otherText && englishTexts.get(key) !== englishTexts.get(otherKey)),
    );

    expect(collisions).toEqual([]);
});
