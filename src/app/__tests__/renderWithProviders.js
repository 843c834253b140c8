import {render} from '@testing-library/react-native';
import {useOverlays} from 'app/hooks';
import {AppProviders} from 'app/providers/AppProviders';
import {OverlayProvider} from 'app/providers/OverlayProvider';
import {ServicesProvider} from 'app/providers/ServicesProvider';
import {createInMemoryServer} from '../../../dev/inMemoryServer';
import {createFakeDevice} from '../../../dev/testing/fakeDevice';
import {runAndFlush, VIEWS} from '../../../dev/testing/renderApp';

/** Renders `element` inside the app's providers, without navigation. */
export async function renderWithProviders(element = <></>, server = createInMemoryServer()) {
    const device = createFakeDevice(server);
    const adapters = device.createAdapters(VIEWS);
    let overlays;

    function OverlaysConsumer() {
        overlays = useOverlays();

        return null;
    }

    function Providers({children}) {
        return (
            <ServicesProvider adapters={adapters}>
                <AppProviders>
                    <OverlayProvider>
                        <OverlaysConsumer />
                        {children}
                    </OverlayProvider>
                </AppProviders>
            </ServicesProvider>
        );
    }

    render(element, {wrapper: Providers});
    await runAndFlush();

    return {device, overlays};
}
