import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

const SYSTEM_PERMISSIONS = {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE};

/**
 * The image picker checks no permission on iOS, and opens a black camera when one is refused.
 *
 * @param {Array<'camera' | 'microphone'>} permissions
 * @returns {Promise<?PickResult>} The result for the first permission that is not granted; null when all are.
 */
export async function requestCapturePermissions(permissions) {
    for (const permission of permissions) {
        const status = await request(SYSTEM_PERMISSIONS[permission]);

        if (status !== RESULTS.GRANTED) {
            return status === RESULTS.UNAVAILABLE ? {status: 'unavailable'} : {status: 'denied', permission};
        }
    }

    return null;
}
