const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** The side of the box in which the contract's SVG paths are defined. */
export const ICON_BOX_SIZE = 100;

export function createElement(tagName, properties) {
    return Object.assign(document.createElement(tagName), properties);
}

export function createIcon(pathData) {
    const icon = document.createElementNS(SVG_NAMESPACE, 'svg');

    icon.setAttribute('viewBox', `0 0 ${ICON_BOX_SIZE} ${ICON_BOX_SIZE}`);
    icon.appendChild(document.createElementNS(SVG_NAMESPACE, 'path')).setAttribute('d', pathData);

    return icon;
}

// Element.replaceChildren needs Chromium 86.
export function setChildren(element, children) {
    element.textContent = '';
    element.append(...children);
}

export function setElementRect(element, {x, y, width, height}) {
    Object.assign(element.style, {left: `${x}px`, top: `${y}px`, width: `${width}px`, height: `${height}px`});
}

/** The title stays readable while the player is in a background tab. `text` may be null. */
export function setPageTitle(text) {
    document.title = text ? `${text} · Vitrina` : 'Vitrina';
}
