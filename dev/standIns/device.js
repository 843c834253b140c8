import {version} from '../../package.json';

const VIBRATION_PATTERNS = {selection: 5, impact: 15, success: [10, 60, 10], warning: [30, 60, 30]};

let wakeLockRequest = null;

export const deviceInfo = {
    getLanguageTag: () => navigator.language,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getModelName: () => 'Browser preview',
    getAppVersion: () => `${version} (1)`,
};

export const haptics = {
    triggerFeedback(type) {
        // Chromium logs an error for a vibration before the first tap.
        if (navigator.userActivation.hasBeenActive) {
            navigator.vibrate?.(VIBRATION_PATTERNS[type]);
        }
    },
};

export const wakeLock = {
    setActive(isActive) {
        wakeLockRequest?.then((sentinel) => sentinel?.release());
        // A browser refuses the lock to a hidden tab.
        wakeLockRequest = isActive ? navigator.wakeLock?.request().catch(() => null) : null;
    },
};

export const systemAppearance = {
    setAppearance(appearance) {
        document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
};

export const systemLinks = {
    async openUrl(url) {
        window.open(url, '_blank', 'noopener');
    },

    // The dev tools page holds the simulated phone's permissions.
    openAppSettings: () => systemLinks.openUrl('/dev-tools'),
};

export const fileSharer = {
    shareText: (text) => fileSharer.shareFile({fileName: 'message.txt', mimeType: 'text/plain', encoding: 'utf8', content: text}),

    async shareFile({fileName, mimeType, encoding, content}) {
        const data = encoding === 'base64' ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
        const href = URL.createObjectURL(new Blob([data], {type: mimeType}));

        Object.assign(document.createElement('a'), {href, download: fileName}).click();
        URL.revokeObjectURL(href);
    },
};
