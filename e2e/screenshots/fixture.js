import {startTestMailbox} from '../../server/testing/testMailbox.js';
import {waitUntilProcessed} from '../../server/testing/testMedia.js';
import {startTestSite} from '../../server/testing/testSite.js';
import {startHarness} from '../support/harness.js';

const COLLECTION_NAMES = ['screens', 'playlists', 'folders', 'media'];
const WEB_PAGE_HTML = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Weather</title>
    <body style="margin: 0; height: 100vh; display: grid; place-content: center; background: #14568C; color: white; font: 9vmin sans-serif">
    Brașov today<b style="font-size: 3em">4 °C</b>Sunny, light wind</body></html>`;

/** Starts the harness with the seed. `ids` holds the id of each of the hotel's records, by collection and name. */
export async function startFixture() {
    const site = await startTestSite();
    const mailbox = await startTestMailbox();
    const harness = await startHarness({
        environment: {...site.environment, ...mailbox.environment, SIGNUP_ENABLED: 'true'},
        chromiumArguments: [site.trustArgument],
        timeoutMs: 30_000,
    });
    const users = await harness.seedServer();
    const ids = {};
    let webPagePromise;

    for (const collectionName of COLLECTION_NAMES) {
        ids[collectionName] = Object.fromEntries((await users.operator.listAll(`/${collectionName}`)).map(({id, name}) => [name, id]));
    }

    async function createWebPage() {
        const user = await harness.server.createOperator();
        const url = site.servePage('/weather', {body: WEB_PAGE_HTML});

        return {user, media: await waitUntilProcessed(user, await user.post('/media', {type: 'webpage', name: 'Weather', url}))};
    }

    return {
        harness,
        mailbox,
        users,
        ids,
        /** Resolves to `{user, media}` for a rendered web page in an account of its own. */
        site,
        getWebPage: () => (webPagePromise ??= createWebPage()),
        stop: () => harness.stop().finally(site.stop).finally(mailbox.stop),
    };
}
