import {normalizeWebUrl} from '@vitrina/contract';

// Each matches an address without its scheme and its `www.` or `m.` prefix. A site's embed address is a player, and matches none.
const WATCH_PAGE_PATTERNS = [
    /^(music\.)?youtube\.com\/(watch|shorts|live|playlist)\b/i,
    /^(youtu\.be|fb\.watch|dai\.ly|v[mt]\.tiktok\.com)\/./i,
    /^vimeo\.com\/([^?#]+\/)?\d+/i,
    /^dailymotion\.com\/video\//i,
    /^tiktok\.com\/@[^/]+\/video\//i,
    /^facebook\.com\/(watch|reel|share\/[rv]|[^/]+\/videos)\b/i,
    /^instagram\.com\/(reels?|tv)\//i,
    /^twitch\.tv\/./i,
];

/** Returns whether a typed address is the watch page of a video site, on which a screen cannot start the video. */
export function isVideoSitePage(address) {
    const {url = ''} = normalizeWebUrl(address);

    return WATCH_PAGE_PATTERNS.some((pattern) => pattern.test(url.replace(/^https:\/\/(www\.|m\.)?/, '')));
}
