import {BRAND_MARK_PATH} from '@vitrina/contract';

const FONT_FAMILIES = ['Manrope-Medium', 'Manrope-Bold', 'Manrope-ExtraBold'];

const FAVICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><path d="${BRAND_MARK_PATH}" fill="#1D4AD1" fill-rule="evenodd"/></svg>`;

function renderFontFace(family) {
    return `@font-face {font-family: '${family}'; src: url('/fonts/${family}.ttf'); font-weight: 100 900}`;
}

/**
 * @param {object} page
 * @param {string} page.title
 * @param {string} page.entry The entry module's path from the project root, without its extension.
 * @param {string} page.stylesheet A file in public/.
 * @param {object} page.config Becomes `window.previewConfig`.
 */
export function renderPage({title, entry, stylesheet, config}) {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(FAVICON)}">
<link rel="stylesheet" href="/${stylesheet}">
<style>${FONT_FAMILIES.map(renderFontFace).join('\n')}</style>
<script>window.previewConfig = ${JSON.stringify(config).replaceAll('<', '\\u003c')};</script>
<script defer src="/${entry}.bundle"></script>
</head>
<body><div id="root"></div></body>
</html>`;
}
