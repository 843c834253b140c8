import {fireEvent, screen} from '@testing-library/react-native';
import {OVERLAY_HIDING_SCRIPT} from '@vitrina/contract';
import {enterText, pressControl} from 'app/__tests__/interactions';
import {buildFolder, buildMedia} from '../../../../../../dev/inMemoryServer';
import {runAndFlush} from '../../../../../../dev/testing/renderApp';
import {renderMediaPath} from '../../__tests__/mediaFixtures';

const SNAPSHOT_URLS = {landscape: 'https://vitrina.test/files/landscape.jpg', portrait: 'https://vitrina.test/files/portrait.jpg'};

async function openWebPage(fields) {
    const media = buildMedia({type: 'webpage', snapshotUrls: SNAPSHOT_URLS, ...fields});

    return {media, ...(await renderMediaPath(`media/${media.id}`, {data: {media: [media], playlists: [], screens: []}}))};
}

describe('Add web page', () => {
    test('explains a refused scheme, and keeps a typed name', async () => {
        const {server} = await renderMediaPath('add-web-page');

        await enterText('add-web-page-url', 'http://example.com');
        await pressControl('add-web-page-submit');
        expect(screen.getByTestId('add-web-page-url-error')).toHaveTextContent('Only addresses that start with https:// can be shown.');
        expect(server.listRequests('POST /media')).toEqual([]);

        await enterText('add-web-page-name', 'Specials');
        await enterText('add-web-page-url', 'example.com/menu');
        expect(screen.getByTestId('add-web-page-name')).toHaveDisplayValue('Specials');
    });

    test('repeats a failed request with the same key, and opens the new item', async () => {
        const folder = buildFolder();
        const {server} = await renderMediaPath(`add-web-page?folderId=${folder.id}`, {data: {folders: [folder]}});

        server.failRequest('POST /media', {code: 'internal_error'});
        await enterText('add-web-page-url', 'Example.com/menu ');
        await pressControl('add-web-page-hide-overlays');
        await pressControl('add-web-page-submit');
        expect(screen.getByTestId('add-web-page-error')).toBeOnTheScreen();
        await pressControl('add-web-page-submit');

        const [failedRequest, request] = server.listRequests('POST /media');

        expect(request.body).toEqual({
            type: 'webpage',
            url: 'https://example.com/menu',
            name: 'Menu – example.com',
            hideOverlays: true,
            folderId: folder.id,
        });
        expect(request.headers['idempotency-key']).toMatch(failedRequest.headers['idempotency-key']);
        expect(screen.getByTestId('web-page-settings')).toBeOnTheScreen();
        expect(screen.queryByTestId('add-web-page', {includeHiddenElements: true})).toBeNull();
    });
});

describe('Media detail of a web page', () => {
    test('applies the switch to the preview, and rolls back a refused change', async () => {
        const {server, media} = await openWebPage();

        expect(screen.getByText('Shown live')).toBeOnTheScreen();
        expect(screen.getByTestId('web-page-view').props.injectedScript).toBeUndefined();
        await pressControl('web-page-hide-overlays');
        expect(server.getRecord('media', media.id).hideOverlays).toBe(true);

        server.failRequest('PATCH /media/:id', {code: 'forbidden'});
        await pressControl('web-page-hide-overlays');
        expect(screen.getByText("You don't have permission for this.")).toBeOnTheScreen();
        expect(screen.getByTestId('web-page-view').props.injectedScript).toBe(OVERLAY_HIDING_SCRIPT);
    });

    test('opens on the picture when screens show one, and still offers the page', async () => {
        await openWebPage({hideOverlays: true, displayMode: 'snapshot'});
        expect(screen.getByTestId('web-page-snapshot')).toBeOnTheScreen();

        await runAndFlush(() => fireEvent.press(screen.getByText('Page')));
        expect(screen.getByTestId('web-page-view').props.injectedScript).toBe(OVERLAY_HIDING_SCRIPT);
    });

    test("shows the server's picture after a load error, until the address changes", async () => {
        await openWebPage();
        fireEvent(screen.getByTestId('web-page-view'), 'error');
        expect(screen.getByTestId('web-page-snapshot')).toBeOnTheScreen();

        await pressControl('web-page-url');
        await enterText('dialog-input', 'Example.com/dinner');
        await pressControl('dialog-confirm');
        expect(screen.getByTestId('web-page-view').props.url).toBe('https://example.com/dinner');
    });

    test("shows the server's picture and disables changes while offline", async () => {
        const {device} = await openWebPage();

        await runAndFlush(() => device.setConnected(false));
        expect(screen.getByTestId('web-page-snapshot')).toBeOnTheScreen();
        expect(screen.getByTestId('web-page-url')).toBeDisabled();
        expect(screen.getByTestId('web-page-hide-overlays')).toBeDisabled();
    });

    test('gives the reason for a failure, and retries', async () => {
        await openWebPage({status: 'failed', failureCode: 'page_timeout', snapshotUrls: null});
        expect(screen.getByText('This page took too long to load. Try again later.')).toBeOnTheScreen();

        await pressControl('web-page-retry');
        expect(screen.queryByTestId('web-page-failure')).toBeNull();
        expect(screen.getByText('Getting it ready…')).toBeOnTheScreen();
    });
});

test('a watch page gets a notice while it is typed', async () => {
    await renderMediaPath('add-web-page');
    await enterText('add-web-page-url', 'youtu.be/abc');
    expect(screen.getByTestId('web-page-video-site')).toHaveTextContent(/Upload the video/);

    await enterText('add-web-page-url', 'example.com');
    expect(screen.queryByTestId('web-page-video-site')).toBeNull();
});

test('a zoom step is saved, and the preview changes to the picture that shows it', async () => {
    const {server} = await openWebPage();

    await pressControl('web-page-zoom-increase');
    expect(server.listRequests('PATCH /media/:id').map(({body}) => body)).toEqual([{zoom: 1.25}]);
    expect(screen.getByTestId('web-page-zoom')).toHaveTextContent('125%');
    expect(screen.queryByTestId('web-page-view')).toBeNull();
});

test('a link to a PDF shows its pages and its address, without the settings of a page', async () => {
    const pageUrls = Object.values(SNAPSHOT_URLS);

    await openWebPage({linkedFile: {type: 'document', url: pageUrls[0]}, pageCount: 2, pageUrls, width: 16, height: 9});
    expect(screen.getByTestId('media-page-position')).toHaveTextContent('Page 1 of 2');
    expect(screen.getByTestId('web-page-url')).toHaveTextContent(/example.com/);
    expect(screen.getByTestId('web-page-mode')).toHaveTextContent(/Shown as a file/);
    ['web-page-zoom', 'web-page-hide-overlays'].forEach((testID) => expect(screen.queryByTestId(testID)).toBeNull());
});
