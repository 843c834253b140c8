import {ErrorBoundary} from 'app/components';
import {SessionGate} from 'app/navigation/SessionGate';
import {AppProviders} from 'app/providers/AppProviders';
import {ServicesProvider} from 'app/providers/ServicesProvider';

/** @param {{adapters: Adapters}} props */
export function App({adapters}) {
    return (
        <ServicesProvider adapters={adapters}>
            <AppProviders>
                <ErrorBoundary>
                    <SessionGate />
                </ErrorBoundary>
            </AppProviders>
        </ServicesProvider>
    );
}
