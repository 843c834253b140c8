import {createRandom} from '../createRandom.js';
import {drawHeading, drawTitle} from './typography.js';

export function drawEach(items, drawItem) {
    return items.map(drawItem).join('');
}

export function drawRepeated(count, drawItem) {
    return drawEach([...Array(count).keys()], drawItem);
}

/** Draws `count` copies of `shape`, rotated evenly around the origin. */
export function drawRadial(count, shape) {
    return drawRepeated(count, (index) => `<g transform="rotate(${(360 * index) / count})">${shape}</g>`);
}

export function drawAt(x, y, shape, scale = 1, degrees = 0) {
    return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;
}

export function drawStroke(pathData, color, width) {
    return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws copies of `shape` in a rectangle, at positions, sizes and angles that are the same on every run. */
export function drawScattered(count, [left, top, width, height], shape) {
    const getRandom = createRandom(count + width + height);

    return drawRepeated(count, () =>
        drawAt(left + getRandom() * width, top + getRandom() * height, shape, 0.4 + getRandom() * 0.6, getRandom() * 360),
    );
}

/** Fills the canvas with a vertical gradient. */
export function drawSky(...colors) {
    return `<linearGradient id="sky" x2="0" y2="1">
        ${drawEach(colors, (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)}
        </linearGradient><rect width="100%" height="100%" fill="url(#sky)"/>`;
}

/** A leaf 100 long that points up from the origin. */
export function drawLeaf(color) {
    return `<path d="M0 0C-34 -26 -28 -72 0 -100C28 -72 34 -26 0 0Z" fill="${color}"/>
        <path d="M0 0V-100C28 -72 34 -26 0 0Z" opacity=".1"/>`;
}

/** A stem with pairs of leaves, 500 high, that grows up from the origin. */
export function drawSprig(color) {
    const drawPair = (index) => drawEach([-52, 52], (degrees) => drawAt(0, -70 - index * 76, drawLeaf(color), 1.6 - index * 0.14, degrees));

    return drawStroke('M0 0V-410', color, 7) + drawRepeated(5, drawPair) + drawAt(0, -400, drawLeaf(color));
}

/** A slice of radius 100 around the origin. */
export function drawCitrusSlice(rindColor, fleshColor) {
    return `<circle r="100" fill="${rindColor}"/><circle r="91" fill="#FFF4DC"/>
        ${drawRadial(10, `<path d="M0 -20L-18 -76Q0 -83 18 -76Z" fill="${fleshColor}" stroke="${fleshColor}" stroke-width="8" stroke-linejoin="round"/>`)}`;
}

/** A plate around the origin, seen from above. */
export function drawPlate(radius, color) {
    return `<circle cx="16" cy="22" r="${radius}" opacity=".18"/><circle r="${radius}" fill="${color}"/><circle r="${radius * 0.78}" opacity=".06"/>`;
}

/** A fir 200 high that stands on the origin. */
export function drawFir(color) {
    return `<path d="M0 -200L36 -130H20L54 -70H32L70 -14H8V4H-8V-14H-70L-32 -70H-54L-20 -130H-36Z" fill="${color}"/>`;
}

export function drawSparkle(color) {
    return `<path d="M0 -14Q2 -2 14 0Q2 2 0 14Q-2 2 -14 0Q-2 -2 0 -14Z" fill="${color}"/>`;
}

/** A scalloped badge of radius 125 around the origin. */
export function drawPriceBadge(price, backgroundColor, textColor) {
    return `<g fill="${backgroundColor}"><circle r="108"/>${drawRadial(16, '<circle cy="-102" r="23"/>')}</g>
        ${drawTitle(price, 0, 20, 100, textColor, 'center')}${drawHeading('lei', 0, 66, 36, textColor, 'center')}`;
}
