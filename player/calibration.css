#calibration-outline {
    border: 0.6vmin solid #ffc233;
    box-shadow: inset 0 0 0 0.3vmin #000;
}

#calibration {
    position: absolute;
    background: var(--background);
}

.calibration-frame {
    position: absolute;
    border: 0.6vmin solid var(--frame-color);
}

.calibration-frame > span {
    position: absolute;
    z-index: 1;
    top: calc(var(--label-position) - 4vmin);
    left: calc(var(--label-position) - 4vmin);
    width: 8vmin;
    height: 8vmin;
    background: var(--frame-color);
    color: var(--background);
    font-size: 6vmin;
    line-height: 8vmin;
    text-align: center;
}

.calibration-frame > [data-edge='top'] {
    top: 0;
}

.calibration-frame > [data-edge='right'] {
    left: calc(100% - 8vmin);
}

.calibration-frame > [data-edge='bottom'] {
    top: calc(100% - 8vmin);
}

.calibration-frame > [data-edge='left'] {
    left: 0;
}
