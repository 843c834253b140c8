const FULL_SIZE_NAME_LENGTH = 18;

/** Shrinks the font of `element` so that a long `name` covers no more area than a short one. */
export function setNameScale(element, name) {
    element.style.setProperty('--name-scale', Math.min(1, Math.sqrt(FULL_SIZE_NAME_LENGTH / name.length)));
}
