import {useErrorToast} from 'app/hooks';
import {useBiometricOffer} from 'app/screens/auth/useBiometricOffer';
import {useUploadNotices} from 'app/screens/uploads/useUploadNotices';
import {useRequestTimeoutListener} from 'app/store';
import {usePushNotifications} from './usePushNotifications';

/** Runs the hooks that belong to the whole session and not to one route. They can use overlays and `useOpenRouteFromRoot`. */
export function SignedInEffects() {
    useRequestTimeoutListener(useErrorToast());
    useBiometricOffer();
    useUploadNotices();
    usePushNotifications();

    return null;
}
