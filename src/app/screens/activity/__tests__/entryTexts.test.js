import {LOCALES, ROLES_BY_ACTION} from '@vitrina/contract';
import {createI18n} from 'app/i18n/createI18n';
import {describeEntry} from '../entryTexts';

// These change nothing that the log covers, or are only permissions. Every other action needs a sentence under `activity.actions`.
const UNLOGGED_ACTIONS = [
    'account.delete',
    'alerts.markRead',
    'invitations.list',
    'me.changeEmail',
    'me.changePassword',
    'me.revokeSession',
    'me.update',
    'media.retry',
    'media.upload',
    'notificationPrefs.update',
    'pushDevices.delete',
    'pushDevices.register',
    'screens.calibrate',
    'screens.identify',
    'screens.requestScreenshot',
    'screens.restart',
    'screens.updateGroups',
    'screens.updateSettings',
    'signs.preview',
    'users.createResetLink',
    'users.list',
];
const ACTIONS_WITHOUT_SESSION = ['invitations.accept', 'users.create'];
const NAMES = {target: 'Window', everyday: 'Everyday', winter: 'Winter menu'};
const SIGN = {template: 'priceList', headline: 'Pies', rows: [{label: 'Cheese', price: '11 lei'}]};

function describeChanges(action, changes, locale = 'en') {
    const fullChanges = changes.map((change) => ({resource: action.split('.')[0], targetCount: 1, targetIds: ['target'], ...change}));
    const targetCounts = {};

    fullChanges.forEach(({resource, targetCount}) => (targetCounts[resource] = (targetCounts[resource] ?? 0) + targetCount));

    const {title, detail} = describeEntry(createI18n(locale).t, {action, changes: fullChanges, targetCounts, names: NAMES});

    return [title, detail].filter(Boolean).join(' | ');
}

test.each(LOCALES)('every logged action has a sentence in %s, and an unknown one a neutral sentence', (locale) => {
    const describeAction = (action) => describeChanges(action, [{before: null, after: {}}], locale);
    const neutralSentence = createI18n(locale).t('activity.unknownAction');
    const actions = [...Object.keys(ROLES_BY_ACTION), ...ACTIONS_WITHOUT_SESSION].filter((action) => !UNLOGGED_ACTIONS.includes(action));

    expect(describeAction('kiosks.polish')).toBe(neutralSentence);
    expect(actions.filter((action) => describeAction(action) === neutralSentence)).toEqual([]);
});

test.each([
    ['Window rotated | 0° → 90°', 'screens.update', [{before: {rotation: 0}, after: {rotation: 90}}]],
    [
        'Playlist changed on 26 screens | Everyday → Winter menu',
        'playlists.update',
        [{resource: 'screens', targetCount: 26, before: {playlistId: 'everyday'}, after: {playlistId: 'winter'}}],
    ],
    [
        'Playlist changed on 2 screens | Various → Winter menu',
        'screens.update',
        ['everyday', null].map((playlistId) => ({before: {playlistId}, after: {playlistId: 'winter'}})),
    ],
    ['Settings changed on Window | Sound: Off → On', 'screens.update', [{before: {soundEnabled: false}, after: {soundEnabled: true}}]],
    [
        'Settings changed on Window | Rotation, Other settings',
        'screens.update',
        [{before: {rotation: 0, glow: 1}, after: {rotation: 90, glow: 2}}],
    ],
    [
        'Temporary content stopped on Window | Winter menu',
        'screens.update',
        [{before: {contentOverride: {playlistId: 'winter'}}, after: {contentOverride: null}}],
    ],
    [
        '2 items added to “Window”',
        'playlists.update',
        [{before: {itemCount: 1, exclusiveItemCount: 0}, after: {itemCount: 3, exclusiveItemCount: 2}}],
    ],
    [
        'Price changed in “Window” | Cheese: 11 lei → 12 lei',
        'media.update',
        [{before: {sign: SIGN}, after: {sign: {...SIGN, rows: [{label: 'Cheese', price: '12 lei'}]}}}],
    ],
    [
        'Playlist “Window” deleted | On 4 screens',
        'playlists.delete',
        [
            {resource: 'screens', targetCount: 4, before: {playlistId: 'target'}, after: {playlistId: null}},
            {before: {name: 'Window'}, after: null},
        ],
    ],
    [
        'Temporary content started on Window | Winter menu',
        'screens.update',
        [{before: {contentOverride: {playlistId: 'everyday'}}, after: {contentOverride: {playlistId: 'winter'}}}],
    ],
    [
        'Temporary content changed on Window | Winter menu',
        'screens.update',
        [
            {
                before: {contentOverride: {mediaId: 'winter', expiresAt: '2027-01-04T22:00:00Z'}},
                after: {contentOverride: {mediaId: 'winter', expiresAt: null}},
            },
        ],
    ],
    [
        'Sign “Window” edited | Cheese: Sold out',
        'media.update',
        [
            {
                before: {sign: SIGN},
                after: {
                    sign: {
                        ...SIGN,
                        rows: [
                            {...SIGN.rows[0], isSoldOut: true},
                            {label: 'Apple', price: '9 lei'},
                        ],
                    },
                },
            },
        ],
    ],
    [
        'Playlist “Window” edited | Groups: None → Everyday',
        'playlists.update',
        [
            {before: {groupIds: []}, after: {groupIds: ['everyday']}},
            {resource: 'screens', before: {playlistId: 'winter'}, after: {playlistId: null}},
        ],
    ],
    ['“Window” changed | Never crop: Off → On', 'media.update', [{before: {cropAllowed: true}, after: {cropAllowed: false}}]],
    ['File of “Window” replaced', 'media.replaceFile', [{before: {hasFile: true}, after: {hasFile: true}}]],
    ['Change to Window undone | 90° → 0°', 'activity.revert', [{resource: 'screens', before: {rotation: 90}, after: {rotation: 0}}]],
])('%s', (expectedText, action, changes) => {
    expect(describeChanges(action, changes)).toBe(expectedText);
});
