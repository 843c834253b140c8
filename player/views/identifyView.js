import {EDGE_MARKS, IDENTIFY_DURATION_MS} from '@vitrina/contract';
import {createIcon, setChildren} from './elements.js';
import {setNameScale} from './nameScale.js';

// Long enough for the operator to see the name upright before the content returns.
const DURATION_AFTER_ROTATION_MS = 5_000;

function createEdgeMark({edge, color, path}) {
    const icon = createIcon(path);

    icon.dataset.edge = edge;
    icon.style.color = color;

    return icon;
}

export function createIdentifyView() {
    const view = document.getElementById('identify');
    const nameElement = document.getElementById('identify-name');
    const edgeMarks = document.getElementById('edge-marks');
    let config = null;
    let hideTimer;

    function setVisible(isVisible) {
        view.hidden = !isVisible;
        edgeMarks.hidden = !isVisible;
        nameElement.textContent = isVisible ? config.name : '';
        setNameScale(view, nameElement.textContent);
    }

    function showFor(durationMs) {
        clearTimeout(hideTimer);
        hideTimer = setTimeout(() => setVisible(false), durationMs);
        setVisible(true);
    }

    setChildren(edgeMarks, EDGE_MARKS.map(createEdgeMark));

    return {
        show: () => showFor(IDENTIFY_DURATION_MS),

        setConfig(nextConfig) {
            const previousRotation = config?.rotation;

            config = nextConfig;
            setVisible(config !== null && !view.hidden);

            if (!view.hidden && config.rotation !== previousRotation) {
                showFor(DURATION_AFTER_ROTATION_MS);
            }
        },
    };
}
