import {PAIRING_CODE_LENGTH} from '@vitrina/contract';
import {findUnusedName} from 'core/primitives/findUnusedName';
import {pickSettings} from './screenChanges';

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

/** Returns the next unused name of a series: "Menu 2" after "Menu" or "Menu 1", and "TV 10, Cluj" after "TV 09, Cluj". */
export function suggestNextScreenName(screens, previousName) {
    const [, prefix, digits, suffix] = /^(.*?)(\d{1,9})(\D*)$/s.exec(previousName) ?? [null, `${previousName} `, '1', ''];

    return findUnusedName(screens, (number) => `${prefix}${String(number).padStart(digits.length, '0')}${suffix}`, Number(digits) + 1);
}

/** Returns the settings of a new screen: those of `previousScreen` in a batch, and otherwise the app's own defaults. */
export function getInitialSettings(previousScreen, timeZone) {
    return previousScreen ? pickSettings(previousScreen) : {timeZone, background: 'auto', transition: 'fade'};
}

/** Returns the address to type on a TV. Browsers assume https, so only another scheme is kept. */
export function formatPlayerAddress(apiUrl) {
    return `${apiUrl.replace(/^https:\/\//, '')}/player`;
}
