import {ErrorBoundary} from 'app/components';
import {SessionGate} from 'app/navigation/SessionGate';
import {AppProviders} from 'app/providers/AppProviders';
import {ServerProvider} from 'app/providers/ServerProvider';

/** @param {{adapters: Adapters}} props */
export function App({adapters}) {
    return (
        <ServerProvider adapters={adapters}>
            <AppProviders>
                <ErrorBoundary>
                    <SessionGate />
                </ErrorBoundary>
            </AppProviders>
        </ServerProvider>
    );
}
