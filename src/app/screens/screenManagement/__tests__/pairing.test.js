import {screen} from '@testing-library/react-native';
import {enterText, pressControl} from 'app/__tests__/interactions';
import {LOBBY, renderAtPath} from './screenFixtures';

async function submitCode(text) {
    await enterText('pair-code', text);
    await pressControl('pair-submit');
}

test("a pasted code alone pairs, with the suggested name and the device's time zone", async () => {
    const timeZone = 'Europe/Budapest';
    const {server, listBodies} = await renderAtPath('screens/pair', {timeZone});

    server.addPairingCode('K7M4');
    await submitCode(' k7-m4 ');

    expect(listBodies('POST /screens/pair')).toEqual([{code: 'K7M4', name: 'Screen 2', timeZone, background: 'auto', transition: 'fade'}]);
    expect(screen.getByTestId('page-title')).toHaveTextContent('Screen 2');
    expect(screen.getByTestId('orientation-offer')).toBeOnTheScreen();
});

test('an expired code shows its error inline until it is edited, and the typed name is kept', async () => {
    const {server} = await renderAtPath('screens/pair');

    server.addPairingCode('K7M4', {isExpired: true});
    await enterText('pair-name', 'Bakery');
    await submitCode('K7M4');
    expect(screen.getByTestId('pair-code-error')).toHaveTextContent(/This code has expired/);
    expect(screen.getByTestId('pair-name')).toHaveDisplayValue('Bakery');

    await enterText('pair-code', 'K7M5');
    expect(screen.queryByTestId('pair-code-error')).toBeNull();

    await pressControl('page-back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a duplicate name shows a warning, and still pairs', async () => {
    const {server} = await renderAtPath('screens/pair');

    server.addPairingCode('K7M4');
    await enterText('pair-name', ' lobby ');
    expect(screen.getByTestId('pair-name-warning')).toBeOnTheScreen();

    await submitCode('K7M4');
    expect(screen.getByTestId('page-title')).toHaveTextContent('lobby');
});

test('a retry repeats the idempotency key, and another code gets a new one', async () => {
    const {server} = await renderAtPath('screens/pair');

    await submitCode('K7M4');
    await submitCode('K7M4');
    await submitCode('K7M5');

    const keys = server.listRequests('POST /screens/pair').map(({headers}) => headers['idempotency-key']);

    expect(keys.map((key) => key === keys[0])).toEqual([true, true, false]);
});

test('"Replace player" sends only the code and returns to the unsaved settings', async () => {
    const {server, listBodies} = await renderAtPath(`screens/${LOBBY.id}/settings`);

    server.addPairingCode('K7M4');
    await pressControl('rotation-180');
    await pressControl('replace-player');
    expect(screen.queryByTestId('pair-name')).toBeNull();

    await submitCode('k7m4');
    expect(listBodies('POST /screens/pair')).toEqual([{code: 'K7M4', screenId: LOBBY.id}]);
    expect(screen.getByTestId('rotation-180')).toBeChecked();
});
