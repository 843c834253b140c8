import {screen} from '@testing-library/react-native';
import {BREAKFAST, LOBBY, LUNCH, renderAtPath} from 'app/screens/screenManagement/__tests__/screenFixtures';
import {runAndFlush} from '../../../dev/testing/renderApp';
import {enterText, pressControl, pressControls} from './interactions';

describe('Pair after a lost response', () => {
    async function submitWithLostResponse() {
        const {server} = await renderAtPath('screens/pair');

        server.addPairingCode('K7M4');
        server.dropResponse('POST /screens/pair');
        await enterText('pair-code', 'K7M4');
        await pressControls('pair-playlist', `option-${BREAKFAST.id}`, 'pair-submit');
        expect(screen.getByTestId('pair-error')).toBeOnTheScreen();

        return {server, listNewScreens: () => server.listRecords('screens').filter(({id}) => id !== LOBBY.id)};
    }

    test.each([LUNCH.id, null])('applies the name and the playlistId that the form has now (%#)', async (playlistId) => {
        const {listNewScreens} = await submitWithLostResponse();

        await enterText('pair-name', 'Bakery');
        await pressControls('pair-playlist', `option-${playlistId}`, 'pair-submit');

        expect(listNewScreens()).toMatchObject([{name: 'Bakery', playlistId}]);
        expect(screen.getByTestId('page-title')).toHaveTextContent('Bakery');
    });

    test("keeps the suggested name without a warning, and another user's change of a field that was not edited", async () => {
        const {server, listNewScreens} = await submitWithLostResponse();

        await runAndFlush(() => server.updateRecord('screens', listNewScreens()[0].id, {playlistId: LUNCH.id}));
        expect(screen.queryByTestId('pair-name-warning')).toBeNull();

        await pressControl('pair-submit');
        expect(listNewScreens()).toMatchObject([{name: 'Screen 2', playlistId: LUNCH.id}]);
    });
});

test('a web page that is edited after a lost response is created once, with the edits', async () => {
    const {server} = await renderAtPath('add-web-page');

    server.dropResponse('POST /media');
    await enterText('add-web-page-url', 'example.com/mneu');
    await pressControl('add-web-page-submit');
    await enterText('add-web-page-url', 'example.com/menu');
    await enterText('add-web-page-name', 'Specials');
    await pressControl('add-web-page-submit');

    expect(server.listRecords('media').filter(({type}) => type === 'webpage')).toMatchObject([
        {name: 'Specials', url: 'https://example.com/menu'},
    ]);
});

test('a folder that is renamed after a lost response is created once, with the new name', async () => {
    const {server} = await renderAtPath('media');

    server.dropResponse('POST /folders');
    await pressControl('media-new-folder');

    for (const name of ['Mneus', 'Menus']) {
        await enterText('dialog-input', name);
        await pressControl('dialog-confirm');
    }

    expect(server.listRecords('folders')).toMatchObject([{name: 'Menus'}]);
});
