import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {selection: 'selection', impact: 'impactMedium', success: 'notificationSuccess', warning: 'notificationWarning'};

/** @type {Haptics} */
export const haptics = {
    triggerFeedback: (type) => trigger(FEEDBACK_TYPES[type]),
};
