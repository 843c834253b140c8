import {BRAND_MARK_PATH, formatTimeOfDay, getZonedTime, MS_PER_MINUTE} from '@vitrina/contract';
import {createElement, ICON_BOX_SIZE, setChildren} from './elements.js';
import {setNameScale} from './nameScale.js';

const DATE_FORMAT = {weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC'};
// From the middle of a line to Manrope's baseline: half of its ascent minus its descent. TextMetrics has these only from Chromium 87.
const BASELINE_OFFSET_EM = 0.383;
// How long after pairing the view also shows the screen's name and the brand, which are not meant for customers.
const SETUP_DURATION_MS = 5 * MS_PER_MINUTE;

const view = document.getElementById('idle');
const brand = view.querySelector('.brand');

/** Gives each word its own element, from which drawIdleView reads the line wrapping. */
function setWords(elementId, text) {
    const element = document.getElementById(elementId);

    if (element.textContent !== text) {
        setChildren(
            element,
            text.split(/( +)/).map((part) => (part.trim() ? createElement('span', {className: 'word', textContent: part}) : part)),
        );
    }
}

export function showIdleView({name, locale, timeZone, pairedAtMs = -Infinity}, instant) {
    const isNewlyPaired = instant - pairedAtMs < SETUP_DURATION_MS;
    const {date, minuteOfDay} = getZonedTime(instant, timeZone);

    setWords('idle-time', formatTimeOfDay(minuteOfDay));
    setWords('idle-date', new Date(date).toLocaleDateString(locale, DATE_FORMAT));
    setWords('idle-name', name);
    setNameScale(view, name);
    document.getElementById('idle-name').hidden = !isNewlyPaired;
    brand.hidden = !isNewlyPaired;
    view.hidden = false;
}

export function hideIdleView() {
    view.hidden = true;
}

/** Returns the position of `element` in the view. Offsets, unlike client rectangles, ignore the viewport's rotation. */
function getViewOffset(element) {
    if (element === view) {
        return {x: 0, y: 0};
    }

    const {x, y} = getViewOffset(element.offsetParent);

    return {x: x + element.offsetLeft, y: y + element.offsetTop};
}

/** Draws the idle view, unless it is hidden, onto a canvas `context`, in viewport coordinates. */
export function drawIdleView(context) {
    if (view.hidden) {
        return;
    }

    context.fillStyle = getComputedStyle(view).backgroundColor;
    context.fillRect(0, 0, view.offsetWidth, view.offsetHeight);

    for (const word of view.querySelectorAll(':not([hidden]) > span')) {
        const {color, fontWeight, fontSize, fontFamily} = getComputedStyle(word);
        const {x, y} = getViewOffset(word);

        context.fillStyle = color;
        context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
        context.fillText(word.textContent, x, y + word.offsetHeight / 2 + BASELINE_OFFSET_EM * parseFloat(fontSize), word.offsetWidth);
    }

    if (!brand.hidden) {
        drawBrandMark(context);
    }
}

function drawBrandMark(context) {
    const mark = brand.querySelector('.brand-mark');
    const {x, y} = getViewOffset(mark);

    context.translate(x, y);
    context.scale(mark.offsetWidth / ICON_BOX_SIZE, mark.offsetHeight / ICON_BOX_SIZE);
    context.fillStyle = getComputedStyle(mark).color;
    context.fill(new Path2D(BRAND_MARK_PATH), 'evenodd');
}
