const OPERATORS = ['operator'];
// For actions that change only the user's own data.
const ALL_ROLES = ['operator', 'viewer'];

/** The roles that may perform each write of the API. */
export const ROLES_BY_ACTION = Object.freeze({
    'alerts.markRead': ALL_ROLES,
    'folders.create': OPERATORS,
    'folders.delete': OPERATORS,
    'folders.update': OPERATORS,
    'groups.create': OPERATORS,
    'groups.delete': OPERATORS,
    'groups.update': OPERATORS,
    'me.changePassword': ALL_ROLES,
    'me.update': ALL_ROLES,
    'media.create': OPERATORS,
    'media.delete': OPERATORS,
    'media.move': OPERATORS,
    'media.replaceFile': OPERATORS,
    'media.retry': OPERATORS,
    'media.rotate': OPERATORS,
    'media.update': OPERATORS,
    'media.upload': OPERATORS,
    'notificationPrefs.update': ALL_ROLES,
    'playlists.create': OPERATORS,
    'playlists.delete': OPERATORS,
    'playlists.update': OPERATORS,
    'pushDevices.delete': ALL_ROLES,
    'pushDevices.register': ALL_ROLES,
    'screens.identify': OPERATORS,
    'screens.pair': OPERATORS,
    'screens.requestScreenshot': OPERATORS,
    'screens.restart': OPERATORS,
    'screens.unpair': OPERATORS,
    'screens.update': OPERATORS,
    'signs.preview': ALL_ROLES,
});

export function isActionAllowed({role}, action) {
    return ROLES_BY_ACTION[action].includes(role);
}
