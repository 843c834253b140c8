import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from 'app/__tests__/interactions';
import {buildMedia, buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {renderApp, runAndFlush} from '../../../../../dev/testing/renderApp';

export const media = [
    buildMedia({name: 'Soup'}),
    buildMedia({name: 'Cake'}),
    buildMedia({name: 'Promo', type: 'video', durationSec: 23.5}),
];
export const lunch = buildPlaylist({
    name: 'Prânz',
    items: media.map(({id, type}) => ({mediaId: id, durationSec: type === 'video' ? 24 : 10})),
    schedule: {startDate: null, endDate: null, days: [1, 2, 3, 4, 5], startTime: '11:30', endTime: '15:00'},
});
export const welcome = buildPlaylist({name: 'Welcome', items: [{mediaId: media[0].id}]});
export const counter = buildScreen({name: 'Counter', playlistId: lunch.id});
export const lobby = buildScreen({name: 'Lobby', playlistId: welcome.id});

export function openPath(path, data) {
    return renderApp({path, data: {media, playlists: [lunch, welcome], screens: [counter, lobby], ...data}});
}

export const openEditor = (data) => openPath(`playlists/${lunch.id}`, data);
export const listItemNames = () => screen.getAllByTestId('item-name').map(({props}) => props.children);
export const listDurations = () => screen.getAllByTestId('item-duration').map(({props}) => props.value);

export async function chooseItemAction(itemIndex, actionName, onMenuOpen) {
    await runAndFlush(() => {
        fireEvent.press(screen.getAllByTestId('item-menu')[itemIndex]);
    });
    await onMenuOpen?.();
    await pressControl(`action-${actionName}`);
}
