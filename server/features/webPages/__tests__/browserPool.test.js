import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {startTestSite} from '../../../testing/testSite.js';
import {createBrowserPool} from '../rendering/browserPool.js';

const site = await startTestSite();
const pool = createBrowserPool({chromiumPath: site.environment.CHROMIUM_PATH, idleTimeoutMs: 1});

after(() => Promise.all([pool.stop(), site.stop()]));

test('keeps Chromium while any render uses it, closes it when idle, and launches it again', async () => {
    const firstBrowser = await pool.runWithBrowser(async (browser) => {
        assert.equal(await pool.runWithBrowser((sharedBrowser) => sharedBrowser), browser);
        await browser.newPage();
        assert.equal(browser.isConnected(), true);

        return browser;
    });

    await once(firstBrowser, 'disconnected');
    assert.equal(await pool.runWithBrowser((browser) => browser.isConnected()), true);
});
