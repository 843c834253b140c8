import {isDeepStrictEqual} from 'node:util';
import {isActionRevertible, LISTED_CHANGE_COUNT, LISTED_TARGET_COUNT, listReferencedIds} from '@vitrina/contract';
import {hasHiddenGroupChange, omitHiddenGroups} from './entryAccess.js';
import {readNames} from './recordNames.js';

// $2 holds a limited user's screens and groups, and is null for other users. `isRetained` is null for a change that needs no file.
const SELECT_CHANGES = `
    SELECT sequence, resource, summary, coalesce(cardinality(visible_ids), record_count) AS "targetCount",
           to_json((coalesce(visible_ids, record_ids))[1:${LISTED_TARGET_COUNT}]) AS "targetIds",
           CASE WHEN resource = 'media' AND after IS NULL
                THEN EXISTS (SELECT FROM retained_media WHERE media_id = ANY(record_ids) AND is_deleted AND expires_at > $3)
                WHEN 'fileKey' = ANY(fields)
                THEN EXISTS (SELECT FROM retained_media WHERE original_key = before ->> 'fileKey' AND expires_at > $3)
                     OR EXISTS (SELECT FROM renditions WHERE key = before ->> 'fileKey')
           END AS "isRetained"
    FROM activity_changes JOIN activity_record_sets AS sets ON sets.id = set_id, LATERAL (
        SELECT CASE WHEN $2::uuid[] IS NOT NULL AND resource IN ('screens', 'groups')
                    THEN ARRAY(SELECT record_id FROM unnest(record_ids) AS record_id WHERE record_id = ANY($2)) END AS visible_ids
    ) AS scoped
    WHERE sequence = ANY($1) AND fields IS DISTINCT FROM '{}' AND visible_ids IS DISTINCT FROM '{}'
    ORDER BY "targetCount" DESC, position`;

// A revert by a limited user completes the entry for those who share its screens.
const SELECT_ENTRIES = `
    SELECT sequence, id, created_at AS "createdAt", user_id AS "userId", action, reverted_by AS "revertedBy",
           is_reverted OR EXISTS (SELECT FROM unnest(restored_ids) AS restored_id WHERE $2::uuid[] IS NOT NULL AND restored_id = ANY($2))
               AS "isReverted"
    FROM activity_entries WHERE sequence = ANY($1) ORDER BY sequence DESC`;

const listMentionedIds = ({targetIds, before, after}) => [...targetIds, ...listReferencedIds(before), ...listReferencedIds(after)];

function summarizeEntry(row, storedChanges, user) {
    const targetCounts = {};
    const changeRows = storedChanges
        .map(({summary, ...change}) => ({
            ...change,
            before: omitHiddenGroups(summary.before, user),
            after: omitHiddenGroups(summary.after, user),
        }))
        // Only hidden groups have changed.
        .filter(({before, after}) => !(after?.groupIds && Object.keys(after).length === 1 && isDeepStrictEqual(before, after)));

    changeRows.forEach(({resource, targetCount}) => (targetCounts[resource] = (targetCounts[resource] ?? 0) + targetCount));

    // Each resource's largest change is listed, however many another resource has.
    const leadingRows = Object.keys(targetCounts).map((resource) => changeRows.find((change) => change.resource === resource));
    const fileRows = changeRows.filter(({isRetained}) => isRetained !== null);
    const hasLostFiles = fileRows.length > 0 && !fileRows.some(({isRetained}) => isRetained);
    const hasHiddenChange = storedChanges.some(({summary}) => hasHiddenGroupChange(summary, user));

    return {
        ...row,
        targetCounts,
        targetCount: Object.values(targetCounts).reduce((sum, count) => sum + count, 0),
        isRevertible: isActionRevertible(row.action) && !row.isReverted && !hasLostFiles && !hasHiddenChange,
        changes: [...new Set([...leadingRows, ...changeRows])]
            .slice(0, LISTED_CHANGE_COUNT)
            .map(({resource, targetCount, targetIds, before, after}) => ({resource, targetCount, targetIds, before, after})),
    };
}

/** Resolves to the API's entries for `sequences`, with only the targets that `user` sees. */
export async function readEntries(executor, {user, visibleScreenIds, now}, sequences) {
    const visibleIds = visibleScreenIds && [...visibleScreenIds, ...user.groupIds];
    const rows = await executor.queryRows(SELECT_ENTRIES, [sequences, visibleScreenIds]);
    const changeRowsBySequence = new Map(sequences.map((sequence) => [sequence, []]));

    for (const change of await executor.queryRows(SELECT_CHANGES, [sequences, visibleIds, now])) {
        changeRowsBySequence.get(change.sequence).push(change);
    }

    const entries = rows
        .map((row) => summarizeEntry(row, changeRowsBySequence.get(row.sequence), user))
        .filter(({targetCount}) => targetCount > 0);
    const mentionedIds = entries.flatMap(({userId, revertedBy, changes}) => [userId, revertedBy, ...changes.flatMap(listMentionedIds)]);
    const nameById = await readNames(executor, user, mentionedIds);
    const describeAuthor = (userId) => ({userId, userName: nameById.get(userId) ?? null});

    return entries.map(({sequence: _sequence, isReverted, ...entry}) => ({
        ...entry,
        ...describeAuthor(entry.userId),
        createdAt: entry.createdAt.toISOString(),
        names: Object.fromEntries(
            entry.changes.flatMap(listMentionedIds).flatMap((id) => (nameById.has(id) ? [[id, nameById.get(id)]] : [])),
        ),
        revertedBy: isReverted ? describeAuthor(entry.revertedBy) : null,
    }));
}
