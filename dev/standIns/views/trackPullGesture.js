const ACTIVATION_DISTANCE = 8;

function getPoint(event) {
    return event.touches?.[0] ?? event;
}

/**
 * Reports downward drags, by touch or by mouse, that start while `scrollElement` is at its top. Returns a function that stops tracking.
 *
 * @param {HTMLElement} scrollElement
 * @param {{onPull: (distance: number) => void, onRelease: (distance: number) => void}} callbacks
 */
export function trackPullGesture(scrollElement, {onPull, onRelease}) {
    const tracking = new AbortController();
    let startPoint = null;
    let distance = null;

    function startGesture(event) {
        const canPull = scrollElement.scrollTop <= 0 && !event.button && !event.target.closest('input, textarea, video');

        startPoint = canPull ? getPoint(event) : null;
        distance = null;
    }

    function updateGesture(event) {
        if (!startPoint) {
            return;
        }

        const offsetX = getPoint(event).clientX - startPoint.clientX;
        const offsetY = getPoint(event).clientY - startPoint.clientY;

        if (distance !== null || offsetY > Math.max(ACTIVATION_DISTANCE, Math.abs(offsetX))) {
            distance = Math.max(0, offsetY);
            onPull(distance);
        } else if (Math.max(Math.abs(offsetX), -offsetY) > ACTIVATION_DISTANCE) {
            startPoint = null;
        }
    }

    function endGesture() {
        if (startPoint && distance !== null) {
            onRelease(distance);
        }

        startPoint = null;
    }

    // A mouse drag ends with a click, which would press the row under the pointer.
    function suppressClick(event) {
        if (distance !== null) {
            event.stopPropagation();
            distance = null;
        }
    }

    function addListeners(target, eventTypes, listener) {
        eventTypes.forEach((eventType) =>
            target.addEventListener(eventType, listener, {capture: true, passive: true, signal: tracking.signal}),
        );
    }

    addListeners(scrollElement, ['touchstart', 'mousedown'], startGesture);
    addListeners(scrollElement, ['click'], suppressClick);
    addListeners(window, ['touchmove', 'mousemove'], updateGesture);
    addListeners(window, ['touchend', 'touchcancel', 'mouseup'], endGesture);

    return () => tracking.abort();
}
