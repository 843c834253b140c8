import {DEFAULT_SCHEDULE} from 'core/schedule/weeklySchedule';
import {findAffectedPlaylists} from '../affectedPlaylists';

const createSchedule = (startTime, endTime, fields) => ({...DEFAULT_SCHEDULE, startTime, endTime, ...fields});
const SCHEDULES = {
    dinner: createSchedule('18:00', '01:00', {days: [5]}),
    lunch: createSchedule('11:00', '15:00', {startDate: '2027-02-01'}),
    breakfast: createSchedule('07:00', '11:00'),
    ended: createSchedule('00:00', '24:00', {endDate: '2020-01-01'}),
    fallback: null,
};
const [mainId, ...additionalPlaylistIds] = Object.keys(SCHEDULES);

function getRecord(name, id) {
    return name === 'screens' ? {playlistId: mainId, additionalPlaylistIds} : {id, items: [{}], schedule: SCHEDULES[id]};
}

test.each([
    ['fills a gap', {schedule: createSchedule('15:00', '18:00')}, {}],
    ['overlaps two others', {schedule: createSchedule('10:00', '12:00')}, {lowerPriority: ['lunch', 'breakfast']}],
    ['ends before the other starts', {schedule: createSchedule('12:00', '13:00', {endDate: '2027-01-31'})}, {}],
    ['overlaps after midnight', {schedule: createSchedule('00:30', '02:00', {days: [6]})}, {lowerPriority: ['dinner']}],
    ['has the same hours on another day', {schedule: createSchedule('18:00', '01:00', {days: [6]})}, {}],
    ['is assigned with Replace', {schedule: createSchedule('15:00', '19:00'), keepExisting: false}, {replaced: ['dinner']}],
    ['has no schedule', {schedule: null}, {replaced: ['dinner'], lowerPriority: ['lunch', 'breakfast', 'fallback']}],
    ['is extended under another', {playlistId: 'breakfast', schedule: createSchedule('07:00', '12:00')}, {higherPriority: ['lunch']}],
    ['is the fallback', {playlistId: 'fallback', schedule: null}, {}],
])('a draft that %s', (_, {playlistId, schedule, keepExisting = true}, expectedIds) => {
    const draft = {schedule, screenIds: ['counter', 'window'], assignment: {keepExisting}};
    const affectedPlaylists = findAffectedPlaylists(draft, {playlistId, getRecord, hasEnded: (other) => other === SCHEDULES.ended});
    const actualIds = Object.fromEntries(
        Object.entries(affectedPlaylists).map(([effect, playlists]) => [effect, playlists.map(({id}) => id)]),
    );

    expect(actualIds).toEqual({replaced: [], lowerPriority: [], higherPriority: [], ...expectedIds});
});
