:root {
    --background: light-dark(#f5f4f0, #101216);
    --surface: light-dark(#ffffff, #1a1d23);
    --surface-inset: light-dark(#eceae4, #262a32);
    --border: light-dark(#dedbd3, #30343d);
    --text-primary: light-dark(#15171c, #f1f1ee);
    --text-secondary: light-dark(#5c606b, #a0a5b1);
    --accent: light-dark(#1d4ad1, #8aabff);
    --accent-subtle: light-dark(#e6ecfd, #1e2a4a);
    --warning: light-dark(#8f5400, #f5b547);
    --bezel: light-dark(#15171c, #3a3f4a);
}

* {
    margin: 0;
}

body {
    background: var(--background);
    color: var(--text-primary);
    font: 14px 'Manrope-Medium';
}

main {
    display: flex;
    flex-wrap: wrap;
    align-items: start;
    justify-content: center;
    gap: 28px;
    max-width: 1520px;
    margin: auto;
    padding: 20px;
}

h1 {
    flex: 1;
    font: 24px 'Manrope-ExtraBold';
}

h2 {
    font: 18px 'Manrope-ExtraBold';
}

strong {
    font-family: 'Manrope-Bold';
}

small {
    display: block;
    color: var(--text-secondary);
    font-size: 13px;
}

code {
    padding: 4px 8px;
    border-radius: 6px;
    background: var(--surface-inset);
    color: var(--text-primary);
    user-select: all;
}

a,
button {
    color: var(--accent);
    font: 13px 'Manrope-Bold';
    text-decoration: none;
}

button {
    min-height: 32px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: var(--accent-subtle);
    cursor: pointer;
}

:is(a, button):active {
    opacity: 0.7;
}

label {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 32px;
    accent-color: var(--accent);
    font-size: 13px;
}

header,
.row,
.row-controls {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 4px 12px;
}

[role='alert'] {
    padding-bottom: 8px;
    color: var(--warning);
}

.brand-mark {
    width: 40px;
    border-radius: 24%;
    background: #1d4ad1;
    fill: #fff;
}

.phone {
    position: relative;
    width: 390px;
    height: clamp(560px, 100vh - 92px, 844px);
    padding: 16px 0;
    overflow: hidden;
    border: 10px solid var(--bezel);
    border-radius: 48px;
    box-shadow: 0 16px 40px #0003;
}

.phone iframe {
    width: 100%;
    height: 100%;
    border: 0;
}

@media (width >= 860px) {
    .phone {
        position: sticky;
        top: 20px;
    }
}

.home-screen {
    position: absolute;
    inset: 0;
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 12px;
    background: linear-gradient(#1e2a4a, #101216);
    color: #fff;
}

.home-screen .brand-mark {
    width: 72px;
}

.panels {
    display: flex;
    flex: 1 1 340px;
    flex-wrap: wrap;
    gap: 16px 12px;
}

.panels > header {
    width: 100%;
}

.column {
    display: grid;
    flex: 1 1 380px;
    align-content: start;
    gap: 12px;
}

.card {
    padding: 4px 16px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
}

.card header {
    min-height: 52px;
}

.row {
    padding: 10px 0;
}

.row + .row {
    border-top: 1px solid var(--border);
}

.choice {
    display: flex;
    padding: 2px;
    border-radius: 10px;
    background: var(--surface-inset);
}

.choice button {
    background: none;
    color: var(--text-secondary);
}

.choice [aria-pressed='true'] {
    background: var(--text-primary);
    color: var(--background);
}

.tv {
    container-type: size;
    aspect-ratio: 16 / 9;
    overflow: clip;
    border: 6px solid var(--bezel);
    border-radius: 8px;
    background: #000;
    transition: 300ms;
}

.tv[data-portrait='true'] {
    scale: 0.57;
}

/* A Full HD panel, scaled to the container. tan(atan2(a, b)) is the unitless ratio of two lengths. */
.tv iframe {
    width: 1920px;
    height: 1080px;
    border: 0;
    scale: tan(atan2(100cqw, 1920px));
    transform-origin: 0 0;
}
