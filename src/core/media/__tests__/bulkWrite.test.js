import {runBulkWrite} from 'core/media/bulkWrite';

const ids = Array.from({length: 20}, (_, index) => `id-${index}`);

test.each([
    [{code: 'not_found', status: 404}, 19],
    [{code: 'forbidden', status: 403}, 5],
    [{code: 'timeout', status: null}, 5],
])('after the error %j on the first item, %i others are written', async (error, expectedCount) => {
    const result = await runBulkWrite(ids, async (id) => id === ids[0] && Promise.reject(error), jest.fn());

    expect(result).toEqual({succeededIds: ids.slice(1, 1 + expectedCount), failures: [{id: ids[0], error}]});
});
