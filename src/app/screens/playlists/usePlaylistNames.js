import {useTranslation} from 'app/i18n';
import {useRecordsGetter} from 'app/store';
import {findCopyName} from 'core/playlists/playlistNames';
import {findUnusedName} from 'core/primitives/findUnusedName';

/** Returns functions that suggest a name that no playlist has. It subscribes to nothing. */
export function usePlaylistNames() {
    const {t} = useTranslation();
    const getRecords = useRecordsGetter();

    return {
        suggestNewName: () => findUnusedName(getRecords('playlists').records, (number) => t('playlists.suggestedName', {number})),
        suggestCopyName: (name) => findCopyName(getRecords('playlists').records, name, t('playlists.copyLabel')),
    };
}
