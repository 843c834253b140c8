import {createReportFileName, downloadReportFile} from 'core/reports/reportFiles';

test.each(['', '\ufeff'])('the file has one byte order mark when the response starts with %j', async (prefix) => {
    expect((await downloadReportFile({getReportFile: async () => `${prefix}Date\r\n`}, 'plays', {})).content).toBe('\ufeffDate\r\n');
});

test.each([
    [['Vitrina plays'], '2027-01-07', 'vitrina-plays_2027-01-01_2027-01-07.csv'],
    [['Vitrina redări', '../Recepție: előtér', '菜单'], '2027-01-01', 'vitrina-redari_receptie-eloter_2027-01-01.csv'],
    [['a'.repeat(120)], '2027-01-01', `${'a'.repeat(40)}_2027-01-01.csv`],
])('the file name of %j to %s is %s', (names, to, expectedName) => {
    expect(createReportFileName(names, {from: '2027-01-01', to}, 'csv')).toBe(expectedName);
});
