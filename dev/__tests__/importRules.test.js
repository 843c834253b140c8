import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {ESLint} from 'eslint';
import {FEATURES} from '../../server/features/index.js';
import {PROJECT_DIRECTORY} from '../paths.js';

const FORBIDDEN_IMPORTS = {
    'index.js': ['./dev/paths', './server/main', './player/main'],
    'contract/module.js': ['../src/core/module', '../server/main', '../player/main', '../dev/paths', 'core/module', 'react'],
    'server/module.js': ['../src/core/module', '../player/main', '../dev/paths', '../e2e/module', '../bench/main', '@vitrina/dev'],
    'server/platform/module.js': ['../features/index.js', '../admin/commands.js'],
    'server/platform/commands/module.js': ['../../features/auth/sessions.js', '../../../dev/paths'],
    'server/features/media/conversion/module.js': ['../../screens/pairing.js', '../../../admin/commands.js', '../../../../dev/paths'],
    'player/module.js': ['../src/core/module', '../server/main', '../dev/paths', 'react'],
    'src/core/module.js': ['app/App', '../app/App', 'infra/apiUrl', '../../dev/paths', 'react', 'react-native', 'axios', 'recoil'],
    'src/infra/module.js': ['app/App', '../../server/main', '../../dev/paths', '@react-navigation/native', 'recoil'],
    'src/app/module.js': ['infra/apiUrl', '../../dev/paths', 'axios', 'react-native-keychain', '@react-navigation/native', 'recoil'],
    'src/app/navigation/module.js': ['infra/apiUrl', 'recoil'],
    'src/app/store/module.js': ['infra/apiUrl', '@react-navigation/native'],
};

const eslint = new ESLint({cwd: PROJECT_DIRECTORY});

async function listRefusedImports(filePath, imports) {
    const [{messages}] = await eslint.lintText(imports.map((specifier) => `import '${specifier}';\n`).join(''), {filePath});

    return messages.filter(({ruleId}) => ruleId === 'no-restricted-imports').map(({line}) => imports[line - 1]);
}

/** Resolves to the subdirectories of `directory` from the lowest to the highest, and fails unless each is refused exactly the higher ones. */
async function readImportOrder(directory) {
    const entries = fs.readdirSync(path.join(PROJECT_DIRECTORY, directory), {withFileTypes: true});
    const names = entries.filter((entry) => entry.isDirectory() && entry.name !== '__tests__').map(({name}) => name);
    const formatImport = (name) => `../${name}/module.js`;
    const refusedImportsByName = {};

    for (const name of names) {
        refusedImportsByName[name] = await listRefusedImports(`${directory}/${name}/module.js`, names.map(formatImport));
    }

    names.sort((left, right) => refusedImportsByName[right].length - refusedImportsByName[left].length);
    names.forEach((name, index) =>
        assert.deepEqual(
            refusedImportsByName[name].sort(),
            names
                .slice(index + 1)
                .map(formatImport)
                .sort(),
        ),
    );

    return names;
}

for (const [filePath, forbiddenImports] of Object.entries(FORBIDDEN_IMPORTS)) {
    test(`ESLint refuses each import that crosses a boundary of ${filePath}`, async () => {
        assert.deepEqual(await listRefusedImports(filePath, ['zod', ...forbiddenImports]), forbiddenImports);
    });
}

test('ESLint orders all directories of server/platform', async () => {
    assert.equal((await readImportOrder('server/platform')).at(-1), 'commands');
});

test('ESLint orders all features, in the order of their reactions', async () => {
    const names = await readImportOrder('server/features');
    const importFeature = async (name) => (await import(`../../server/features/${name}/index.js`))[`${name}Feature`];

    assert.deepEqual(await Promise.all(names.map(importFeature)), FEATURES);
});
