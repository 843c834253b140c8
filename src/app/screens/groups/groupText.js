import {formatNames} from 'app/i18n/formatNames';
import {findHiddenGroupPlaylist} from 'core/groups/groupPlaylists';

const MAX_NAME_COUNT = 3;

/** Says on which of `screens` an own playlist hides the everyday playlist of a group. Returns null when there are none. */
export function describeHiddenPlaylists(t, screens, getRecord) {
    const hidingScreens = screens.filter((screen) => findHiddenGroupPlaylist(screen, getRecord));
    const playlists = [...new Set(hidingScreens.map((screen) => findHiddenGroupPlaylist(screen, getRecord)))];

    return playlists.length > 0
        ? t('groups.hidden.summary', {
              screens: formatNames(t, hidingScreens, MAX_NAME_COUNT),
              names: formatNames(t, playlists, MAX_NAME_COUNT),
          })
        : null;
}
