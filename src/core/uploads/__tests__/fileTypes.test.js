import {detectFileType, isOfficeFile} from '../fileTypes';

test.each([
    ['logo.SVG', null, 'image'],
    ['scan.tif', 'application/octet-stream', 'image'],
    [null, 'image/bmp', 'image'],
    ['00012.MTS', 'model/vnd.mts', 'video'],
    ['advert.wmv', '', 'video'],
    ['advert', 'video/x-msvideo', 'video'],
    ['menu.pdf', 'application/pdf', 'document'],
    [null, null, 'document'],
])('%s of MIME type %s has the type %s', (name, mimeType, expectedType) => {
    expect([detectFileType({name, mimeType}), isOfficeFile({name, mimeType})]).toEqual([expectedType, false]);
});

test.each([
    ['Offers.PPTX', null],
    ['show.pps', null],
    ['menu.doc', 'application/octet-stream'],
    ['Menu', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
    [null, 'application/vnd.ms-powerpoint'],
])('%s of MIME type %s is an office file', (name, mimeType) => {
    expect(isOfficeFile({name, mimeType})).toBe(true);
});
