/* eslint-env browser */
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {OVERLAY_HIDING_SCRIPT} from '@vitrina/contract';
import {chromium} from 'playwright-core';
import {createTestPage} from '../../../testing/testSite.js';
import {waitUntil} from '../../../testing/waitUntil.js';
import {blockAds} from '../rendering/adBlocking.js';
import {findChromium} from '../rendering/findChromium.js';
import {hideOverlaysInFrame} from '../rendering/overlayHiding.js';

const CONTENT = '<main><h1>Lunch</h1><p>Soup of the day</p></main>';
const BAR = 'position: fixed; inset: auto 0 0; background: red';
const DIALOG = 'position: fixed; inset: 30%; z-index: 10; background: red';
const BACKDROP = 'position: fixed; inset: 0; background: rgb(0 0 0 / 60%)';

/** The sandbox gives the frame another origin. */
function createFrame(body, style) {
    return `<iframe sandbox="allow-scripts" style="${style}" srcdoc="${body.replaceAll('"', '&quot;')}"></iframe>`;
}

const OVERLAYS = {
    'an accept-only bar': `<div style="${BAR}">Cookies make this site work. <a href="#">Got it</a></div>`,
    'a notice with only a close icon': `<div style="${BAR}">This website uses cookies. <span>×</span></div>`,
    'a bar in the page flow': '<div class="cookie-bar">We use cookies. <input type="button" value="OK"></div>',
    'a Romanian dialog beside its backdrop': `<div style="${BACKDROP}"></div>
        <div style="${DIALOG}">Confidențialitatea ta contează. <button>Sunt de acord</button></div>`,
    'a Hungarian dialog inside its backdrop': `<div style="${BACKDROP}">
        <div style="${DIALOG}">Weboldalunk sütiket használ. <button>Elfogadom</button></div></div>`,
    'an opaque wall': '<div style="position: fixed; inset: 0; background: red">Folosim cookie-uri. <button>Am înțeles</button></div>',
    'a modal dialog element':
        '<dialog>We use cookies. <button>Agree</button></dialog><script>document.querySelector("dialog").showModal()</script>',
    'a dialog that blurs and dims with styles': `<style>main {filter: blur(4px); opacity: 0.4} body::after {content: ""; ${BACKDROP}}</style>
        <div style="${DIALOG}">Cookie settings <button>Allow all</button></div>`,
    'a long dialog with a sticky footer': `<div role="dialog" style="${DIALOG}; overflow: auto">${'Our partners process personal data. '.repeat(80)}
        <footer style="position: sticky; bottom: 0"><button>Accept all cookies</button></footer></div>`,
    'a dialog in a shadow root': `<div id="host"></div>
        <script>host.attachShadow({mode: 'open'}).innerHTML = '<div style="${BACKDROP}">We use cookies. <button>Accept</button></div>'</script>`,
    'a dialog in a frame': `<div style="${BACKDROP}"><iframe title="Consent message"></iframe></div>`,
    'a bar that is an untitled frame': createFrame('Folosim cookie-uri. <button>Sunt de acord</button>', BAR),
    'a dialog that floats in an untitled frame': `<div style="${BACKDROP}">
        ${createFrame(`<div role="dialog">We and our partners store information on your device. <button>Agree</button></div>`, DIALOG)}</div>`,
    'a Romanian dialog without the word cookie': `<div style="${DIALOG}">Protejăm datele tale personale. <button>ACCEPT TOATE</button></div>`,
    'a Hungarian dialog without the word cookie': `<div style="${DIALOG}">Az Ön adatainak védelme fontos. <button>ELFOGADOM</button></div>`,
    'an unnamed bar in the page flow':
        '<div style="padding: 9px; background: red"><p>We use some cookies. <button>Essential only</button></p></div>',
    'a notice of implied consent': `<div style="${BAR}">By continuing to browse this site you agree to our cookie policy. <button>Close</button></div>`,
    'a notice that names cookies only in a link': `<div style="${BAR}">By using this site you agree to our <a href="#">Cookie Policy</a></div>`,
    'a notice that starts with a link': `<div style="${BAR}"><a href="#">Sütiket</a> használunk.</div>`,
    'a notice with an icon for a button': `<div style="${BAR}">Cookies improve your experience. <button aria-label="Close"></button></div>`,
    'a French bar in the page flow': `<div><p>Ce site utilise des cookies.</p><div class="buttons"><button>J'ai compris</button></div></div>`,
    'a newsletter pop-up': `<div style="${BACKDROP}"></div><div style="${DIALOG}">Abonează-te! <input type="email"></div>`,
    "a site's own ads": `<div class="reclama">Buy</div><img alt="Buy" src="/adserver/1.gif"><div id="sticky-ad" style="${BAR}">Buy</div>`,
    'ad slots': '<ins class="adsbygoogle">Buy</ins><div class="ad-banner">Buy</div><div id="div-gpt-ad-1">Buy</div>',
};

const ORDINARY_PAGES = {
    "a bakery's section": `<section id="cookies" class="cookies-container">We use butter in all our cookies. <button>Book a tray</button></section>`,
    'a sticky header that links to biscuits': `<header style="position: sticky; top: 0"><a href="#">Cookies</a> We accept cards</header>${CONTENT}`,
    'a floating offer for biscuits': `${CONTENT}<div class="cookie-offer" style="${BAR}">We use real butter in our cookies! <button>Order</button></div>`,
    'a floating offer for Hungarian cakes': `${CONTENT}<div style="${BAR}">Friss sütik minden nap! <a href="#">Italok</a></div>`,
    'a floating list of Hungarian cake ingredients': `${CONTENT}<div style="${BAR}">A sütikhez csak vajat használunk.</div>`,
    'a floating menu with biscuits and essential oils': `${CONTENT}<div style="${BAR}">Shop <a href="#">Cookies</a> <a href="#">Essential oils</a></div>`,
    "a clinic's floating bar": `${CONTENT}<div style="${BAR}">Confidențialitate garantată. <a href="#">Acte necesare</a></div>`,
    'a positioned menu item': `${CONTENT}<div style="position: absolute; z-index: 1">Cheesecake 22 lei. Made using our own oat cookies.</div>`,
    'a floating offer for a shake': `${CONTENT}<div style="${BAR}">Our shake uses real cookies. 18 lei</div>`,
    'a footer with an offer and legal links': `${CONTENT}<footer style="${BAR}">Soup and a main course
        <a href="#">We accept meal vouchers</a> <a href="#">Privacy</a></footer>`,
    'a closable footer with cookie links': `${CONTENT}<footer style="${BAR}">Welcome to our new website!
        <a href="#">Cookie policy</a> <a href="#">Cookie settings</a> <button>Close</button></footer>`,
    'a bar that contains a hidden notice': `${CONTENT}<div style="${BAR}">Try our cookies<p hidden>This site uses cookies. <button>OK</button></p></div>`,
    'an article about cookies': '<article><p>We use cookies. <button>Accept</button></p></article>',
    'a short page with a cookie statement in its footer':
        '<div><h1>Spa</h1><a href="#">Essential oils</a><footer>This site uses cookies.</footer></div>',
    'a fixed footer with a newsletter form': `${CONTENT}<footer style="${BAR}">Open 10–22. Newsletter: <input type="email"></footer>`,
    "an estate agent's listing": '<div class="hirdetes">Eladó lakás</div>',
    'a floating frame with content': CONTENT + createFrame('Fresh cookies <a href="#">Privacy</a> <button>OK</button>', DIALOG),
    'a tint over a background picture': `<div style="${BACKDROP}"></div>${CONTENT}`,
};

// No request can leave this browser.
const browser = await chromium.launch({
    executablePath: findChromium(process.env.CHROMIUM_PATH),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND', '--no-proxy-server'],
});

after(() => browser.close());

async function runWithPage(body, operation) {
    const page = await browser.newPage({viewport: {width: 480, height: 270}});

    await page.setContent(createTestPage(body));

    return operation(page).finally(() => page.close());
}

/** Asserts that `body` with the script has the same pixels as `expectedBody` without it. */
function assertAppearance(body, expectedBody) {
    // A sandboxed frame has its own renderer process, whose paint a screenshot does not wait for. Other pages are compared once.
    const timeoutMs = expectedBody.includes('<iframe') ? 60_000 : 0;

    return runWithPage(expectedBody, (expectedPage) =>
        runWithPage(body, async (page) => {
            const hasExpectedPixels = async () => (await page.screenshot()).equals(await expectedPage.screenshot());

            await hideOverlaysInFrame(page.mainFrame());
            await waitUntil(hasExpectedPixels, {timeoutMs}).catch(async (cause) => {
                throw new Error(`The visible text is: ${await page.innerText('body')}`, {cause});
            });
        }),
    );
}

for (const [name, overlay] of Object.entries(OVERLAYS)) {
    test(`hides ${name}`, () => assertAppearance(CONTENT + overlay, CONTENT));
}

for (const [name, body] of Object.entries(ORDINARY_PAGES)) {
    test(`keeps ${name}`, () => assertAppearance(body, body));
}

test('keeps a fixed container that holds the whole page', () => {
    const wrapInContainer = (body) => `<div style="position: fixed; inset: 0">${body}<footer>This site uses cookies.</footer></div>`;

    return assertAppearance(wrapInContainer(CONTENT + OVERLAYS['an accept-only bar']), wrapInContainer(CONTENT));
});

test('hides only the notice of a bar that also holds an offer', () => {
    const createPage = (notice) => `${CONTENT}<footer style="${BAR}"><b>Soup and schnitzel 35 lei</b> ${notice}</footer>`;

    return assertAppearance(createPage('<small>This website uses cookies to improve your experience.</small>'), createPage(''));
});

test('hides the banner of an embedded page, and keeps that page', () => {
    const embedPage = (body) => createFrame(body, 'position: fixed; inset: 0; width: 100%; height: 100%');

    return assertAppearance(embedPage(CONTENT + OVERLAYS['an accept-only bar']), embedPage(CONTENT));
});

test('hides a dialog that appears later, and unlocks scrolling', () =>
    runWithPage(CONTENT, async (page) => {
        await page.evaluate(OVERLAY_HIDING_SCRIPT);
        await page.evaluate((overlay) => {
            document.body.insertAdjacentHTML('beforeend', overlay);
            document.body.style.overflow = 'hidden';
        }, OVERLAYS['a Hungarian dialog inside its backdrop']);
        await page.getByText('Elfogadom').waitFor({state: 'hidden'});

        assert.equal(await page.evaluate(() => getComputedStyle(document.body).overflowY), 'auto');
    }));

test('hides the images and frames of ad hosts', () =>
    runWithPage(CONTENT, async (page) => {
        const hideBlockedAds = await blockAds(page);
        const body = `<img alt="Ad" src="https://ad.doubleclick.net/1"><iframe src="https://ad.doubleclick.net/2"></iframe><img alt="Soup" src="/soup">`;

        await page.route('https://menu.test/', (route) => route.fulfill({contentType: 'text/html', body}));
        await page.goto('https://menu.test/');
        await hideBlockedAds();

        assert.deepEqual(await page.locator('body > :visible').evaluateAll((elements) => elements.map(({alt}) => alt)), ['Soup']);
    }));
