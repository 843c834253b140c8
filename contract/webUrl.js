import isUrl from 'validator/lib/isURL.js';
import {LIMITS} from './limits.js';

// "example.com:8443" is a host and a port, not a scheme.
const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):(?!\d+(?:[/?#]|$))\/*/i;

/**
 * Converts a typed address to an https URL. Does not use the global URL, which React Native implements only loosely.
 *
 * @returns {{url: string} | {reason: 'url_not_https' | 'url_invalid' | 'url_too_long'}}
 */
export function normalizeWebUrl(input) {
    const text = input.trim();
    const schemeMatch = SCHEME_PATTERN.exec(text);

    if (schemeMatch && schemeMatch[1].toLowerCase() !== 'https') {
        return {reason: 'url_not_https'};
    }

    const address = schemeMatch ? text.slice(schemeMatch[0].length) : text.replace(/^\/\//, '');
    const [authority] = address.split(/[/?#]/, 1);
    const url = `https://${authority.toLowerCase()}${address.slice(authority.length).replace(/ /g, '%20')}`;

    if (url.length > LIMITS.urlLength) {
        return {reason: 'url_too_long'};
    }

    // A single word counts as an intranet host only when the scheme was typed too.
    const isValid = isUrl(url, {protocols: ['https'], require_tld: !schemeMatch, allow_underscores: true, disallow_auth: true});

    return isValid ? {url} : {reason: 'url_invalid'};
}
