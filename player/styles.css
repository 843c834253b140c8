@import './calibration.css';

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

/* Lengths are in --vmin: 1% of the shorter side of the panel without its insets, which is the same at every rotation. */
:root {
    --vmin: 1vmin;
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
    font-size: calc(7 * var(--vmin));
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

#viewport {
    position: absolute;
}

#layers {
    z-index: 0;
    pointer-events: none;
}

.layer {
    z-index: 0;
    background: #000;
}

.backdrop {
    z-index: -1;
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

.layer > *,
.backdrop > img {
    position: absolute;
    transform-origin: 0 0;
}

.layer > video {
    object-fit: fill;
}

/* The first frame covers a video plane, which is black until the video plays. */
.layer-video > img {
    z-index: 1;
}

/* A busy compositor draws the video some frames after `playing`, so the first frame stays beneath it for a time. */
.layer-frame-hidden > img {
    z-index: auto;
    visibility: hidden;
    transition: visibility 0s 2s;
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
    padding: calc(6 * var(--vmin)) calc(6 * var(--vmin)) calc(14 * var(--vmin));
    background: var(--background);
    text-align: center;
}

.secondary {
    color: var(--text-secondary);
    font-size: calc(4.4 * var(--vmin));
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
    bottom: calc(7 * var(--vmin));
    left: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    width: 100%;
    font-size: calc(4 * var(--vmin));
}

.brand > span {
    margin-left: calc(1.4 * var(--vmin));
}

.brand-mark {
    flex: none;
    width: 1.5em;
    height: 1.5em;
    color: var(--accent);
}

#idle-time {
    font-size: calc(26 * var(--vmin));
    line-height: 1.1;
}

#idle-name {
    margin-top: calc(7 * var(--vmin));
    color: var(--accent);
    font-size: calc(7 * var(--vmin) * var(--name-scale));
}

#pairing {
    cursor: default;
}

#pairing-code {
    margin: calc(6 * var(--vmin)) 0;
    font-size: calc(17 * var(--vmin));
    white-space: nowrap;
}

#pairing-code > span {
    display: inline-block;
    width: 1.16em;
    height: 1.44em;
    margin: 0 0.06em;
    border: calc(0.3 * var(--vmin)) solid var(--border);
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
    max-width: calc(116 * var(--vmin));
    min-height: 2.8em;
    white-space: pre-line;
}

@media (min-aspect-ratio: 13/10) {
    #pairing-code {
        font-size: calc(23 * var(--vmin));
    }
}

/* The margins keep it inside a TV's overscan. */
#recovery {
    position: absolute;
    top: 5%;
    right: 5%;
    padding: calc(2 * var(--vmin)) calc(3 * var(--vmin)) calc(1.4 * var(--vmin));
    border: calc(0.3 * var(--vmin)) solid var(--border);
    border-radius: calc(2 * var(--vmin));
    background: var(--background);
    text-align: center;
}

#recovery-title {
    font-size: calc(2.6 * var(--vmin));
}

#recovery-code {
    font-size: calc(8 * var(--vmin));
    letter-spacing: 0.12em;
    line-height: 1.25;
    text-indent: 0.12em;
}

#identify {
    padding: calc(22 * var(--vmin));
    font-size: calc(9 * var(--vmin));
}

/* In the accent colour it could be taken for the blue edge mark. */
#identify > .brand-mark {
    color: var(--text-secondary);
}

#identify-name {
    margin-top: calc(2 * var(--vmin));
    font-size: calc(10 * var(--vmin) * var(--name-scale));
}

#edge-marks > svg {
    position: absolute;
    top: calc(50% - 8 * var(--vmin));
    left: calc(50% - 8 * var(--vmin));
    width: calc(16 * var(--vmin));
    height: calc(16 * var(--vmin));
}

#edge-marks > [data-edge='top'] {
    top: calc(4 * var(--vmin));
}

#edge-marks > [data-edge='right'] {
    left: calc(100% - 20 * var(--vmin));
}

#edge-marks > [data-edge='bottom'] {
    top: calc(100% - 20 * var(--vmin));
}

#edge-marks > [data-edge='left'] {
    left: calc(4 * var(--vmin));
}
