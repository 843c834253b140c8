import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {PROJECT_DIRECTORY} from '../paths.js';
import {resolveProjectPath} from './projectPaths.js';

/** Resolves to the command's standard output. `environment` is added to the current one. */
export async function runReactNativeCli(commandArguments, environment = {}) {
    const {stdout} = await promisify(execFile)(
        process.execPath,
        [resolveProjectPath('node_modules/react-native/cli.js'), ...commandArguments],
        {
            cwd: PROJECT_DIRECTORY,
            env: {...process.env, ...environment},
        },
    );

    return stdout;
}

export function buildReleaseBundle({platform, apiUrl, bundlePath}) {
    // Xcode and Gradle do not minify either, because hermesc compiles the bundle.
    const options = {
        platform,
        dev: false,
        minify: false,
        'entry-file': 'index.js',
        'bundle-output': bundlePath,
        'sourcemap-output': `${bundlePath}.map`,
    };

    return runReactNativeCli(['bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`)], {
        VITRINA_API_URL: apiUrl,
    });
}
