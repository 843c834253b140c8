import {
    applyScreenChanges,
    assignPlaylist,
    getZonedTime,
    groupByKey,
    isOverrideActive,
    listOwnPlaylistIds,
    listScreenPlaylistIds,
    rankScreenPlaylists,
    unassignPlaylist,
} from '@vitrina/contract';
import {findOverlaps} from 'core/playlists/playlistOverlaps';
import {planScreenChanges} from 'core/screens/playlistChoice';

/**
 * @typedef {object} AssignmentEffect
 * @property {'full' | 'replaced' | 'overrideEnded' | 'hidden' | 'hidesGroup' | 'higherPriority' | 'lowerPriority' | 'noFallback'} type
 *     `full`: the screens have no room for the draft. `hidden`: the unscheduled `other` always precedes it. `hidesGroup`: it always precedes
 *     `other`, which played through a group. `noFallback`: it was their only unscheduled playlist.
 * @property {{id: string, name: string}} [other] The playlist that is replaced, or has the higher or the lower priority.
 * @property {Array<{id: string, name: string}>} screens
 *
 * @typedef {{playlistId?: string, getRecord: Function, instant: number, clearedPlaylistIds?: string[]}} AssignmentContext `playlistId` is
 *     undefined for a new playlist.
 */

export const UNSAVED_PLAYLIST_ID = 'unsaved';
const EFFECT_ORDER = ['full', 'replaced', 'overrideEnded', 'hidden', 'hidesGroup', 'higherPriority', 'lowerPriority', 'noFallback'];

/** Groups the screens on which a save has the same effect, so that it is computed once for each group. */
function groupEquivalentScreens(screenIds, getRecord, getExtraKey) {
    const screens = screenIds.flatMap((id) => getRecord('screens', id) ?? []);
    const groups = groupByKey(screens, (screen) => {
        const {timeZone, playlistId, additionalPlaylistIds, groupPlaylistIds, contentOverride} = screen;
        const playlistKey = `${playlistId} ${additionalPlaylistIds} ${groupPlaylistIds}`;

        return `${timeZone} ${playlistKey} ${contentOverride?.expiresAt} ${getExtraKey?.(screen)}`;
    });

    return [...groups.values()];
}

function createRuleOptions({schedule, items}, {playlistId = UNSAVED_PLAYLIST_ID, getRecord, instant}) {
    const playlist = {id: playlistId, schedule, items};

    return {playlist, instant, getPlaylist: (id) => (id === playlistId ? playlist : getRecord('playlists', id))};
}

/**
 * Returns the ids of the playlists that Replace removes from the added screens: those that `draft` overlaps there. A campaign that starts
 * later and precedes the draft stays, since it only interrupts the draft.
 *
 * @param {AssignmentContext} context
 */
export function listReplacedPlaylistIds(draft, context) {
    const options = createRuleOptions(draft, context);

    function listReplacedIds([screen]) {
        const startDates = [getZonedTime(context.instant, screen.timeZone).date, draft.schedule.startDate].filter(Boolean);
        const isLaterCampaign = ({schedule}) => schedule.endDate && startDates.every((date) => (schedule.startDate ?? date) > date);
        const additionalPlaylistIds = [options.playlist.id, ...screen.additionalPlaylistIds];

        return findOverlaps({...options, screen: {...screen, additionalPlaylistIds}})
            .filter(({other, isWinning}) => isWinning || !isLaterCampaign(other))
            .map(({other}) => other.id);
    }

    return draft.schedule && !draft.assignment.keepsOverlapping
        ? [...new Set(groupEquivalentScreens(draft.addedScreenIds, context.getRecord).flatMap(listReplacedIds))]
        : [];
}

/**
 * Returns the bulk updates that precede the save of an unscheduled draft. They keep a scheduled main playlist of the added screens as an
 * additional one, which alone changes nothing that plays.
 *
 * @param {AssignmentContext} context
 */
export function planRetentionUpdates({schedule, addedScreenIds}, {playlistId = UNSAVED_PLAYLIST_ID, getRecord, instant}) {
    return planScreenChanges(schedule ? [] : addedScreenIds, {playlistId}, getRecord, instant)
        .filter(({changes}) => changes.addPlaylistIds)
        .map(({screenIds, changes: {addPlaylistIds}}) => ({screenIds, changes: {addPlaylistIds}}));
}

/** Returns a function that tells how a screen has `draft` after the save: as its own, through an added group, or both. */
function createRouteLookup({screenIds, addedMemberIds}) {
    const [ownIdSet, addedMemberIdSet] = [new Set(screenIds), new Set(addedMemberIds)];

    return ({id}) => ({isOwn: ownIdSet.has(id), isAddedMember: addedMemberIdSet.has(id)});
}

/** Returns a function that gives one of the draft's screens as the save leaves it, or null when it has no room. */
function createScreenPredictor(draft, context) {
    const options = createRuleOptions(draft, context);
    const {id: playlistId, schedule} = options.playlist;
    const assignment = {
        ...options,
        playlistId,
        keepExisting: Boolean(schedule),
        replacedPlaylistIds: listReplacedPlaylistIds(draft, context),
    };
    const getRoute = createRouteLookup(draft);

    function predictOwnAssignment(screen) {
        const addedScreenIds = listOwnPlaylistIds(screen).includes(playlistId) ? [] : [screen.id];
        const [retention] = planRetentionUpdates({schedule, addedScreenIds}, context);
        const preparedScreen = applyScreenChanges(screen, retention?.changes ?? {}, options);

        return preparedScreen && assignPlaylist(preparedScreen, assignment);
    }

    function predictGroupAssignment(screen) {
        const groupPlaylistIds = [...new Set([playlistId, ...screen.groupPlaylistIds])];

        return (context.clearedPlaylistIds ?? []).reduce(unassignPlaylist, {...screen, groupPlaylistIds});
    }

    return (screen) => {
        const {isOwn, isAddedMember} = getRoute(screen);
        const savedScreen = isOwn ? predictOwnAssignment(screen) : screen;

        return savedScreen && isAddedMember ? predictGroupAssignment(savedScreen) : savedScreen;
    };
}

function listAffectedScreenIds({changes, screenIds, addedScreenIds, memberIds, addedMemberIds}) {
    return [...new Set('schedule' in changes ? screenIds.concat(memberIds) : addedScreenIds.concat(addedMemberIds))];
}

/**
 * Returns the screens that gained the saved `draft` or its new schedule, in their new state also before their events have arrived.
 *
 * @param {AssignmentContext} context
 */
export function listSavedScreens(draft, context) {
    return listAffectedScreenIds(draft)
        .flatMap((id) => context.getRecord('screens', id) ?? [])
        .map(createScreenPredictor(draft, context))
        .filter(Boolean);
}

/** Returns the `{screen, nextScreen}` of each of `screens` that saving `draft` gives the playlist or takes it from. */
export function listAssignmentTransitions(draft, screens, context) {
    const {playlistId} = context;
    const predictScreen = createScreenPredictor(draft, context);
    const [ownIds, memberIds] = [new Set(draft.screenIds), new Set(draft.memberIds)];
    const addedIds = new Set([...draft.addedScreenIds, ...draft.addedMemberIds]);

    return screens.map((screen) => {
        const savedScreen = (addedIds.has(screen.id) && predictScreen(screen)) || screen;
        const groupPlaylistIds = savedScreen.groupPlaylistIds.filter((id) => id !== playlistId || memberIds.has(screen.id));

        return {
            screen,
            nextScreen: {...(ownIds.has(screen.id) ? savedScreen : unassignPlaylist(savedScreen, playlistId)), groupPlaylistIds},
        };
    });
}

function listScreenEffects(screen, savedScreen, {wasUnscheduled, ...options}) {
    const {playlist, getPlaylist, instant} = options;
    const previousPlaylists = rankScreenPlaylists(screen, getPlaylist);
    const isAdded = !previousPlaylists.includes(playlist);

    if (!savedScreen) {
        return [{type: 'full'}];
    }

    const savedIds = listScreenPlaylistIds(savedScreen);
    const playlists = rankScreenPlaylists(savedScreen, getPlaylist);
    const isFallback = (other) => !other.schedule && (other === playlist || other.items.length > 0);
    const [previousFallback, fallback] = [previousPlaylists, playlists].map((candidates) => candidates.find(isFallback));
    const hidesGroup =
        fallback === playlist &&
        previousFallback !== playlist &&
        previousFallback &&
        !listOwnPlaylistIds(screen).includes(previousFallback.id);
    const overlaps = findOverlaps({...options, screen: savedScreen});

    return [
        ...previousPlaylists.filter(({id}) => !savedIds.includes(id)).map((other) => ({type: 'replaced', other})),
        ...overlaps.map(({other, isWinning}) => ({type: isWinning ? 'lowerPriority' : 'higherPriority', other})),
        isOverrideActive(screen.contentOverride, instant) && !savedScreen.contentOverride && {type: 'overrideEnded'},
        !playlist.schedule && fallback !== playlist && {type: 'hidden', other: fallback},
        hidesGroup && {type: 'hidesGroup', other: previousFallback},
        !isAdded && wasUnscheduled && !fallback && {type: 'noFallback'},
    ].filter(Boolean);
}

/**
 * Returns what saving the schedule and the screens of `draft` does on those screens, the most serious effect first.
 *
 * @param {AssignmentContext} context
 * @returns {AssignmentEffect[]}
 */
export function findAssignmentEffects(draft, context) {
    const predictScreen = createScreenPredictor(draft, context);
    const options = {...createRuleOptions(draft, context), wasUnscheduled: !draft.storedFields.schedule};
    const effects = new Map();
    const getRoute = createRouteLookup(draft);
    const getRouteKey = (screen) => Object.values(getRoute(screen));

    for (const screens of groupEquivalentScreens(listAffectedScreenIds(draft), context.getRecord, getRouteKey)) {
        for (const {type, other} of listScreenEffects(screens[0], predictScreen(screens[0]), options)) {
            const effectKey = `${type} ${other?.id}`;

            effects.set(effectKey, {
                type,
                other: other && {id: other.id, name: other.name},
                screens: [...(effects.get(effectKey)?.screens ?? []), ...screens.map(({id, name}) => ({id, name}))],
            });
        }
    }

    return EFFECT_ORDER.flatMap((type) => [...effects.values()].filter((effect) => effect.type === type));
}
