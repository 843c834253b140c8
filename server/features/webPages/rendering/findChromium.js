import which from 'which';

// The headless shell comes first, because the full browser builds a window and its toolbar for each browser context.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the executable that `configuredPath` names or, without one, of the first Chromium on PATH. */
export function findChromium(configuredPath) {
    const names = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
    const executablePath = names.map((name) => which.sync(name, {nothrow: true})).find(Boolean);

    if (!executablePath) {
        throw new Error(`No executable was found for ${names.join(', ')}. Install Chromium, or set CHROMIUM_PATH.`);
    }

    return executablePath;
}
