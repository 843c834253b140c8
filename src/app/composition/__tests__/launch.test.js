import {screen} from '@testing-library/react-native';
import {buildScreen} from '../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../dev/testing/renderApp';

test('the app relaunches offline from its cache, and recovers when the network returns', async () => {
    const {device, relaunchApp} = await renderApp({data: {screens: [buildScreen()]}});

    await relaunchApp(() => device.setConnected(false));
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
    await runAndFlush(() => device.setConnected(true));
    expect(screen.queryByText(/You're offline|Last updated/)).toBeNull();
});
