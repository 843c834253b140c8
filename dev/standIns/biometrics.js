import {getControls} from './controls.js';

const SCAN_DURATION_MS = 300;

export const biometrics = {
    getSensorType: async () => (getControls().biometricResult === 'unavailable' ? null : 'generic'),

    async authenticateUser() {
        do {
            await new Promise((resolve) => setTimeout(resolve, SCAN_DURATION_MS));
        } while (getControls().biometricResult === 'pending');

        return getControls().biometricResult === 'success';
    },
};
