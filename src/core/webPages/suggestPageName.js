import {LIMITS, normalizeWebUrl, truncateText} from '@vitrina/contract';

const URL_PARTS_PATTERN = /^https:\/\/(?:www\.)?([^/?#]+?)(?::\d+)?(\/[^?#]*)?(?:[?#]|$)/;
// Words, optionally with short numbers between them. Ids, hashes and language codes do not match.
const READABLE_TITLE_PATTERN = /^(?!index$)(?=.{3})[a-zà-ț]{1,20}(?: (?:[a-zà-ț]{1,20}|\d{1,4}))*$/i;

function convertSegmentToTitle(segment) {
    try {
        return decodeURIComponent(segment)
            .replace(/\.\w{2,5}$/, '')
            .replace(/[-_+\s]+/g, ' ')
            .trim();
    } catch {
        // The percent-encoding is malformed.
        return '';
    }
}

/** Returns a name for a typed address, such as "Lunch menu – example.com", or '' when the address is invalid. */
export function suggestPageName(address) {
    const {url} = normalizeWebUrl(address);

    if (!url) {
        return '';
    }

    const [, host, path = ''] = URL_PARTS_PATTERN.exec(url);
    const title = path
        .split('/')
        .map(convertSegmentToTitle)
        .findLast((candidate) => READABLE_TITLE_PATTERN.test(candidate));

    return truncateText(title ? `${title[0].toUpperCase()}${title.slice(1)} – ${host}` : host, LIMITS.nameLength);
}
