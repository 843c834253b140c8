import {screen, within} from '@testing-library/react-native';
import {SIGN_LIMITS} from '@vitrina/contract';
import {Dimensions, Image} from 'react-native';
import {enterText, expectToast, pressControl, pressControls, setWindowWidth} from 'app/__tests__/interactions';
import {advanceTime, LOBBY, POSTER, renderAtPath} from 'app/screens/screenManagement/__tests__/screenFixtures';
import {buildMedia, buildScreen} from '../../../../../dev/inMemoryServer/factories';
import {runAndFlush} from '../../../../../dev/testing/renderApp';

const PREVIEW_DELAY_MS = 300;
const TEA = {label: 'Tea', price: '7 lei'};
const PIE = {label: 'Pie', price: '12 lei'};
const MENU = buildMedia({
    type: 'sign',
    name: 'Menu',
    sign: {template: 'priceList', headline: 'Menu', rows: [TEA, PIE], photoMediaId: POSTER.id},
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderWithMenu(path = `media/${MENU.id}/sign`) {
    const app = await renderAtPath(path, {data: {media: [POSTER, MENU], playlists: []}});

    return {
        ...app,
        getStoredSign: () => app.server.getRecord('media', MENU.id).sign,
        editRemotely: (changes) => runAndFlush(() => app.server.updateRecord('media', MENU.id, {sign: {...MENU.sign, ...changes}})),
    };
}

/** The in-memory server's preview is a data URL of its request. */
function readPreviewRequest(index) {
    const {uri} = within(screen.getByTestId(`sign-preview-${index}`))
        .UNSAFE_getAllByType(Image)
        .at(-1).props.source;

    return JSON.parse(decodeURIComponent(uri.split(',')[1]));
}

test('a tablet keeps the preview outside the scrolling fields, and the text when it is turned', async () => {
    const initialWindow = Dimensions.get('window');

    setWindowWidth(1024);
    await renderWithMenu();
    await enterText('sign-headline', 'Lunch');
    expect(screen.getByTestId('sign-preview')).toBeOnTheScreen();
    expect(within(screen.getByTestId('sign-editor-scroll')).queryByTestId('sign-preview')).toBeNull();

    await runAndFlush(() => Dimensions.set({window: initialWindow}));
    expect(screen.getByTestId('sign-headline')).toHaveDisplayValue('Lunch');
});

test('the preview shows a spinner until its first picture arrives', async () => {
    await renderWithMenu();
    expect(screen.queryAllByTestId('sign-preview-loading', {includeHiddenElements: true})).not.toHaveLength(0);

    await advanceTime(PREVIEW_DELAY_MS);
    expect(screen.queryAllByTestId('sign-preview-loading', {includeHiddenElements: true})).toHaveLength(0);
});

test('a sign that has not loaded gets no placeholder preview', async () => {
    const {listBodies} = await renderAtPath(`media/${MENU.id}/sign`, {data: {media: [], playlists: []}});

    await advanceTime(PREVIEW_DELAY_MS);
    expect(screen.getByTestId('sign-missing')).toBeOnTheScreen();
    expect(listBodies('POST /signs/preview')).toEqual([]);
});

describe('a new sign', () => {
    test('reaches the only screen in four taps from the Dashboard', async () => {
        const {server} = await renderAtPath('');

        await pressControls('dashboard-upload', 'action-sign');
        await enterText('sign-headline', 'Closed on Monday');
        await pressControls('sign-save', 'media-show-on-screen');

        const {mediaId} = server.getRecord('screens', LOBBY.id).contentOverride;

        expect(server.getRecord('media', mediaId).sign).toEqual({template: 'notice', headline: 'Closed on Monday'});
    });

    test('starts from a photo as a caption, and is created once after a lost response', async () => {
        const {server} = await renderAtPath(`media/${POSTER.id}`);

        server.dropResponse('POST /media');
        await pressControl('media-add-text');
        await enterText('sign-headline', 'Fresh');
        await pressControls('sign-save', 'sign-palette-rose', 'sign-save');

        expect(server.listRecords('media').flatMap(({sign}) => sign ?? [])).toEqual([
            {template: 'caption', headline: 'Fresh', photoMediaId: POSTER.id, palette: 'rose'},
        ]);
    });

    test("is previewed in the shape of each of the account's screens, once typing pauses", async () => {
        const {server} = await renderAtPath('write-sign', {
            otherScreens: [buildScreen({rotation: 90}), buildScreen({resolution: '1366x768'})],
        });

        await enterText('sign-headline', 'Clo');
        await enterText('sign-headline', 'Closed');
        await advanceTime(PREVIEW_DELAY_MS);

        expect(server.listRequests('POST /signs/preview')).toHaveLength(1);
        expect(readPreviewRequest(1)).toMatchObject({sign: {headline: 'Closed'}, size: {width: 432, height: 768}});
        expect(screen.queryByTestId('sign-preview-2')).toBeNull();
    });

    test('shows a missing or long text at its field, and asks before it is discarded', async () => {
        const {server} = await renderAtPath('write-sign');

        await enterText('sign-price', '9'.repeat(SIGN_LIMITS.priceLength + 1));
        expect(screen.getByTestId('sign-price-error')).toHaveTextContent('Use at most 24 characters.');
        expect(screen.queryByTestId('sign-headline-error')).toBeNull();

        await pressControl('sign-save');
        expect(screen.getByTestId('sign-headline-error')).toBeOnTheScreen();
        expect(server.listRequests('POST /media')).toEqual([]);

        await pressControl('page-back');
        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test.each([
        ['the preview', () => advanceTime(PREVIEW_DELAY_MS)],
        ['a save that precedes the preview', () => pressControl('sign-save')],
    ])('names the characters that %s finds unsupported', async (_, triggerCheck) => {
        await renderAtPath('write-sign');
        await enterText('sign-headline', 'Sushi 寿司');
        await triggerCheck();
        expect(screen.getByTestId('sign-headline-error')).toHaveTextContent("A sign can't show: 寿 司");

        await enterText('sign-headline', 'Sushi');
        expect(screen.queryByTestId('sign-headline-error')).toBeNull();
    });

    test('keeps its text offline, and is previewed when the connection returns', async () => {
        const {device} = await renderAtPath('write-sign');

        await runAndFlush(() => device.setConnected(false));
        await enterText('sign-headline', 'Closed');
        await advanceTime(PREVIEW_DELAY_MS);
        expect(screen.getByTestId('sign-save')).toBeDisabled();
        expect(screen.getByTestId('sign-preview-error')).toHaveTextContent(/back online/);

        await runAndFlush(() => device.setConnected(true));
        await advanceTime(PREVIEW_DELAY_MS);
        expect(readPreviewRequest(0).sign.headline).toBe('Closed');
        expect(screen.queryByTestId('sign-preview-error')).toBeNull();
    });
});

describe('a price list', () => {
    test('takes pasted rows, a move and a sold-out mark', async () => {
        const {getStoredSign} = await renderWithMenu(`media/${MENU.id}`);

        await pressControls('media-edit-sign', 'sign-add-row', 'sign-paste-rows');
        await enterText('paste-rows-text', '\nSoup.....18,50 lei\n');
        expect(screen.getByTestId('paste-rows-result')).toHaveTextContent('Soup18,50 lei');

        await pressControls('paste-rows-add', 'sign-row-2-menu', 'action-moveToStart', 'sign-row-2-menu', 'action-soldOut', 'sign-save');
        expect(getStoredSign()).toEqual({
            ...MENU.sign,
            rows: [{label: 'Soup', price: '18,50 lei'}, TEA, {...PIE, isSoldOut: true}],
            soldOutLabel: 'Sold out',
        });
        expectToast('Sign saved.');
    });

    test('refuses pasted rows beyond the limit, unless they replace the others', async () => {
        await renderWithMenu();
        await pressControl('sign-paste-rows');
        await enterText('paste-rows-text', 'Soup 18\n'.repeat(SIGN_LIMITS.rows));

        expect(screen.getByTestId('paste-rows-text-error')).toHaveTextContent(/up to 40 rows/);
        expect(screen.getByTestId('paste-rows-add')).toBeDisabled();
        expect(screen.getByTestId('paste-rows-replace')).toBeEnabled();
    });

    test("keeps another user's change of another row", async () => {
        const {getStoredSign, editRemotely} = await renderWithMenu();

        await enterText('sign-row-0-price', '8 lei');
        await editRemotely({rows: [TEA, {...PIE, isSoldOut: true}]});
        await pressControl('sign-save');

        expect(getStoredSign().rows).toEqual([
            {...TEA, price: '8 lei'},
            {...PIE, isSoldOut: true},
        ]);
    });

    test.each([
        ['local', '8 lei'],
        ['remote', '9 lei'],
    ])('shows both prices of a row that two users changed, and saves the %s one', async (side, expectedPrice) => {
        const {getStoredSign, editRemotely} = await renderWithMenu();

        await enterText('sign-row-0-price', '8 lei');
        await enterText('sign-body', 'Today');
        await editRemotely({rows: [{...TEA, price: '9 lei'}, PIE]});
        await pressControl('sign-save');
        expect(screen.getByTestId('sign-conflict')).toHaveTextContent(/Tea.*9 lei.*8 lei/);

        await pressControl(`sign-conflict-${side}`);
        expect(getStoredSign()).toMatchObject({body: 'Today', rows: [{price: expectedPrice}, PIE]});
    });

    test('is named before its photo is deleted', async () => {
        const {getStoredSign} = await renderWithMenu(`media/${POSTER.id}`);

        await pressControl('media-delete');
        expect(screen.getByTestId('deletion-signs')).toHaveTextContent(/1 sign loses its photo.*Menu/);

        await pressControl('dialog-confirm');
        expect(getStoredSign()).toEqual({...MENU.sign, photoMediaId: null});
    });
});

test.each([
    ['Menu', 'Menu (copy)'],
    ['Weekend', 'Weekend'],
])('a duplicate with the headline %s is saved as %s, and its source is unchanged', async (headline, expectedName) => {
    const {server, getStoredSign} = await renderWithMenu(`media/${MENU.id}`);

    await pressControl('media-duplicate');
    await enterText('sign-headline', headline);
    await enterText('sign-row-0-price', '8 lei');
    await pressControl('sign-save');

    expect(getStoredSign()).toEqual(MENU.sign);
    expect(server.listRecords('media').find(({id, sign}) => sign && id !== MENU.id)).toMatchObject({
        name: expectedName,
        sign: {...MENU.sign, headline, rows: [{...TEA, price: '8 lei'}, PIE]},
    });
});
