/** The translations of each area, by locale. The name of the area is the first segment of its keys. */
export const TRANSLATIONS = {
    alerts: {en: require('./alerts/en.json'), ro: require('./alerts/ro.json'), hu: require('./alerts/hu.json')},
    auth: {en: require('./auth/en.json'), ro: require('./auth/ro.json'), hu: require('./auth/hu.json')},
    common: {en: require('./common/en.json'), ro: require('./common/ro.json'), hu: require('./common/hu.json')},
    dashboard: {en: require('./dashboard/en.json'), ro: require('./dashboard/ro.json'), hu: require('./dashboard/hu.json')},
    errors: {en: require('./errors/en.json'), ro: require('./errors/ro.json'), hu: require('./errors/hu.json')},
    media: {en: require('./media/en.json'), ro: require('./media/ro.json'), hu: require('./media/hu.json')},
    playlists: {en: require('./playlists/en.json'), ro: require('./playlists/ro.json'), hu: require('./playlists/hu.json')},
    reports: {en: require('./reports/en.json'), ro: require('./reports/ro.json'), hu: require('./reports/hu.json')},
    schedule: {en: require('./schedule/en.json'), ro: require('./schedule/ro.json'), hu: require('./schedule/hu.json')},
    screens: {en: require('./screens/en.json'), ro: require('./screens/ro.json'), hu: require('./screens/hu.json')},
    settings: {en: require('./settings/en.json'), ro: require('./settings/ro.json'), hu: require('./settings/hu.json')},
    uploads: {en: require('./uploads/en.json'), ro: require('./uploads/ro.json'), hu: require('./uploads/hu.json')},
    webPages: {en: require('./webPages/en.json'), ro: require('./webPages/ro.json'), hu: require('./webPages/hu.json')},
};
