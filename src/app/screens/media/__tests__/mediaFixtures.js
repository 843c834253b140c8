import {setWindowWidth} from 'app/__tests__/interactions';
import {buildFolder, buildMedia, buildPlaylist, buildScreen} from '../../../../../dev/inMemoryServer';
import {renderApp} from '../../../../../dev/testing/renderApp';

export const cafeFolder = buildFolder({name: 'Café'});
export const menusFolder = buildFolder({name: 'Menus', parentId: cafeFolder.id});
export const emptyFolder = buildFolder({name: 'Spa'});
export const poster = buildMedia({name: 'Poster', uploadedAt: '2020-03-02T12:00:00.000Z'});
export const video = buildMedia({name: 'Tour', type: 'video', sizeBytes: 5_000_000, uploadedAt: '2020-03-01T12:00:00.000Z'});
export const lunchMenu = buildMedia({name: 'Prânz', folderId: menusFolder.id, sizeBytes: 9_000_000});
export const playlist = buildPlaylist({name: 'Breakfast', items: [{mediaId: poster.id}]});

export function renderMediaPath(path, {data, width = 390, ...options} = {}) {
    setWindowWidth(width);

    return renderApp({
        path,
        ...options,
        data: {
            folders: [cafeFolder, menusFolder, emptyFolder],
            media: [poster, video, lunchMenu],
            playlists: [playlist],
            screens: [buildScreen({name: 'Window', playlistId: playlist.id})],
            ...data,
        },
    });
}
