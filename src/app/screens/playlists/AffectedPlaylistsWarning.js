import {useCallback} from 'react';
import {Text} from 'app/components';
import {formatNames, useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useDerivedValue, useRecordGetter} from 'app/store';
import {findAffectedPlaylists} from 'core/playlists/affectedPlaylists';
import {getInactiveReason} from 'core/schedule/weeklySchedule';

const MAX_NAME_COUNT = 3;

/** Says what saving the schedule and the screens of `draft` does to the other playlists of those screens. */
export function AffectedPlaylistsWarning({draft, playlistId}) {
    const {t} = useTranslation();
    const {deviceInfo} = useAdapters();
    const getRecord = useRecordGetter();

    const message = useDerivedValue(
        ['playlists', 'screens'],
        useCallback(() => {
            const hasEnded = (schedule) => getInactiveReason(schedule, Date.now(), deviceInfo.getTimeZone()) !== null;

            return Object.entries(findAffectedPlaylists(draft, {playlistId, getRecord, hasEnded}))
                .filter(([, playlists]) => playlists.length > 0)
                .map(([effect, playlists]) => t(`playlists.affected.${effect}`, {names: formatNames(t, playlists, MAX_NAME_COUNT)}))
                .join(' ');
        }, [draft, playlistId, getRecord, deviceInfo, t]),
    );

    return message ? (
        <Text variant="caption" color="warningText" align="center" aria-live="polite" testID="playlist-affected">
            {message}
        </Text>
    ) : null;
}
