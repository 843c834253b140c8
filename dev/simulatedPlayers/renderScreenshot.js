import {
    computeContentRect,
    computeViewport,
    formatTimeOfDay,
    getMediaType,
    getOrientation,
    getZonedTime,
    isScreenClosed,
    parseResolution,
} from '@vitrina/contract';
import sharp from 'sharp';
import {runCommand} from '../../server/testing/testMedia.js';
import {drawBody, drawTitle} from '../seed/artwork/typography.js';

const PANEL_WIDTH = 1_280;

async function loadPicture(item, orientation, convertToLocalUrl) {
    if (getMediaType(item).hasOwnDuration) {
        const ffmpegArguments = ['-v', 'error', '-i', convertToLocalUrl(item.url), '-frames:v', '1', '-q:v', '2', '-f', 'mjpeg', '-'];

        return (await runCommand('ffmpeg', ffmpegArguments, {encoding: 'buffer', maxBuffer: Infinity})).stdout;
    }

    const url = getMediaType(item).isPicture ? item.url : item.snapshotUrls?.[orientation];

    return url && (await fetch(convertToLocalUrl(url))).arrayBuffer();
}

/** Returns the visible part of one axis of a content rectangle, in the viewport and in the source. */
function computeAxis(offset, length, {sourceLength, viewportLength}) {
    const start = Math.max(0, offset);
    const visibleLength = Math.min(viewportLength, offset + length) - start;

    return {
        start: Math.floor(start),
        length: Math.max(1, Math.round(visibleLength)),
        sourceStart: Math.floor(((start - offset) * sourceLength) / length),
        sourceLength: Math.max(1, Math.round((visibleLength * sourceLength) / length)),
    };
}

async function drawBackdrop(backdrop, viewport, convertToLocalUrl) {
    return backdrop?.url
        ? sharp(await (await fetch(convertToLocalUrl(backdrop.url))).arrayBuffer()).resize(viewport)
        : sharp({create: {...viewport, channels: 3, background: backdrop?.color ?? 'black'}});
}

async function drawPicture(background, picture, layout, viewport) {
    const image = sharp(picture);
    const contentSize = await image.metadata();
    const rect = computeContentRect({...layout, contentSize});
    const x = computeAxis(rect.x, rect.width, {sourceLength: contentSize.width, viewportLength: viewport.width});
    const y = computeAxis(rect.y, rect.height, {sourceLength: contentSize.height, viewportLength: viewport.height});
    const {data, info} = await image
        .extract({left: x.sourceStart, top: y.sourceStart, width: x.sourceLength, height: y.sourceLength})
        .resize(x.length, y.length, {fit: 'fill'})
        .raw()
        .toBuffer({resolveWithObject: true});

    return background.composite([{input: data, raw: info, left: x.start, top: y.start}]);
}

function drawIdleView(config, {width, height}) {
    if (isScreenClosed(config, Date.now())) {
        return sharp({create: {width, height, channels: 3, background: 'black'}});
    }

    const {timeZone} = config;
    const time = formatTimeOfDay(getZonedTime(Date.now(), timeZone).minuteOfDay);
    const date = new Date().toLocaleDateString('en-GB', {timeZone, weekday: 'long', day: 'numeric', month: 'long'});
    const content =
        drawTitle(time, width / 2, height / 2, 160, '#F1F1EE', 'center') +
        drawBody(date, width / 2, height / 2 + 90, 44, '#A0A5B1', 'center');

    return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`)).flatten({
        background: '#101216',
    });
}

/** Resolves to the upright JPEG that a player with `config` would capture while it shows `item`, or while idle when there is none. */
export async function renderScreenshot({config, item, resolution, convertToLocalUrl}) {
    const {width, height} = parseResolution(resolution);
    const panelSize = {width: PANEL_WIDTH, height: Math.round((PANEL_WIDTH * height) / width)};
    const layout = {...config, panelSize, cropAllowed: item?.cropAllowed, focalPoint: item?.focalPoint};
    const exactViewport = computeViewport(layout);
    const viewport = {width: Math.round(exactViewport.width), height: Math.round(exactViewport.height)};
    const backdrop = config.background === 'auto' ? item?.backdrop : null;
    const picture = item && (await loadPicture(item, getOrientation(layout), convertToLocalUrl));
    const image = picture
        ? await drawPicture(await drawBackdrop(backdrop, viewport, convertToLocalUrl), picture, layout, viewport)
        : drawIdleView(config, viewport);

    return image.jpeg({quality: 88}).toBuffer();
}
