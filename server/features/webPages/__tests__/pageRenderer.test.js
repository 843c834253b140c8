import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {readColorName} from '../../../testing/pixels.js';
import {createTestPage, startTestSite} from '../../../testing/testSite.js';
import {createPageRenderer} from '../rendering/pageRenderer.js';

const [site, otherSite] = await Promise.all([startTestSite(), startTestSite()]);
const renderer = createPageRenderer({chromiumPath: site.environment.CHROMIUM_PATH, webPageAllowedHosts: ['127.0.0.1']});
// Only DNS resolution reveals that this name is a loopback address.
const blockedAuthority = `localhost:${otherSite.port}`;

after(() => Promise.all([renderer.stop(), site.stop(), otherSite.stop()]));

const renderPage = (url, options) => renderer.renderPage({url, hideOverlays: false, timeoutMs: 120_000, ...options});
const serveBody = (path, body, headers) => site.servePage(path, {body: createTestPage(body), headers});

test('refuses a loopback address, also by name and after a redirect', async (context) => {
    const defaultRenderer = createPageRenderer({chromiumPath: site.environment.CHROMIUM_PATH, webPageAllowedHosts: []});
    const blockedUrl = `https://${blockedAuthority}/`;

    context.after(defaultRenderer.stop);
    await assert.rejects(defaultRenderer.renderPage({url: otherSite.servePage('/'), timeoutMs: 120_000}), {code: 'page_address_blocked'});

    for (const url of [
        blockedUrl,
        site.servePage('/redirect', {status: 302, headers: {location: `http://${blockedAuthority}/`}}),
        serveBody('/script-redirect', `<script>location.replace('${blockedUrl}')</script>`),
    ]) {
        await assert.rejects(renderPage(url), {code: 'page_address_blocked'}, url);
    }

    assert.equal(otherSite.getConnectionCount(), 0);
});

test('filters sub-requests, WebSockets, workers and WebRTC', async (context) => {
    const udpSocket = dgram.createSocket('udp4');
    let datagramCount = 0;

    context.after(() => udpSocket.close());
    await once(udpSocket.on('message', () => datagramCount++).bind(0, '127.0.0.1'), 'listening');

    const url = serveBody(
        '/sub-requests',
        `<img src="https://${blockedAuthority}/"><iframe src="https://${blockedAuthority}/"></iframe>
        <script>
            new WebSocket('wss://${blockedAuthority}/');
            new Worker(URL.createObjectURL(new Blob(["fetch('https://${blockedAuthority}/')"])));
            const connection = new RTCPeerConnection({iceServers: [
                {urls: 'stun:127.0.0.1:${udpSocket.address().port}'},
                {urls: 'turn:${blockedAuthority}?transport=tcp', username: 'test', credential: 'test'},
            ]});
            connection.createDataChannel('test');
            connection.setLocalDescription();
            document.body.style.background = 'white';
        </script>`,
    );

    assert.equal(await readColorName((await renderPage(url)).landscape), 'white');
    assert.deepEqual([otherSite.getConnectionCount(), datagramCount], [0, 0]);
});

test('names the cause of a failure', async () => {
    for (const [url, code, options] of [
        [otherSite.servePage('/'), 'page_certificate_invalid'],
        [site.servePage('/missing', {status: 404}), 'page_http_error'],
        [site.servePage('/empty-error', {status: 500, body: ''}), 'page_http_error'],
        [site.servePage('/protected', {status: 401, headers: {'www-authenticate': 'Basic'}}), 'page_http_error'],
        [site.servePage('/no-content', {status: 204}), 'page_unreachable'],
        [site.servePage('/loop', {status: 302, headers: {location: '/loop'}}), 'page_unreachable'],
        [site.servePage('/immediate-timeout'), 'page_timeout', {timeoutMs: 1}],
        [site.servePage('/stalled', new Promise(() => {})), 'page_timeout', {timeoutMs: 500}],
        [serveBody('/busy', '<script>while (true);</script>'), 'page_timeout', {timeoutMs: 2_000}],
    ]) {
        await assert.rejects(renderPage(url, options), {code}, url);
    }
});

test('applies the framing headers of the final document', async () => {
    const refusal = {'x-frame-options': 'DENY'};
    const frameableUrl = serveBody('/frameable', '<script>window.eval = () => { throw new Error("eval is disabled") }</script>');
    const httpRedirectUrl = site.servePage('/to-frameable', {status: 302, headers: {...refusal, location: frameableUrl}});
    const scriptRedirectUrl = serveBody(
        '/to-refusing',
        `<script>location.replace('${site.servePage('/refusing', {headers: refusal})}')</script>`,
    );
    const renders = await Promise.all([renderPage(httpRedirectUrl), renderPage(scriptRedirectUrl)]);

    assert.deepEqual(
        renders.map(({isFrameable}) => isFrameable),
        [true, false],
    );
});

test('a page that hides or replaces its content in a frame is not frameable', async () => {
    const menu = '<h1>Lunch</h1><p>Soup of the day, grilled trout with potatoes, and a slice of plum cake</p>';
    const cases = [
        [
            `<style id="guard">html {display: none}</style>${menu}<script>self === top ? guard.remove() : (top.location = location)</script>`,
            false,
        ],
        [`<main>${menu}</main><script>if (self !== top) document.querySelector('main').style.opacity = 0</script>`, false],
        [`${menu}<script>if (self !== top) document.body.innerHTML = '<h1>Open in a new window</h1>'</script>`, false],
        [`<nav>Home</nav>${menu}<script>if (self !== top) document.querySelector('nav').remove()</script>`, true],
    ];

    await Promise.all(
        cases.map(async ([body, expected], index) =>
            assert.equal((await renderPage(serveBody(`/framed-${index}`, body))).isFrameable, expected, body),
        ),
    );
});

test('removes a late dialog that dims the page and locks scrolling, and keeps a section about biscuits', async () => {
    const url = serveBody(
        '/bakery',
        `<section id="cookies" class="cookies" style="height: 20vh; background: white">
            <h2>Cookies</h2><p>We use real butter in our cookies.</p><button>Order</button>
        </section>
        <template><div style="position: fixed; inset: 0; background: #0009">
            <div style="position: absolute; inset: 30%; background: red">
                We use cookies. <button onclick="fetch('/accepted')">Accept all</button>
            </div>
        </div></template>
        <script>setTimeout(() => {
            document.body.append(document.querySelector('template').content);
            document.body.style.overflow = 'hidden';
        }, 1000)</script>`,
        {'content-security-policy': "default-src 'self' 'unsafe-inline'"},
    );
    const {landscape, portrait} = await renderPage(url, {hideOverlays: true});

    assert.deepEqual(await Promise.all([readColorName(landscape), readColorName(portrait), readColorName(landscape, 0.5, 0.1)]), [
        'lime',
        'blue',
        'white',
    ]);
    assert.equal(site.listRequests('/accepted').length, 0);
});

test('removes a dialog in a closed shadow root and one in a frame, beside a frame that never loads', async () => {
    const message = 'We use cookies. <button>Accept</button>';
    const url = serveBody(
        '/nested-dialogs',
        `<h1>Menu</h1><div id="host"></div>
        <script>host.attachShadow({mode: 'closed'}).innerHTML = '<div style="position: fixed; inset: 30%; background: red">${message}</div>'</script>
        <div style="position: fixed; inset: 0; background: #0009"><iframe src="${serveBody('/message', message)}"></iframe></div>
        <iframe loading="lazy" style="margin-top: 5000vh" src="/map"></iframe>`,
    );

    assert.equal(await readColorName((await renderPage(url, {hideOverlays: true})).landscape), 'lime');
});

test('lets autoconsent reject, but not accept', async () => {
    const rejectableUrl = serveBody(
        '/rejectable',
        `<div id="onetrust-banner-sdk" style="position: fixed; bottom: 0">We use cookies.
            <button id="onetrust-accept-btn-handler" onclick="fetch('/accepted')">Accept all</button>
            <button id="onetrust-reject-all-handler" onclick="document.body.style.background = 'white'; document.images[0].src = ''">Reject all</button>
        </div>
        <img src="${site.servePage('/stalled-image', new Promise(() => {}))}">`,
    );
    // The opt-out rule for this markup presses its only button.
    const acceptOnlyUrl = serveBody(
        '/accept-only',
        `<h1>Menu</h1><div class="cookie-disclaimer" style="position: fixed; inset: 30%; background: red">
            This site uses cookies. <button class="cookie-close accept-cookie" onclick="fetch('/accepted')">Accept</button>
        </div>`,
    );

    assert.equal(await readColorName((await renderPage(rejectableUrl, {hideOverlays: true})).landscape), 'white');
    assert.equal(await readColorName((await renderPage(acceptOnlyUrl, {hideOverlays: true})).landscape), 'lime');
    assert.equal(site.listRequests('/accepted').length, 0);
});
