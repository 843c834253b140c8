import {addCalendarDays, LIMITS} from '@vitrina/contract';
import {createCsvFileName, downloadPlaysCsv} from 'core/reports/csvExport';

const QUERY = {from: '2027-01-01', to: '2027-01-31', screenId: 'lobby'};

const downloadCsv = (api, {signal} = new AbortController()) => downloadPlaysCsv(api, QUERY, signal);

/** Each date's CSV is one line, whatever its row count. */
function createApiMock(rowCounts, prefix = '') {
    const days = rowCounts.map((rowCount, dayIndex) => ({date: addCalendarDays(QUERY.from, dayIndex), rowCount}));
    const listLines = ({from, to}) => days.filter(({date}) => date >= from && date <= to).map(({date}) => `${date.slice(8)}\r\n`);

    return {countPlayRecords: async () => ({days}), getPlaysCsv: jest.fn(async (query) => `${prefix}date\r\n${listLines(query).join('')}`)};
}

test.each(['', '\ufeff'])('a large export has one byte order mark, one header and each date once (response prefix %j)', async (prefix) => {
    const api = createApiMock([2_500, 2_500, 1, 9_000, 1], prefix);

    expect(await downloadCsv(api)).toEqual({status: 'downloaded', text: '\ufeffdate\r\n01\r\n02\r\n03\r\n04\r\n05\r\n'});
    expect(api.getPlaysCsv.mock.calls.map(([{from, to, screenId}]) => `${from.slice(8)}-${to.slice(8)} ${screenId}`)).toEqual([
        '01-02 lobby',
        '03-03 lobby',
        '04-04 lobby',
        '05-05 lobby',
    ]);
});

test('a range without plays gives the header alone', async () => {
    expect(await downloadCsv(createApiMock([]))).toEqual({status: 'downloaded', text: '\ufeffdate\r\n'});
});

test('an export over the row limit is refused before any download', async () => {
    const api = createApiMock([LIMITS.reportExportRows, 1]);

    expect(await downloadCsv(api)).toEqual({status: 'tooLarge'});
    expect(api.getPlaysCsv).not.toHaveBeenCalled();
    expect(await downloadCsv(createApiMock([LIMITS.reportExportRows]))).toMatchObject({status: 'downloaded'});
});

test('a failed request never gives a partial file', async () => {
    const api = createApiMock([5_000, 1]);

    api.getPlaysCsv.mockResolvedValueOnce('date\r\n').mockRejectedValueOnce({code: 'timeout'});
    expect(await downloadCsv(api)).toEqual({status: 'timeout'});
    api.getPlaysCsv.mockResolvedValueOnce('date\r\n').mockRejectedValueOnce({code: 'internal_error'});
    await expect(downloadCsv(api)).rejects.toEqual({code: 'internal_error'});
});

test('an aborted export sends no further request', async () => {
    const api = createApiMock([5_000, 1]);
    const abortController = new AbortController();
    const download = downloadCsv(api, abortController);

    abortController.abort();
    expect(await download).toEqual({status: 'aborted'});
    expect(api.getPlaysCsv).not.toHaveBeenCalled();
});

test.each([
    [['Vitrina plays'], '2027-01-07', 'vitrina-plays_2027-01-01_2027-01-07.csv'],
    [['Vitrina redări', '../Recepție: előtér', '菜单'], '2027-01-01', 'vitrina-redari_receptie-eloter_2027-01-01.csv'],
    [['a'.repeat(120)], '2027-01-01', `${'a'.repeat(40)}_2027-01-01.csv`],
])('the file name of %j to %s is %s', (names, to, expectedName) => {
    expect(createCsvFileName(names, {from: '2027-01-01', to})).toBe(expectedName);
});
