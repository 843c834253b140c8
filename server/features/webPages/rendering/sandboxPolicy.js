export const SANDBOX_REFUSAL_MESSAGE =
    'Web pages are disabled: the server runs as root, where Chromium has no sandbox. Run it as another user, or set WEB_PAGE_ALLOW_UNSANDBOXED=true.';

/** Chromium cannot start its sandbox as root. Every other user gets the sandbox, whatever the configuration says. */
export function isSandboxSupported() {
    return process.getuid?.() !== 0;
}

export function isRenderingAllowed({isUnsandboxedRenderingAllowed}) {
    return isSandboxSupported() || Boolean(isUnsandboxedRenderingAllowed);
}
