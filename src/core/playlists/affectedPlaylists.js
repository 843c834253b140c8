import {listScreenPlaylistIds} from '@vitrina/contract';
import {shouldKeepExisting} from 'core/playlists/playlistDraft';
import {areSchedulesOverlapping} from 'core/schedule/weeklySchedule';

/** An unscheduled playlist after a scheduled one is a fallback, which is expected to play less than always. */
function isPreempting(higher, lower) {
    return !higher.schedule || (Boolean(lower.schedule) && areSchedulesOverlapping(higher.schedule, lower.schedule));
}

/**
 * Returns the other playlists with which `draft` competes on its screens once it is saved: those that it unassigns, those whose hours it
 * takes, and those that take its hours.
 *
 * @param {{playlistId?: string, getRecord: Function, hasEnded: (schedule: ?object) => boolean}} options
 * @returns {{replaced: object[], lowerPriority: object[], higherPriority: object[]}}
 */
export function findAffectedPlaylists(draft, {playlistId, getRecord, hasEnded}) {
    const [replacedIds, lowerIds, higherIds] = [[], [], []];
    const listRecords = (name, ids) => [...new Set(ids)].map((id) => getRecord(name, id)).filter(Boolean);
    const isCompeting = ({items, schedule}) => items.length > 0 && !hasEnded(schedule) && !hasEnded(draft.schedule);

    for (const screen of listRecords('screens', draft.screenIds)) {
        const ids = listScreenPlaylistIds(screen);
        const isReplacing = !ids.includes(playlistId) && screen.playlistId && !shouldKeepExisting(draft);
        const draftIndex = isReplacing ? 0 : ids.indexOf(playlistId);

        if (isReplacing) {
            replacedIds.push(screen.playlistId);
        }

        higherIds.push(...ids.filter((_, index) => index < draftIndex));
        lowerIds.push(...ids.filter((_, index) => index > draftIndex));
    }

    return {
        replaced: listRecords('playlists', replacedIds),
        lowerPriority: listRecords('playlists', lowerIds).filter((other) => isCompeting(other) && isPreempting(draft, other)),
        higherPriority: listRecords('playlists', higherIds).filter((other) => isCompeting(other) && isPreempting(other, draft)),
    };
}
