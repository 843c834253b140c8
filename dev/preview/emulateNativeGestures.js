const MAX_TAP_DISTANCE = 24;

/** Applies two rules of a phone's touch handling that a browser lacks. */
export function emulateNativeGestures() {
    let pressEvent = null;

    // A list that starts a drag disables its scrolling and its rows' pointer events. A browser would still cancel the touch in progress.
    function preventScrollDuringDrag(event) {
        if (event.cancelable && getComputedStyle(event.target).pointerEvents === 'none') {
            event.preventDefault();
        }
    }

    // A drag is not a press, whereas a browser sends a click to the element that has captured the mouse.
    function suppressClickAfterDrag(event) {
        if (event.detail > 0 && pressEvent && Math.hypot(event.x - pressEvent.x, event.y - pressEvent.y) > MAX_TAP_DISTANCE) {
            event.stopPropagation();
        }
    }

    window.addEventListener('touchmove', preventScrollDuringDrag, {passive: false});
    window.addEventListener('mousedown', (event) => (pressEvent = event), {capture: true});
    window.addEventListener('click', suppressClickAfterDrag, {capture: true});
}
