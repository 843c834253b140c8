@font-face {
    font-family: Manrope;
    font-weight: 500;
    font-display: swap;
    src: url('../assets/fonts/Manrope-Medium.ttf');
}

@font-face {
    font-family: Manrope;
    font-weight: 800;
    font-display: swap;
    src: url('../assets/fonts/Manrope-ExtraBold.ttf');
}

/* Lengths are in vmin, which is the same at every rotation. */
:root {
    --background: #101216;
    --surface: #1a1d23;
    --border: #30343d;
    --text-primary: #f1f1ee;
    --text-secondary: #a0a5b1;
    --accent: #8aabff;
}

* {
    box-sizing: border-box;
    margin: 0;
}

[hidden] {
    display: none !important;
}

html {
    overflow: hidden;
    background: #000;
    color: var(--text-primary);
    font-family: Manrope, sans-serif;
    font-weight: 800;
    cursor: none;
    user-select: none;
}

h1 {
    max-width: 100%;
    font-size: 7vmin;
    font-weight: inherit;
    line-height: 1.3;
    overflow-wrap: break-word;
}

svg {
    display: block;
    fill: currentColor;
    fill-rule: evenodd;
}

.fill {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
    overflow: hidden;
}

#viewport,
.layer > * {
    position: absolute;
}

#layers {
    z-index: 0;
    pointer-events: none;
}

.layer:not(.layer-current) {
    opacity: 0;
}

/*
 * The compositor gets no frame from a video that is transparent or covered, and would draw it black at first. So a preloaded video is
 * drawn on top, at an opacity too low to change a pixel.
 */
.layer-video:not(.layer-current) {
    z-index: 1;
    opacity: 0.001;
}

.layer > * {
    transform-origin: 0 0;
}

.layer > video {
    object-fit: fill;
}

/* The first frame covers a video plane, which is black until the video plays. */
.layer-video > img {
    z-index: 1;
}

.layer-frame-hidden > img {
    visibility: hidden;
}

.layer > iframe {
    border: 0;
    background: #fff;
}

.view {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    padding: 6vmin 6vmin 14vmin;
    background: var(--background);
    text-align: center;
}

.secondary {
    color: var(--text-secondary);
    font-size: 4.4vmin;
    font-weight: 500;
    line-height: 1.4;
}

.word {
    display: inline-block;
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    vertical-align: top;
    white-space: nowrap;
}

.brand {
    position: absolute;
    bottom: 7vmin;
    left: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    width: 100%;
    font-size: 4vmin;
}

.brand > span {
    margin-left: 1.4vmin;
}

.brand-mark {
    flex: none;
    width: 1.5em;
    height: 1.5em;
    color: var(--accent);
}

#idle-time {
    font-size: 26vmin;
    line-height: 1.1;
}

#idle-name {
    margin-top: 7vmin;
    color: var(--accent);
    font-size: calc(7vmin * var(--name-scale));
}

#pairing {
    cursor: default;
}

#pairing-code {
    margin: 6vmin 0;
    font-size: 17vmin;
    white-space: nowrap;
}

#pairing-code > span {
    display: inline-block;
    width: 1.16em;
    height: 1.44em;
    margin: 0 0.06em;
    border: 0.3vmin solid var(--border);
    border-radius: 0.16em;
    background: var(--surface);
    line-height: 1.4;
    vertical-align: top;
}

#pairing-code > span:empty::after {
    color: var(--border);
    content: '–';
}

#pairing-message {
    max-width: 116vmin;
    min-height: 2.8em;
    white-space: pre-line;
}

@media (min-aspect-ratio: 13/10) {
    #pairing-code {
        font-size: 23vmin;
    }
}

/* The margins keep it inside a TV's overscan. */
#recovery {
    position: absolute;
    top: 5%;
    right: 5%;
    padding: 2vmin 3vmin 1.4vmin;
    border: 0.3vmin solid var(--border);
    border-radius: 2vmin;
    background: var(--background);
    text-align: center;
}

#recovery-title {
    font-size: 2.6vmin;
}

#recovery-code {
    font-size: 8vmin;
    letter-spacing: 0.12em;
    line-height: 1.25;
    text-indent: 0.12em;
}

#identify {
    padding: 22vmin;
    font-size: 9vmin;
}

/* In the accent colour it could be taken for the blue edge mark. */
#identify > .brand-mark {
    color: var(--text-secondary);
}

#identify-name {
    margin-top: 2vmin;
    font-size: calc(10vmin * var(--name-scale));
}

#edge-marks > svg {
    position: absolute;
    top: calc(50% - 8vmin);
    left: calc(50% - 8vmin);
    width: 16vmin;
    height: 16vmin;
}

#edge-marks > [data-edge='top'] {
    top: 4vmin;
}

#edge-marks > [data-edge='right'] {
    left: calc(100% - 20vmin);
}

#edge-marks > [data-edge='bottom'] {
    top: calc(100% - 20vmin);
}

#edge-marks > [data-edge='left'] {
    left: 4vmin;
}
