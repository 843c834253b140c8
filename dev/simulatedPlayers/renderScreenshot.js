import {
    computeContentRect,
    computeViewportSize,
    formatTimeOfDay,
    getMediaType,
    getOrientation,
    getZonedTime,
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

/** Splits one axis of a content rectangle into the source pixels that are visible and the black margin on each side. */
function computeAxis(offset, length, sourceLength) {
    const cropLength = Math.floor((Math.max(0, -offset) * sourceLength) / length);

    return {cropLength, visibleLength: sourceLength - 2 * cropLength, margin: Math.floor(Math.max(0, offset))};
}

async function drawPicture(picture, layout, viewport) {
    const image = sharp(picture);
    const contentSize = await image.metadata();
    const rect = computeContentRect({...layout, contentSize});
    const x = computeAxis(rect.x, rect.width, contentSize.width);
    const y = computeAxis(rect.y, rect.height, contentSize.height);

    return image
        .extract({left: x.cropLength, top: y.cropLength, width: x.visibleLength, height: y.visibleLength})
        .resize(viewport.width - 2 * x.margin, viewport.height - 2 * y.margin, {fit: 'fill'})
        .extend({left: x.margin, right: x.margin, top: y.margin, bottom: y.margin});
}

function drawIdleView({name, timeZone}, {width, height}) {
    const time = formatTimeOfDay(getZonedTime(Date.now(), timeZone).minuteOfDay);
    const content =
        drawTitle(time, width / 2, height / 2, 160, '#F1F1EE', 'center') +
        drawBody(name, width / 2, height / 2 + 90, 44, '#A0A5B1', 'center');

    return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`)).flatten({
        background: '#101216',
    });
}

/** Resolves to the upright JPEG that a player with `config` would capture while it shows `item`, or while idle when there is none. */
export async function renderScreenshot({config, item, resolution, convertToLocalUrl}) {
    const {width, height} = parseResolution(resolution);
    const panelSize = {width: PANEL_WIDTH, height: Math.round((PANEL_WIDTH * height) / width)};
    const viewport = computeViewportSize(panelSize, config.rotation);
    const layout = {...config, panelSize};
    const picture = item && (await loadPicture(item, getOrientation(layout), convertToLocalUrl));
    const image = picture ? await drawPicture(picture, layout, viewport) : drawIdleView(config, viewport);

    return image.jpeg({quality: 88}).toBuffer();
}
