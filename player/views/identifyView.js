import {EDGE_MARKS, IDENTIFY_DURATION_MS} from '@vitrina/contract';
import {createIcon, setChildren} from './elements.js';
import {setNameScale} from './nameScale.js';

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

    setChildren(edgeMarks, EDGE_MARKS.map(createEdgeMark));

    return {
        showView() {
            clearTimeout(hideTimer);
            hideTimer = setTimeout(() => setVisible(false), IDENTIFY_DURATION_MS);
            setVisible(true);
        },

        hideView: () => setVisible(false),

        setConfig(nextConfig) {
            config = nextConfig;
            setVisible(config !== null && !view.hidden);
        },
    };
}
