@font-face {
    font-family: Manrope;
    font-weight: 500;
    font-display: swap;
    src: url(/pages/fonts/Manrope-Medium.ttf);
}

@font-face {
    font-family: Manrope;
    font-weight: 700;
    font-display: swap;
    src: url(/pages/fonts/Manrope-Bold.ttf);
}

@font-face {
    font-family: Manrope;
    font-weight: 800;
    font-display: swap;
    src: url(/pages/fonts/Manrope-ExtraBold.ttf);
}

:root {
    --background: #f5f4f0;
    --surface: #ffffff;
    --border: #dedbd3;
    --text-primary: #15171c;
    --text-secondary: #5c606b;
    --accent: #1d4ad1;
    --accent-subtle: #e6ecfd;
    --on-accent: #ffffff;
    --success: #14713d;
    --error: #bc2626;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #101216;
        --surface: #1a1d23;
        --border: #30343d;
        --text-primary: #f1f1ee;
        --text-secondary: #a0a5b1;
        --accent: #8aabff;
        --accent-subtle: #1e2a4a;
        --on-accent: #0b1530;
        --success: #52d08a;
        --error: #ff8478;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    max-width: 28rem;
    margin: 0 auto;
    padding: clamp(24px, 9vh, 96px) 16px 32px;
    background: var(--background);
    color: var(--text-primary);
    font:
        500 0.9375rem/1.45 Manrope,
        system-ui,
        sans-serif;
    overflow-wrap: break-word;
}

body.document {
    max-width: 44rem;
}

header {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 12px;
    margin-bottom: 24px;
    font-size: 1.5rem;
    font-weight: 800;
}

header svg {
    width: 44px;
    height: 44px;
    padding: 8px;
    border-radius: 12px;
    background: var(--accent);
    fill: var(--on-accent);
}

main {
    padding: 24px clamp(16px, 5vw, 24px);
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
}

main.status {
    padding-block: 32px;
    text-align: center;
}

h1 {
    margin-bottom: 8px;
    font-size: 1.5rem;
    font-weight: 800;
    line-height: 1.25;
}

h2 {
    margin-top: 24px;
    font-size: 1.0625rem;
}

p,
li {
    color: var(--text-secondary);
}

section p,
li {
    margin-top: 8px;
}

ul,
ol {
    padding-left: 20px;
}

ol {
    margin-top: 16px;
    text-align: left;
}

ol li {
    color: inherit;
}

ol li::marker {
    color: var(--accent);
    font-weight: 800;
}

a {
    color: var(--accent);
    font-weight: 700;
}

.status-icon {
    display: block;
    width: 56px;
    height: 56px;
    margin: 0 auto 16px;
    padding: 14px;
    border-radius: 50%;
    background: var(--accent-subtle);
    fill: none;
    stroke: var(--accent);
    stroke-linecap: round;
    stroke-linejoin: round;
    stroke-width: 2.5;
}

.status-icon.success {
    background: var(--success);
    stroke: var(--surface);
}

form {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    margin-top: 24px;
}

label {
    display: block;
    margin-bottom: 8px;
    font-weight: 700;
}

input,
.button {
    width: 100%;
    min-height: 48px;
    padding: 8px 16px;
    border-radius: 10px;
    font: inherit;
}

input {
    border: 1px solid var(--border);
    background: var(--background);
    color: inherit;
    /* Safari on iOS zooms into a field with a smaller font. */
    font-size: 1rem;
}

input:focus {
    outline: 2px solid var(--accent);
    outline-offset: -1px;
}

input[aria-invalid] {
    border-color: var(--error);
    outline-color: var(--error);
}

.note:not(:empty) {
    margin-top: 8px;
    font-size: 0.8125rem;
}

.invalid + .note {
    color: var(--error);
}

.form-error {
    padding: 12px 16px;
    border: 1px solid var(--error);
    border-radius: 10px;
    color: var(--error);
}

.button {
    display: grid;
    place-items: center;
    margin-top: 8px;
    border: 0;
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 700;
    text-decoration: none;
    cursor: pointer;
}

a.button {
    margin-top: 24px;
}

.button.destructive {
    background: var(--error);
    color: var(--surface);
}

.control {
    position: relative;
}

.control input:not(:only-child) {
    padding-right: 48px;
}

.reveal {
    position: absolute;
    top: 0;
    right: 0;
    width: 48px;
    height: 100%;
    padding: 13px;
    border: 0;
    border-radius: 10px;
    background: none;
    fill: none;
    stroke: var(--text-secondary);
    stroke-linecap: round;
    stroke-width: 2;
    cursor: pointer;
}

.reveal svg {
    display: block;
}

.reveal[aria-pressed='false'] .strike {
    display: none;
}

.button:active,
.reveal:active {
    opacity: 0.8;
}

a:focus-visible,
button:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
}

footer {
    margin-top: 16px;
    text-align: center;
}

footer a {
    display: inline-block;
    padding: 12px;
}
