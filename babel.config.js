const path = require('node:path');

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // It must come first.
        ['react-compiler', {sources: [path.join(__dirname, 'src', 'app')]}],
        ['module-resolver', {cwd: __dirname, alias: {app: './src/app', core: './src/core', infra: './src/infra'}}],
        ['transform-inline-environment-variables', {include: ['VITRINA_API_URL']}],
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
};
