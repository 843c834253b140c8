import {ROTATIONS} from '@vitrina/contract';
import fc from 'fast-check';
import {buildMedia} from '../../../../dev/inMemoryServer';
import {classifyResizeEffect, createPreview, getNearestAngle} from '../previewGeometry';

const PANEL_SIZE = {width: 1920, height: 1080};

test.each([
    [1920, 1080, 90, 'fill', 'crop', 68],
    [1920, 1080, 90, 'fit', 'bars', 68],
    [1920, 1080, 270, 'stretch', 'taller', 216],
    [640, 480, 180, 'stretch', 'wider', 33],
    [1080, 1920, 90, 'fill', 'exact', 0],
    [1366, 768, 0, 'fit', 'exact', 0],
])('%i × %i at %i, %s has the effect %s by %i percent', (width, height, rotation, resizeMode, expectedType, expectedPercent) => {
    const {type, ratio} = classifyResizeEffect({contentSize: {width, height}, panelSize: PANEL_SIZE, rotation, resizeMode});

    expect([type, Math.round(ratio * 100)]).toEqual([expectedType, expectedPercent]);
});

test('the animated angle reaches each rotation within 180 degrees', () => {
    const property = fc.property(fc.integer({min: -20, max: 20}), fc.constantFrom(...ROTATIONS), (quarterTurnCount, rotation) => {
        const angle = getNearestAngle(quarterTurnCount * 90, rotation);

        expect(Math.abs(angle - rotation) % 360).toBe(0);
        expect(Math.abs(angle - quarterTurnCount * 90)).toBeLessThanOrEqual(180);
    });

    fc.assert(property, {seed: 1});
});

test('a video is previewed by its thumbnail, and a web page by the snapshot for the rotated panel', () => {
    const settings = {panelSize: PANEL_SIZE, rotation: 90, resizeMode: 'fit'};
    const video = buildMedia({type: 'video'});
    const pagePreview = createPreview(buildMedia({type: 'webpage', snapshotUrls: {landscape: 'wide.jpg', portrait: 'tall.jpg'}}), settings);

    expect(createPreview(video, settings).picture.uri).toBe(video.thumbnailUrl);
    expect(pagePreview.picture.uri).toBe('tall.jpg');
});

test.each([
    ['live', 'exact'],
    ['snapshot', 'bars'],
])('a %s web page on a 4:3 panel has the effect %s', (displayMode, expectedType) => {
    const {layout} = createPreview(buildMedia({type: 'webpage', displayMode}), {
        panelSize: {width: 1024, height: 768},
        rotation: 0,
        resizeMode: 'fit',
    });

    expect(classifyResizeEffect(layout).type).toBe(expectedType);
});
