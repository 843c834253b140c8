export const TV_USER_AGENTS = {
    Tizen: 'Mozilla/5.0 (SMART-TV; Linux; Tizen 5.5) AppleWebKit/537.36 (KHTML, like Gecko) SamsungBrowser/3.0 Chrome/69.0.3497.106 TV Safari/537.36',
    webOS: 'Mozilla/5.0 (Web0S; Linux/SmartTV) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/68.0.3440.106 Safari/537.36',
    Hisense: 'Mozilla/5.0 (X11; Linux armv7l) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/77.0.3865.120 Safari/537.36 VIDAA/5.0',
    Vizio: 'Mozilla/5.0 (X11; Linux armv7l) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/72.0.3626.121 Safari/537.36 VIZIO SmartCast',
};

/**
 * Runs in the page. Gives Chromium a TV's limits: a second video with a source fails, and a video ignores transforms, is black until it
 * plays, and has a black capture.
 */
export function installTvLimits() {
    const videos = new Set();
    const sourceDescriptor = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'src');
    const {drawImage} = CanvasRenderingContext2D.prototype;
    const styleSheet = new CSSStyleSheet();

    Object.defineProperty(HTMLMediaElement.prototype, 'src', {
        ...sourceDescriptor,

        set(url) {
            // Removing the attribute frees the decoder only after `load()`, which resets readyState.
            if ([...videos].some((video) => video !== this && (video.hasAttribute('src') || video.readyState > 0))) {
                console.error(`A second video element got the source ${url}`);
                this.dispatchEvent(new Event('error'));
            } else {
                videos.add(this);
                this.removeAttribute('data-has-played');
                this.addEventListener('playing', () => this.setAttribute('data-has-played', ''), {once: true});
                sourceDescriptor.set.call(this, url);
            }
        },
    });

    CanvasRenderingContext2D.prototype.drawImage = function drawUnlessVideo(source, ...coordinates) {
        if (!(source instanceof HTMLVideoElement)) {
            drawImage.call(this, source, ...coordinates);
        }
    };

    styleSheet.replaceSync(
        'video, :has(video) {transform: none !important} video:not([data-has-played]) {filter: brightness(0); background: black}',
    );
    document.adoptedStyleSheets = [styleSheet];
}
