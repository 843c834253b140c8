import {LIMITS} from '@vitrina/contract';
import {DEFAULT_SCHEDULE} from 'core/schedule/weeklySchedule';
import {findAssignmentEffects} from '../affectedPlaylists';

const INSTANT = Date.parse('2027-01-08T06:00:00Z');
const createSchedule = (startTime, endTime, fields) => ({...DEFAULT_SCHEDULE, startTime, endTime, ...fields});
const SCHEDULES = {
    everyday: null,
    dinner: createSchedule('18:00', '01:00', {days: [5]}),
    lunch: createSchedule('11:00', '15:00', {startDate: '2027-02-01'}),
    breakfast: createSchedule('07:00', '11:00'),
    campaign: createSchedule('06:00', '08:00', {startDate: '2027-01-11', endDate: '2027-01-17'}),
    ended: createSchedule('00:00', '24:00', {endDate: '2020-01-01'}),
};
const [mainId, ...additionalPlaylistIds] = Object.keys(SCHEDULES);

/** Returns "type other screens" for each effect of a draft on the screens of `screenFields`, by name. */
function listEffects({playlistId, schedule, keepsOverlapping = true}, screenFields = {bar: {}}) {
    const screenIds = Object.keys(screenFields);
    const getRecord = (name, id) =>
        name === 'screens'
            ? {id, name: id, timeZone: 'UTC', playlistId: mainId, additionalPlaylistIds, ...screenFields[id]}
            : {id, name: id, items: [{}], schedule: SCHEDULES[id]};
    const draft = {
        schedule,
        screenIds,
        addedScreenIds: playlistId ? [] : screenIds,
        memberIds: [],
        addedMemberIds: [],
        changes: {schedule},
        storedFields: {schedule: SCHEDULES[playlistId]},
        assignment: {keepsOverlapping},
    };

    return findAssignmentEffects(draft, {playlistId, getRecord, instant: INSTANT}).map(({type, other, screens}) =>
        [type, other?.name, ...screens.map(({name}) => name)].filter(Boolean).join(' '),
    );
}

test.each([
    ['fills a gap', {schedule: createSchedule('15:00', '18:00')}, []],
    ['overlaps two others', {schedule: createSchedule('10:00', '12:00')}, ['lowerPriority lunch bar', 'lowerPriority breakfast bar']],
    ['overlaps a campaign', {schedule: createSchedule('06:00', '07:00')}, ['higherPriority campaign bar']],
    ['ends before the other starts', {schedule: createSchedule('12:00', '13:00', {endDate: '2027-01-31'})}, []],
    ['overlaps after midnight', {schedule: createSchedule('00:30', '02:00', {days: [6]})}, ['lowerPriority dinner bar']],
    ['has the same hours on another day', {schedule: createSchedule('18:00', '01:00', {days: [6]})}, []],
    ['has no Friday in its dates', {schedule: createSchedule('18:00', '20:00', {startDate: '2027-01-11', endDate: '2027-01-14'})}, []],
    ['fills a gap with Replace', {schedule: createSchedule('15:00', '18:00'), keepsOverlapping: false}, []],
    [
        'is a new breakfast with Replace',
        {schedule: SCHEDULES.breakfast, keepsOverlapping: false},
        ['replaced breakfast bar', 'higherPriority campaign bar'],
    ],
    [
        'is a new campaign with Replace',
        {schedule: {...SCHEDULES.campaign, endTime: '07:00'}, keepsOverlapping: false},
        ['replaced campaign bar'],
    ],
    ['has no schedule', {schedule: null}, ['replaced everyday bar']],
    ['is extended under another', {playlistId: 'breakfast', schedule: createSchedule('08:00', '12:00')}, ['higherPriority lunch bar']],
    ['loses its schedule', {playlistId: 'breakfast', schedule: null}, ['hidden everyday bar']],
    ['gains a schedule', {playlistId: 'everyday', schedule: createSchedule('15:00', '18:00')}, ['noFallback bar']],
])('a draft that %s', (_, draft, expectedEffects) => {
    expect(listEffects(draft)).toEqual(expectedEffects);
});

test('each effect has its own screens', () => {
    const fullIds = Array.from({length: LIMITS.additionalPlaylists}, (_, index) => `other${index}`);
    const screenFields = {bar: {}, door: {additionalPlaylistIds: []}, hall: {additionalPlaylistIds: fullIds}, till: {playlistId: null}};

    expect(listEffects({schedule: SCHEDULES.lunch}, screenFields)).toEqual(['full hall', 'lowerPriority lunch bar till']);
});

test('only an unscheduled draft ends an override', () => {
    const screenFields = {bar: {playlistId: null, contentOverride: {mediaId: 'photo', expiresAt: null}}, till: {playlistId: null}};

    expect(listEffects({schedule: null}, screenFields)).toEqual(['overrideEnded bar']);
    expect(listEffects({schedule: createSchedule('15:00', '18:00')}, screenFields)).toEqual([]);
});
