.camera {
    display: grid;
    grid-template: 64px minmax(0, 1fr) 148px / minmax(0, 1fr);
    place-items: center;
    width: 100%;
    max-width: none;
    height: 100%;
    max-height: none;
    padding: 0;
    border: 0;
    background: #000;
    color: #fff;
    font: 15px 'Manrope-Bold';
}

.camera button {
    grid-area: 3 / 1;
    border-radius: 50%;
    outline-offset: 4px;
    cursor: pointer;
}

.camera-timer {
    padding: 4px 12px;
    border-radius: 8px;
    background: #262a32;
    font-variant-numeric: tabular-nums;
}

.camera-viewfinder {
    position: relative;
    grid-row: 2;
    display: flex;
    width: 100%;
    max-height: 100%;
}

.camera-viewfinder video {
    width: 100%;
}

.camera-viewfinder::after {
    content: '';
    position: absolute;
    inset: 0;
    background: linear-gradient(#fff4 1px, transparent 1px), linear-gradient(90deg, #fff4 1px, transparent 1px);
    background-position: -1px -1px;
    background-size: 33.6% 33.6%;
}

.camera-shutter {
    width: 76px;
    height: 76px;
    padding: 4px;
    border: 4px solid #fff;
    background: none;
}

.camera-shutter::after {
    content: '';
    display: block;
    height: 100%;
    border-radius: 50%;
    background: #fff;
    transition: 150ms;
}

.camera-shutter:active::after {
    scale: 0.9;
}

.camera-shutter:disabled {
    opacity: 0.4;
}

.camera[data-type='video'] .camera-shutter::after,
.camera[data-recording='true'] .camera-timer {
    background: #dc2f28;
}

.camera[data-recording='true'] .camera-shutter::after {
    border-radius: 20%;
    scale: 0.55;
}

.camera-cancel {
    width: 48px;
    height: 48px;
    padding: 14px;
    border: 0;
    background: #262a32;
    translate: -112px;
}
