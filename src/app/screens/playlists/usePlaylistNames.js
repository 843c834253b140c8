import {useTranslation} from 'react-i18next';
import {useStoreContext} from 'app/store/StoreProvider';
import {findCopyName} from 'core/playlists/playlistNames';
import {findUnusedName} from 'core/primitives/findUnusedName';

/** Returns functions that suggest a name that no playlist has. It subscribes to nothing. */
export function usePlaylistNames() {
    const {t} = useTranslation();
    const {getRecords} = useStoreContext().store.collections.playlists;

    return {
        suggestNewName: () => findUnusedName(getRecords(), (number) => t('playlists.suggestedName', {number})),
        suggestCopyName: (name) => findCopyName(getRecords(), name, t('playlists.copyLabel')),
    };
}
