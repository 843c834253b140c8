module.exports = {
    bracketSameLine: true,
    bracketSpacing: false,
    printWidth: 140,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
};
