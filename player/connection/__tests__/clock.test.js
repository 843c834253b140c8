import {createMemoryStore} from '../../__tests__/memoryStore.js';
import {loadClock} from '../clock.js';

const SERVER_TIME = '2027-01-04T08:00:00.000Z';

async function createSyncedStore() {
    const store = createMemoryStore();

    (await loadClock(store)).setServerTime(SERVER_TIME);

    return store;
}

test.each(['2015-06-01', '2035-06-01'])('corrects a TV clock set to %s, also after a reload', async (deviceDate) => {
    jest.useFakeTimers({now: Date.parse(deviceDate)});

    const store = await createSyncedStore();

    jest.advanceTimersByTime(3_600_000);

    expect((await loadClock(store)).getTime()).toBe(Date.parse(SERVER_TIME) + 3_600_000);
});

test('continues from the last server time when the TV clock was reset', async () => {
    jest.useFakeTimers({now: Date.parse(SERVER_TIME)});

    const store = await createSyncedStore();

    jest.setSystemTime(0);

    const clock = await loadClock(store);

    jest.advanceTimersByTime(5_000);

    expect(clock.getTime()).toBe(Date.parse(SERVER_TIME) + 5_000);
});

test.each(['2015-06-01', '2027-01-04T07:00:00Z', '2035-06-01'])(
    'drops the offset of a TV clock that is corrected from %s',
    async (deviceDate) => {
        jest.useFakeTimers({now: Date.parse(deviceDate)});

        const clock = await loadClock(await createSyncedStore());

        jest.setSystemTime(Date.parse(SERVER_TIME));
        jest.advanceTimersByTime(3_600_000);

        expect(clock.getTime()).toBe(Date.parse(SERVER_TIME) + 3_600_000);
    },
);

test('uses a TV clock that was years behind and is correct at the next start', async () => {
    const nextDayMs = Date.parse('2027-01-05T08:00:00Z');

    jest.useFakeTimers({now: Date.parse('2015-06-01')});

    const store = await createSyncedStore();

    jest.setSystemTime(nextDayMs);

    expect((await loadClock(store)).getTime()).toBe(nextDayMs);
});

describe('with measured round trips', () => {
    let clock;

    const getErrorMs = () => clock.getTime() - Date.now() - 60_000;

    /** The server is a minute ahead of the TV. */
    function receiveReply({requestDelayMs, replyDelayMs, serverOffsetMs = 60_000}) {
        clock.setServerTime(new Date(Date.now() + serverOffsetMs - replyDelayMs).toISOString(), requestDelayMs + replyDelayMs);
    }

    beforeEach(async () => {
        jest.useFakeTimers({now: Date.parse(SERVER_TIME)});
        clock = await loadClock(createMemoryStore());
        receiveReply({requestDelayMs: 150, replyDelayMs: 150});
    });

    test('compensates for the round trip, and ignores a delayed reply and an unmeasured time', () => {
        receiveReply({requestDelayMs: 150, replyDelayMs: 900});
        clock.setServerTime(new Date(Date.now() + 59_000).toISOString());

        expect(getErrorMs()).toBe(0);
    });

    test('follows a slower reply that contradicts the clock', () => {
        receiveReply({requestDelayMs: 200, replyDelayMs: 200, serverOffsetMs: 59_000});

        expect(getErrorMs()).toBe(-1_000);
    });

    test('follows the drift of the TV’s oscillator', () => {
        jest.advanceTimersByTime(600_000);
        receiveReply({requestDelayMs: 160, replyDelayMs: 160, serverOffsetMs: 60_030});

        expect(getErrorMs()).toBe(30);
    });
});
