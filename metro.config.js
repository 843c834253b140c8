const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.VITRINA_API_URL?.trim() ?? '';

/** Throws unless `apiUrl` is a base URL with one of `schemes`. */
function validateApiUrl(buildType, schemes) {
    const hasScheme = schemes.some((scheme) => apiUrl.startsWith(scheme));

    if (!hasScheme || !URL.canParse(apiUrl) || /[\s?#@]/.test(apiUrl)) {
        throw new Error(
            `VITRINA_API_URL must start with ${schemes.join(' or ')} in a ${buildType} build and have no credentials, query or fragment, ` +
                `as in https://signs.example.com; got "${apiUrl}". See docs/building-for-phones.md.`,
        );
    }
}

/** Metro calls this once per bundle, before it transforms the first module. */
async function getTransformOptions(entryPoints, options, getDependenciesOf) {
    if (!options.dev) {
        validateApiUrl('release', ['https://']);
    } else if (apiUrl) {
        validateApiUrl('debug', ['http://', 'https://']);
    }

    return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
}

module.exports = mergeConfig(defaultConfig, {
    // Babel inlines VITRINA_API_URL, and Metro's cache key does not cover the environment.
    cacheVersion: `${defaultConfig.cacheVersion}:${apiUrl}`,
    transformer: {getTransformOptions},
});
