import {CALIBRATION_DURATION_MS, CALIBRATION_FRAMES, EDGES, rotateInsets} from '@vitrina/contract';
import {layOutViewport} from '../display/displayArea.js';
import {getPanelSize} from '../display/panel.js';
import {createElement, setChildren} from './elements.js';

/** The number is on every edge, at a position along it that no other frame uses. */
function createFrame({number, color, insets}, rotation) {
    const frame = createElement('div', {className: 'calibration-frame'});
    const viewerInsets = rotateInsets(insets, rotation);

    frame.style.setProperty('--frame-color', color);
    frame.style.setProperty('--label-position', `${(100 * (number + 1)) / (CALIBRATION_FRAMES.length + 3)}%`);

    for (const edge of EDGES) {
        frame.style[edge] = `${viewerInsets[edge] * 100}%`;
        frame.appendChild(createElement('span', {textContent: number})).dataset.edge = edge;
    }

    return frame;
}

/** @param {{onInsetsChange: (insets: ?object) => void}} options Gets the unsaved insets to show the content in, or null for the saved ones. */
export function createCalibrationView({onInsetsChange}) {
    const view = document.getElementById('calibration');
    const outline = document.getElementById('calibration-outline');
    let rotation = 0;
    let hideTimer;

    function renderFrames() {
        layOutViewport(view, {panelSize: getPanelSize(), rotation});
        setChildren(view, view.hidden ? [] : CALIBRATION_FRAMES.map((frame) => createFrame(frame, rotation)));
    }

    function setState({hasFrames, insets}) {
        clearTimeout(hideTimer);
        view.hidden = !hasFrames;
        outline.hidden = !insets;
        renderFrames();
        onInsetsChange(insets);
    }

    const hideView = () => setState({hasFrames: false, insets: null});

    window.addEventListener('resize', renderFrames);

    return {
        hideView,

        /** Outlines the content in `insets`. Without them, draws the numbered frames on the whole panel. */
        showView({insets = null}) {
            setState({hasFrames: !insets, insets});
            hideTimer = setTimeout(hideView, CALIBRATION_DURATION_MS);
        },

        setConfig(config) {
            rotation = config?.rotation ?? 0;
            (config ? renderFrames : hideView)();
        },
    };
}
