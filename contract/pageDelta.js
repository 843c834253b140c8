// A page of a list is divided into buckets by id. A client sends the digest of each bucket that it holds, and gets the other buckets.
// Digests are of the content that this user would get now, so no history of changes is kept and none can be missed.

import {groupByKey} from './primitives.js';

export const KNOWN_DIGESTS_HEADER = 'known-digests';

const DIGEST_LENGTH = 8;
const DIGEST_PATTERN = /[0-9a-f]{2}=[\w-]+/g;

/** Returns a Map from the last two characters of an id to its records. */
export function groupByBucket(records) {
    return groupByKey(records, ({id}) => id.slice(-2));
}

/** Returns the header's value for `[bucketKey, digest]` pairs. It is never empty, because a proxy may drop an empty header. */
export function formatKnownDigests(entries) {
    return entries.map((entry) => entry.join('=')).join(',') || 'none';
}

// Each heartbeat changes the lastSeenAt of a connected screen.
const omitHeartbeat = (record) => (record.isConnected ? {...record, lastSeenAt: null} : record);

/**
 * Returns `page` with only the items of the buckets that differ from `knownDigests`, the header's value. `changedDigests` has the digest
 * of each of those buckets, or null for one that is now empty.
 *
 * @param {(text: string) => string} hashText Returns base64url.
 */
export function createPageDelta(page, knownDigests, hashText) {
    const knownDigestByBucket = new Map((knownDigests.match(DIGEST_PATTERN) ?? []).map((entry) => entry.split('=')));
    const recordsByBucket = groupByBucket(page.items);
    const changedDigests = {};
    const changedRecords = new Set();

    for (const bucketKey of new Set([...recordsByBucket.keys(), ...knownDigestByBucket.keys()])) {
        const records = recordsByBucket.get(bucketKey);
        const digest = records ? hashText(JSON.stringify(records.map(omitHeartbeat))).slice(0, DIGEST_LENGTH) : null;

        if (digest !== knownDigestByBucket.get(bucketKey)) {
            changedDigests[bucketKey] = digest;
            records?.forEach((record) => changedRecords.add(record));
        }
    }

    return {...page, items: page.items.filter((record) => changedRecords.has(record)), changedDigests};
}
