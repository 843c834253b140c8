import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ESLint} from 'eslint';
import {PROJECT_DIRECTORY} from '../paths.js';

const FORBIDDEN_IMPORTS = {
    'index.js': ['./dev/paths', './server/main', './player/main'],
    'contract/module.js': ['../src/core/module', '../server/main', '../player/main', '../dev/paths', 'core/module', 'react'],
    'server/module.js': ['../src/core/module', '../player/main', '../dev/paths', '../e2e/module', '../bench/main', '@vitrina/dev'],
    'player/module.js': ['../src/core/module', '../server/main', '../dev/paths', 'react'],
    'src/core/module.js': ['app/App', '../app/App', 'infra/apiUrl', '../../dev/paths', 'react', 'react-native', 'axios', 'recoil'],
    'src/infra/module.js': ['app/App', '../../server/main', '../../dev/paths', '@react-navigation/native', 'recoil'],
    'src/app/module.js': ['infra/apiUrl', '../../dev/paths', 'axios', 'react-native-keychain', '@react-navigation/native', 'recoil'],
    'src/app/navigation/module.js': ['infra/apiUrl', 'recoil'],
    'src/app/store/module.js': ['infra/apiUrl', '@react-navigation/native'],
};

const eslint = new ESLint({cwd: PROJECT_DIRECTORY});

for (const [filePath, forbiddenImports] of Object.entries(FORBIDDEN_IMPORTS)) {
    test(`ESLint refuses each import that crosses a boundary of ${filePath}`, async () => {
        const imports = ['zod', ...forbiddenImports];
        const [{messages}] = await eslint.lintText(imports.map((specifier) => `import '${specifier}';\n`).join(''), {filePath});
        const refusedImports = messages.filter(({ruleId}) => ruleId === 'no-restricted-imports').map(({line}) => imports[line - 1]);

        assert.deepEqual(refusedImports, forbiddenImports);
    });
}
