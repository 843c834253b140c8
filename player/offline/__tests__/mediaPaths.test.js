import {listItemFiles} from '../mediaPaths.js';

const createFileUrl = (name) => `https://signs.example.com/files/${name}`;

const WEB_PAGE = {
    type: 'webpage',
    url: 'https://example.com/menu',
    snapshotUrls: {landscape: createFileUrl('wide.jpg'), portrait: createFileUrl('tall.jpg')},
};

test.each([
    [1920, 1080, 0, '/files/wide.jpg'],
    [1920, 1080, 90, '/files/tall.jpg'],
    [1080, 1920, 180, '/files/tall.jpg'],
    [1080, 1920, 270, '/files/wide.jpg'],
])('a web page on a %d × %d panel at rotation %d has the file %s', (width, height, rotation, expectedPath) => {
    expect(listItemFiles(WEB_PAGE, {panelSize: {width, height}, rotation}).map(({path}) => path)).toEqual([expectedPath]);
});

test('an item of a stored 1.0 config, which has no renditions, has the file of its url', () => {
    expect(listItemFiles({type: 'video', url: createFileUrl('clip.mp4')}, {})).toEqual([
        {path: '/files/clip.mp4', rotation: 0, sizeBytes: 0},
    ]);
});
