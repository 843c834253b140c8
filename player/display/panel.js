// A page that becomes hidden, or a frame that is scrolled out of view, gets no animation frames.
const PAINT_TIMEOUT_MS = 500;
// Samsung, LG (whose token has a zero), Hisense and Vizio. Shaka Player also uses one media element on these.
const VIDEO_PLANE_USER_AGENT = /Tizen|Web[0O]S|Hisense|VIDAA|VIZIO/i;

/** True on a TV that decodes one video at a time, onto a hardware plane that a canvas cannot capture. */
export function hasVideoPlane() {
    return VIDEO_PLANE_USER_AGENT.test(navigator.userAgent);
}

/** Returns the panel's size in CSS pixels. */
export function getPanelSize() {
    return {width: Math.max(1, window.innerWidth), height: Math.max(1, window.innerHeight)};
}

/** Returns the panel's size in device pixels, such as "1920x1080". */
export function getResolution() {
    const {width, height} = getPanelSize();

    return [width, height].map((length) => Math.max(1, Math.round(length * window.devicePixelRatio))).join('x');
}

/** Resolves when the current DOM has been painted, or at once in a background tab. */
export function waitForPaint() {
    return new Promise((resolve) => {
        if (document.hidden) {
            resolve();
        } else {
            requestAnimationFrame(() => requestAnimationFrame(resolve));
            setTimeout(resolve, PAINT_TIMEOUT_MS);
        }
    });
}
