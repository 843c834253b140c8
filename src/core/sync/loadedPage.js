import {groupByBucket} from '@vitrina/contract';

/**
 * What the API last listed on one page. The buckets are those of contract/pageDelta.js.
 *
 * @typedef {{nextCursor: ?string, buckets: Object<string, {digest: ?string, revisionById: Object<string, number>}>}} LoadedPage
 */

/** Returns the `[bucketKey, bucket]` pairs of `loadedPage` whose records `getRecord` still has as they were listed. */
export function listIntactBuckets(loadedPage, getRecord) {
    return Object.entries(loadedPage?.buckets ?? {}).filter(
        ([, {digest, revisionById}]) =>
            digest && Object.entries(revisionById).every(([id, revision]) => getRecord(id)?.revision === revision),
    );
}

/** Returns the LoadedPage after the response to a request with the digests of `knownBuckets`. Without `changedDigests` it is complete. */
export function applyPageDelta(knownBuckets, {items, nextCursor, changedDigests}) {
    const unchangedBuckets = knownBuckets.filter(([bucketKey]) => changedDigests && !(bucketKey in changedDigests));
    const changedBuckets = Array.from(groupByBucket(items), ([bucketKey, records]) => [
        bucketKey,
        {digest: changedDigests?.[bucketKey] ?? null, revisionById: Object.fromEntries(records.map(({id, revision}) => [id, revision]))},
    ]);

    return {nextCursor, buckets: Object.fromEntries([...unchangedBuckets, ...changedBuckets])};
}

export function listPageIds({buckets}) {
    return Object.values(buckets).flatMap(({revisionById}) => Object.keys(revisionById));
}
