import {CAFE_POSTERS} from './artwork/cafePosters.js';
import {EVENT_POSTERS} from './artwork/eventPosters.js';
import {LOBBY_POSTERS} from './artwork/lobbyPosters.js';
import {MENU_POSTERS} from './artwork/menuPosters.js';
import {PIE_PHOTO} from './artwork/photos.js';
import {SHOP_POSTERS} from './artwork/shopPosters.js';
import {SPA_POSTERS} from './artwork/spaPosters.js';
import {VIDEOS} from './artwork/videos.js';

export const TIME_ZONE = 'Europe/Bucharest';

export function createDailySchedule([startTime, endTime]) {
    return {days: [1, 2, 3, 4, 5, 6, 7], startTime, endTime};
}

export const LIBRARY = {
    artwork: [...LOBBY_POSTERS, ...VIDEOS],
    folders: [
        {name: 'Café', artwork: CAFE_POSTERS, folders: [{name: 'Menus', artwork: MENU_POSTERS}]},
        {name: 'Events', artwork: EVENT_POSTERS},
        {name: 'Shop', artwork: SHOP_POSTERS},
        {name: 'Signs', artwork: [PIE_PHOTO]},
        {name: 'Spa', artwork: SPA_POSTERS},
    ],
};

/** Menus and lists need longer than the default to be read. */
export const DURATIONS_SEC_BY_MEDIA_NAME = {
    'Breakfast menu': 20,
    'Lunch menu': 20,
    'Dinner menu': 20,
    'Wine by the glass': 15,
    'Spa treatments': 15,
    'Today’s events': 15,
    'Guest Wi-Fi': 8,
};

/** The last day of these items, in days from the seeding. */
export const END_DAY_OFFSETS_BY_MEDIA_NAME = {'Ceramics sale': 4, 'Cake of the week': 2, 'Winter weekends': 40};

export const PLAYLISTS = [
    {
        name: 'Breakfast',
        hours: ['06:00', '11:00'],
        mediaNames: ['Breakfast menu', 'Morning brew', 'Warm croissants', 'Orange juice', 'Sunday brunch'],
    },
    {
        name: 'Lunch',
        hours: ['11:00', '17:00'],
        mediaNames: ['Soup of the day', 'Lunch menu', 'Gelato', 'Cake of the week', 'Morning brew', 'Happy hour'],
    },
    {
        name: 'Dinner',
        hours: ['17:00', '02:00'],
        mediaNames: ['Dinner menu', 'Happy hour', 'House cocktails', 'Wine by the glass', 'Jazz night', 'Bubbles at seven'],
    },
    {
        name: 'Hotel welcome',
        mediaNames: [
            'Borrow a bicycle',
            'Happy hour',
            'Carpathian day trip',
            'Jazz night',
            'Today’s events',
            'Welcome',
            'Find your way',
            'Guest Wi-Fi',
            'Late check-out',
            'Winter weekends',
        ],
    },
    {
        name: 'Spa and pool',
        mediaNames: ['Pool hours', 'Hot stone massage', 'Salt water baths', 'Orange juice', 'Late check-out', 'Rooftop cinema'],
    },
    {
        name: 'Shop and offers',
        mediaNames: [
            'Ceramics sale',
            'Local honey',
            'Sunrise yoga',
            'Lavender candles',
            'Spa treatments',
            'Gift cards',
            'Welcome in three languages',
        ],
    },
];

/** A member gets `playlistName` through the group, and not as its own. */
export const GROUPS = [
    {name: 'Dining', screenNames: ['Breakfast room', 'Café counter', 'Restaurant', 'Terrace', 'Wine bar']},
    {name: 'Ground floor', screenNames: ['Café counter', 'Lift lobby', 'Lobby', 'Reception', 'Shop window']},
    {name: 'Spa', screenNames: ['Pool', 'Spa entrance'], playlistName: 'Spa and pool'},
];

export const ALL_DAY = ['00:00', '24:00'];

/**
 * `playlistNames` start with the main one, which has no schedule, so that something plays at any hour. `poweredHours` shape the
 * play history. `firstItemIndex` keeps screens with the same playlist on different items. `appendedPlaylistName` is an override.
 */
export const SCREENS = [
    {name: 'Breakfast room', playlistNames: ['Hotel welcome', 'Breakfast'], poweredHours: ['06:00', '11:00']},
    {
        name: 'Café counter',
        playlistNames: ['Hotel welcome', 'Breakfast', 'Lunch', 'Dinner'],
        poweredHours: ['06:30', '22:30'],
        firstItemIndex: 1,
    },
    {name: 'Conference foyer', playlistNames: ['Hotel welcome'], poweredHours: ['08:00', '15:00'], fault: 'blockedDownloads'},
    {
        name: 'Lift lobby',
        playlistNames: ['Shop and offers'],
        poweredHours: ['05:30', '23:30'],
        firstItemIndex: 1,
        settings: {rotation: 270},
        hasClone: true,
    },
    {name: 'Lobby', playlistNames: ['Hotel welcome'], poweredHours: ALL_DAY, firstItemIndex: 5, resolution: '3840x2160'},
    {
        name: 'Pool',
        appendedPlaylistName: 'Shop and offers',
        playlistNames: ['Spa and pool'],
        poweredHours: ['07:00', '22:00'],
        settings: {resizeMode: 'fill', operatingHours: createDailySchedule(['07:00', '22:00'])},
    },
    {name: 'Reception', playlistNames: ['Hotel welcome'], poweredHours: ALL_DAY, firstItemIndex: 6, playerVersion: '0.9.2'},
    {name: 'Restaurant', playlistNames: ['Hotel welcome', 'Lunch', 'Dinner'], poweredHours: ['11:30', '23:00'], fault: 'slowNetwork'},
    {
        name: 'Shop window',
        playlistNames: ['Shop and offers'],
        poweredHours: ['09:00', '20:00'],
        settings: {
            rotation: 90,
            closedBehavior: 'black',
            operatingHours: {
                days: [1, 2, 3, 4, 5],
                startTime: '09:00',
                endTime: '20:00',
                additionalWindows: [{days: [6, 7], startTime: '08:00', endTime: '22:00'}],
            },
        },
    },
    {name: 'Spa entrance', playlistNames: ['Spa and pool'], poweredHours: ['10:00', '21:00'], firstItemIndex: 1, offlineMinutes: 26 * 60},
    {
        name: 'Terrace',
        playlistNames: ['Hotel welcome', 'Lunch', 'Dinner'],
        poweredHours: ['12:00', '21:00'],
        firstItemIndex: 2,
        resolution: '1280x720',
        offlineMinutes: 18,
    },
    {
        name: 'Wine bar',
        playlistNames: ['Hotel welcome', 'Dinner'],
        poweredHours: ['17:00', '02:00'],
        firstItemIndex: 3,
        settings: {soundEnabled: true},
        fault: 'fullStorage',
    },
];
