import assert from 'node:assert/strict';
import {test} from 'node:test';
import {globSync} from 'tinyglobby';
import {PROJECT_DIRECTORY} from '../../paths.js';
import {readProjectFile} from '../projectPaths.js';

const FLOW_ID_PATTERN = /^ *id: '?(.+?)'?$/gm;
const LITERAL_ID_PATTERN = /testID(?:="|: '| = ')([\w-]+)/g;
const TEMPLATE_PREFIX_PATTERN = /testID(?:=\{|: )`([\w-]+)-\$\{/g;

function listFiles(pattern) {
    return globSync(pattern, {cwd: PROJECT_DIRECTORY, ignore: ['**/__tests__/**']});
}

function listMatches(text, pattern) {
    return Array.from(text.matchAll(pattern), ([, capturedText]) => capturedText);
}

test('every id in the Maestro flows is a testID in src/', () => {
    const [sourceText, flowText] = ['src/**/*.js', '.maestro/**/*.yaml'].map((pattern) =>
        listFiles(pattern)
            .map((filePath) => readProjectFile(filePath))
            .join('\n'),
    );
    const literalIds = new Set(listMatches(sourceText, LITERAL_ID_PATTERN));
    const templatePrefixes = new Set(listMatches(sourceText, TEMPLATE_PREFIX_PATTERN));
    const flowIds = listMatches(flowText, FLOW_ID_PATTERN);

    /** A composed id is `<prefix>-<value>`, where the value is a wildcard, a string of the source or, after a literal id, a number. */
    function isComposedId(id) {
        const [, prefix, value] = /^(.+)-([^-]+)$/.exec(id) ?? [];

        return templatePrefixes.has(prefix)
            ? value === '.*' || new RegExp(`\\b${value}[':]`).test(sourceText)
            : literalIds.has(prefix) && /^\d+$/.test(value);
    }

    assert.notEqual(flowIds.length, 0);
    assert.deepEqual(
        flowIds.filter((id) => !literalIds.has(id) && !isComposedId(id)),
        [],
    );
});
