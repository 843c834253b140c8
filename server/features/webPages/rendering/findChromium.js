import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the executable that `configuredPath` names or, without one, of the first Chromium on PATH. */
export function findChromium(configuredPath) {
    const names = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
    const executablePath = names.map((name) => which.sync(name, {nothrow: true})).find(Boolean);

    if (!executablePath) {
        throw new Error(`No executable was found for ${names.join(', ')}. Install Chromium, or set CHROMIUM_PATH.`);
    }

    return executablePath;
}
