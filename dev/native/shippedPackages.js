import {readFileSync} from 'node:fs';
import {resolveProjectPath} from './projectPaths.js';

export const LICENSES_PATH = resolveProjectPath('src/app/screens/about/licenses.json');

// Dependencies that run only at build time or in Node.js. checkReleaseBundles.js fails if a bundle contains one.
const UNSHIPPED_PACKAGE_PATTERNS = [
    /^@(babel\/(?!runtime$)|expo\/|jridgewell\/|types\/)/,
    /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
    /^(babel-plugin-.*|commander|convert-source-map|hermes-compiler|metro-source-map|patch-package|react-devtools-core|tinyglobby|ws|yargs)$/,
    /^(follow-redirects|form-data|https-proxy-agent)$/,
];

/** Returns the sorted `name@version` of each third-party package that the app's dependencies reach in package-lock.json. */
export function listShippedPackages() {
    const {packages} = JSON.parse(readFileSync(resolveProjectPath('package-lock.json'), 'utf8'));
    const locations = new Set(['', 'contract']);

    function resolveLocation(parentLocation, name) {
        const location = `${parentLocation && `${parentLocation}/`}node_modules/${name}`;

        return location in packages || !parentLocation
            ? location
            : resolveLocation(parentLocation.slice(0, Math.max(0, parentLocation.lastIndexOf('/node_modules/'))), name);
    }

    // The loop also visits the locations that it adds.
    for (const location of locations) {
        Object.keys(packages[location].dependencies ?? {})
            .filter((name) => !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name)))
            .forEach((name) => locations.add(resolveLocation(location, name)));
    }

    const ids = [...locations]
        .filter((location) => location.includes('node_modules/') && !packages[location].link)
        .map((location) => `${location.split('node_modules/').at(-1)}@${packages[location].version}`);

    return [...new Set(ids)].sort();
}

/** Returns the names of the packages in `modulePaths` that licenses.json lacks. */
export function findUnlistedPackages(modulePaths) {
    const listedNames = new Set(JSON.parse(readFileSync(LICENSES_PATH, 'utf8')).works.map(({name}) => name));
    const names = modulePaths.flatMap((modulePath) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? []);

    return [...new Set(names)].filter((name) => !listedNames.has(name));
}
