import {findHiddenGroupPlaylist, findHidingMembers, planOwnPlaylistRemoval} from 'core/groups/groupPlaylists';
import {buildMembershipChanges, getNextMembershipEdit} from 'core/groups/membership';

const PLAYLISTS = {
    shared: {id: 'shared', schedule: null, items: [{}]},
    own: {id: 'own', schedule: null, items: [{}]},
    spare: {id: 'spare', schedule: null, items: [{}]},
    empty: {id: 'empty', schedule: null, items: []},
    lunch: {id: 'lunch', schedule: {}, items: [{}]},
};
const getRecord = (_name, id) => PLAYLISTS[id];
const buildMember = (playlistId, ...additionalPlaylistIds) => ({playlistId, additionalPlaylistIds, groupPlaylistIds: ['shared']});

test.each([
    [0, [true, undefined]],
    [1, [true, false, undefined]],
    [2, [false, undefined]],
])('a group with %i of 2 screens cycles through %j', (memberCount, expectedEdits) => {
    const previousEdits = [undefined, ...expectedEdits.slice(0, -1)];

    expect(previousEdits.map((edit) => getNextMembershipEdit(edit, {memberCount, screenCount: 2}))).toEqual(expectedEdits);
});

test('the changes omit untouched and deleted groups', () => {
    expect(buildMembershipChanges({a: true, b: undefined, deleted: false}, ['a', 'b', 'c'])).toEqual({addGroupIds: ['a']});
});

test.each([
    [buildMember('own', 'lunch', 'spare'), true],
    [buildMember('lunch', 'own'), true],
    [buildMember('lunch', 'empty'), false],
    [buildMember('shared', 'own'), false],
])("only an own everyday playlist that comes first hides the group's: %j", (member, isHidden) => {
    expect(findHiddenGroupPlaylist(member, getRecord)?.id).toBe(isHidden ? 'shared' : undefined);
    expect(findHidingMembers([member], 'shared', getRecord).screens).toHaveLength(Number(isHidden));
});

test('following the group removes every own everyday playlist and no scheduled one', () => {
    expect(planOwnPlaylistRemoval(buildMember('own', 'lunch', 'spare'), 'shared', getRecord)).toEqual({
        playlistId: null,
        removePlaylistIds: ['spare'],
    });
    expect(planOwnPlaylistRemoval(buildMember('lunch', 'own'), 'shared', getRecord)).toEqual({removePlaylistIds: ['own']});
});
