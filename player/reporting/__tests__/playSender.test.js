import {MAX_PLAYS_PER_MESSAGE} from '@vitrina/contract';
import {createPlaySender} from '../playSender.js';

beforeEach(() => jest.useFakeTimers());

test.each([
    ['an acknowledged batch needs no request', {ackedId: 'batch'}, [1, 0, 'fulfilled']],
    ['a batch is posted when only another one is acknowledged', {ackedId: 'other'}, [1, 1, 'fulfilled']],
    ['a large batch is posted at once', {playCount: MAX_PLAYS_PER_MESSAGE + 1}, [0, 1, 'fulfilled']],
    ['a batch fails when the connection ends before its acknowledgement', {isOnline: false}, [1, 0, 'rejected']],
])('%s', async (description, {ackedId, playCount = 1, isOnline = true}, expected) => {
    const session = {isOnline: () => isOnline, getPlayerToken: () => 'token', sendMessage: jest.fn()};
    const postBatch = jest.fn();
    const sender = createPlaySender({session, postBatch});
    const results = Promise.allSettled([sender.sendBatch({batchId: 'batch', plays: Array(playCount).fill({})})]);

    sender.acknowledgeBatch(ackedId ?? null);
    await jest.advanceTimersByTimeAsync(10_000);

    expect([session.sendMessage.mock.calls.length, postBatch.mock.calls.length, (await results)[0].status]).toEqual(expected);
});
