import {useTranslation} from 'app/i18n';
import {useRecordsGetter} from 'app/store';
import {findCopyName} from 'core/playlists/playlistNames';
import {findUnusedName} from 'core/primitives/findUnusedName';
import {findRecordByName} from 'core/primitives/names';

/** Returns functions that suggest a name that no playlist has, or warn of one that is in use. It subscribes to nothing. */
export function usePlaylistNames() {
    const {t} = useTranslation();
    const getRecords = useRecordsGetter();

    return {
        suggestNewName: () => findUnusedName(getRecords('playlists').records, (number) => t('playlists.suggestedName', {number})),
        suggestCopyName: (name) => findCopyName(getRecords('playlists').records, name, t('playlists.copyLabel')),
        getNameWarning: (name) => findRecordByName(getRecords('playlists').records, name) && t('playlists.duplicateName'),
    };
}
