import {listMediaPaths} from '../mediaPaths.js';

const createFileUrl = (name) => `https://signs.example.com/files/${name}`;

const VIDEO = {type: 'video', url: createFileUrl('clip.mp4')};
const IMAGE = {type: 'image', url: createFileUrl('poster.jpg')};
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
])('lists each file once, videos last, for a %d × %d panel at rotation %d', (width, height, rotation, expectedSnapshotPath) => {
    const config = {rotation, overrideItem: IMAGE, playlists: [{items: [VIDEO, WEB_PAGE]}, {items: [VIDEO]}]};

    expect(listMediaPaths(config, {width, height})).toEqual(['/files/poster.jpg', expectedSnapshotPath, '/files/clip.mp4']);
});
