import fc from 'fast-check';
import {
    computeContentRect,
    computeFallbackRendition,
    computeRequiredRendition,
    computeViewportSize,
    parseResolution,
    rankRenditions,
    RESIZE_MODES,
    ROTATIONS,
    UPRIGHT_FULL_HD_TARGET,
} from '../index.js';

const createSizeArbitrary = (max) => fc.record({width: fc.integer({min: 16, max}), height: fc.integer({min: 16, max})});
const createMediaArbitrary = (type) => createSizeArbitrary(8_000).map((size) => ({type, ...size}));
const targetArbitrary = fc.record({
    panelSize: createSizeArbitrary(5_000),
    rotation: fc.constantFrom(...ROTATIONS),
    resizeMode: fc.constantFrom(...RESIZE_MODES),
    uhdVideoEnabled: fc.boolean(),
});
const assertProperty = (...parameters) => fc.assert(fc.property(...parameters), {seed: 1, numRuns: 300});
const createFormat = (resolution, rotation = 0) => ({...parseResolution(resolution), rotation});

test.each([
    ['image', '4032x3024', '1920x1080', {}, createFormat('1440x1080')],
    ['image', '4032x3024', '1920x950', {resizeMode: 'fill'}, createFormat('1920x1440')],
    ['image', '4032x3024', '1920x1080', {resizeMode: 'stretch', uhdVideoEnabled: true}, createFormat('1920x1440')],
    ['image', '2160x3840', '1920x1080', {rotation: 90}, createFormat('1080x1920')],
    ['image', '641x481', '3840x2160', {}, createFormat('641x481')],
    ['video', '3840x2160', '1921x1081', {}, createFormat('1920x1080')],
    ['video', '3840x2160', '1280x720', {}, createFormat('1920x1080')],
    ['video', '3840x2160', '1920x1080', {uhdVideoEnabled: true}, createFormat('3840x2160')],
    ['video', '3840x2160', '3840x2160', {rotation: 180}, createFormat('3840x2160', 180)],
    ['video', '2160x3840', '1920x1080', {}, createFormat('608x1080')],
    ['video', '2160x3840', '1920x1080', {rotation: 270}, createFormat('1920x1080', 270)],
    ['video', '2160x3840', '1080x1920', {}, createFormat('1080x1920')],
    ['video', '1920x1080', '1080x1920', {}, createFormat('1920x1080')],
])('the %s of %s on a %s panel with %j needs %j', (type, mediaResolution, panelResolution, settings, expectedFormat) => {
    const target = {...UPRIGHT_FULL_HD_TARGET, panelSize: parseResolution(panelResolution), ...settings};

    expect(computeRequiredRendition({type, ...parseResolution(mediaResolution)}, target)).toEqual(expectedFormat);
});

test('a picture has a pixel for each device pixel that it covers, or all pixels of its source', () => {
    assertProperty(createMediaArbitrary('image'), targetArbitrary, (media, target) => {
        const format = computeRequiredRendition(media, target);
        const rect = computeContentRect({...target, contentSize: media});

        for (const axis of ['width', 'height']) {
            expect(format[axis]).toBeGreaterThanOrEqual(Math.min(media[axis], Math.floor(rect[axis])));
            expect(format[axis]).toBeLessThanOrEqual(media[axis]);
        }
    });
});

test.each(['image', 'video'])('panels up to 4K share at most 24 formats of one %s', (type) => {
    const targets = fc.sample(targetArbitrary, {seed: 1, numRuns: 3_000}).filter(({panelSize: {width, height}}) => {
        return Math.max(width, height) <= 3_840 && Math.min(width, height) <= 2_160;
    });
    const formats = targets.map((target) => JSON.stringify(computeRequiredRendition({type, width: 8_000, height: 6_000}, target)));

    expect(new Set(formats).size).toBeLessThanOrEqual(24);
});

test.each([
    ['1920x1080', computeRequiredRendition],
    ['1280x720', computeFallbackRendition],
])('a video for a Full HD panel fits %s with even sides, its aspect ratio and the rotation baked in', (maxResolution, computeFormat) => {
    assertProperty(createMediaArbitrary('video'), fc.constantFrom(...ROTATIONS), (media, rotation) => {
        const format = computeFormat(media, {...UPRIGHT_FULL_HD_TARGET, rotation});
        const maxSize = parseResolution(maxResolution);
        const rotatedSize = computeViewportSize(media, rotation);
        const scale = Math.min(1, maxSize.width / rotatedSize.width, maxSize.height / rotatedSize.height);

        expect(format.rotation).toBe(rotation);

        for (const axis of ['width', 'height']) {
            expect(format[axis] % 2).toBe(0);
            expect(format[axis]).toBeLessThanOrEqual(maxSize[axis]);
            expect(Math.abs(format[axis] - rotatedSize[axis] * scale)).toBeLessThan(2);
        }
    });
});

test.each(['image', 'video'])('the player picks the %s that was made for it among those of other screens', (type) => {
    assertProperty(createMediaArbitrary(type), targetArbitrary, fc.array(targetArbitrary), (media, target, otherTargets) => {
        const renditions = [...otherTargets, target].flatMap((renditionTarget) =>
            [computeFallbackRendition, computeRequiredRendition].map((computeFormat) => computeFormat(media, renditionTarget)),
        );

        expect(rankRenditions({...media, renditions}, target)[0]).toEqual(computeRequiredRendition(media, target));
    });
});

test.each([
    ['image', [createFormat('1920x1440'), createFormat('4032x3024'), createFormat('960x720'), createFormat('720x540')]],
    ['video', [createFormat('540x720', 90), createFormat('1440x1080'), createFormat('1440x1080', 180), createFormat('1620x2160', 90)]],
])('ranks the %s renditions that were made for other screens', (type, expectedRenditions) => {
    const item = {type, width: 4_032, height: 3_024, renditions: [...expectedRenditions].reverse()};

    expect(rankRenditions(item, {...UPRIGHT_FULL_HD_TARGET, rotation: 90})).toEqual(expectedRenditions);
});

describe('a sign', () => {
    const sign = {type: 'sign', width: 1_920, height: 1_080};
    const createSignTarget = (resolution, rotation = 0) => ({panelSize: parseResolution(resolution), rotation, resizeMode: 'fill'});

    test.each([
        ['1920x1080', 90, '1080x1920'],
        ['1920x360', 0, '1920x360'],
        ['3840x2160', 180, '3840x2160'],
        ['7680x4320', 0, '3840x2160'],
    ])('is laid out for a %s panel at %i degrees in %s', (resolution, rotation, expectedSize) => {
        expect(computeRequiredRendition(sign, createSignTarget(resolution, rotation))).toEqual({
            ...parseResolution(expectedSize),
            rotation: 0,
        });
    });

    test('plays a small picture of the right shape in preference to a large one of another', () => {
        const renditions = ['3840x2160', '720x1280'].map((size) => ({...parseResolution(size), rotation: 0, sizeBytes: 1}));

        expect(rankRenditions({...sign, renditions}, createSignTarget('1920x1080', 90))[0]).toBe(renditions[1]);
    });
});
