import {PAIRING_CODE_LENGTH} from '@vitrina/contract';
import {findUnusedName} from 'core/primitives/findUnusedName';

/** Returns the code in a field's `text`, in upper case and without separators. A whole code pasted after `previousCode` replaces it. */
export function normalizePairingCode(text, previousCode = '') {
    const characters = text
        .normalize('NFKC')
        .replace(/[^a-z0-9]/gi, '')
        .toUpperCase();
    const isAppendedCode = characters.startsWith(previousCode) && characters.length === previousCode.length + PAIRING_CODE_LENGTH;

    return isAppendedCode ? characters.slice(previousCode.length) : characters.slice(0, PAIRING_CODE_LENGTH);
}

/** Returns `formatName(number)` for the first number above the screen count that gives an unused name. */
export function suggestScreenName(screens, formatName) {
    return findUnusedName(screens, formatName, screens.length + 1);
}

/** Returns the address to type on a TV. Browsers assume https, so only another scheme is kept. */
export function formatPlayerAddress(apiUrl) {
    return `${apiUrl.replace(/^https:\/\//, '')}/player`;
}
