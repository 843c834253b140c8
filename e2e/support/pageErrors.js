// Chromium logs these itself when the server refuses a request or cannot be reached. A 500 is not among them.
const EXPECTED_ERROR_PATTERNS = [
    /^Failed to load resource: the server responded with a status of (4\d\d|503)/,
    /^Failed to load resource: net::ERR_(?!BLOCKED|FILE_NOT_FOUND)/,
    /^WebSocket connection to .+ failed/,
];

/** Collects the console errors and uncaught exceptions of every page in a browser context. */
export function collectPageErrors(context) {
    const allowedPatterns = [...EXPECTED_ERROR_PATTERNS];
    const messages = [];

    context.on('weberror', (webError) => messages.push(webError.error().stack || webError.error().message));
    context.on('console', (message) => message.type() === 'error' && messages.push(`${message.text()} (${message.location().url})`));

    return {
        allowError: (pattern) => allowedPatterns.push(pattern),
        /** Returns the unexpected errors since the previous call. */
        takeErrors: () => messages.splice(0).filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
    };
}
