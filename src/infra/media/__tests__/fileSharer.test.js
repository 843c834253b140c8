import Share from 'react-native-share';
import {files, resetFileSystem} from './blobUtilMock';

jest.mock('react-native-blob-util', () => require('./blobUtilMock').blobUtilMock);
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: false, dismissedAction: true, message: 'CANCELED'}))}));

test("shares a UTF-8 file with a safe name, after the previous launch's temporary files are deleted", async () => {
    resetFileSystem({'/cache/vitrina-temporary/previous.multipart': 'body'});

    await require('../fileSharer').fileSharer.shareFile({
        fileName: '../redări #1.csv',
        mimeType: 'text/csv',
        encoding: 'utf8',
        content: 'ș,ő',
    });

    expect([...files]).toEqual([['/cache/vitrina-temporary/..-redări #1.csv', Buffer.from('ș,ő')]]);
    expect(Share.open).toHaveBeenCalledWith({
        url: 'file:///cache/vitrina-temporary/..-red%C4%83ri%20%231.csv',
        type: 'text/csv',
        failOnCancel: false,
    });
});

test('shares a text as the message, and resolves after a cancellation', async () => {
    await require('../fileSharer').fileSharer.shareText('Join me');

    expect(Share.open).toHaveBeenLastCalledWith({message: 'Join me', failOnCancel: false});
});
