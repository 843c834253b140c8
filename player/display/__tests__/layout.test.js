import {computePictureRect, getItemSettings, layOutPicture} from '../layout.js';

const SETTINGS = {panelSize: {width: 1_920, height: 1_080}, rotation: 90, resizeMode: 'fit'};
const FULL_RECT = {x: 0, y: 0, width: 1_080, height: 1_920};

test.each([
    ['a rendition with a rounded width', 'image', {width: 608, height: 1_080, rotation: 0}, FULL_RECT],
    ['a rounded video with a baked rotation', 'video', {width: 1_080, height: 608, rotation: 90}, FULL_RECT],
    ['a page of another shape', 'document', {width: 1_000, height: 1_000, rotation: 0}, {y: 420, height: 1_080}],
    ['a sign that is laid out for its screen', 'sign', {width: 608, height: 1_080, rotation: 0}, {height: expect.closeTo(1_918.42)}],
])('computePictureRect lays out %s of a 1080×1920 item', (_, type, picture, expectedRect) => {
    expect(computePictureRect(picture, getItemSettings({type, width: 1_080, height: 1_920}, SETTINGS))).toMatchObject(expectedRect);
});

test.each([90, 180, 270])('a video stays centred on a TV that ignores its CSS rotation of %i', (rotation) => {
    const element = {style: {}};

    layOutPicture({element, width: 600, height: 400, rotation: 0}, {...SETTINGS, rotation});

    const [left, top, width, height] = ['left', 'top', 'width', 'height'].map((name) => parseFloat(element.style[name]));

    expect([left + width / 2, top + height / 2]).toEqual([960, 540]);
});
