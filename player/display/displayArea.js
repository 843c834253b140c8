import {computeDisplayRect, computeViewport} from '@vitrina/contract';
import {setElementRect} from '../views/elements.js';
import {getPanelSize} from './panel.js';

/** Returns the panel without `insets`, in whole CSS pixels. */
export function getDisplayRect(insets) {
    const {x, y, width, height} = computeDisplayRect({panelSize: getPanelSize(), insets});

    return {x: Math.round(x), y: Math.round(y), width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height))};
}

/** Makes `element` cover its parent, whose size is `panelSize`, so that its content is upright at `rotation`. */
export function layOutViewport(element, {panelSize, rotation}) {
    const {width, height} = computeViewport({panelSize, rotation});

    setElementRect(element, {x: (panelSize.width - width) / 2, y: (panelSize.height - height) / 2, width, height});
    element.style.transform = `rotate(${rotation}deg)`;
}

/** Confines the layers and the views to `displayRect`, which they then treat as the panel. */
export function layOutDisplayArea(displayRect, rotation) {
    const element = document.getElementById('panel');

    setElementRect(element, displayRect);
    element.style.setProperty('--vmin', `${Math.min(displayRect.width, displayRect.height) / 100}px`);
    layOutViewport(document.getElementById('viewport'), {panelSize: displayRect, rotation});
}
